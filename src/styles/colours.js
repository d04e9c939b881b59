const shared = {
  accent: '#FF492F', // only 3.4:1 against white: for icons and large text
  onAccent: '#FFFFFF',
  scrim: 'rgba(0, 0, 0, 0.55)',
  glass: 'rgba(255, 255, 255, 0.18)', // a control's face over shaded footage
  warning: '#FFD60A',
  good: '#2FB66D'
}

export const light = {
  ...shared,
  name: 'light',
  ground: '#FFFFFF',
  raised: '#F9F9F9',
  hairline: '#F0F0F0',
  outline: '#D0D0D0',
  text: '#323232',
  muted: '#6B6B6B',
  selected: '#1F1F1F',
  onSelected: '#FFFFFF',
  danger: '#C4290F'
}

export const dark = {
  ...shared,
  name: 'dark',
  ground: '#0E0E0E',
  raised: '#1C1C1C',
  hairline: '#2A2A2A',
  outline: '#4A4A4A',
  text: '#FFFFFF',
  muted: '#ABABAB',
  selected: '#FFFFFF',
  onSelected: '#1F1F1F',
  danger: '#FF8573'
}

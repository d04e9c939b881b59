import { Text } from 'react-native'

import { type, useTone } from '@styles'

/** Text in one of the app's sizes (`kind`) and one of the page's colours (`colour`). */
export function Label ({ kind = 'body', colour = 'text', style, ...props }) {
  return <Text maxFontSizeMultiplier={1.4} {...props} style={[type[kind], { color: useTone()[colour] }, style]} />
}

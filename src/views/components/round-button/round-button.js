import { IconButton } from '@components/icon-button'
import { useTone } from '@styles'

/** The round accent button for a page's main action. */
export function RoundButton ({ diameter = 60, style, ...props }) {
  const face = { width: diameter, height: diameter, backgroundColor: useTone().accent }
  return <IconButton {...props} size={diameter / 2} colour='onAccent' style={[face, style]} />
}

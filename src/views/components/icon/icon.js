import { MaterialIcons } from '@react-native-vector-icons/material-icons/static'

import { useTone } from '@styles'

/** A Material icon in one of the page's colours. It is decoration: the control around it has the name. */
export function Icon ({ name, size = 24, colour = 'text', style }) {
  return <MaterialIcons aria-hidden name={name} size={size} color={useTone()[colour]} style={style} />
}

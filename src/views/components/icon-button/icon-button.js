import { StyleSheet } from 'react-native'

import { Control } from '@components/control'
import { Icon } from '@components/icon'
import { TARGET, radius } from '@styles'

export function IconButton ({ icon, size, colour, style, ...props }) {
  return (
    <Control {...props} style={[styles.button, style]}>
      <Icon name={icon} size={size} colour={colour} />
    </Control>
  )
}

const styles = StyleSheet.create({
  button: { width: TARGET, height: TARGET, alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill }
})

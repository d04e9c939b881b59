import { StyleSheet, View } from 'react-native'

import { Control } from '@components/control'
import { Icon } from '@components/icon'
import { Label } from '@components/label'
import { dark, radius } from '@styles'

export const TOOLS_HEIGHT = 58

/** An icon over a word or a value. Given `isOn`, it is a switch. */
export function Tool ({ icon, caption, isOn, ...props }) {
  const asSwitch = isOn !== undefined && { role: 'switch', 'aria-checked': isOn }
  return (
    <Control {...asSwitch} {...props} style={styles.tool}>
      <View style={[styles.disc, isOn && styles.on]}>
        <Icon name={icon} size={isOn ? 18 : 22} colour={isOn ? 'onSelected' : 'text'} />
      </View>
      <Label kind='caption' numberOfLines={1} maxFontSizeMultiplier={1.1}>{caption}</Label>
    </Control>
  )
}

const styles = StyleSheet.create({
  // Rounded for the same reason as a segment of the mode control.
  tool: { flex: 1, height: TOOLS_HEIGHT, alignItems: 'center', justifyContent: 'center', gap: 2, borderRadius: radius.m },
  disc: { width: 30, height: 30, alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
  on: { backgroundColor: dark.selected }
})

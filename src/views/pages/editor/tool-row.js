import { StyleSheet, View } from 'react-native'

import { Control } from '@components/control'
import { Icon } from '@components/icon'
import { Label } from '@components/label'
import { space } from '@styles'

export const ToolRow = ({ children }) => <View style={styles.row}>{children}</View>

export const Tool = ({ icon, label, name = label, colour, ...props }) => (
  <Control label={name} {...props} style={styles.tool}>
    <Icon name={icon} colour={colour} />
    <Label colour={colour} numberOfLines={1} adjustsFontSizeToFit style={styles.name}>{label}</Label>
  </Control>
)

const styles = StyleSheet.create({
  row: { flexDirection: 'row', paddingHorizontal: space.xs },
  tool: { flex: 1, minHeight: 64, alignItems: 'center', justifyContent: 'center', gap: space.xs },
  name: { fontSize: 12, lineHeight: 15 }
})

import { StyleSheet, View } from 'react-native'

import { Icon } from '@components/icon'
import { Label } from '@components/label'
import { space } from '@styles'

/** Fills a page that has nothing to show. `children` are the buttons that lead on. */
export function EmptyState ({ icon, title, message, children }) {
  return (
    <View style={styles.state}>
      <Icon name={icon} size={48} colour='muted' />
      <Label role='heading' kind='heading' style={styles.centred}>{title}</Label>
      <Label colour='muted' style={styles.centred}>{message}</Label>
      <View style={styles.buttons}>{children}</View>
    </View>
  )
}

const styles = StyleSheet.create({
  state: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.s, padding: space.xl },
  centred: { textAlign: 'center', maxWidth: 300 },
  buttons: { marginTop: space.m, gap: space.s }
})

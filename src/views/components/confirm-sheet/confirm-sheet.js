import { StyleSheet, View } from 'react-native'

import { Button } from '@components/button'
import { Label } from '@components/label'
import { Sheet } from '@components/sheet'
import { space } from '@styles'

/** Asks before something is lost. Either answer closes it. */
export function ConfirmSheet ({ title, message, confirmLabel, onConfirm, onClose }) {
  const confirm = () => {
    onClose()
    onConfirm()
  }
  return (
    <Sheet title={title} onClose={onClose}>
      <Label colour='muted'>{message}</Label>
      <View style={styles.answers}>
        <Button label='Cancel' onPress={onClose} style={styles.answer} />
        <Button label={confirmLabel} kind='danger' onPress={confirm} style={styles.answer} />
      </View>
    </Sheet>
  )
}

const styles = StyleSheet.create({
  answers: { flexDirection: 'row', gap: space.s },
  answer: { flex: 1 }
})

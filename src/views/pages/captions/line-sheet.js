import { useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { Button } from '@components/button'
import { Field } from '@components/field'
import { Sheet } from '@components/sheet'
import { LIMITS } from '@core/projects'
import { space } from '@styles'

/** Closing it keeps what was typed, as Done does; Undo takes it back. */
export function LineSheet ({ row, onSave, onClose }) {
  const [text, setText] = useState(row.text)
  const error = text.length > LIMITS.lineLength ? `A line holds up to ${LIMITS.lineLength} characters` : null

  function finish (finalText) {
    onSave(finalText)
    onClose()
  }
  const done = () => error || finish(text)

  return (
    <Sheet title='Edit line' onClose={done}>
      <Field label='Line text' value={text} error={error} onChangeText={setText} onSubmitEditing={done} returnKeyType='done' autoCorrect={false} autoFocus />
      <View style={styles.answers}>
        <Button label='Delete line' kind='danger' onPress={() => finish('')} style={styles.answer} />
        <Button label='Done' kind='primary' reason={error} onPress={done} style={styles.answer} />
      </View>
    </Sheet>
  )
}

const styles = StyleSheet.create({
  answers: { flexDirection: 'row', gap: space.s },
  answer: { flex: 1 }
})

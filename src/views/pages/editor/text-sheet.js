import { useState } from 'react'

import { Button } from '@components/button'
import { ConfirmSheet } from '@components/confirm-sheet'
import { Field } from '@components/field'
import { Sheet } from '@components/sheet'
import { textFault } from '@core/overlays'

/** Asks for an overlay's text. Closing it with changes asks before they are lost. */
export function TextSheet ({ title, text: saved = '', onSave, onClose }) {
  const [text, setText] = useState(saved)
  const [isLeaving, setIsLeaving] = useState(false)
  const [wasRefused, setWasRefused] = useState(false)
  const fault = textFault(text)

  function save () {
    if (fault) return setWasRefused(true)
    onClose()
    onSave(text)
  }

  return (
    <Sheet title={title} onClose={() => text === saved ? onClose() : setIsLeaving(true)}>
      <Field label='Text' name='Overlay text' value={text} onChangeText={setText} error={wasRefused && fault} multiline autoFocus />
      <Button label='Save' name='Save text' kind='primary' onPress={save} />
      {isLeaving && (
        <ConfirmSheet title='Discard this text?' message='What you typed has not been saved.' confirmLabel='Discard' onConfirm={onClose} onClose={() => setIsLeaving(false)} />
      )}
    </Sheet>
  )
}

import { useState } from 'react'

import { Button } from '@components/button'
import { Field } from '@components/field'
import { Sheet } from '@components/sheet'
import { LIMITS } from '@core/projects'

export function ReelSheet ({ reel, onRename, onDelete, onClose }) {
  const [title, setTitle] = useState(reel.title ?? '')
  const error = title.length > LIMITS.titleLength ? `A title holds up to ${LIMITS.titleLength} characters.` : null

  // However the sheet is left, what was typed is kept.
  const keepTitle = () => !reel.problem && !error && title !== reel.title && onRename(reel.id, title)
  const finish = () => {
    keepTitle()
    onClose()
  }

  return (
    <Sheet title={reel.problem ? 'Delete reel' : 'Rename or delete'} onClose={finish}>
      {!reel.problem && (
        <>
          <Field label='Title' placeholder='Untitled reel' value={title} error={error} returnKeyType='done' onChangeText={setTitle} onSubmitEditing={() => error || finish()} />
          <Button label='Save' kind='primary' reason={error} onPress={finish} />
        </>
      )}
      <Button label='Delete reel' icon='delete' kind='danger' onPress={() => onDelete(reel)} />
    </Sheet>
  )
}

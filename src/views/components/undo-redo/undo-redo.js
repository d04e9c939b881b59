import { useDispatch, useSelector } from 'react-redux'

import { IconButton } from '@components/icon-button'
import { getCanRedo, getCanUndo, historyActions } from '@core/history'

export function UndoRedo () {
  const dispatch = useDispatch()
  const canUndo = useSelector(getCanUndo)
  const canRedo = useSelector(getCanRedo)
  return (
    <>
      <IconButton icon='undo' label='Undo' reason={!canUndo && 'There is nothing to undo.'} onPress={() => dispatch(historyActions.undo())} />
      <IconButton icon='redo' label='Redo' reason={!canRedo && 'There is nothing to redo.'} onPress={() => dispatch(historyActions.redo())} />
    </>
  )
}

import { useDispatch, useSelector } from 'react-redux'

import { Button } from '@components/button'
import { EmptyState } from '@components/empty-state'
import { getCanUndo, historyActions } from '@core/history'
import { getProject } from '@core/projects'

const NO_TAKES = { title: 'Nothing to edit yet', message: 'Record a take, and it appears here ready to cut and caption.' }
const NO_FOOTAGE = { title: 'No clips to play', message: 'The clips of this reel were deleted, or their video files are missing.' }

export function NoClips ({ onRecord }) {
  const dispatch = useDispatch()
  const hasTakes = useSelector(state => !getProject(state).takes.isEmpty())
  const canUndo = useSelector(getCanUndo)
  return (
    <EmptyState icon='movie' {...(hasTakes ? NO_FOOTAGE : NO_TAKES)}>
      <Button label='Open the camera' icon='videocam' kind='primary' onPress={onRecord} />
      {hasTakes && canUndo && <Button label='Undo' icon='undo' onPress={() => dispatch(historyActions.undo())} />}
    </EmptyState>
  )
}

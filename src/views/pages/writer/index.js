import { useDispatch, useSelector } from 'react-redux'

import { clipboardActions } from '@core/clipboard'
import { navigationActions } from '@core/navigation'
import { overlayActions, tidyText } from '@core/overlays'
import { getProject } from '@core/projects'
import { getDraft, getTranscript, getWriter, writerActions } from '@core/writer'

import { Writer } from './writer'

export function WriterPage () {
  const dispatch = useDispatch()
  const { isWriting, error } = useSelector(getWriter)
  const overlays = useSelector(state => getProject(state).overlays)
  return (
    <Writer
      draft={useSelector(getDraft)}
      hasTranscript={useSelector(getTranscript) !== ''}
      isWriting={isWriting}
      error={error}
      isOnVideo={hook => overlays.some(({ text }) => text === tidyText(hook))}
      onGenerate={() => dispatch(writerActions.generate())}
      onCancel={() => dispatch(writerActions.cancel())}
      onCopy={text => dispatch(clipboardActions.copy(text))}
      onInsert={hook => dispatch(overlayActions.add(hook))}
      onOpenCaptions={() => dispatch(navigationActions.go('Captions'))}
      onOpenKeys={() => dispatch(navigationActions.go('Keys', { service: 'writer' }))}
    />
  )
}

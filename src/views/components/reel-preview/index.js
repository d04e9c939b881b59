import { useIsFocused } from '@react-navigation/native'
import { useCallback } from 'react'
import { useDispatch, useSelector } from 'react-redux'

import { EngineView } from '@components/engine-view'
import { getPreviewError, previewActions, previewService } from '@core/preview'

import { PreviewFrame } from './reel-preview'

export { usePlayhead } from './use-playhead'

/** The open reel at the playhead, in the largest 9:16 box that fits. `children` are laid over that box. */
export function ReelPreview (props) {
  const dispatch = useDispatch()
  const error = useSelector(getPreviewError)
  // A native stack keeps covered pages mounted, and only one page at a time may hold decoders and the speaker.
  const isFocused = useIsFocused()

  const report = useCallback(news => { dispatch(previewActions.reported(news)) }, [dispatch])
  const attach = useCallback(link => {
    previewService.attach(link)
    dispatch(previewActions.opened())
    return () => {
      previewService.detach(link)
      dispatch(previewActions.closed())
    }
  }, [dispatch])

  return <PreviewFrame {...props} error={error} picture={isFocused && <EngineView onLink={attach} onReport={report} />} />
}

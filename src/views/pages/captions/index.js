import { useDispatch, useSelector } from 'react-redux'

import { captionActions, getCaptionRows, getCaptionTrack, getCaptioning } from '@core/captions'
import { navigationActions } from '@core/navigation'

import { Captions } from './captions'

export function CaptionsPage () {
  const dispatch = useDispatch()
  const replacement = useSelector(state => getCaptioning(state).replacement)
  return (
    <Captions
      rows={useSelector(getCaptionRows)}
      track={useSelector(getCaptionTrack)}
      replacement={replacement}
      onChangeTrack={change => dispatch(captionActions.changeTrack(change))}
      onReplace={() => dispatch(captionActions.confirmReplacement(replacement.method))}
      onKeep={() => dispatch(captionActions.closeReplacement())}
      onOpenKeys={() => dispatch(navigationActions.go('Keys', { service: 'speech' }))}
    />
  )
}

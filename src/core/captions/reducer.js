import { Record } from 'immutable'

import { keyActions } from '@core/keys'
import { projectActions } from '@core/projects'

import { captionActions } from './actions'

const Captioning = Record({
  stage: null, // 'preparing' | 'uploading' | 'transcribing' | 'timing' | 'aligning'
  progress: null, // 0..1, or null while there is no telling
  error: null, // { message, fixIn }
  replacement: null // { method, editedCount }, while the creator is asked
}, 'Captioning')

export function captionsReducer (state = Captioning(), { type, payload }) {
  switch (type) {
    case captionActions.CAPTIONING_ADVANCED:
      return Captioning(payload)
    case captionActions.CAPTIONING_ENDED:
      return state.merge({ stage: null, progress: null, error: payload.error })
    case captionActions.REPLACEMENT_ASKED:
      return state.set('replacement', payload)
    case captionActions.REPLACEMENT_CLOSED:
      return state.remove('replacement')
    case keyActions.KEY_STORED:
      return state.remove('error')
    case projectActions.PROJECT_OPENED:
      return Captioning()
    default:
      return state
  }
}

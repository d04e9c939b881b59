import { Record } from 'immutable'

import { navigationActions } from '@core/navigation'

import { exportActions } from './actions'

const Export = Record({
  resolution: '1080p',
  phase: 'choosing', // then 'exporting' and 'done'
  progress: 0,
  error: null,
  reel: null,
  sendingTo: null,
  isSaved: false,
  assetId: null,
  outcome: null
}, 'Export')

export function exportReducer (state = Export(), { type, payload }) {
  const afresh = fields => Export({ resolution: state.resolution, ...fields })

  switch (type) {
    case exportActions.RESOLUTION_CHOSEN:
      return afresh({ resolution: payload.resolution })
    case exportActions.START_ASKED:
      return afresh({ phase: 'exporting' })
    case exportActions.PROGRESSED:
      return state.set('progress', payload.progress)
    case exportActions.FINISHED:
      return afresh({ phase: 'done', reel: payload.reel })
    case exportActions.FAILED:
      return afresh({ error: payload.message })
    case exportActions.SEND_ASKED:
      return state.merge({ sendingTo: payload.target, outcome: null })
    case exportActions.SAVED:
      return state.merge({ isSaved: true, assetId: payload.assetId })
    case exportActions.SEND_ENDED:
      return state.merge({ sendingTo: null, outcome: payload.outcome })
    case exportActions.CANCEL_ASKED:
    case navigationActions.SCREEN_SHOWN:
      return afresh()
    default:
      return state
  }
}

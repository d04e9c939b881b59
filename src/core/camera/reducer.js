import { Record } from 'immutable'

import { settingsActions } from '@core/settings/actions'

import { cameraActions } from './actions'
import { FIRST_ARRANGEMENT, arrangementReducer } from './layout'
import { FIRST_LENSES, lensesReducer } from './lenses'
import { FULL_HD } from './quality'

const Camera = Record({
  // What the creator asked for. Changing one of these reopens the camera.
  wantedMode: 'selfie',
  wantedQuality: FULL_HD,
  samples: false,
  revision: 0, // raised to make the owner look at the devices afresh

  // What changes live.
  arrangement: FIRST_ARRANGEMENT,
  lenses: FIRST_LENSES,

  // What the owner found.
  status: 'off',
  hardware: null,
  liveMode: null,
  session: null,
  missedMode: null, // what Retry asks for again
  loss: null,
  error: null
}, 'Camera')

const NOTHING_LIVE = { liveMode: null, session: null, missedMode: null, loss: null }

const retried = (state, wantedMode) => state.merge({ wantedMode, revision: state.revision + 1 })

function remembered (state, { adjustments, ...choices }) {
  const withAdjustments = name => ({ ...state.lenses[name], ...adjustments[name] })
  return state.merge(choices, { lenses: { front: withAdjustments('front'), back: withAdjustments('back') } })
}

function sessionReducer (state, { type, payload }) {
  switch (type) {
    case settingsActions.SETTINGS_LOADED:
      return payload.camera ? remembered(state, payload.camera) : state
    case cameraActions.MODE_WANTED:
      return state.status === 'failed' ? retried(state, payload.mode) : state.set('wantedMode', payload.mode)
    case cameraActions.RETRYING:
      return retried(state, state.missedMode ?? state.wantedMode)
    case cameraActions.SETUP_WANTED:
      return state.merge(payload)
    case cameraActions.DESCRIBED:
      return state.set('hardware', payload.hardware)
    case cameraActions.OPENING:
      return state.merge({ status: 'opening', error: null })
    case cameraActions.OPENED: {
      const { mode, session, missed } = payload
      return state.merge({ status: 'ready', wantedMode: mode, liveMode: mode, session, missedMode: missed?.mode ?? null, loss: null })
    }
    case cameraActions.LOST:
      return ['ready', 'opening'].includes(state.status)
        ? retried(state, state.wantedMode).merge({ status: 'opening', loss: payload.error })
        : state
    case cameraActions.FAILED:
      return state.merge(NOTHING_LIVE, { status: 'failed', error: payload.error })
    case cameraActions.CLOSED:
      return state.merge(NOTHING_LIVE, { status: 'off', error: null, hardware: null })
    default:
      return state
  }
}

export const cameraReducer = (state = Camera(), action) => sessionReducer(state, action)
  .update('arrangement', arrangement => arrangementReducer(arrangement, action))
  .update('lenses', lenses => lensesReducer(lenses, action))

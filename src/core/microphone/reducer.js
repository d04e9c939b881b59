import { Record } from 'immutable'

import { cameraActions } from '@core/camera/actions'
import { settingsActions } from '@core/settings/actions'

import { microphoneActions } from './actions'
import { SILENCE_DBFS } from './level'

const Microphone = Record({
  // What the camera's owner should open. A new revision makes it open that again.
  request: { inputId: null, revision: 0 },
  inputs: [],
  inputId: null,
  canChoose: false,
  dbfs: SILENCE_DBFS
}, 'Microphone')

const requesting = (state, inputId) => state.set('request', { inputId, revision: state.request.revision + 1 })

function withInputs (state, inputs) {
  const holdsWanted = list => list.some(({ id }) => id === state.request.inputId)
  const isBack = holdsWanted(inputs) && !holdsWanted(state.inputs)
  return (isBack ? requesting(state, state.request.inputId) : state).set('inputs', inputs)
}

export function microphoneReducer (state = Microphone(), { type, payload }) {
  switch (type) {
    case settingsActions.SETTINGS_LOADED:
      return requesting(state, payload.microphoneId ?? null)
    case microphoneActions.INPUT_WANTED:
      return requesting(state, payload.inputId)
    case microphoneActions.LOST:
      return requesting(state, state.request.inputId).set('dbfs', SILENCE_DBFS)
    case microphoneActions.OPENED:
      return state.merge(payload)
    case microphoneActions.INPUTS_CHANGED:
      return withInputs(state, payload.inputs)
    case microphoneActions.LEVEL_MEASURED:
      return state.set('dbfs', payload.dbfs)
    case cameraActions.FAILED:
    case cameraActions.CLOSED:
      return state.set('dbfs', SILENCE_DBFS)
    default:
      return state
  }
}

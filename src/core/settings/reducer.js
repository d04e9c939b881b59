import { Record } from 'immutable'

import { settingsActions } from './actions'

const Settings = Record({
  defaultLimitSec: 60,
  palmEnabled: true,
  countdownSec: 3,
  prompterEnabled: true,
  ghostEnabled: false,
  ghostFrame: 'first', // or 'last'

  camera: null,
  microphoneId: null,
  captionDefaults: {},
  prompterDefaults: {}
}, 'Settings')

export function settingsReducer (state = Settings(), { type, payload }) {
  switch (type) {
    case settingsActions.SETTINGS_LOADED:
    case settingsActions.SETTINGS_CHANGED:
      return state.merge(payload)
    default:
      return state
  }
}

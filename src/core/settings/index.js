export { settingsActions } from './actions'
export { settingsReducer } from './reducer'
export { loadSettings, settingsSagas } from './sagas'
export { getSettings } from './selectors'

export const settingsActions = {
  SETTINGS_LOADED: 'SETTINGS_LOADED',
  SETTINGS_CHANGED: 'SETTINGS_CHANGED',

  loaded: values => ({ type: settingsActions.SETTINGS_LOADED, payload: values }),
  change: values => ({ type: settingsActions.SETTINGS_CHANGED, payload: values })
}

export const prompterActions = {
  SCRIPT_WRITTEN: 'PROMPTER_SCRIPT_WRITTEN',
  READING_CHANGED: 'PROMPTER_READING_CHANGED',
  SHOT_CHOSEN: 'PROMPTER_SHOT_CHOSEN',
  LINE_CHOSEN: 'PROMPTER_LINE_CHOSEN',

  MOVED: 'PROMPTER_MOVED',
  CUE_OVERRIDDEN: 'PROMPTER_CUE_OVERRIDDEN',
  ROLLING_CHANGED: 'PROMPTER_ROLLING_CHANGED',

  write: text => ({ type: prompterActions.SCRIPT_WRITTEN, payload: { text } }),

  /** Any of `speed` and `fontSize`. Values are brought into range. */
  changeReading: change => ({ type: prompterActions.READING_CHANGED, payload: change }),

  /** Goes to the start of a shot, and the camera to its mode. */
  chooseShot: index => ({ type: prompterActions.SHOT_CHOSEN, payload: { index } }),

  /** Puts a line of the current shot in the first row. */
  chooseLine: index => ({ type: prompterActions.LINE_CHOSEN, payload: { index } }),

  moved: ({ at, finished = false }) => ({ type: prompterActions.MOVED, payload: { at, finished } }),

  cueOverridden: mode => ({ type: prompterActions.CUE_OVERRIDDEN, payload: { mode } }),

  /** `since` is a `Date.now()`, or null at rest. */
  rollingChanged: since => ({ type: prompterActions.ROLLING_CHANGED, payload: { since } })
}

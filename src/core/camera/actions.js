export const cameraActions = {
  MODE_CHOSEN: 'CAMERA_MODE_CHOSEN',
  QUALITY_CHOSEN: 'CAMERA_QUALITY_CHOSEN',
  SAMPLES_CHOSEN: 'CAMERA_SAMPLES_CHOSEN',
  SAMPLE_PALM_ASKED: 'CAMERA_SAMPLE_PALM_ASKED',
  RETRY_ASKED: 'CAMERA_RETRY_ASKED',
  SETTINGS_ASKED: 'CAMERA_SETTINGS_ASKED',
  LAYOUT_CHANGED: 'CAMERA_LAYOUT_CHANGED',
  SWAPPED: 'CAMERA_SWAPPED',
  LENS_ADJUSTED: 'CAMERA_LENS_ADJUSTED',
  FOCUSED: 'CAMERA_FOCUSED',

  MODE_WANTED: 'CAMERA_MODE_WANTED',
  RETRYING: 'CAMERA_RETRYING',
  SETUP_WANTED: 'CAMERA_SETUP_WANTED',
  DESCRIBED: 'CAMERA_DESCRIBED',
  OPENING: 'CAMERA_OPENING',
  OPENED: 'CAMERA_OPENED',
  FAILED: 'CAMERA_FAILED',
  LOST: 'CAMERA_LOST',
  CLOSED: 'CAMERA_CLOSED',
  FOCUS_REFUSED: 'CAMERA_FOCUS_REFUSED',

  /** A request: it is refused, with a notice, during a take or when the device has no such mode. `by` is 'hand' or 'cue'. */
  chooseMode: (mode, { by = 'hand' } = {}) => ({ type: cameraActions.MODE_CHOSEN, payload: { mode, by } }),

  /** Any of `resolution`, `fps` and `hdr`. */
  chooseQuality: change => ({ type: cameraActions.QUALITY_CHOSEN, payload: { change } }),

  chooseSamples: samples => ({ type: cameraActions.SAMPLES_CHOSEN, payload: { samples } }),

  raiseSamplePalm: () => ({ type: cameraActions.SAMPLE_PALM_ASKED }),

  retry: () => ({ type: cameraActions.RETRY_ASKED }),

  openSettings: () => ({ type: cameraActions.SETTINGS_ASKED }),

  /** Any of `layout`, `bubbleRect` and `dividerPct`. Values are brought into range, and a null `bubbleRect` sends the inset home. */
  changeLayout: change => ({ type: cameraActions.LAYOUT_CHANGED, payload: { change } }),

  swap: () => ({ type: cameraActions.SWAPPED }),

  /** Any of `zoom` (a factor) and `exposure` (EV). Values are brought into range. */
  adjust: (lens, change) => ({ type: cameraActions.LENS_ADJUSTED, payload: { lens, change } }),

  /** `x` and `y` run from 0 to 1 across the lens's view. */
  focus: (lens, { x, y, lock = false }) => ({ type: cameraActions.FOCUSED, payload: { lens, point: { x, y, lock } } }),

  /** A chosen mode that was not refused. */
  modeWanted: (mode, by) => ({ type: cameraActions.MODE_WANTED, payload: { mode, by } }),

  retrying: () => ({ type: cameraActions.RETRYING }),

  /** A chosen `wantedQuality` or `samples` that was not refused. */
  setupWanted: setup => ({ type: cameraActions.SETUP_WANTED, payload: setup }),

  described: hardware => ({ type: cameraActions.DESCRIBED, payload: { hardware } }),

  opening: mode => ({ type: cameraActions.OPENING, payload: { mode } }),

  /** `missed` is `{ mode, error }` when this mode stands in for one that would not open. */
  opened: (mode, session, missed = null) => ({ type: cameraActions.OPENED, payload: { mode, session, missed } }),

  failed: error => ({ type: cameraActions.FAILED, payload: { error } }),

  lost: error => ({ type: cameraActions.LOST, payload: { error } }),

  closed: () => ({ type: cameraActions.CLOSED }),

  focusRefused: (lens, point) => ({ type: cameraActions.FOCUS_REFUSED, payload: { lens, point } })
}

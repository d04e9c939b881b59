export const cameraActions = {
  MODE_CHOSEN: 'CAMERA_MODE_CHOSEN',
  QUALITY_CHOSEN: 'CAMERA_QUALITY_CHOSEN',
  SAMPLES_CHOSEN: 'CAMERA_SAMPLES_CHOSEN',
  RETRY_ASKED: 'CAMERA_RETRY_ASKED',
  SETTINGS_ASKED: 'CAMERA_SETTINGS_ASKED',
  LAYOUT_CHANGED: 'CAMERA_LAYOUT_CHANGED',
  SWAPPED: 'CAMERA_SWAPPED',
  LENS_ADJUSTED: 'CAMERA_LENS_ADJUSTED',
  FOCUSED: 'CAMERA_FOCUSED',

  CHOICES_LOADED: 'CAMERA_CHOICES_LOADED',
  MODE_WANTED: 'CAMERA_MODE_WANTED',
  DESCRIBED: 'CAMERA_DESCRIBED',
  OPENING: 'CAMERA_OPENING',
  OPENED: 'CAMERA_OPENED',
  SWITCH_FAILED: 'CAMERA_SWITCH_FAILED',
  FAILED: 'CAMERA_FAILED',
  LOST: 'CAMERA_LOST',
  CLOSED: 'CAMERA_CLOSED',
  FOCUS_REFUSED: 'CAMERA_FOCUS_REFUSED',

  /** A request: it is refused, with a notice, during a take or when the device has no such mode. */
  chooseMode: mode => ({ type: cameraActions.MODE_CHOSEN, payload: { mode } }),

  /** Any of `resolution`, `fps` and `hdr`. */
  chooseQuality: change => ({ type: cameraActions.QUALITY_CHOSEN, payload: { change } }),

  chooseSamples: samples => ({ type: cameraActions.SAMPLES_CHOSEN, payload: { samples } }),

  retry: () => ({ type: cameraActions.RETRY_ASKED }),

  openSettings: () => ({ type: cameraActions.SETTINGS_ASKED }),

  /** Any of `layout`, `bubbleRect` and `dividerPct`. Values are brought into range. */
  changeLayout: change => ({ type: cameraActions.LAYOUT_CHANGED, payload: { change } }),

  swap: () => ({ type: cameraActions.SWAPPED }),

  /** Any of `zoom` (a factor) and `exposure` (EV). Values are brought into range. */
  adjust: (lens, change) => ({ type: cameraActions.LENS_ADJUSTED, payload: { lens, change } }),

  /** `x` and `y` run from 0 to 1 across the lens's view. */
  focus: (lens, { x, y, lock = false }) => ({ type: cameraActions.FOCUSED, payload: { lens, point: { x, y, lock } } }),

  choicesLoaded: choices => ({ type: cameraActions.CHOICES_LOADED, payload: { choices } }),

  modeWanted: mode => ({ type: cameraActions.MODE_WANTED, payload: { mode } }),

  described: hardware => ({ type: cameraActions.DESCRIBED, payload: { hardware } }),

  opening: mode => ({ type: cameraActions.OPENING, payload: { mode } }),

  opened: (mode, session) => ({ type: cameraActions.OPENED, payload: { mode, session } }),

  /** `mode` would not open, and the camera goes back to `fallback`. */
  switchFailed: (mode, fallback, error) => ({ type: cameraActions.SWITCH_FAILED, payload: { mode, fallback, error } }),

  failed: error => ({ type: cameraActions.FAILED, payload: { error } }),

  lost: error => ({ type: cameraActions.LOST, payload: { error } }),

  closed: () => ({ type: cameraActions.CLOSED }),

  focusRefused: lens => ({ type: cameraActions.FOCUS_REFUSED, payload: { lens } })
}

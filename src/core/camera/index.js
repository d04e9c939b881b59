export { cameraActions } from './actions'
export { EXPOSURE_RANGE } from './lenses'
export { LENSES_OF, MODES, MODE_NAMES, NO_DUAL } from './modes'
export { describeQuality } from './quality'
export { cameraReducer } from './reducer'
export {
  getCameraAnnouncement,
  getCameraError,
  getCameraStatus,
  getIsCameraReady,
  getIsSwitching,
  getLayout,
  getLenses,
  getLiveMode,
  getModeOptions,
  getPalmLens,
  getQuality,
  getQualityOptions,
  getUsesSamples,
  getWantedMode
} from './selectors'
export { cameraSagas } from './sagas'

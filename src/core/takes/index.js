export { takeActions } from './actions'
export { ensurePalmsTrimmed } from './chores'
export { takeEdits } from './edits'
export { takesReducer } from './reducer'
export {
  STORAGE_LOW,
  getCountdown,
  getElapsedMs,
  getIsNearLimit,
  getIsStorageLow,
  getIsTakeRunning,
  getRecordBlock,
  getRestorableId,
  getTakePhase,
  getTakes,
  getTakesLengthMs
} from './selectors'
export { takeSagas } from './sagas'

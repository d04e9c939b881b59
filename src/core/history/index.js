export { ONGOING_STEP, STEP, historyActions } from './actions'
export { historyReducer, trackHistory } from './reducer'
export { historySagas } from './sagas'
export { getCanRedo, getCanUndo, getUndoableIds } from './selectors'

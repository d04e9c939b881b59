export { STEP, historyActions, isEdit } from './actions'
export { historyReducer, trackHistory } from './reducer'
export { historySagas } from './sagas'
export { getCanRedo, getCanUndo, getUndoableIds } from './selectors'

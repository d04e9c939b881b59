export { lifecycleActions } from './actions'
export { lifecycleReducer } from './reducer'
export { lifecycleSagas } from './sagas'
export { getIsForeground, getLaunchPhase } from './selectors'

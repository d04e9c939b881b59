export { palmActions } from './actions'
export { palmReducer } from './reducer'
export { palmSagas } from './sagas'
export { getPalmProgress, getPalmStatus } from './selectors'

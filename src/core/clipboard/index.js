export { clipboardActions } from './actions'
export { clipboardSagas } from './sagas'

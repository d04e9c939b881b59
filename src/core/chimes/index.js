export { chimeActions } from './actions'
export { chimeSagas } from './sagas'

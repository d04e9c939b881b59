export { noticeActions } from './actions'
export { noticesReducer } from './reducer'
export { reporting } from './sagas'
export { getNotices } from './selectors'

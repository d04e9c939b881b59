export { noticeActions } from './actions'
export { noticesReducer } from './reducer'
export { getNotices } from './selectors'

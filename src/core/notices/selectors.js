export const getNotices = state => state.notices

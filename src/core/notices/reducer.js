import { noticeActions } from './actions'

const MOST_SHOWN = 3

export function noticesReducer (state = [], { type, payload }) {
  const others = () => state.filter(({ text }) => text !== payload.text)
  switch (type) {
    case noticeActions.NOTICE_SHOWN:
      return [...others(), payload].slice(-MOST_SHOWN)
    case noticeActions.NOTICE_DISMISSED:
      return others()
    default:
      return state
  }
}

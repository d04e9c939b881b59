export const noticeActions = {
  NOTICE_SHOWN: 'NOTICE_SHOWN',
  NOTICE_DISMISSED: 'NOTICE_DISMISSED',

  /** `offer` is `{ label, action }`: a button that dispatches the action. */
  show: (text, offer = null) => ({ type: noticeActions.NOTICE_SHOWN, payload: { text, offer } }),
  dismiss: text => ({ type: noticeActions.NOTICE_DISMISSED, payload: { text } })
}

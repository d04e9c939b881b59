export const clipboardActions = {
  COPY_ASKED: 'COPY_ASKED',

  copy: text => ({ type: clipboardActions.COPY_ASKED, payload: { text } })
}

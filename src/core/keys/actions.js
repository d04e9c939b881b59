// The form travels in a function, so that no logger or debugger that prints actions can print the key.
const sealed = form => () => form

export const keyActions = {
  KEY_SAVE_ASKED: 'KEY_SAVE_ASKED',
  KEY_TEST_ASKED: 'KEY_TEST_ASKED',
  KEY_TEST_CANCELLED: 'KEY_TEST_CANCELLED',
  KEY_DELETE_ASKED: 'KEY_DELETE_ASKED',
  KEY_FORM_CHANGED: 'KEY_FORM_CHANGED',
  KEY_STORED: 'KEY_STORED',
  KEY_REPORTED: 'KEY_REPORTED',

  save: (name, form) => ({ type: keyActions.KEY_SAVE_ASKED, payload: { name, openForm: sealed(form) } }),
  /** Saves, then tests. */
  test: (name, form) => ({ type: keyActions.KEY_TEST_ASKED, payload: { name, openForm: sealed(form) } }),
  cancelTest: name => ({ type: keyActions.KEY_TEST_CANCELLED, payload: { name } }),
  delete: name => ({ type: keyActions.KEY_DELETE_ASKED, payload: { name } }),
  formChanged: name => ({ type: keyActions.KEY_FORM_CHANGED, payload: { name } }),

  stored: (name, saved) => ({ type: keyActions.KEY_STORED, payload: { name, saved } }),
  reported: (name, report) => ({ type: keyActions.KEY_REPORTED, payload: { name, report } })
}

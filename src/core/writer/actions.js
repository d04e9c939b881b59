export const writerActions = {
  DRAFT_ASKED: 'DRAFT_ASKED',
  DRAFT_CANCELLED: 'DRAFT_CANCELLED',
  DRAFT_STARTED: 'DRAFT_STARTED',
  DRAFT_WRITTEN: 'DRAFT_WRITTEN',
  DRAFT_FAILED: 'DRAFT_FAILED',

  generate: () => ({ type: writerActions.DRAFT_ASKED }),
  cancel: () => ({ type: writerActions.DRAFT_CANCELLED }),

  started: () => ({ type: writerActions.DRAFT_STARTED }),
  written: draft => ({ type: writerActions.DRAFT_WRITTEN, payload: { draft } }),
  failed: error => ({ type: writerActions.DRAFT_FAILED, payload: { error } })
}

export const historyActions = {
  UNDONE: 'EDIT_UNDONE',
  REDONE: 'EDIT_REDONE',
  HISTORY_LOADED: 'HISTORY_LOADED',

  undo: () => ({ type: historyActions.UNDONE }),
  redo: () => ({ type: historyActions.REDONE }),
  loaded: (projectId, stack, cursor) => ({ type: historyActions.HISTORY_LOADED, payload: { projectId, stack, cursor } })
}

/** An action's `meta` that makes it an undo step. A drag sends one such action, when it ends. */
export const STEP = { undoable: true }

/** Whether an action makes, undoes or redoes a step. */
export const isEdit = ({ type, meta }) => Boolean(meta?.undoable) || type === historyActions.UNDONE || type === historyActions.REDONE

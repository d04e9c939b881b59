export const historyActions = {
  UNDONE: 'EDIT_UNDONE',
  REDONE: 'EDIT_REDONE',
  HISTORY_LOADED: 'HISTORY_LOADED',

  undo: () => ({ type: historyActions.UNDONE }),
  redo: () => ({ type: historyActions.REDONE }),
  loaded: (projectId, stack, cursor) => ({ type: historyActions.HISTORY_LOADED, payload: { projectId, stack, cursor } })
}

/** An action's `meta` that makes it an undo step. */
export const STEP = { undoable: true }

/** The `meta` of a gesture's moves, which become one step with the STEP of the same type that ends them. */
export const ONGOING_STEP = { undoable: true, ongoing: true }

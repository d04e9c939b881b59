export const getHistory = state => state.history

export const getCanUndo = state => getHistory(state).cursor > 0

export const getCanRedo = state => getHistory(state).cursor < getHistory(state).stack.size

/** The ids that some step has in one of the project's lists, such as 'overlays'. */
export const getUndoableIds = (state, list) =>
  [...getHistory(state).stack].flatMap(({ undo, redo }) => [...(undo[list] ?? []), ...(redo[list] ?? [])])

import { List, Record } from 'immutable'

import { projectActions } from '@core/projects'

import { historyActions } from './actions'
import { applyPatch, isEmptyPatch, makePatch } from './patch'

const MOST_STEPS = 50

/** A step is `{ undo, redo }`, two patches. Those before `cursor` are done. */
const EditHistory = Record({ projectId: null, stack: List(), cursor: 0, isLoaded: false }, 'EditHistory')

function withSteps (history, steps) {
  const stack = steps.takeLast(MOST_STEPS)
  return history.merge({ stack, cursor: stack.size })
}

export function historyReducer (history = EditHistory(), { type, payload }) {
  switch (type) {
    case projectActions.PROJECT_OPENED:
      return EditHistory({ projectId: payload.project.id })
    case historyActions.HISTORY_LOADED: {
      if (payload.projectId !== history.projectId) return history
      const stack = List(payload.stack)
      const loaded = history.set('isLoaded', true)
      // An edit may have been made while the stored steps were being read.
      return history.cursor > 0
        ? withSteps(loaded, stack.take(payload.cursor).concat(history.stack.take(history.cursor)))
        : loaded.merge({ stack, cursor: payload.cursor })
    }
    default:
      return history
  }
}

function record (history, before, after) {
  const redo = makePatch(before, after)
  return isEmptyPatch(redo) ? history : withSteps(history, history.stack.take(history.cursor).push({ undo: makePatch(after, before), redo }))
}

/** Takes one step back (-1) or forward (1), passing over steps that touched only a take since deleted. */
function travel (state, direction) {
  const { stack } = state.history
  let { cursor } = state.history
  let { project } = state
  while (direction < 0 ? cursor > 0 : cursor < stack.size) {
    const patched = applyPatch(project, direction < 0 ? stack.get(cursor - 1).undo : stack.get(cursor).redo)
    cursor += direction
    if (!isEmptyPatch(makePatch(project, patched))) {
      project = patched
      break
    }
  }
  return { ...state, project, history: state.history.set('cursor', cursor) }
}

/** Wraps the root reducer, because a step needs the project from both before and after an action. */
export const trackHistory = reducer => (state, action) => {
  const next = reducer(state, action)
  if (!next.project) return next
  if (action.type === historyActions.UNDONE) return travel(next, -1)
  if (action.type === historyActions.REDONE) return travel(next, 1)
  return action.meta?.undoable ? { ...next, history: record(next.history, state.project, next.project) } : next
}

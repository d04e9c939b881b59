import { Map } from 'immutable'

import { projectActions } from './actions'

/** A summary of each stored project by id, or null until they have been read. */
export function summariesReducer (state = null, { type, payload }) {
  switch (type) {
    case projectActions.PROJECTS_LISTED:
      return Map(payload.summaries.map(summary => [summary.id, summary]))
    case projectActions.PROJECT_SAVED:
      return state && state.set(payload.summary.id, payload.summary)
    case projectActions.PROJECT_DELETED:
      return state && state.delete(payload.id)
    default:
      return state
  }
}

/** The open project, or null. Each of `edits` is a domain's `(project, action) => project`. */
export const createProjectReducer = edits => (project = null, action) => {
  switch (action.type) {
    case projectActions.PROJECT_OPENED:
    case projectActions.PROJECT_REPLACED:
      return action.payload.project
    case projectActions.PROJECT_DELETED:
      return project?.id === action.payload.id ? null : project
    default:
      return project && edits.reduce((edited, edit) => edit(edited, action), project)
  }
}

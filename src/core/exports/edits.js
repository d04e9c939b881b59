import { exportActions } from './actions'

export function exportEdits (project, { type, payload }) {
  switch (type) {
    case exportActions.COVER_CHOSEN:
      return project.set('coverTimeMs', Math.round(payload.reelMs))
    case exportActions.FINISHED:
      return project.set('status', 'exported')
    default:
      return project
  }
}

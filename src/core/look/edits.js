import { clamp } from '@core/reel/numbers'

import { lookActions } from './actions'

export function lookEdits (project, { type, payload }) {
  switch (type) {
    case lookActions.LOOK_CHANGED:
      return Object.entries(payload.change)
        .reduce((edited, [name, value]) => edited.setIn(['look', name], clamp(Math.round(value), 0, 100)), project)
    case lookActions.FACES_TRACKED: {
      const index = project.takes.findIndex(take => take.id === payload.takeId)
      return index < 0 ? project : project.setIn(['takes', index, 'facesTracked'], payload.isTracked)
    }
    default:
      return project
  }
}

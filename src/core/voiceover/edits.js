import { Voiceover } from '@core/projects'

import { voiceoverActions } from './actions'

const VOICEOVERS = ['audio', 'voiceovers']

export function voiceoverEdits (project, { type, payload }) {
  switch (type) {
    case voiceoverActions.VOICEOVER_ADDED:
      return project.updateIn(VOICEOVERS, voiceovers => voiceovers.push(Voiceover(payload)))
    case voiceoverActions.VOICEOVER_REMOVED:
      return project.updateIn(VOICEOVERS, voiceovers => voiceovers.filter(({ id }) => id !== payload.id))
    default:
      return project
  }
}

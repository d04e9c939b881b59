import { voiceoverActions } from './actions'

export const voiceoverPhaseReducer = (phase = 'idle', { type, payload }) =>
  type === voiceoverActions.PHASE_CHANGED ? payload.phase : phase

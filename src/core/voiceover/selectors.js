import { getPlayheadMs } from '@core/preview'
import { LIMITS, getPlan } from '@core/projects'

export const SHORTEST_VOICEOVER_MS = 300

export const getVoiceoverPhase = state => state.voiceoverPhase

/** The voiceovers in reel time. */
export const getVoiceovers = state => getPlan(state).sound.voiceovers

/** Why no voiceover can be recorded from the playhead, or null. */
export function getVoiceoverRefusal (state) {
  if (getVoiceovers(state).length >= LIMITS.voiceovers) return `A reel holds at most ${LIMITS.voiceovers} voiceovers.`
  return getPlan(state).durationMs - getPlayheadMs(state) < SHORTEST_VOICEOVER_MS ? 'Move the playhead back to where the voiceover should start.' : null
}

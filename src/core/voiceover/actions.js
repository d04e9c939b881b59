import { STEP } from '@core/history'

export const voiceoverActions = {
  RECORD_ASKED: 'VOICEOVER_RECORD_ASKED',
  STOP_ASKED: 'VOICEOVER_STOP_ASKED',
  PHASE_CHANGED: 'VOICEOVER_PHASE_CHANGED',
  VOICEOVER_ADDED: 'VOICEOVER_ADDED',
  VOICEOVER_REMOVED: 'VOICEOVER_REMOVED',

  /** Records from the playhead, over a silent preview, until `stop` or the end of the reel. */
  record: () => ({ type: voiceoverActions.RECORD_ASKED }),
  stop: () => ({ type: voiceoverActions.STOP_ASKED }),
  /** `phase` is 'idle', 'starting', 'recording' or 'saving'. */
  phaseChanged: phase => ({ type: voiceoverActions.PHASE_CHANGED, payload: { phase } }),
  added: fields => ({ type: voiceoverActions.VOICEOVER_ADDED, payload: fields, meta: STEP }),
  remove: id => ({ type: voiceoverActions.VOICEOVER_REMOVED, payload: { id }, meta: STEP })
}

import { STEP } from '@core/history'
import { newId } from '@core/utils'

export const timelineActions = {
  CLIP_TRIMMED: 'CLIP_TRIMMED',
  CLIP_SPLIT: 'CLIP_SPLIT',
  CLIP_REMOVED: 'CLIP_REMOVED',
  CLIP_MOVED: 'CLIP_MOVED',
  SPEED_SET: 'CLIP_SPEED_SET',
  VOLUME_SET: 'CLIP_VOLUME_SET',
  MIRROR_SET: 'MIRROR_SET',
  CLEANUP_SET: 'CLEANUP_SET',

  PAUSES_ASKED: 'PAUSES_ASKED',
  PAUSES_FOUND: 'PAUSES_FOUND',
  PAUSES_FAILED: 'PAUSES_FAILED',
  PAUSES_DISMISSED: 'PAUSES_DISMISSED',
  PAUSES_CUT: 'PAUSES_CUT',

  /** `edge` is 'inMs' or 'outMs'. */
  trim: (id, edge, sourceMs) => ({ type: timelineActions.CLIP_TRIMMED, payload: { id, edge, sourceMs }, meta: STEP }),
  split: reelMs => ({ type: timelineActions.CLIP_SPLIT, payload: { reelMs, newId: newId() }, meta: STEP }),
  remove: id => ({ type: timelineActions.CLIP_REMOVED, payload: { id }, meta: STEP }),
  /** Gives a clip the place of another, which shifts toward the gap. */
  move: (id, ontoId) => ({ type: timelineActions.CLIP_MOVED, payload: { id, ontoId }, meta: STEP }),
  setSpeed: (id, speed) => ({ type: timelineActions.SPEED_SET, payload: { id, speed }, meta: STEP }),
  setVolume: (id, volumePct) => ({ type: timelineActions.VOLUME_SET, payload: { id, volumePct }, meta: STEP }),
  setMirror: isOn => ({ type: timelineActions.MIRROR_SET, payload: { isOn }, meta: STEP }),
  setCleanup: isOn => ({ type: timelineActions.CLEANUP_SET, payload: { isOn }, meta: STEP }),

  findPauses: strength => ({ type: timelineActions.PAUSES_ASKED, payload: { strength } }),
  /** `takes` is `[{ id, cuts: [{ startMs, endMs }], reason }]`, in each take's own time. */
  pausesFound: takes => ({ type: timelineActions.PAUSES_FOUND, payload: { takes } }),
  pausesFailed: message => ({ type: timelineActions.PAUSES_FAILED, payload: { message } }),
  dismissPauses: () => ({ type: timelineActions.PAUSES_DISMISSED }),
  cutPauses: (strength, takes) => ({ type: timelineActions.PAUSES_CUT, payload: { strength, takes, newId: newId() }, meta: STEP })
}

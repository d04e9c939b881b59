import { STEP } from '@core/history'
import { newId } from '@core/utils'

export const overlayActions = {
  ADD_ASKED: 'OVERLAY_ADD_ASKED',
  OVERLAY_ADDED: 'OVERLAY_ADDED',
  OVERLAY_CHANGED: 'OVERLAY_CHANGED',
  OVERLAY_TIMED: 'OVERLAY_TIMED',
  OVERLAY_REMOVED: 'OVERLAY_REMOVED',

  /** Shows the text for a few seconds from a reel time, or says in a notice why it cannot. */
  add: (text, reelMs = 0) => ({ type: overlayActions.ADD_ASKED, payload: { id: newId(), text, reelMs } }),
  added: ({ id, text, reelMs }) => ({ type: overlayActions.OVERLAY_ADDED, payload: { id, text, reelMs }, meta: STEP }),
  /** `change` holds any of `text`, `x`, `y`, `font` and `colour`. */
  change: (id, change) => ({ type: overlayActions.OVERLAY_CHANGED, payload: { id, change }, meta: STEP }),
  /** `edge` is 'start' or 'end'. */
  time: (id, edge, reelMs) => ({ type: overlayActions.OVERLAY_TIMED, payload: { id, edge, reelMs }, meta: STEP }),
  remove: id => ({ type: overlayActions.OVERLAY_REMOVED, payload: { id }, meta: STEP })
}

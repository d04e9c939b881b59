import { STEP } from '@core/history'

export const exportActions = {
  COVER_CHOSEN: 'COVER_CHOSEN',
  RESOLUTION_CHOSEN: 'EXPORT_RESOLUTION_CHOSEN',
  START_ASKED: 'EXPORT_START_ASKED',
  CANCEL_ASKED: 'EXPORT_CANCEL_ASKED',
  PROGRESSED: 'EXPORT_PROGRESSED',
  FINISHED: 'EXPORT_FINISHED',
  FAILED: 'EXPORT_FAILED',
  SEND_ASKED: 'EXPORT_SEND_ASKED',
  SAVED: 'EXPORT_SAVED',
  SEND_ENDED: 'EXPORT_SEND_ENDED',

  chooseCover: reelMs => ({ type: exportActions.COVER_CHOSEN, payload: { reelMs }, meta: STEP }),
  chooseResolution: resolution => ({ type: exportActions.RESOLUTION_CHOSEN, payload: { resolution } }),
  start: () => ({ type: exportActions.START_ASKED }),
  cancel: () => ({ type: exportActions.CANCEL_ASKED }),
  progressed: progress => ({ type: exportActions.PROGRESSED, payload: { progress } }),
  /** `reel` is `{ path, title, bytes }`. */
  finished: reel => ({ type: exportActions.FINISHED, payload: { reel } }),
  failed: message => ({ type: exportActions.FAILED, payload: { message } }),

  /** `target` is 'photos', 'instagram', 'youtube' or 'sheet'. */
  send: target => ({ type: exportActions.SEND_ASKED, payload: { target } }),
  saved: assetId => ({ type: exportActions.SAVED, payload: { assetId } }),
  /** `outcome` is `{ text, offersSheet }`, or null when there is nothing to say. */
  sendEnded: outcome => ({ type: exportActions.SEND_ENDED, payload: { outcome } })
}

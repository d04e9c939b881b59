import { STEP } from '@core/history'

// A `method` is how captions are made: 'en' or 'hinglish' by the speech service, or 'script'.
// A `row` is a line as the reel shows it: its `id`, and which `part` of it where edits have moved its words apart.
export const captionActions = {
  CAPTIONS_ASKED: 'CAPTIONS_ASKED',
  CAPTION_SYNC_ASKED: 'CAPTION_SYNC_ASKED',
  REPLACEMENT_ASKED: 'CAPTION_REPLACEMENT_ASKED',
  REPLACEMENT_CONFIRMED: 'CAPTION_REPLACEMENT_CONFIRMED',
  REPLACEMENT_CLOSED: 'CAPTION_REPLACEMENT_CLOSED',
  CAPTIONING_CANCELLED: 'CAPTIONING_CANCELLED',
  CAPTIONING_ADVANCED: 'CAPTIONING_ADVANCED',
  CAPTIONING_ENDED: 'CAPTIONING_ENDED',

  CAPTIONS_MADE: 'CAPTIONS_MADE',
  CAPTIONS_SYNCED: 'CAPTIONS_SYNCED',
  CAPTION_TRACK_CHANGED: 'CAPTION_TRACK_CHANGED',
  LINE_REWRITTEN: 'CAPTION_LINE_REWRITTEN',
  LINE_NUDGED: 'CAPTION_LINE_NUDGED',

  make: method => ({ type: captionActions.CAPTIONS_ASKED, payload: { method } }),
  sync: () => ({ type: captionActions.CAPTION_SYNC_ASKED }),
  cancel: () => ({ type: captionActions.CAPTIONING_CANCELLED }),
  confirmReplacement: method => ({ type: captionActions.REPLACEMENT_CONFIRMED, payload: { method } }),
  closeReplacement: () => ({ type: captionActions.REPLACEMENT_CLOSED }),
  /** `change` holds any of `language`, `style`, `font`, `colour`, `sizePt` and `positionPct`. */
  changeTrack: change => ({ type: captionActions.CAPTION_TRACK_CHANGED, payload: { change }, meta: STEP }),
  /** Empty text removes the row. */
  rewrite: ({ id, part }, text) => ({ type: captionActions.LINE_REWRITTEN, payload: { row: { id, part }, text }, meta: STEP }),
  /** `direction` is 1 (later) or -1. */
  nudge: ({ id, part }, direction) => ({ type: captionActions.LINE_NUDGED, payload: { row: { id, part }, direction }, meta: STEP }),

  askReplacement: (method, editedCount) => ({ type: captionActions.REPLACEMENT_ASKED, payload: { method, editedCount } }),
  advanced: (stage, progress = null) => ({ type: captionActions.CAPTIONING_ADVANCED, payload: { stage, progress } }),
  ended: (error = null) => ({ type: captionActions.CAPTIONING_ENDED, payload: { error } }),
  made: ({ method, source, takeIds, lines }) => ({ type: captionActions.CAPTIONS_MADE, payload: { method, source, takeIds, lines }, meta: STEP }),
  synced: lines => ({ type: captionActions.CAPTIONS_SYNCED, payload: { lines }, meta: STEP })
}

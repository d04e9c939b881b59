export const previewActions = {
  PLAY: 'PREVIEW_PLAY',
  PAUSE: 'PREVIEW_PAUSE',
  SEEK: 'PREVIEW_SEEK',
  NUDGE_ITEM: 'PREVIEW_NUDGE_ITEM',
  OPENED: 'PREVIEW_OPENED',
  CLOSED: 'PREVIEW_CLOSED',
  REPORTED: 'PREVIEW_REPORTED',
  ENDED: 'PREVIEW_ENDED',
  FAILED: 'PREVIEW_FAILED',

  /** From the playhead, or from the start if that is at the end. `muted` also leaves the audio session alone. */
  play: ({ muted = false } = {}) => ({ type: previewActions.PLAY, payload: { muted } }),
  pause: () => ({ type: previewActions.PAUSE }),
  seek: timeMs => ({ type: previewActions.SEEK, payload: { timeMs } }),

  /**
   * Shows a drag without changing the project, until the project next changes. `item` is `{ overlay: { id, … } }`,
   * `{ captions: { … } }` or `{ look: { … } }` with fields of the plan; null takes it back.
   */
  nudgeItem: item => ({ type: previewActions.NUDGE_ITEM, payload: { item } }),

  opened: () => ({ type: previewActions.OPENED }),
  closed: () => ({ type: previewActions.CLOSED }),
  reported: report => ({ type: previewActions.REPORTED, payload: report }),
  ended: () => ({ type: previewActions.ENDED }),
  failed: message => ({ type: previewActions.FAILED, payload: { message } })
}

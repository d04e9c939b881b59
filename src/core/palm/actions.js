export const palmActions = {
  PALM_SIGHTED: 'PALM_SIGHTED',
  PALM_RAISED: 'PALM_RAISED',
  PALM_PAUSED: 'PALM_PAUSED',
  PALM_FAILED: 'PALM_FAILED',

  /** One look at a live frame. `phase` is the take's. */
  sighted: (sighting, phase) => ({ type: palmActions.PALM_SIGHTED, payload: { sighting, phase } }),

  /** A palm was held. `raisedAt` is the `Date.now()` of a moment just before it opened. */
  raised: raisedAt => ({ type: palmActions.PALM_RAISED, payload: { raisedAt } }),

  paused: stoppedAt => ({ type: palmActions.PALM_PAUSED, payload: { stoppedAt } }),

  failed: () => ({ type: palmActions.PALM_FAILED })
}

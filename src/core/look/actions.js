export const lookActions = {
  LOOK_CHANGED: 'LOOK_CHANGED',
  FACES_ASKED: 'LOOK_FACES_ASKED',
  FACES_PROGRESSED: 'LOOK_FACES_PROGRESSED',
  FACES_TRACKED: 'LOOK_FACES_TRACKED',
  FACES_SETTLED: 'LOOK_FACES_SETTLED',

  /** Either or both of `clearSkin` and `reelLook`, from 0 to 100. */
  change: change => ({ type: lookActions.LOOK_CHANGED, payload: { change }, meta: { undoable: true } }),

  askForFaces: () => ({ type: lookActions.FACES_ASKED }),

  progressed: fraction => ({ type: lookActions.FACES_PROGRESSED, payload: { fraction } }),

  tracked: (takeId, isTracked) => ({ type: lookActions.FACES_TRACKED, payload: { takeId, isTracked } }),

  /** Tracking is over. `problem` is a message if it failed. */
  settled: (problem = null) => ({ type: lookActions.FACES_SETTLED, payload: { problem } })
}

// Apart from selectors.js because the camera's selectors need these, and the takes' need the camera's.
const HOLDING_THE_CAMERA = ['countdown', 'starting', 'recording', 'stopping']

/** 'idle', 'countdown', 'starting', 'recording', 'stopping' (files closing) or 'saving'. */
export const getTakePhase = state => state.takes.phase

/** While this holds, nothing may reopen or close a camera. */
export const getIsTakeRunning = state => HOLDING_THE_CAMERA.includes(getTakePhase(state))

/** While this holds, the controls that would reopen a camera refuse. Once the take is stopping they queue instead. */
export const getIsLockedByTake = state => getIsTakeRunning(state) && getTakePhase(state) !== 'stopping'

import { lookActions } from './actions'

export function faceProgressReducer (state = null, { type, payload }) {
  switch (type) {
    case lookActions.FACES_PROGRESSED:
      return payload.fraction
    case lookActions.FACES_SETTLED:
      return null
    default:
      return state
  }
}

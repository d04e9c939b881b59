import { navigationActions } from './actions'

export const screenReducer = (state = 'Projects', { type, payload }) =>
  type === navigationActions.SCREEN_SHOWN ? payload.screen : state

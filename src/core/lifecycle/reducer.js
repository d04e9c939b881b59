import { Record } from 'immutable'

import { lifecycleActions } from './actions'

const Lifecycle = Record({ phase: 'starting', isForeground: true })

export function lifecycleReducer (state = Lifecycle(), { type, payload }) {
  switch (type) {
    case lifecycleActions.OPEN_ELSEWHERE:
      return state.set('phase', 'elsewhere')
    case lifecycleActions.STARTED:
      return state.set('phase', 'started')
    case lifecycleActions.FOREGROUND_CHANGED:
      return state.set('isForeground', payload.isForeground)
    default:
      return state
  }
}

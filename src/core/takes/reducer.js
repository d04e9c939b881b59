import { Record } from 'immutable'

import { navigationActions } from '@core/navigation/actions'

import { takeActions } from './actions'

const Takes = Record({
  phase: 'idle',
  secondsLeft: 0,
  elapsedMs: 0,
  limitMs: 0,
  freeBytes: Infinity,
  deletedIds: [] // on this visit to the Camera, oldest first
}, 'Takes')

export function takesReducer (state = Takes(), { type, payload }) {
  switch (type) {
    case takeActions.COUNTED:
      return state.merge({ phase: 'countdown', secondsLeft: payload.secondsLeft })
    case takeActions.STARTING:
      return state.merge({ phase: 'starting', secondsLeft: 0 })
    case takeActions.STARTED:
      return state.merge({ phase: 'recording', limitMs: payload.limitMs })
    case takeActions.TICKED:
    case takeActions.STORAGE_MEASURED:
      return state.merge(payload)
    case takeActions.STOPPING:
      return state.set('phase', 'stopping')
    case takeActions.STOPPED:
      return state.set('phase', 'saving')
    case takeActions.SETTLED:
      return Takes({ freeBytes: state.freeBytes, deletedIds: state.deletedIds })
    case takeActions.TAKE_DELETED:
      return state.update('deletedIds', ids => [...ids, payload.take.id])
    case takeActions.TAKE_RESTORED:
      return state.update('deletedIds', ids => ids.filter(id => id !== payload.take.id))
    case navigationActions.SCREEN_SHOWN:
      return payload.screen === 'Camera' ? state : state.delete('deletedIds')
    default:
      return state
  }
}

import { Record } from 'immutable'

import { timelineActions } from './actions'

/** The search for pauses that is on show. `takes` is null until it has finished. */
const PauseSearch = Record({ strength: null, takes: null, error: null }, 'PauseSearch')

export function pauseSearchReducer (search = PauseSearch(), { type, payload }) {
  switch (type) {
    case timelineActions.PAUSES_ASKED:
      return PauseSearch({ strength: payload.strength })
    case timelineActions.PAUSES_FOUND:
      return search.set('takes', payload.takes)
    case timelineActions.PAUSES_FAILED:
      return search.set('error', payload.message)
    case timelineActions.PAUSES_DISMISSED:
    case timelineActions.PAUSES_CUT:
      return PauseSearch()
    default:
      return search
  }
}

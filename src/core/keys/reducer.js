import { Map, Record } from 'immutable'

import { SERVICES } from './account'
import { keyActions } from './actions'

const Service = Record({
  saved: null, // { address, model, maskedKey }
  report: null // { status: 'testing' }, { status: 'invalid', errors } or { status: 'good' | 'bad', message }
}, 'Service')

export function keysReducer (state = Map(SERVICES.map(name => [name, Service()])), { type, payload }) {
  switch (type) {
    case keyActions.KEY_STORED:
      return state.setIn([payload.name, 'saved'], payload.saved)
    case keyActions.KEY_REPORTED:
      return state.setIn([payload.name, 'report'], payload.report)
    case keyActions.KEY_FORM_CHANGED:
    case keyActions.KEY_TEST_CANCELLED:
      return state.setIn([payload.name, 'report'], null)
    default:
      return state
  }
}

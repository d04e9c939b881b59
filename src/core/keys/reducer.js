import { Map, Record } from 'immutable'

import { navigationActions } from '@core/navigation'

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
    case navigationActions.SCREEN_SHOWN:
      // A failure is still worth knowing on the next visit.
      return state.map(service => ['good', 'invalid'].includes(service.report?.status) ? service.remove('report') : service)
    default:
      return state
  }
}

import { Record } from 'immutable'

import { prompterActions } from './actions'

const Prompter = Record({ rollingSince: null }, 'Prompter')

export function prompterReducer (state = Prompter(), { type, payload }) {
  return type === prompterActions.ROLLING_CHANGED ? state.set('rollingSince', payload.since) : state
}

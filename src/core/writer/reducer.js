import { Record } from 'immutable'

import { keyActions } from '@core/keys'
import { projectActions } from '@core/projects'

import { writerActions } from './actions'

const Writer = Record({ isWriting: false, error: null }, 'Writer')

export function writerReducer (state = Writer(), { type, payload }) {
  switch (type) {
    case writerActions.DRAFT_STARTED:
      return Writer({ isWriting: true })
    case writerActions.DRAFT_FAILED:
      return Writer({ error: payload.error })
    case keyActions.KEY_STORED:
      return state.remove('error')
    case writerActions.DRAFT_WRITTEN:
    case writerActions.DRAFT_CANCELLED:
    case projectActions.PROJECT_OPENED:
      return Writer()
    default:
      return state
  }
}

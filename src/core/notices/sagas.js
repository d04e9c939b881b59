import { call, put } from 'redux-saga/effects'

import { noticeActions } from './actions'

/** Runs `work`. If it fails, shows `lead` followed by the reason, and returns as if it had not. */
export function * reporting (lead, work, ...args) {
  try {
    yield call(work, ...args)
  } catch (error) {
    yield put(noticeActions.show(`${lead} ${error.message}`))
  }
}

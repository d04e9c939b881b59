import { buffers, channel } from 'redux-saga'
import { put, takeEvery } from 'redux-saga/effects'

/** Runs the effect that `start(report)` makes, and dispatches the actions that its callbacks pass to `report`. */
export function * relaying (start) {
  const reports = channel(buffers.sliding(1))
  try {
    yield takeEvery(reports, function * (action) { yield put(action) })
    return yield start(reports.put)
  } finally {
    reports.close()
  }
}

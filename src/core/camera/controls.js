import { buffers } from 'redux-saga'
import { actionChannel, call, delay, put, select, take } from 'redux-saga/effects'

import { noticeActions } from '@core/notices'

import { cameraActions } from './actions'
import { settingsInForce } from './lenses'
import { LENSES_OF } from './modes'
import { getIsCameraReady, getLenses, getLiveMode } from './selectors'
import { cameraService } from './service'
import { TIMEOUTS_MS, attempt } from './waits'

// A phone's camera rejects controls for a moment after it is configured.
const RETRY_DELAYS_MS = [0, 100, 300, 600]

function * getLiveLenses () {
  return (yield select(getIsCameraReady)) ? LENSES_OF[yield select(getLiveMode)] : []
}

/** Whether `control` was accepted before its lens closed. */
function * insist (lens, control) {
  for (const wait of RETRY_DELAYS_MS) {
    if (wait > 0) yield delay(wait)
    if (!(yield call(getLiveLenses)).includes(lens)) return false
    const { error } = yield call(attempt, TIMEOUTS_MS.control, control)
    if (!error) return true
  }
  return false
}

/** Keeps the live lenses at the zoom and exposure in the store. A pinch that outruns the camera skips to its latest value. */
export function * applyAdjustments () {
  const changes = yield actionChannel([cameraActions.OPENED, cameraActions.LENS_ADJUSTED], buffers.sliding(1))
  while (true) {
    yield take(changes)
    for (const lens of yield call(getLiveLenses)) {
      const settings = settingsInForce((yield select(getLenses))[lens])
      yield call(insist, lens, () => cameraService.adjust(lens, settings))
    }
  }
}

export function * applyFocus ({ payload: { lens, point } }) {
  const { focus } = (yield select(getLenses))[lens]
  if (focus !== point || (yield call(insist, lens, () => cameraService.focus(lens, point)))) return
  yield put(cameraActions.focusRefused(lens, point))
  if (point.lock) yield put(noticeActions.show('The camera could not lock its focus. Try again.'))
}

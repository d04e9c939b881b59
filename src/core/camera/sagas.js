import { eventChannel } from 'redux-saga'
import { fork, put, select, takeEvery, takeLatest, throttle } from 'redux-saga/effects'

import { settingsActions } from '@core/settings/actions'

import { cameraActions } from './actions'
import { applyAdjustments, applyFocus } from './controls'
import { explain } from './messages'
import { ownCamera } from './owner'
import { reportSwitches } from './reports'
import { REQUESTS } from './requests'
import { getChoices } from './selectors'
import { cameraService } from './service'

const GESTURE_SAVE_GAP_MS = 500

function * remember () {
  yield put(settingsActions.change({ camera: yield select(getChoices) }))
}

function * watchCamera () {
  for (const [type, answer] of Object.entries(REQUESTS)) yield takeEvery(type, answer)
  yield takeLatest(cameraActions.FOCUSED, applyFocus)
  yield takeEvery([cameraActions.OPENED, cameraActions.FAILED, cameraActions.CLOSED], remember)
  yield throttle(GESTURE_SAVE_GAP_MS, [cameraActions.LAYOUT_CHANGED, cameraActions.SWAPPED, cameraActions.LENS_ADJUSTED], remember)
  // Wrapped in its action first, because a channel throws an Error that is passed through it.
  const losses = eventChannel(emit => cameraService.subscribe(error => emit(cameraActions.lost(explain(error)))))
  yield takeEvery(losses, function * (action) { yield put(action) })
}

export const cameraSagas = [fork(watchCamera), fork(ownCamera), fork(applyAdjustments), fork(reportSwitches)]

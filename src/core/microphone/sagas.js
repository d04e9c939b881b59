import { eventChannel } from 'redux-saga'
import { call, fork, put, race, select, take, takeEvery, takeLatest } from 'redux-saga/effects'

import { cameraActions } from '@core/camera/actions'
import { explain } from '@core/camera/messages'
import { noticeActions } from '@core/notices'
import { settingsActions } from '@core/settings/actions'
import { failure } from '@core/utils'

import { microphoneActions } from './actions'
import { getInputName, getInputRequest } from './selectors'
import { microphoneService } from './service'

const ACTION_FOR = {
  level: ({ dbfs }) => microphoneActions.levelMeasured(dbfs),
  inputs: ({ inputs }) => microphoneActions.inputsChanged(inputs),
  lost: ({ error }) => microphoneActions.lost(explain(error, 'microphone'))
}

/**
 * Records the chosen input to `stem` plus an extension, while the camera is closed.
 * Gives `{ stop }`, and `stop()` resolves with `{ path, durationMs }`.
 */
export function * recordVoice (stem) {
  const { inputId } = yield select(getInputRequest)
  try {
    return yield call(() => microphoneService.recordVoice({ stem, inputId }))
  } catch (error) {
    throw failure(error.code, explain(error, 'microphone').message)
  }
}

function * sayWhatTookOver () {
  const { opened } = yield race({ opened: take(microphoneActions.OPENED), gone: take([cameraActions.FAILED, cameraActions.CLOSED]) })
  if (opened) yield put(noticeActions.show(`The microphone was disconnected. Now using ${yield select(getInputName)}.`))
}

function * watchMicrophone () {
  yield takeLatest(microphoneActions.LOST, sayWhatTookOver)
  yield takeEvery(microphoneActions.INPUT_WANTED, function * ({ payload }) {
    yield put(settingsActions.change({ microphoneId: payload.inputId }))
  })
  yield takeEvery(eventChannel(emit => microphoneService.subscribe(emit)), function * (event) {
    yield put(ACTION_FOR[event.type](event))
  })
}

export const microphoneSagas = [fork(watchMicrophone)]

import { call, delay, put, race, select, take } from 'redux-saga/effects'

import { cameraActions } from '@core/camera/actions'
import { getIsCameraWanted } from '@core/camera/selectors'
import { until } from '@core/camera/waits'
import { chimeActions } from '@core/chimes/actions'
import { microphoneActions } from '@core/microphone/actions'
import { noticeActions } from '@core/notices'
import { getSettings } from '@core/settings/selectors'

import { takeActions } from './actions'
import { STORAGE_LOW, getIsStorageLow } from './selectors'

/** Waits for the screen to be left, or for a device to be lost. Gives the reason in a sentence. */
export function * interruption () {
  const { lost } = yield race({
    lost: take([cameraActions.LOST, microphoneActions.LOST]),
    left: call(until, state => !getIsCameraWanted(state))
  })
  return lost?.payload.error.message ?? 'The camera was left.'
}

// The last beep comes a second before the take, so that none is recorded.
function * count () {
  const { countdownSec } = yield select(getSettings)
  for (let left = countdownSec; left > 0; left--) {
    yield put(takeActions.counted(left))
    yield put(chimeActions.play(left === 1 ? 'lastCount' : 'count'))
    yield delay(1000)
  }
  return true
}

/** Whether the countdown ran to its end. */
export function * countDown () {
  const { done, low } = yield race({
    cancelled: take(takeActions.STOP_ASKED),
    interrupted: call(interruption),
    low: call(until, getIsStorageLow),
    done: call(count)
  })
  if (low) {
    yield put(noticeActions.show(STORAGE_LOW))
    yield put(chimeActions.play('failed'))
  }
  return Boolean(done)
}

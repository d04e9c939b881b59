import { buffers, eventChannel } from 'redux-saga'
import { call, fork, put, select, take, takeEvery } from 'redux-saga/effects'

import { getIsCameraReady, getPalmLens } from '@core/camera/selectors'
import { noticeActions } from '@core/notices'
import { takeActions } from '@core/takes/actions'
import { getTakePhase } from '@core/takes/selectors'

import { palmActions } from './actions'
import { getFinishedHold, getPalmStatus } from './selectors'
import { subscribe } from './sightings'

function * weigh (sighting) {
  if (!(yield select(getIsCameraReady)) || !(yield select(getPalmLens))) return
  yield put(palmActions.sighted(sighting, yield select(getTakePhase)))
  const hold = yield select(getFinishedHold)
  if (hold) yield put(palmActions.raised(hold.raisedAt))
}

function * announceFailure (error) {
  if ((yield select(getPalmStatus)) === 'failed') return
  console.warn('Palm control failed:', error)
  yield put(palmActions.failed())
  yield put(noticeActions.show('Palm control is not working. Use the Record button.'))
}

function * watchSightings () {
  const sightings = eventChannel(subscribe, buffers.expanding())
  try {
    while (true) {
      const sighting = yield take(sightings)
      yield sighting.error ? call(announceFailure, sighting.error) : call(weigh, sighting)
    }
  } finally {
    sightings.close()
  }
}

function * pauseAfterStop () {
  yield put(palmActions.paused(Date.now()))
}

export const palmSagas = [fork(watchSightings), takeEvery(takeActions.STOPPED, pauseAfterStop)]

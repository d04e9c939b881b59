import { AppState } from 'react-native'
import { eventChannel } from 'redux-saga'
import { call, fork, put, select, takeEvery } from 'redux-saga/effects'

import { loadSettings } from '@core/settings'

import { lifecycleActions } from './actions'
import { getIsForeground } from './selectors'
import { lifecycleService } from './service'

function * start () {
  if (!(yield call(lifecycleService.claimStorage))) {
    yield put(lifecycleActions.openElsewhere())
    yield call(lifecycleService.waitForStorage)
  }
  yield call(loadSettings)
  yield put(lifecycleActions.started())
}

function * watchForeground () {
  const states = eventChannel(emit => {
    const subscription = AppState.addEventListener('change', emit)
    return () => subscription.remove()
  })
  yield takeEvery(states, function * (state) {
    // iOS is 'inactive' behind its own permission prompts, where the camera carries on.
    const isForeground = state !== 'background'
    if (isForeground !== (yield select(getIsForeground))) yield put(lifecycleActions.foregroundChanged(isForeground))
  })
}

export const lifecycleSagas = [fork(start), fork(watchForeground)]

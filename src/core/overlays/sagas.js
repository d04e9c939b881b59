import { fork, put, select, takeEvery } from 'redux-saga/effects'

import { noticeActions } from '@core/notices'

import { overlayActions } from './actions'
import { textFault } from './rules'
import { getOverlayRefusal } from './selectors'

function * addOverlay ({ payload }) {
  const refusal = (yield select(getOverlayRefusal)) ?? textFault(payload.text)
  yield put(refusal ? noticeActions.show(refusal) : overlayActions.added(payload))
}

function * watchOverlays () {
  yield takeEvery(overlayActions.ADD_ASKED, addOverlay)
}

export const overlaySagas = [fork(watchOverlays)]

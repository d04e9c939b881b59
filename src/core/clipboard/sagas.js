import { call, fork, put, takeEvery } from 'redux-saga/effects'

import { noticeActions } from '@core/notices'

import { clipboardActions } from './actions'
import { clipboardService } from './service'

function * copy ({ payload: { text } }) {
  try {
    yield call(clipboardService.copy, text)
    yield put(noticeActions.show('Copied'))
  } catch {
    yield put(noticeActions.show('Copying is not allowed here. Select the text and copy it by hand.'))
  }
}

function * watchClipboard () {
  yield takeEvery(clipboardActions.COPY_ASKED, copy)
}

export const clipboardSagas = [fork(watchClipboard)]

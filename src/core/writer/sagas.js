import { call, fork, put, race, select, take, takeLeading } from 'redux-saga/effects'

import { callService, describeFailure, writerService } from '@core/ai'
import { requireAccount } from '@core/keys'
import { projectActions } from '@core/projects'

import { writerActions } from './actions'
import { getTranscript } from './selectors'

function * writeDraft () {
  try {
    const account = yield call(requireAccount, 'writer')
    if (!account) return
    yield put(writerActions.started())
    const draft = yield call(callService, writerService(account).writeDraft, [yield select(getTranscript)])
    yield put(writerActions.written({ ...draft, createdAt: new Date().toISOString() }))
  } catch (error) {
    yield put(writerActions.failed(describeFailure(error, 'writer')))
  }
}

function * watchWriter () {
  yield takeLeading(writerActions.DRAFT_ASKED, function * () {
    yield race([call(writeDraft), take([writerActions.DRAFT_CANCELLED, projectActions.PROJECT_OPENED])])
  })
}

export const writerSagas = [fork(watchWriter)]

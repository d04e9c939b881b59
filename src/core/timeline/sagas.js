import { call, fork, put, select, takeEvery, takeLatest } from 'redux-saga/effects'

import { runJob } from '@core/engine'
import { isEdit } from '@core/history'
import { getPlayheadMs, previewActions } from '@core/preview'
import { getPlan, getTimeline } from '@core/projects'

import { timelineActions } from './actions'

function * findPauses ({ type, payload }) {
  if (type === timelineActions.PAUSES_DISMISSED) return
  const plan = yield select(getPlan)
  const takes = Object.values(plan.takes).map(({ id, soundPath, front, back }) => ({ id, soundPath, path: (front ?? back).path }))
  try {
    const found = yield call(runJob, 'findPauses', { takes, strength: payload.strength })
    yield put(timelineActions.pausesFound(found.takes))
  } catch (error) {
    yield put(timelineActions.pausesFailed(`The pauses could not be found. ${error.message}`))
  }
}

function * keepPlayheadInReel () {
  const { durationMs } = yield select(getTimeline)
  if ((yield select(getPlayheadMs)) > durationMs) yield put(previewActions.seek(durationMs))
}

function * watchTimeline () {
  yield takeEvery(isEdit, keepPlayheadInReel)
  yield takeLatest([timelineActions.PAUSES_ASKED, timelineActions.PAUSES_DISMISSED], findPauses)
}

export const timelineSagas = [fork(watchTimeline)]

import { call, fork, put, select, takeEvery } from 'redux-saga/effects'

import { reporting } from '@core/notices'
import { projectActions } from '@core/projects'

import { historyActions, isEdit } from './actions'
import { getHistory } from './selectors'
import { historyService } from './service'

function * loadHistory ({ payload: { project } }) {
  const { stack, cursor } = yield call(historyService.load, project.id)
  yield put(historyActions.loaded(project.id, stack, cursor))
}

function * saveHistory () {
  const history = yield select(getHistory)
  if (!history.isLoaded || history.stack.isEmpty()) return
  yield call(reporting, 'This edit cannot be undone once the app is closed.', historyService.save, history)
}

function * watchHistory () {
  yield takeEvery(projectActions.PROJECT_OPENED, loadHistory)
  yield takeEvery([isEdit, historyActions.HISTORY_LOADED], saveHistory)
  yield takeEvery(projectActions.PROJECT_DELETED, ({ payload }) => historyService.remove(payload.id))
}

export const historySagas = [fork(watchHistory)]

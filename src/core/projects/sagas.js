import { call, fork, put, select, takeEvery, takeLeading } from 'redux-saga/effects'

import { lifecycleActions } from '@core/lifecycle'
import { navigationActions } from '@core/navigation'
import { noticeActions, reporting } from '@core/notices'
import { getSettings, settingsActions } from '@core/settings'
import { newId } from '@core/utils'

import { projectActions } from './actions'
import { CaptionTrack, Project, Script } from './entities'
import { checkFootage } from './footage'
import { SAVE_AT_ONCE, changeStoredProject, saveChanges, trySaving } from './saving'
import { getProject } from './selectors'
import { projectService } from './service'

const reported = (lead, saga) => ({ payload }) => reporting(lead, saga, payload)

function * deleteProject ({ id }) {
  // Closed first, so that no later save brings it back.
  const isOpen = (yield select(getProject)).id === id
  if (isOpen) yield put(projectActions.replaced(null))
  yield call(projectService.remove, id)
  yield put(projectActions.deleted(id))
}

function * listProjects () {
  const summaries = yield call(projectService.list)
  yield put(projectActions.listed(summaries))
  for (const { id, blank } of summaries) if (blank) yield call(deleteProject, { id })
}

function * createProject () {
  if (!(yield call(trySaving))) return
  const { captionDefaults, prompterDefaults } = yield select(getSettings)
  yield put(projectActions.opened(Project({
    id: newId(),
    createdAt: new Date().toISOString(),
    script: Script({ ...prompterDefaults, id: newId() }),
    captionTrack: CaptionTrack(captionDefaults)
  })))
  yield put(navigationActions.go('Camera'))
}

function * openProject ({ id }) {
  if (!(yield call(trySaving))) return
  const { project, problems } = yield call(projectService.open, id, checkFootage)
  yield put(projectActions.opened(project))
  yield put(navigationActions.go('Editor'))
  if (problems.length > 0) yield put(noticeActions.show(problems.join(' ')))
}

function * renameProject ({ id, title }) {
  yield call(changeStoredProject, id, project => project.set('title', title.replace(/\s+/g, ' ').trim()))
}

/** What the next new reel starts with. */
function * rememberChoices ({ payload: { summary } }) {
  const { id, script: { speed, fontSize }, captionTrack } = yield select(getProject)
  if (summary.id !== id) return
  const { source, ...captionDefaults } = captionTrack.toObject()
  yield put(settingsActions.change({ captionDefaults, prompterDefaults: { speed, fontSize } }))
}

/** Back at the list, whether the reel is blank is asked again: its deleted takes may have gone since its last save. */
function * dropIfBlank ({ payload: { screen } }) {
  const { id } = yield select(getProject)
  if (screen !== 'Projects' || !id || !(yield call(trySaving))) return
  const summary = yield call(projectService.describe, id)
  yield summary.blank ? call(deleteProject, summary) : put(projectActions.saved(summary))
}

function * watchProjects () {
  yield takeEvery(lifecycleActions.STARTED, reported('Your reels could not be read.', listProjects))
  yield takeLeading(projectActions.NEW_REEL_ASKED, createProject)
  yield takeLeading(projectActions.OPEN_ASKED, reported('This reel could not be opened.', openProject))
  yield takeEvery(projectActions.RENAME_ASKED, reported('The name was not saved.', renameProject))
  yield takeEvery(projectActions.DELETE_ASKED, reported('The reel was not deleted.', deleteProject))
  yield takeEvery(projectActions.PROJECT_SAVED, rememberChoices)
  yield takeEvery(navigationActions.SCREEN_SHOWN, dropIfBlank)
  yield takeEvery(SAVE_AT_ONCE, trySaving)
}

export const projectSagas = [fork(watchProjects), fork(saveChanges)]

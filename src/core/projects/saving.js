import { call, delay, put, select, take } from 'redux-saga/effects'

import { lifecycleActions } from '@core/lifecycle'
import { noticeActions } from '@core/notices'

import { projectActions } from './actions'
import { projectService } from './service'

// A drag changes the project many times a second; its saves are spaced by this much.
const SAVE_GAP_MS = 250

const getOpenProject = state => state.project

/** Saves the open project now. Throws what the storage throws. */
export function * saveProject () {
  const project = yield select(getOpenProject)
  const summary = project && (yield call(projectService.save, project))
  if (summary) yield put(projectActions.saved(summary))
}

/** Saves the open project, and says so if it could not. Returns whether it did. */
export function * trySaving () {
  try {
    yield call(saveProject)
    return true
  } catch (error) {
    yield put(noticeActions.show(`Your latest changes are not saved yet. ${error.message}`, { label: 'Retry', action: projectActions.save() }))
    return false
  }
}

/** Applies `edit` to a project, whether it is open or not, and saves it. */
export function * changeStoredProject (id, edit) {
  const open = yield select(getOpenProject)
  if (open?.id !== id) return yield put(projectActions.saved(yield call(projectService.change, id, edit)))
  yield put(projectActions.replaced(edit(open)))
  yield call(saveProject)
}

export function * saveChanges () {
  let seen = null
  while (true) {
    const project = yield select(getOpenProject)
    if (project === seen) {
      yield take('*')
    } else {
      seen = project
      yield call(trySaving)
      yield delay(SAVE_GAP_MS)
    }
  }
}

export const SAVE_AT_ONCE = [projectActions.SAVE_ASKED, lifecycleActions.FOREGROUND_CHANGED]

import { buffers } from 'redux-saga'
import { actionChannel, all, call, put, select, take } from 'redux-saga/effects'

import { lifecycleActions } from '@core/lifecycle'
import { navigationActions } from '@core/navigation'
import { noticeActions, reporting } from '@core/notices'
import { getProject, projectActions } from '@core/projects'

import { takeActions } from './actions'
import { partsOf } from './edits'
import { finishTake, isUnfinished } from './finishing'
import { journal } from './journal'
import { recoverTake } from './recovery'
import { getTakePhase, getTakes } from './selectors'
import { trash } from './trash'

const BUSY = 'Wait until this take is saved.'

/** The strip answers at once. The files follow in their turn. */
export function * deleteLastTake () {
  if ((yield select(getTakePhase)) !== 'idle') return yield put(noticeActions.show(BUSY))
  const project = yield select(getProject)
  if (project.takes.isEmpty()) return
  const parts = partsOf(project, project.takes.last())
  yield put(takeActions.deleted(parts))
  yield put(projectActions.save())
  yield put(noticeActions.show(`Take ${project.takes.size} deleted`))
}

function * finishTakes () {
  for (const { id } of (yield select(getTakes)).filter(isUnfinished)) {
    const take = (yield select(getTakes)).find(other => other.id === id)
    if (take) yield call(reporting, 'The take is saved, but has no thumbnail yet.', finishTake, take)
  }
}

function * finishAndAnswer () {
  yield call(finishTakes)
  yield put(takeActions.finished())
}

/** Returns once no clip is still waiting to lose the palm that stopped its take. */
export function * ensurePalmsTrimmed () {
  if (!(yield select(getTakes)).some(take => take.palmAtMs !== null && isUnfinished(take))) return
  yield all([take(takeActions.FINISHED), put(takeActions.finish())])
}

function * recoverTakes () {
  const unfinished = yield call(journal.list)
  yield call(trash.empty)
  for (const take of unfinished) yield call(reporting, 'An unfinished take could not be put back yet.', recoverTake, take)
}

function * discard (parts, deleted) {
  deleted.set(parts.take.id, parts)
  yield call(trash.put, parts.take)
}

function * restore ({ takeId }, deleted) {
  const parts = deleted.get(takeId)
  if (!parts) return
  if ((yield select(getTakePhase)) !== 'idle') return yield put(noticeActions.show(BUSY))
  yield call(trash.takeOut, parts.take)
  deleted.delete(takeId)
  yield put(takeActions.restored(parts))
  yield call(finishTakes)
}

function * enterOrLeave ({ screen }, deleted) {
  if (screen === 'Camera') return yield call(finishTakes)
  if (deleted.size === 0) return
  deleted.clear()
  yield call(trash.empty)
}

const CHORES = {
  [lifecycleActions.STARTED]: recoverTakes,
  [takeActions.SETTLED]: finishTakes,
  [takeActions.FINISH_ASKED]: finishAndAnswer,
  [takeActions.TAKE_DELETED]: discard,
  [takeActions.RESTORE_ASKED]: restore,
  [navigationActions.SCREEN_SHOWN]: enterOrLeave
}

/** All work on the files of recorded takes, one job at a time, so that no file is moved while another job writes beside it. */
export function * doChores () {
  const chores = yield actionChannel(Object.keys(CHORES), buffers.expanding())
  const deleted = new Map()
  while (true) {
    const { type, payload } = yield take(chores)
    yield call(reporting, 'The files of a take could not be handled.', CHORES[type], payload, deleted)
  }
}

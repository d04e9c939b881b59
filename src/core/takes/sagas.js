import { call, delay, fork, put, select, take, takeEvery } from 'redux-saga/effects'

import { getIsCameraWanted } from '@core/camera/selectors'
import { TIMEOUTS_MS, attempt, until } from '@core/camera/waits'
import { chimeActions } from '@core/chimes/actions'
import { files } from '@core/files'
import { getNotices, noticeActions } from '@core/notices'
import { palmActions } from '@core/palm/actions'

import { takeActions } from './actions'
import { deleteLastTake, doChores } from './chores'
import { countDown } from './countdown'
import { describeLostLens, fileTake, inspectTake } from './footage'
import { journal } from './journal'
import { recordTake } from './recording'
import { getRecordBlock } from './selectors'

const STORAGE_CHECK_MS = 2000

const NOT_FILED = 'The take could not be added to the reel. Its file is kept, and the app will try again when it next starts.'

/** Files what was recorded. Gives the sentences that the creator needs to hear about it, if any. */
function * saveTake ({ take: recorded, endedBy, cause }) {
  // The journal is brought up to date for a kill during the save. The save itself does not need it.
  yield call(attempt, TIMEOUTS_MS.control, () => journal.note(recorded))
  const { take, lostLens, error } = yield call(inspectTake, recorded)
  if (error) return [cause, NOT_FILED]
  if (take) yield call(fileTake, take, endedBy)
  yield call(journal.strike, recorded)
  if (!take) return [cause, 'Nothing was recorded.']
  return [cause && `${cause} The take is saved up to there.`, lostLens && describeLostLens(lostLens)]
}

function * makeTake () {
  if (!(yield call(countDown))) return []
  // Notices lie over the script's first lines.
  for (const { text } of yield select(getNotices)) yield put(noticeActions.dismiss(text))
  const outcome = yield call(recordTake)
  yield put(takeActions.stopped(outcome.endedBy))
  if (!outcome.cause) yield put(chimeActions.play('stopped'))
  try {
    return yield call(saveTake, outcome)
  } catch (error) {
    return [error.message, 'The take is kept, and will be back when the app next starts.']
  }
}

function * runTakes () {
  while (true) {
    yield take([takeActions.RECORD_ASKED, palmActions.PALM_RAISED])
    const block = yield select(getRecordBlock)
    let trouble
    try {
      trouble = block ?? (yield call(makeTake)).filter(Boolean).join(' ')
    } finally {
      if (!block) yield put(takeActions.settled())
    }
    if (trouble) {
      yield put(noticeActions.show(trouble))
      yield put(chimeActions.play('failed'))
    }
  }
}

function * measureStorage () {
  while (true) {
    yield call(until, getIsCameraWanted)
    const { value, error } = yield call(attempt, TIMEOUTS_MS.control, () => files.freeBytes())
    if (!error) yield put(takeActions.storageMeasured(value))
    yield delay(STORAGE_CHECK_MS)
  }
}

export const takeSagas = [fork(runTakes), fork(doChores), fork(measureStorage), takeEvery(takeActions.DELETE_ASKED, deleteLastTake)]

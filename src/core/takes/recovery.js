import { call, put } from 'redux-saga/effects'

import { noticeActions } from '@core/notices'
import { formatDuration } from '@core/utils'

import { finishTake } from './finishing'
import { describeLostLens, fileTake, inspectTake, isFaultOfFile } from './footage'
import { journal } from './journal'

const UNPLAYABLE = 'A take was cut off when the app closed, and its file does not play. The file is kept with its reel.'

export function * recoverTake (planned) {
  const { take, lostLens, error } = yield call(inspectTake, planned)
  // Left in the journal, for the next launch.
  if (error && !isFaultOfFile(error)) throw error
  if (error) yield put(noticeActions.show(UNPLAYABLE))
  if (take) yield call(fileTake, take, 'interruption')
  yield call(journal.strike, planned)
  if (!take) return

  const recovered = `An unfinished take (${formatDuration(take.durationMs)}) was recovered.`
  yield put(noticeActions.show(lostLens ? `${recovered} ${describeLostLens(lostLens)}` : recovered))
  yield call(finishTake, take)
}

import { buffers } from 'redux-saga'
import { actionChannel, call, delay, fork, select, take } from 'redux-saga/effects'

import { getTakePhase } from '@core/takes/phase'

import { chimeActions } from './actions'
import { chimeService } from './service'
import { lengthOf } from './tones'

const GAP_MS = 120

/** One at a time, so that "stopped" and the next mode's "ready" are heard as two. None sounds in a take. */
function * playChimes () {
  const chimes = yield actionChannel(chimeActions.PLAYED, buffers.sliding(2))
  while (true) {
    const { payload: { name } } = yield take(chimes)
    if (['starting', 'recording'].includes(yield select(getTakePhase))) continue
    yield call(chimeService.play, name)
    yield delay(lengthOf(name) + GAP_MS)
  }
}

export const chimeSagas = [fork(playChimes)]

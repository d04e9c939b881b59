import { buffers, channel } from 'redux-saga'
import { call, fork, put, race, select, take, takeEvery } from 'redux-saga/effects'

import { runJob } from '@core/engine'
import { files } from '@core/files'
import { getScreen, navigationActions } from '@core/navigation'
import { noticeActions } from '@core/notices'
import { previewActions } from '@core/preview'
import { facesPath } from '@core/reel/paths'
import { takePlan } from '@core/reel/plan'
import { failure } from '@core/utils'

import { lookActions } from './actions'
import { getLook, getShownTakes, getUntrackedTakes } from './selectors'

// Elsewhere the camera needs the processor, or no reel is on show.
const EDITING_SCREENS = ['Editor', 'Captions', 'Writer', 'Export', 'Keys']

const stopsEditing = ({ type, payload }) => type === navigationActions.SCREEN_SHOWN && !EDITING_SCREENS.includes(payload.screen)

function * needsFaces ({ type, payload }) {
  // A drag of the slider starts the work before it is let go.
  const dragged = type === previewActions.NUDGE_ITEM && payload.item?.look?.clearSkin
  return (dragged > 0 || (yield select(getLook)).clearSkin > 0) &&
    EDITING_SCREENS.includes(yield select(getScreen)) &&
    !(yield select(getUntrackedTakes)).isEmpty()
}

function * trackTakes () {
  const reports = channel(buffers.sliding(1))
  yield takeEvery(reports, function * (fraction) { yield put(lookActions.progressed(fraction)) })
  let doneMs = 0
  let waiting
  while (!(waiting = yield select(getUntrackedTakes)).isEmpty()) {
    const next = waiting.first()
    const totalMs = waiting.reduce((sum, { durationMs }) => sum + durationMs, doneMs)
    const report = share => reports.put(Math.floor(100 * (doneMs + share * next.durationMs) / totalMs) / 100)
    const path = facesPath(next)
    report(0)
    if (!(yield call(files.exists, path))) yield call(runJob, 'trackFaces', { take: takePlan(next).takes[next.id], path }, report)
    yield put(lookActions.tracked(next.id, true))
    doneMs += next.durationMs
  }
  reports.close()
}

function * trackWhenNeeded () {
  let trigger = '*'
  while (true) {
    if (!(yield call(needsFaces, yield take(trigger)))) continue
    try {
      yield race([call(trackTakes), take(stopsEditing)])
      yield put(lookActions.settled())
      trigger = '*'
    } catch (error) {
      const problem = `Clear Skin could not find the faces. ${error.message}`
      yield put(noticeActions.show(problem))
      yield put(lookActions.settled(problem))
      // It tries again only when the creator does something that calls for it.
      trigger = [lookActions.LOOK_CHANGED, lookActions.FACES_ASKED, navigationActions.SCREEN_SHOWN]
    }
  }
}

/** Returns once the plan has every face track that Clear Skin needs. Throws a message fit to show. */
export function * ensureFaces () {
  if ((yield select(getLook)).clearSkin === 0) return
  for (const shown of yield select(getShownTakes)) {
    if (shown.facesTracked && !(yield call(files.exists, facesPath(shown)))) yield put(lookActions.tracked(shown.id, false))
  }
  if ((yield select(getUntrackedTakes)).isEmpty()) return

  yield put(lookActions.askForFaces())
  const { payload: { problem } } = yield take(lookActions.FACES_SETTLED)
  if (problem) throw failure('faces', problem)
}

export const lookSagas = [fork(trackWhenNeeded)]

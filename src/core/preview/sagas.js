import { buffers } from 'redux-saga'
import { actionChannel, call, fork, put, select, take, takeEvery } from 'redux-saga/effects'

import { lifecycleActions } from '@core/lifecycle'
import { getPlan, getProject } from '@core/projects'

import { previewActions } from './actions'
import { getPlayheadMs, getPreview } from './selectors'
import { previewService } from './service'

// Play from this near the end means play again.
const END_MS = 50

function * send (command, args) {
  try {
    yield call(previewService.send, command, args)
  } catch (error) {
    yield put(previewActions.failed(error.message))
  }
}

function * cue ({ type }) {
  const { turn, isPlaying, isMuted } = yield select(getPreview)
  // The engine's clock is finer than its reports, so on a pause it says where it stopped.
  const place = type === previewActions.PAUSE ? {} : { atMs: yield select(getPlayheadMs) }
  yield call(send, 'cue', { turn, playing: isPlaying, muted: isMuted, ...place })
}

function * play (action) {
  const { durationMs } = yield select(getPlan)
  if (durationMs === 0) yield put(previewActions.pause())
  else if ((yield select(getPlayheadMs)) > durationMs - END_MS) yield put(previewActions.seek(0))
  else yield call(cue, action)
}

/** Sends the plan whenever it changes, one at a time: edits made meanwhile go as one. */
function * followPlan () {
  const changes = yield actionChannel('*', buffers.sliding(1))
  let sent = {}
  while (true) {
    yield take(changes)
    const link = previewService.getLink()
    const plan = link && (yield select(getPlan))
    if (!link || (link === sent.link && plan === sent.plan)) continue
    sent = { link, plan }
    yield call(send, 'show', plan)
  }
}

function * rewindForEachReel () {
  let projectId = null
  while (true) {
    yield take('*')
    const { id } = yield select(getProject)
    if (id === projectId) continue
    projectId = id
    yield put(previewActions.seek(0))
  }
}

function * announceEnd ({ payload }) {
  if (payload.ended && payload.turn === (yield select(getPreview)).turn) yield put(previewActions.ended())
}

function * pauseInBackground ({ payload }) {
  if (!payload.isForeground) yield put(previewActions.pause())
}

/** Closes the preview's audio output. Call it before a microphone opens. */
export function * releasePreviewSound () {
  yield call(send, 'releaseSound')
}

export const previewSagas = [
  fork(followPlan),
  fork(rewindForEachReel),
  takeEvery(previewActions.PLAY, play),
  takeEvery([previewActions.PAUSE, previewActions.SEEK, previewActions.OPENED], cue),
  takeEvery(previewActions.NUDGE_ITEM, ({ payload }) => send('nudge', payload.item)),
  takeEvery(previewActions.REPORTED, announceEnd),
  takeEvery(lifecycleActions.FOREGROUND_CHANGED, pauseInBackground)
]

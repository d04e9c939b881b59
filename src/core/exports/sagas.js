import { call, fork, put, race, select, take, takeEvery, takeLatest } from 'redux-saga/effects'

import { runJob } from '@core/engine'
import { files } from '@core/files'
import { lifecycleActions } from '@core/lifecycle'
import { ensureFaces } from '@core/look'
import { navigationActions } from '@core/navigation'
import { noticeActions } from '@core/notices'
import { previewActions } from '@core/preview'
import { getPlan, getProject } from '@core/projects'
import { ensurePalmsTrimmed } from '@core/takes'
import { failure, formatBytes, relaying } from '@core/utils'

import { exportActions } from './actions'
import { watchCover } from './cover'
import { getCoverTimeMs, getEstimatedBytes, getExport } from './selectors'
import { sendReel } from './sending'
import { exportService } from './service'

// Holds the latest export only, until the next one or the next launch, which also clears what a killed export left.
const FOLDER = 'exports'

// Encoders overshoot their bitrate, and the sound and the cover take room too.
const HEADROOM = 1.2

function * clearExports () {
  yield call(files.remove, FOLDER)
  yield call(exportService.removeCopies)
}

function * checkSpace () {
  const neededBytes = HEADROOM * (yield select(getEstimatedBytes))
  const freeBytes = yield call(files.freeBytes)
  if (freeBytes >= neededBytes) return
  throw failure('disk-full', `It needs about ${formatBytes(neededBytes)}, and only ${formatBytes(freeBytes)} is free. Free some space and try again.`)
}

function * encode (path) {
  const { resolution } = yield select(getExport)
  const args = { plan: yield select(getPlan), resolution, coverTimeMs: yield select(getCoverTimeMs), path }
  // In whole per cents, so that most reports change nothing.
  yield call(relaying, report => call(runJob, 'exportReel', args, share => report(exportActions.progressed(Math.floor(share * 100) / 100))))
}

function * exportReel () {
  const path = `${FOLDER}/reel-${Date.now()}.mp4`
  try {
    yield put(previewActions.pause())
    yield call(clearExports)
    yield call(ensurePalmsTrimmed)
    yield call(checkSpace)
    yield call(ensureFaces)
    yield call(encode, path)
    const { title } = yield select(getProject)
    yield put(exportActions.finished({ path, title, bytes: yield call(files.size, path) }))
  } catch (error) {
    // An engine that died could not take its own file away.
    yield call(files.remove, path)
    yield put(exportActions.failed(`The reel was not exported. ${error.message}`))
  }
}

function * exportUntilStopped () {
  const { left } = yield race({ done: call(exportReel), cancelled: take(exportActions.CANCEL_ASKED), left: take(navigationActions.SCREEN_SHOWN) })
  if (left) yield put(noticeActions.show('The export was cancelled.'))
}

function * watchExports () {
  yield takeEvery(lifecycleActions.STARTED, clearExports)
  yield takeLatest(exportActions.START_ASKED, exportUntilStopped)
  // Not takeLeading: Android's chooser never answers when it is left by the Home button.
  yield takeLatest(exportActions.SEND_ASKED, sendReel)
}

export const exportSagas = [fork(watchExports), fork(watchCover)]

import { all, call, fork, put, race, select, take, takeEvery, takeLeading } from 'redux-saga/effects'

import { historyActions } from '@core/history'
import { lifecycleActions } from '@core/lifecycle'
import { recordVoice } from '@core/microphone'
import { getScreen, navigationActions } from '@core/navigation'
import { noticeActions } from '@core/notices'
import { getPlayheadMs, previewActions, releasePreviewSound } from '@core/preview'
import { getProject, getTimeline, projectActions } from '@core/projects'
import { anchorAt } from '@core/reel/timeline'
import { failure, newId } from '@core/utils'

import { voiceoverActions } from './actions'
import { keep, removeNote, stemOf, tidyFolder, writeNote } from './folder'
import { SHORTEST_VOICEOVER_MS, getVoiceoverRefusal } from './selectors'

const ENDINGS = [voiceoverActions.STOP_ASKED, previewActions.ENDED, navigationActions.SCREEN_SHOWN, lifecycleActions.FOREGROUND_CHANGED]

const isEnding = ({ type, payload }) => ENDINGS.includes(type) && !payload?.isForeground

function * capture (projectId, stem) {
  yield put(previewActions.pause())
  yield call(releasePreviewSound)
  const recording = yield call(recordVoice, stem)
  // The creator may have left while the microphone opened, even for another reel.
  if ((yield select(getScreen)) === 'Editor' && (yield select(getProject)).id === projectId) {
    // The picture starts first: any time between the microphone's start and its own makes the voice late.
    yield put(previewActions.play({ muted: true }))
    yield put(voiceoverActions.phaseChanged('recording'))
    yield take(isEnding)
  }
  yield put(voiceoverActions.phaseChanged('saving'))
  yield put(previewActions.pause())
  return yield call(recording.stop)
}

function * recordVoiceover () {
  const refusal = yield select(getVoiceoverRefusal)
  if (refusal) return yield put(noticeActions.show(refusal))
  const [project, timeline, startMs] = yield all([select(getProject), select(getTimeline), select(getPlayheadMs)])
  const id = newId()
  const stem = stemOf(project.id, id)
  const start = anchorAt(timeline, startMs)
  yield put(voiceoverActions.phaseChanged('starting'))
  try {
    yield call(writeNote, stem, start)
    const { path, durationMs } = yield call(capture, project.id, stem)
    if (durationMs < SHORTEST_VOICEOVER_MS) throw failure('too-short', 'It was too short to keep.')
    // If its reel has been closed meanwhile, the note brings it back at the next opening.
    if ((yield select(getProject)).id === project.id) {
      yield put(previewActions.seek(startMs))
      yield call(keep, { id, fileUri: path, start, durationMs })
    }
  } catch (error) {
    yield call(removeNote, stem)
    yield put(noticeActions.show(`The voiceover was not recorded. ${error.message}`))
  }
  yield put(voiceoverActions.phaseChanged('idle'))
}

function * tidyWhileOpen (action) {
  try {
    yield race([call(tidyFolder, action), take([projectActions.PROJECT_OPENED, projectActions.PROJECT_DELETED])])
  } catch (error) {
    yield put(noticeActions.show(`This reel's voiceovers could not be checked. ${error.message}`))
  }
}

function * watchVoiceovers () {
  yield takeLeading(voiceoverActions.RECORD_ASKED, recordVoiceover)
  yield takeEvery(historyActions.HISTORY_LOADED, tidyWhileOpen)
}

export const voiceoverSagas = [fork(watchVoiceovers)]

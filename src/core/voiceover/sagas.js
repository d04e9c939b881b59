import { all, call, fork, put, select, take, takeEvery, takeLeading } from 'redux-saga/effects'

import { files } from '@core/files'
import { getUndoableIds, historyActions } from '@core/history'
import { lifecycleActions } from '@core/lifecycle'
import { recordVoice } from '@core/microphone'
import { getScreen, navigationActions } from '@core/navigation'
import { noticeActions } from '@core/notices'
import { getPlayheadMs, previewActions, releasePreviewSound } from '@core/preview'
import { getProject, getTimeline, projectFile } from '@core/projects'
import { anchorAt } from '@core/reel/timeline'
import { failure, newId } from '@core/utils'

import { voiceoverActions } from './actions'
import { SHORTEST_VOICEOVER_MS, getVoiceoverRefusal } from './selectors'

const folderOf = projectId => projectFile(projectId, 'voiceovers')

const ENDINGS = [voiceoverActions.STOP_ASKED, previewActions.ENDED, navigationActions.SCREEN_SHOWN, lifecycleActions.FOREGROUND_CHANGED]

const isEnding = ({ type, payload }) => ENDINGS.includes(type) && !payload?.isForeground

function * capture (stem) {
  yield put(previewActions.pause())
  yield call(releasePreviewSound)
  const recording = yield call(recordVoice, stem)
  // The creator may have left while the microphone opened.
  if ((yield select(getScreen)) === 'Editor') {
    yield put(voiceoverActions.phaseChanged('recording'))
    yield put(previewActions.play({ muted: true }))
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
  yield put(voiceoverActions.phaseChanged('starting'))
  try {
    const { path, durationMs } = yield call(capture, `${folderOf(project.id)}/${id}`)
    if (durationMs < SHORTEST_VOICEOVER_MS) throw failure('too-short', 'It was too short to keep.')
    yield put(voiceoverActions.added({ id, fileUri: path, start: anchorAt(timeline, startMs), durationMs }))
    yield put(previewActions.seek(startMs))
  } catch (error) {
    yield put(noticeActions.show(`The voiceover was not recorded. ${error.message}`))
  }
  yield put(voiceoverActions.phaseChanged('idle'))
}

/** A removed voiceover's files stay for as long as undo can bring it back. */
function * removeUnusedFiles ({ payload: { projectId } }) {
  const names = yield call(files.list, folderOf(projectId))
  const project = yield select(getProject)
  if (project.id !== projectId) return
  const ids = [...project.audio.voiceovers.map(({ id }) => id), ...(yield select(getUndoableIds, 'audio.voiceovers'))]
  const unused = names.filter(name => !ids.some(id => name.startsWith(id)))
  yield all(unused.map(name => call(files.remove, `${folderOf(projectId)}/${name}`)))
}

function * watchVoiceovers () {
  yield takeLeading(voiceoverActions.RECORD_ASKED, recordVoiceover)
  yield takeEvery(historyActions.HISTORY_LOADED, removeUnusedFiles)
}

export const voiceoverSagas = [fork(watchVoiceovers)]

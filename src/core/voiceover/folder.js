// A reel's voiceovers are files named after their ids. While one records, `<id>.json` notes where in the reel it starts.
import { all, call, put, select } from 'redux-saga/effects'

import { runJob } from '@core/engine'
import { files } from '@core/files'
import { getUndoableIds } from '@core/history'
import { noticeActions } from '@core/notices'
import { getProject, projectFile, trySaving } from '@core/projects'

import { voiceoverActions } from './actions'
import { mendWav } from './mend-wav'
import { SHORTEST_VOICEOVER_MS } from './selectors'

const NOTE = '.json'
const RECORDING = /^[^.]+\.(?!json$)[^.]+$/

const folderOf = projectId => projectFile(projectId, 'voiceovers')

export const stemOf = (projectId, id) => `${folderOf(projectId)}/${id}`

export const writeNote = (stem, start) => files.writeText(stem + NOTE, JSON.stringify(start))

// A note that stays is harmless: it is passed over when its voiceover is in the reel.
export const removeNote = stem => files.remove(stem + NOTE).catch(() => {})

/** Adds a voiceover to the open reel. Its note goes once the reel is saved with it. */
export function * keep (voiceover) {
  const { id: projectId } = yield select(getProject)
  yield put(voiceoverActions.added(voiceover))
  if (yield call(trySaving)) yield call(removeNote, stemOf(projectId, voiceover.id))
}

/** A removed voiceover counts for as long as undo can bring it back. */
const getKnownIds = state => [...getProject(state).audio.voiceovers.map(({ id }) => id), ...getUndoableIds(state, 'audio.voiceovers')]

function * measure (path) {
  try {
    if (path.endsWith('.wav')) yield call(mendWav, path)
    return Math.round((yield call(runJob, 'decodeSound', { path, soundPath: `${path}.sound` })).durationMs)
  } catch (error) {
    if (error.code !== 'undecodable') throw error
    return 0
  }
}

function * recover (projectId, id, fileUri) {
  const start = JSON.parse(yield call(files.readText, stemOf(projectId, id) + NOTE))
  const durationMs = yield call(measure, fileUri)
  if (durationMs < SHORTEST_VOICEOVER_MS) return yield put(noticeActions.show('A voiceover was cut off when the app closed, and its file does not play.'))
  yield call(keep, { id, fileUri, start, durationMs })
  yield put(noticeActions.show('An unfinished voiceover was recovered.'))
}

/** Adds the voiceovers that a kill cut off, then removes the files that nothing uses. After an error, the next opening tries again. */
export function * tidyFolder ({ payload: { projectId } }) {
  const folder = folderOf(projectId)
  const names = yield call(files.list, folder)
  if ((yield select(getProject)).id !== projectId) return
  const idOf = name => name.split('.')[0]
  const isUnknown = ids => name => !ids.includes(idOf(name))

  const unknown = names.filter(isUnknown(yield select(getKnownIds)))
  for (const name of unknown.filter(name => RECORDING.test(name) && names.includes(idOf(name) + NOTE))) {
    yield call(recover, projectId, idOf(name), `${folder}/${name}`)
  }
  const unused = unknown.filter(isUnknown(yield select(getKnownIds)))
  yield all(unused.map(name => call(files.remove, `${folder}/${name}`)))
}

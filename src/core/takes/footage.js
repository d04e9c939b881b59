import { all, call, put, select } from 'redux-saga/effects'

import { nominalFps, resolutionOf } from '@core/camera/quality'
import { attempt } from '@core/camera/within'
import { runJob } from '@core/engine'
import { files } from '@core/files'
import { Clip, changeStoredProject, getProject, saveProject, withoutLens } from '@core/projects'
import { newId } from '@core/utils'

import { takeActions } from './actions'
import { withTake } from './edits'
import { pathsOf } from './recording'

const PROBE_TIMEOUT_MS = 30000

/** `{ facts }` for a file that plays, `{ error }` for one that does not, and `{}` where nothing was written. */
function * inspect (path) {
  if (!(yield call(files.exists, path))) return {}
  if ((yield call(files.size, path)) === 0) {
    yield call(files.remove, path)
    return {}
  }
  const { value, error } = yield call(attempt, PROBE_TIMEOUT_MS, () => runJob('probe', { path }))
  return value?.durationMs > 0 ? { facts: value } : { error: error ?? { code: 'undecodable' } }
}

/** The take with what its files really hold. The first of them is its clock. */
function withFacts (take, playable) {
  const [[, { durationMs, width, height, fps, hdr }]] = playable
  const sized = playable.map(([lens, facts]) => [lens, { ...take[lens], width: facts.width, height: facts.height }])
  return take.merge(Object.fromEntries(sized), {
    durationMs: Math.floor(durationMs),
    resolution: resolutionOf(width, height),
    fps: nominalFps(fps),
    hdr,
    ...(playable.length === 1 && { backOffsetMs: 0 })
  })
}

/**
 * Reads a journalled take's files. Gives `{ take, lostLens }` when at least one plays, and otherwise `{ error }`
 * if there is footage that would not play, or `{}` if there is none. No footage is ever deleted here.
 */
export function * inspectTake (planned) {
  const paths = Object.entries(pathsOf(planned))
  const found = Object.entries(yield all(Object.fromEntries(paths.map(([lens, path]) => [lens, call(inspect, path)]))))
  const playable = found.flatMap(([lens, { facts }]) => facts ? [[lens, facts]] : [])
  if (playable.length === 0) return found.find(([, { error }]) => error)?.[1] ?? {}

  const lostLens = found.find(([, { facts }]) => !facts)?.[0]
  return { take: withFacts(lostLens ? withoutLens(planned, lostLens) : planned, playable), lostLens }
}

/** Puts a take and its clip in its project, open or not, and saves it. */
export function * fileTake (take, endedBy) {
  const clip = Clip({ id: newId(), takeId: take.id, outMs: take.durationMs })
  const getIsOpen = state => getProject(state).id === take.projectId
  if (!(yield select(getIsOpen))) yield call(changeStoredProject, take.projectId, project => withTake(project, take, clip))
  // Asked again, because the project may have been opened meanwhile from its older file.
  if (yield select(getIsOpen)) {
    yield put(takeActions.added(take, clip, endedBy))
    yield call(saveProject)
  }
}

export const describeLostLens = lens => `The ${lens} camera's file was lost, so the take shows one camera.`

import { all, call, put, select } from 'redux-saga/effects'

import { nominalFps, resolutionOf } from '@core/camera/quality'
import { runJob } from '@core/engine'
import { files } from '@core/files'
import { Clip, changeStoredProject, getProject, saveProject, withoutLens } from '@core/projects'
import { newId } from '@core/utils'

import { takeActions } from './actions'
import { withTake } from './edits'
import { pathsOf } from './recording'

/** The engine's word that the file is at fault. Any other error may pass. */
export const isFaultOfFile = ({ code }) => code === 'undecodable'

// A phone may end the engine's page while the app is in the background. The second try reaches its successor.
function * probe (path, triesLeft = 1) {
  try {
    return { facts: yield call(runJob, 'probe', { path }) }
  } catch (error) {
    return triesLeft > 0 && !isFaultOfFile(error) ? yield call(probe, path, triesLeft - 1) : { error }
  }
}

/** `{ facts }` for a file that plays, `{ error }` for one that does not, and `{}` where nothing was written. */
function * inspect (path) {
  if (!(yield call(files.exists, path))) return {}
  if ((yield call(files.size, path)) === 0) {
    yield call(files.remove, path)
    return {}
  }
  const found = yield call(probe, path)
  return found.facts?.durationMs === 0 ? { error: { code: 'undecodable' } } : found
}

/** The take with what its files really hold. The first of them is its clock. */
function withFacts (take, playable) {
  const [[, { durationMs, width, height, fps, hdr }]] = playable
  const sized = playable.map(([lens, facts]) => [lens, { ...take[lens], width: facts.width, height: facts.height }])
  return take.merge(Object.fromEntries(sized), {
    durationMs: Math.floor(durationMs),
    resolution: resolutionOf(width, height),
    // A busy machine delivers frames in bursts, which a short file reads as a higher rate than the camera's.
    fps: Math.min(take.fps, nominalFps(fps)),
    hdr,
    ...(playable.length === 1 && { backOffsetMs: 0 })
  })
}

/**
 * Reads a journalled take's files. Gives `{ take, lostLens }` when at least one plays, `{ error }` when there is
 * footage that could not be read, and neither when there is none. No footage is ever deleted here.
 */
export function * inspectTake (planned) {
  const paths = Object.entries(pathsOf(planned))
  const found = Object.entries(yield all(Object.fromEntries(paths.map(([lens, path]) => [lens, call(inspect, path)]))))
  const playable = found.flatMap(([lens, { facts }]) => facts ? [[lens, facts]] : [])
  const errors = found.flatMap(([, { error }]) => error ?? [])
  // A Dual take gives up a file only when the file itself is bad.
  const passing = errors.find(error => !isFaultOfFile(error))
  if (passing || playable.length === 0) return { error: passing ?? errors[0] }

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

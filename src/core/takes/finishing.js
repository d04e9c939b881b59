// What a take gains after it is safe in its project: two stills, its decoded sound, and the trim of a stopping palm.
import { call } from 'redux-saga/effects'

import { runJob } from '@core/engine'
import { changeStoredProject } from '@core/projects'
import { soundPath, takeFile } from '@core/reel/paths'
import { takePlan } from '@core/reel/plan'

import { withChangedTake, withTrimmedTake } from './edits'

// Wide enough for Ghost to fill the screen.
const STILL_WIDTH = 540

// The arm is already on its way up before the palm opens.
const ARM_MS = 300
const AFTER_VOICE_MS = 150
const SHORTEST_CLIP_MS = 500

/** Where a take's clip ends: before the palm that stopped it, but after the last word. */
function keptUntil ({ durationMs, palmAtMs }, voiceEndMs) {
  if (palmAtMs === null) return durationMs
  return Math.min(durationMs, Math.round(Math.max(palmAtMs - ARM_MS, voiceEndMs + AFTER_VOICE_MS, SHORTEST_CLIP_MS)))
}

export const isUnfinished = take => take.lastFramePath === null && !take.missing

function * drawStill (take, name, atMs) {
  const path = takeFile(take, name)
  yield call(runJob, 'still', { plan: takePlan(take), atMs, width: STILL_WIDTH, path })
  return path
}

export function * finishTake (take) {
  const change = edit => call(changeStoredProject, take.projectId, edit)

  const thumbnailPath = yield call(drawStill, take, 'first.jpg', 0)
  yield change(project => withChangedTake(project, take.id, { thumbnailPath }))

  const { voiceEndMs } = yield call(runJob, 'decodeSound', { path: take.frontFileUri ?? take.backFileUri, soundPath: soundPath(take) })
  const outMs = keptUntil(take, voiceEndMs)
  if (outMs < take.durationMs) yield change(project => withTrimmedTake(project, take.id, outMs))

  const lastFramePath = yield call(drawStill, take, 'last.jpg', outMs - 1)
  yield change(project => withChangedTake(project, take.id, { lastFramePath }))
}

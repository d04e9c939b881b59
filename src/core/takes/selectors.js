import { getCameraError, getIsCameraReady } from '@core/camera/selectors'
import { LIMITS } from '@core/projects/limits'
import { getProject } from '@core/projects/selectors'

import { getIsLockedByTake, getTakePhase } from './phase'

export { getIsTakeRunning, getTakePhase } from './phase'

const LEAST_FREE_BYTES = 500e6

// A take stops with this much left: room to close its files, decode its sound and save the project.
const RESERVE_BYTES = 100e6

const WARNING_MS = 5000

export const STORAGE_LOW = 'Less than 500 MB of storage is free. Free some space to record.'

export const getTakes = state => getProject(state).takes

export const getTakesLengthMs = state => getTakes(state).reduce((total, take) => total + take.durationMs, 0)

/** The deleted take that Undo would bring back, or null. */
export const getRestorableId = ({ takes: { deletedIds } }) => deletedIds[deletedIds.length - 1] ?? null

/** Seconds left, or 0 outside a countdown. */
export const getCountdown = state => state.takes.secondsLeft

export const getElapsedMs = state => state.takes.elapsedMs

export const getIsNearLimit = state => getTakePhase(state) === 'recording' && state.takes.limitMs - getElapsedMs(state) <= WARNING_MS

export const getIsStorageLow = state => state.takes.freeBytes < LEAST_FREE_BYTES

export const getIsStorageSpent = state => state.takes.freeBytes < RESERVE_BYTES

/** Why a take cannot start now, or null. */
export function getRecordBlock (state) {
  const { takes, clips } = getProject(state)
  if (getTakePhase(state) !== 'idle') return getIsLockedByTake(state) ? 'A take is under way' : 'Saving the take'
  if (!getIsCameraReady(state)) return getCameraError(state)?.message ?? 'Waiting for the camera'
  if (getIsStorageLow(state)) return STORAGE_LOW
  if (takes.size >= LIMITS.takes) return `A reel holds at most ${LIMITS.takes} takes.`
  return clips.size >= LIMITS.clips ? `A reel holds at most ${LIMITS.clips} clips.` : null
}

import { getPalmLens } from '@core/camera/selectors'

import { finishedHold, progressOf } from './hold'

/** How full the ring is, from 0 to 1. */
export const getPalmProgress = state => getPalmLens(state) ? Math.max(0, ...state.palm.holds.map(progressOf)) : 0

export const getFinishedHold = state => finishedHold(state.palm.holds)

/** 'off', 'failed', 'loading' (it cannot tell yet), 'lower-hand' (a palm is up that will not count) or 'watching'. */
export function getPalmStatus (state) {
  const { hasFailed, lookTimes, readiness } = state.palm
  if (!getPalmLens(state)) return 'off'
  if (hasFailed) return 'failed'
  if (lookTimes.length === 0 || readiness === 'unsure') return 'loading'
  return readiness === 'blocked' ? 'lower-hand' : 'watching'
}

import { call, delay, race, select, take } from 'redux-saga/effects'

import { failure } from '@core/utils'

export const TIMEOUTS_MS = {
  // The creator may be reading a permission prompt.
  permission: 60000,
  open: 6000,
  close: 4000,
  control: 2000,
  startRecording: 8000,
  finishRecording: 15000
}

/**
 * Waits at most `ms` for `work(signal)`, and gives `{ value }` or `{ error }`. The signal is aborted when the time
 * is up, or when the caller is cancelled.
 */
export function * attempt (ms, work) {
  const controller = new AbortController()
  let isSettled = false
  try {
    const { value, late } = yield race({ value: call(work, controller.signal), late: delay(ms, true) })
    isSettled = !late
    return late ? { error: failure('timeout', 'The device did not respond.') } : { value }
  } catch (error) {
    isSettled = true
    return { error }
  } finally {
    if (!isSettled) controller.abort()
  }
}

/** Waits until `selector` gives something, which may be at once. */
export function * until (selector) {
  while (!(yield select(selector))) yield take('*')
  return true
}

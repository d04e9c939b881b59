import { call, delay, race } from 'redux-saga/effects'

import { failure } from '@core/utils'

export const TIMEOUTS_MS = {
  // The creator may be reading a permission prompt.
  permission: 60000,
  open: 8000,
  close: 4000,
  control: 2000,
  startRecording: 8000,
  finishRecording: 15000
}

/** Waits for `work(signal)`. After `ms` it aborts the signal and fails with 'timeout'. */
export function * within (ms, work) {
  const controller = new AbortController()
  const { done, late } = yield race({ done: call(work, controller.signal), late: delay(ms, true) })
  if (!late) return done
  controller.abort()
  throw failure('timeout', 'The device did not respond.')
}

/** As `within`, but gives `{ value }` or `{ error }` and never throws. */
export function * attempt (ms, work) {
  try {
    return { value: yield call(within, ms, work) }
  } catch (error) {
    return { error }
  }
}

import { call } from 'redux-saga/effects'

/** Calls `method(...args, { ...options, signal })`, and ends its request when the calling saga is cancelled. */
export function * callService (method, args, options) {
  const controller = new AbortController()
  try {
    return yield call(method, ...args, { ...options, signal: controller.signal })
  } finally {
    controller.abort()
  }
}

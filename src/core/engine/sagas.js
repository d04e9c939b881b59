import { call, cancelled } from 'redux-saga/effects'

import { engine } from './engine'

/** `engine.run` for sagas: the job is cancelled with its caller. */
export function * runJob (name, args, onProgress) {
  const stopper = new AbortController()
  const report = fraction => stopper.signal.aborted || onProgress?.(fraction)
  try {
    return yield call(engine.run, name, args, { onProgress: report, signal: stopper.signal })
  } finally {
    if (yield cancelled()) stopper.abort()
  }
}

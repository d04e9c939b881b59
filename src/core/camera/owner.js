import { buffers } from 'redux-saga'
import { actionChannel, call, delay, put, race, select, take } from 'redux-saga/effects'

import { microphoneActions } from '@core/microphone/actions'
import { microphoneService } from '@core/microphone/service'
import { getIsTakeRunning } from '@core/takes/phase'

import { cameraActions } from './actions'
import { isOverload, ladderFor, rungsBelow } from './ladder'
import { explain } from './messages'
import { MODES, whyUnsupported } from './modes'
import { capDual } from './quality'
import { getCamera, getRequest } from './selectors'
import { cameraService } from './service'
import { TIMEOUTS_MS, attempt, until } from './waits'

// A camera that is lost again this soon after coming back is not reopened a third time.
const RELAPSE_MS = 10000

// An open that is overtaken is left to finish, as phones need, unless it has taken this long.
const PATIENCE_MS = 1500

const isSame = (a, b) => JSON.stringify(a) === JSON.stringify(b)

const getIsOvertaken = (state, request) => !isSame(request, getRequest(state))

function * loseInterest (request) {
  yield delay(PATIENCE_MS)
  yield call(until, state => getIsOvertaken(state, request))
}

function * release () {
  yield call(attempt, TIMEOUTS_MS.close, () => cameraService.close())
  yield call(attempt, TIMEOUTS_MS.close, () => microphoneService.close())
}

/** Gets the microphone and the list of cameras, unless `held` has them already. Returns what stood in the way. */
function * prepare (request, held) {
  if (request.samples !== held.samples) {
    if (held.microphone) yield call(release)
    cameraService.useSamples(request.samples)
    Object.assign(held, { samples: request.samples, microphone: null, described: null })
  }
  if (!isSame(request.microphone, held.microphone)) {
    const { value, error } = yield call(attempt, TIMEOUTS_MS.permission, () => microphoneService.open(request.microphone.inputId))
    if (error) return explain(error, 'microphone')
    held.microphone = request.microphone
    yield put(microphoneActions.opened(value))
  }
  if (request.revision !== held.described) {
    const { value, error } = yield call(attempt, TIMEOUTS_MS.permission, () => cameraService.describe())
    if (error) return explain(error)
    held.described = request.revision
    yield put(cameraActions.described(capDual(value)))
  }
}

/** Goes down one mode's ladder. With `setback` it starts below the rung that was lost. */
function * openMode (mode, request, setback) {
  const { hardware } = yield select(getCamera)
  const unsupported = whyUnsupported(mode, hardware)
  if (unsupported) return { error: { code: 'no-such-mode', message: `${unsupported}.` } }

  const ladder = ladderFor(mode, request, hardware[mode])
  let error = setback?.error
  let rungs = setback ? setback.rungsLeft(ladder) : ladder
  while (rungs.length > 0 && !(yield select(getIsOvertaken, request))) {
    const [rung] = rungs
    const [outcome] = yield race([call(attempt, TIMEOUTS_MS.open, signal => cameraService.open(rung, signal)), call(loseInterest, request)])
    if (!outcome) break
    if (outcome.value) return { session: { ...outcome.value, asked: rung, isFallback: rung !== ladder[0] } }
    error = explain(outcome.error)
    rungs = rungsBelow(ladder, rung, error)
  }
  return { error }
}

/** How a loss narrows the next try at the mode that was live, if it does. */
function setbackFrom ({ loss, session }, held) {
  if (session && isOverload(loss)) return { error: loss, rungsLeft: ladder => rungsBelow(ladder, session.asked, loss) }
  return Date.now() - held.recoveredAt < RELAPSE_MS ? { error: loss, rungsLeft: () => [] } : null
}

/**
 * Opens the wanted mode, or else the previous one, or else Selfie.
 * Returns the request as it was settled, or undefined when a newer one overtook it.
 */
function * serve (request, held) {
  const before = yield select(getCamera)
  const setback = before.loss && setbackFrom(before, held)
  yield put(cameraActions.opening(request.mode))
  if (before.loss) yield call(attempt, TIMEOUTS_MS.close, () => cameraService.close())

  let error = yield call(prepare, request, held)
  const { hardware } = yield select(getCamera)
  const modes = error ? [] : new Set([request.mode, before.liveMode, MODES.find(mode => !whyUnsupported(mode, hardware))].filter(Boolean))
  for (const mode of modes) {
    const outcome = yield call(openMode, mode, request, mode === before.liveMode ? setback : null)
    if (yield select(getIsOvertaken, request)) return
    if (outcome.session) {
      if (before.loss) held.recoveredAt = Date.now()
      yield put(cameraActions.opened(mode, outcome.session, error && { mode: request.mode, error }))
      return { ...request, mode }
    }
    error ??= outcome.error.code === 'no-such-mode' && before.loss ? before.loss : outcome.error
    if (outcome.error.code === 'denied') {
      error = outcome.error
      break
    }
  }

  yield call(shutDown, held)
  if (yield select(getIsOvertaken, request)) return
  yield put(cameraActions.failed(error))
  return request
}

function * shutDown (held) {
  Object.assign(held, { microphone: null, described: null })
  yield call(release)
}

/**
 * The only caller of `open` and `close` on the camera and the microphone. It serves one request at a time, and
 * reads the request from the store when its turn comes, so taps that pile up behind a slow camera collapse into the last.
 */
export function * ownCamera () {
  const changes = yield actionChannel('*', buffers.sliding(1))
  const held = { samples: false, microphone: null, described: null, recoveredAt: -Infinity }
  let served = null

  while (true) {
    yield take(changes)
    const request = yield select(getRequest)
    if (isSame(request, served) || (yield select(getIsTakeRunning))) continue

    if (request) {
      served = yield call(serve, request, held)
    } else {
      served = null
      yield put(cameraActions.closed())
      yield call(shutDown, held)
    }
  }
}

import { call, cancel, delay, fork, join, put, race, select, take } from 'redux-saga/effects'

import { cameraActions } from '@core/camera/actions'
import { explain } from '@core/camera/messages'
import { LENSES_OF } from '@core/camera/modes'
import { getLayout, getLiveMode, getQuality } from '@core/camera/selectors'
import { cameraService } from '@core/camera/service'
import { TIMEOUTS_MS, attempt, until } from '@core/camera/waits'
import { getInputName } from '@core/microphone/selectors'
import { palmActions } from '@core/palm/actions'
import { Take } from '@core/projects/entities'
import { getProject } from '@core/projects/selectors'
import { getTakeScript } from '@core/prompter/selectors'
import { takeFile } from '@core/reel/paths'
import { getSettings } from '@core/settings/selectors'
import { newId } from '@core/utils'

import { takeActions } from './actions'
import { interruption } from './countdown'
import { journal } from './journal'
import { withLayoutEvent } from './layout-events'
import { getIsStorageSpent } from './selectors'

const TICK_MS = 250
const JOURNAL_GAP_MS = 1000

// A recorder that is stopped sooner than this may not have written a frame.
const SHORTEST_MS = 700

// The service stops at the limit, on the camera's clock. Core steps in only if it has not.
const LIMIT_GRACE_MS = 1500

const LAYOUT_CHANGES = [cameraActions.LAYOUT_CHANGED, cameraActions.SWAPPED]

const STORAGE_SPENT = 'Storage is almost full.'

export const pathsOf = take => Object.fromEntries(LENSES_OF[take.mode].map(lens => [lens, take[`${lens}FileUri`]]))

/** All that is known of a take before it starts. */
function planTake (state) {
  const { extension, mirrorsFront } = cameraService.fileFormat
  const named = { id: newId(), projectId: getProject(state).id, mode: getLiveMode(state) }
  const footage = LENSES_OF[named.mode].flatMap(lens => [
    [`${lens}FileUri`, takeFile(named, `${lens}.${extension}`)],
    [lens, { mirrored: lens === 'front' && mirrorsFront }]
  ])
  return Take({
    ...named,
    ...Object.fromEntries(footage),
    ...getQuality(state),
    ...getTakeScript(state),
    micSource: getInputName(state),
    layoutEvents: [{ tMs: 0, ...getLayout(state) }]
  })
}

function * reasonToStop () {
  const { button, palm, interrupted } = yield race({
    button: take(takeActions.STOP_ASKED),
    palm: take(palmActions.PALM_RAISED),
    interrupted: call(interruption),
    storage: call(until, getIsStorageSpent)
  })
  if (button) return { endedBy: 'button' }
  if (palm) return { endedBy: 'palm', raisedAt: palm.payload.raisedAt }
  return interrupted ? { endedBy: 'interruption', cause: interrupted } : { endedBy: 'storage', cause: STORAGE_SPENT }
}

function reasonItEnded ({ error }, isAtLimit) {
  if (error) return { endedBy: error.code === 'disk-full' ? 'storage' : 'interruption', cause: explain(error).message }
  return isAtLimit ? { endedBy: 'limit' } : { endedBy: 'interruption', cause: 'The camera stopped.' }
}

function * tick (startedAt) {
  while (true) {
    yield delay(TICK_MS - (Date.now() - startedAt) % TICK_MS)
    yield put(takeActions.ticked(Date.now() - startedAt))
  }
}

function * followLayout (current, startedAt) {
  while (true) {
    const layout = yield select(getLayout)
    current.take = current.take.update('layoutEvents', events => withLayoutEvent(events, layout, Date.now() - startedAt))
    yield take(LAYOUT_CHANGES)
  }
}

function * keepJournal (current) {
  let noted = current.take
  while (true) {
    yield delay(JOURNAL_GAP_MS)
    // If this write fails, only a take that is also killed would miss the latest moves.
    if (current.take !== noted) yield call(attempt, TIMEOUTS_MS.control, () => journal.note(noted = current.take))
  }
}

const startRecorder = (take, limitMs) => attempt(TIMEOUTS_MS.startRecording, async signal => {
  await journal.note(take)
  if (signal.aborted) return
  const recording = await cameraService.record({ paths: pathsOf(take), limitMs })
  if (signal.aborted) recording.stop()
  return recording
})

function * roll (planned, recording, limitMs, stopWanted) {
  const startedAt = Date.now()
  const current = { take: planned }
  yield put(takeActions.started(startedAt, limitMs))
  const companions = [yield fork(tick, startedAt), yield fork(followLayout, current, startedAt), yield fork(keepJournal, current)]

  const { asked, ended } = yield race({
    asked: join(stopWanted),
    ended: recording.finished,
    overdue: delay(limitMs + LIMIT_GRACE_MS)
  })
  const elapsedMs = Date.now() - startedAt
  const { raisedAt, ...reason } = asked ?? reasonItEnded(ended ?? {}, elapsedMs > limitMs - LIMIT_GRACE_MS)
  yield cancel(companions)
  yield put(takeActions.stopping(reason.endedBy))

  if (asked && !reason.cause && elapsedMs < SHORTEST_MS) yield delay(SHORTEST_MS - elapsedMs)
  recording.stop()
  const { value } = yield call(attempt, TIMEOUTS_MS.finishRecording, () => recording.finished)
  return {
    ...reason,
    take: current.take.merge({ backOffsetMs: value?.offsetMs ?? 0, palmAtMs: raisedAt ? raisedAt - startedAt : null })
  }
}

/**
 * Records one take, from the journal entry to the closing of its files. Gives `{ take, endedBy, cause }`,
 * where `cause` is a sentence when the take was cut short. Whether there is any footage is for the caller to find.
 */
export function * recordTake () {
  // Listening from now, so that a stop or a loss while the recorder starts is not missed.
  const stopWanted = yield fork(reasonToStop)
  yield put(takeActions.starting())
  const planned = yield select(planTake)
  const limitMs = (yield select(getSettings)).defaultLimitSec * 1000

  const { value: recording, error } = yield startRecorder(planned, limitMs)
  const outcome = recording ? yield call(roll, planned, recording, limitMs, stopWanted) : { take: planned, ...reasonItEnded({ error }) }
  yield cancel(stopWanted)
  return outcome
}

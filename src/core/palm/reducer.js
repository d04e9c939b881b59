import { Record } from 'immutable'

import { cameraActions } from '@core/camera/actions'

import { palmActions } from './actions'
import { followHolds } from './hold'

const PAUSE_MS = 2000

// A look searches one part of the picture, so a far palm may have been up for this many before it is seen.
const LOOKS_TO_NOTICE = 3

const Palm = Record({
  // 'armed' while a palm would count. 'unsure' until live frames have shown none, and 'blocked' if they show one.
  readiness: 'armed',
  holds: [],
  lookTimes: [],
  pausedUntil: 0,
  hasOpened: false,
  hasFailed: false
}, 'Palm')

const disarm = (state, readiness) => state.merge({ readiness, holds: [] })

function readinessAfter (readiness, { palms, isClear }, phase) {
  if (isClear) return 'armed'
  // A palm that is up during the countdown would otherwise stop the take as soon as it began.
  const mustDrop = readiness !== 'armed' || phase === 'countdown' || phase === 'starting'
  return palms.length > 0 && mustDrop ? 'blocked' : readiness
}

function look (state, { sighting, phase }) {
  const readiness = readinessAfter(state.readiness, sighting, phase)
  const counts = readiness === 'armed' && sighting.at >= state.pausedUntil && (phase === 'idle' || phase === 'recording')
  return state.merge({
    readiness,
    holds: counts ? followHolds(state.holds, sighting, state.lookTimes[0] ?? sighting.at) : [],
    lookTimes: [...state.lookTimes, sighting.at].slice(-LOOKS_TO_NOTICE),
    hasFailed: false
  })
}

export function palmReducer (state = Palm(), { type, payload }) {
  switch (type) {
    case palmActions.PALM_SIGHTED:
      return look(state, payload)
    case palmActions.PALM_RAISED:
      return disarm(state, 'blocked')
    case palmActions.PALM_PAUSED:
      return disarm(state, state.readiness === 'blocked' ? 'blocked' : 'unsure').set('pausedUntil', payload.stoppedAt + PAUSE_MS)
    case palmActions.PALM_FAILED:
      return state.merge({ holds: [], hasFailed: true })
    case cameraActions.OPENING:
      return state.hasOpened ? disarm(state, 'unsure') : state
    case cameraActions.OPENED:
      return state.set('hasOpened', true)
    case cameraActions.FAILED:
    case cameraActions.LOST:
      return disarm(state, 'unsure')
    case cameraActions.CLOSED:
      return Palm()
    default:
      return state
  }
}

import { Record } from 'immutable'

import { previewActions } from './actions'

// `turn` counts the app's requests. The engine's reports carry it, so one that a newer request has overtaken is dropped.
const Preview = Record({ playheadMs: 0, isPlaying: false, isMuted: false, error: null, turn: 0 })

const asked = (state, changes) => state.merge({ ...changes, error: null, turn: state.turn + 1 })

export function previewReducer (state = Preview(), { type, payload }) {
  switch (type) {
    case previewActions.PLAY:
      return asked(state, { isPlaying: true, isMuted: payload.muted })
    case previewActions.PAUSE:
    case previewActions.CLOSED:
      return state.isPlaying ? asked(state, { isPlaying: false }) : state
    case previewActions.SEEK:
      return asked(state, { playheadMs: Math.max(0, payload.timeMs) })
    case previewActions.OPENED:
      return asked(state, {})
    case previewActions.REPORTED: {
      const { turn, timeMs = state.playheadMs, stopped, error = state.error } = payload
      return turn === state.turn ? state.merge({ playheadMs: timeMs, isPlaying: state.isPlaying && !stopped, error }) : state
    }
    case previewActions.FAILED:
      return state.merge({ isPlaying: false, error: payload.message })
    default:
      return state
  }
}

import { AudioRecorder } from 'react-native-audio-api'

import { createQueue, failure } from '@core/utils'

import { measureLevel } from '../level'

// Ten readings a second, of few enough samples for an interpreter to sum.
const READINGS = { sampleRate: 16000, bufferLength: 1600, channelCount: 1 }

const inTurn = createQueue()
let report = null
let isPaused = false
let recorder = null

const refusal = cause => failure('in-use', 'The microphone would not start.', { cause })

/** The library returns its errors. This throws them. */
export function accepted (result) {
  if (result.status === 'error') throw refusal(result.message)
  return result
}

async function startRecorder () {
  const fresh = new AudioRecorder()
  fresh.onAudioReady(READINGS, ({ buffer }) => !isPaused && report?.({ type: 'level', dbfs: measureLevel(buffer.getChannelData(0)) }))
  fresh.onError(({ message }) => report?.({ type: 'lost', error: refusal(message) }))
  recorder = fresh
  accepted(await fresh.start())
}

async function stopRecorder () {
  const old = recorder
  recorder = null
  await old.stop()
  old.clearOnAudioReady()
  old.clearOnError()
}

const settle = () => inTurn(async () => {
  if (recorder) await stopRecorder()
  if (report && !isPaused) await startRecorder()
})

/** Listens to the microphone for its level, except while a take has paused it. */
export const meter = {
  /** `listener` gets the microphone service's 'level' and 'lost' events. */
  start (listener) {
    report = listener
    return settle()
  },

  stop () {
    report = null
    return settle()
  },

  pause () {
    isPaused = true
    report?.({ type: 'level', dbfs: null })
    return settle()
  },

  resume () {
    isPaused = false
    settle().catch(error => report?.({ type: 'lost', error }))
  }
}

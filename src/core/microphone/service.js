// The browser's microphones. The contract is in docs/device-services.md.
import { listDevices, mediaDevices, openTrack, whyEnded } from '@core/camera/browser/devices'
import { recordToFile, soundFormat } from '@core/camera/browser/recorder'
import { failure } from '@core/utils'

import { measureLevel } from './level'

const METER_INTERVAL_MS = 100

// Made for calls, these would bake their effects into the take.
const UNPROCESSED = { echoCancellation: false, noiseSuppression: false, autoGainControl: false }

const KINDS = [['wireless', /bluetooth|airpods|buds|wireless|hands-free/i], ['wired', /usb|wired|headset|external|\([\da-f]{4}:[\da-f]{4}\)/i]]

const listeners = new Set()
let current = null
let turn = 0

const emit = event => listeners.forEach(listener => listener(event))

const listInputs = async () => (await listDevices('audioinput')).map(({ deviceId, label }, index) => ({
  id: deviceId,
  name: label || `Microphone ${index + 1}`,
  kind: KINDS.find(([, pattern]) => pattern.test(label))?.[0] ?? 'built-in'
}))

async function openInput (inputId) {
  const isThere = inputId && (await listInputs()).some(({ id }) => id === inputId)
  return openTrack({ audio: { ...UNPROCESSED, ...(isThere && { deviceId: { exact: inputId } }) } })
}

function startMeter (track) {
  const context = new AudioContext()
  const analyser = new AnalyserNode(context, { fftSize: 4096 })
  const samples = new Float32Array(analyser.fftSize)
  context.createMediaStreamSource(new MediaStream([track])).connect(analyser)
  const timer = setInterval(() => {
    analyser.getFloatTimeDomainData(samples)
    emit({ type: 'level', dbfs: measureLevel(samples) })
  }, METER_INTERVAL_MS)

  return () => {
    clearInterval(timer)
    context.close()
  }
}

function adopt (track, inputId) {
  const devices = mediaDevices()
  const stopMeter = startMeter(track)
  const onChange = async () => emit({ type: 'inputs', inputs: await listInputs() })
  devices.addEventListener('devicechange', onChange)
  track.onended = async () => {
    const error = await whyEnded('audioinput', inputId)
    if (current?.track === track) emit({ type: 'lost', error })
  }

  return {
    track,
    release () {
      devices.removeEventListener('devicechange', onChange)
      stopMeter()
      track.stop()
    }
  }
}

function letGo () {
  turn++
  current?.release()
  current = null
}

/** The open input, for the camera to record. */
export const microphoneTrack = () => current.track

export const microphoneService = {
  async open (wantedId) {
    letGo()
    const myTurn = turn
    const track = await openInput(wantedId)
    const inputs = await listInputs()
    if (myTurn !== turn) {
      track.stop()
      throw failure('timeout', 'The microphone opened too late.')
    }
    const ids = inputs.map(({ id }) => id)
    const inputId = [track.getSettings().deviceId, wantedId].find(id => ids.includes(id)) ?? ids[0] ?? null
    current = adopt(track, inputId)
    return { inputs, inputId, canChoose: true }
  },

  close: async () => letGo(),

  subscribe (listener) {
    listeners.add(listener)
    return () => listeners.delete(listener)
  },

  async recordVoice ({ stem, inputId }) {
    const { mimeType, extension } = soundFormat()
    const path = `${stem}.${extension}`
    const track = await openInput(inputId)
    const recorder = recordToFile([track], path, { mimeType })
    // The recorder also ends by itself when the input is unplugged.
    const ended = recorder.finished.then(error => {
      track.stop()
      return { error, durationMs: Math.round(performance.now() - recorder.startedAt) }
    })

    return {
      async stop () {
        recorder.stop()
        const { error, durationMs } = await ended
        if (error) throw error
        return { path, durationMs }
      }
    }
  }
}

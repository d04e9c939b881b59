// The browser's cameras. The contract is in docs/device-services.md.
import { microphoneTrack } from '@core/microphone/service'
import { watchHands } from '@core/palm/watcher'
import { failure } from '@core/utils'

import { replaceDevices } from './browser/devices'
import { findCameras, qualitiesByMode } from './browser/hardware'
import { openLens } from './browser/lens'
import { recordToFile, videoFormat } from './browser/recorder'
import { QUALITIES, bitrateOf, closestQuality, isSameQuality, isWithin } from './quality'
import { raisePalmAt, restartSampleSpeech, sampleDevices } from './samples'

const listeners = new Set()
const running = new Map()
let cameras = {}
let watching = null

function watchForPalm (track) {
  if (watching?.track === track) return
  watching?.stop()
  watching = track && { track, stop: watchHands(track) }
}

function closeLens (lens, holdFrame) {
  const { track, close } = running.get(lens)
  if (watching?.track === track) watchForPalm(undefined)
  close({ holdFrame })
  running.delete(lens)
}

function canKeep (lens, quality) {
  const { track, deviceId, asked } = running.get(lens)
  const camera = cameras[lens]
  return track.readyState === 'live' && deviceId === camera?.deviceId && isSameQuality(asked, closestQuality(quality, camera.qualities))
}

async function startLens (lens, quality, signal) {
  const camera = cameras[lens]
  if (!camera) throw failure('unplugged', `There is no ${lens} camera.`)
  const onLost = error => listeners.forEach(listener => listener(error))
  running.set(lens, await openLens(lens, camera, closestQuality(quality, camera.qualities), { signal, onLost }))
}

export const cameraService = {
  async describe () {
    videoFormat()
    cameras = await findCameras()
    return qualitiesByMode(cameras)
  },

  async open ({ lenses, quality, palmLens }, signal) {
    const kept = lenses.filter(lens => running.has(lens) && canKeep(lens, quality))
    const starting = lenses.filter(lens => !kept.includes(lens))

    // Closing comes first, because a phone's browser runs one camera at a time. With none to wait for, no frame need be held.
    for (const lens of running.keys()) if (!kept.includes(lens)) closeLens(lens, starting.length > 0)
    const outcomes = await Promise.allSettled(starting.map(lens => startLens(lens, quality, signal)))
    const refusal = outcomes.find(({ status }) => status === 'rejected')
    if (refusal) throw refusal.reason

    const opened = lenses.map(lens => running.get(lens))
    // Most phone browsers silence the first camera when the second opens.
    if (opened.length > 1 && opened.some(({ track }) => track.muted || track.readyState === 'ended')) {
      throw failure('one-at-a-time', 'This browser runs only one camera at a time.')
    }

    watchForPalm(running.get(palmLens)?.track)
    return {
      quality: QUALITIES.find(shared => opened.every(lens => isWithin(shared, lens.quality))),
      kept,
      abilities: Object.fromEntries(lenses.map(lens => [lens, running.get(lens).abilities]))
    }
  },

  async close () {
    for (const lens of running.keys()) closeLens(lens, true)
  },

  adjust: async (lens, settings) => running.get(lens)?.adjust(settings),

  focus: async (lens, point) => running.get(lens)?.focus(point),

  get fileFormat () {
    return { extension: videoFormat().extension, mirrorsFront: false }
  },

  async record ({ paths, limitMs }) {
    const { mimeType } = videoFormat()
    const recorders = []
    const stop = () => recorders.forEach(recorder => recorder.stop())
    try {
      // Every file gets the sound, so that either half of a Dual take is whole without the other.
      for (const [lens, path] of Object.entries(paths)) {
        const { track, quality } = running.get(lens)
        recorders.push(recordToFile([track, microphoneTrack()], path, { mimeType, videoBitsPerSecond: bitrateOf(quality) }))
      }
    } catch (error) {
      stop()
      throw failure('recorder', `The recorder would not start: ${error.message}`)
    }
    restartSampleSpeech()

    const limit = setTimeout(stop, limitMs)
    const finished = Promise.all(recorders.map(recorder => recorder.finished.finally(stop))).then(errors => {
      clearTimeout(limit)
      return { offsetMs: Math.round(recorders.at(-1).startedAt - recorders[0].startedAt), error: errors.find(Boolean) ?? null }
    })
    return { stop, finished }
  },

  subscribe (listener) {
    listeners.add(listener)
    return () => listeners.delete(listener)
  },

  async openSettings () {
    throw failure('unsupported', 'Allow the camera and microphone from the icon beside the address bar, then tap Retry.')
  },

  useSamples: isOn => replaceDevices(isOn ? sampleDevices : null),

  raiseSamplePalm: () => raisePalmAt(watching?.track)
}

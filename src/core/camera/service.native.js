// A phone's cameras, through VisionCamera. The contract is in docs/device-services.md.
import { Platform } from 'react-native'
import { openSettings } from 'react-native-permissions'

import { audioSession } from '@core/audio-session'
import { createQueue, failure } from '@core/utils'

import { abilitiesOf, adjustLens, focusLens } from './phone/controls'
import { faultOf } from './phone/faults'
import { findCameras, qualitiesByMode } from './phone/hardware'
import { needPermission } from './phone/permission'
import { createPreview, previews } from './phone/previews'
import { startRecording } from './phone/recording'
import { createRig } from './phone/rig'
import { QUALITIES, isSameQuality, isWithin } from './quality'

const POLL_MS = 16
// CameraX calls a camera busy while the last one is still closing, and then opens it.
const BUSY_GRACE_MS = 2000

const isIos = Platform.OS === 'ios'
const listeners = new Set()
// On Android every configure and dispose unbinds all cameras, so a teardown must never overlap its successor.
const inTurn = createQueue()

// An iOS multi-camera session with one input may pick a format that it cannot run. Android has one kind of session.
const single = createRig(false, onFault)
const multi = isIos ? createRig(true, onFault) : single

let cameras = null
let held = null // the rig that has the cameras
let opening = null // the latest `open`, until it settles
let live = null // what that `open` achieved: { quality, lenses: { [lens]: { controller, video } } }

function onFault (error, { mayPass }) {
  if (opening) {
    if (!opening.fault || !mayPass) opening.fault = { error, fatalAt: Date.now() + (mayPass ? BUSY_GRACE_MS : 0) }
  } else if (live) {
    live = null
    listeners.forEach(listener => listener(error))
  }
}

/** Polls, since the library has no event for a connected camera, and its started events go missing after a switch. */
async function until (isDone, attempt) {
  while (true) {
    if (attempt !== opening || attempt.signal.aborted) throw failure('timeout', 'The camera opened too late.')
    if (attempt.fault?.fatalAt <= Date.now()) throw attempt.fault.error
    if (isDone()) return
    await new Promise(resolve => setTimeout(resolve, POLL_MS))
  }
}

async function letGo () {
  const rig = held
  held = live = null
  previews.show({})
  await rig?.stop()
}

async function bind (request, attempt) {
  const { lenses, quality } = request
  const [rig, devices] = lenses.length > 1 ? [multi, cameras.pair] : [single, cameras.single]
  const absent = lenses.find(lens => !devices?.[lens])
  if (absent) throw failure('unplugged', `There is no ${absent} camera.`)

  await needPermission('camera')
  await audioSession.claim('camera', 'record')
  if (rig !== held || !live) await letGo()

  // iOS changes a running session in place. Android starts every camera afresh.
  const staying = lenses.filter(lens => isIos && live?.lenses[lens])
  const kept = staying.filter(() => isSameQuality(quality, live.quality))
  held = rig
  live = null

  // iOS only reports a first frame to a view that was there before it.
  const views = lenses.map(lens => staying.includes(lens) ? previews.of(lens) : createPreview(rig.previewFor(lens)))
  previews.show(Object.fromEntries(lenses.map((lens, index) => [lens, views[index]])))
  attempt.fault = null
  await until(() => views.every(({ view }) => view), attempt)

  const running = await rig.run(request, devices)
  const all = Object.values(running)
  await until(() => views.every(({ isShowing }) => isShowing) && all.every(({ controller }) => controller.isConnected), attempt)

  // An iPhone's camera remembers a focus lock from the last time it was open.
  if (isIos) await Promise.all(lenses.filter(lens => !kept.includes(lens)).map(lens => running[lens].controller.resetFocus()))
  await until(() => true, attempt)
  live = { quality, lenses: running }

  const granted = all.map(({ readQuality }) => readQuality())
  return {
    quality: QUALITIES.find(shared => granted.every(other => isWithin(shared, other))),
    kept,
    abilities: Object.fromEntries(lenses.map(lens => [lens, abilitiesOf(running[lens].controller)]))
  }
}

export const cameraService = {
  async describe () {
    await needPermission('camera')
    cameras = await findCameras()
    return qualitiesByMode(cameras)
  },

  open (request, signal) {
    const attempt = opening = { signal, fault: null }
    return inTurn(async () => {
      try {
        return await bind(request, attempt)
      } catch (error) {
        await letGo().catch(() => {}) // the first error names the cause
        throw error.code ? error : faultOf(error)
      } finally {
        if (opening === attempt) opening = null
      }
    })
  },

  close () {
    opening = live = null
    return inTurn(() => letGo().finally(() => audioSession.release('camera')))
  },

  async adjust (lens, settings) {
    if (live?.lenses[lens]) await adjustLens(live.lenses[lens].controller, settings)
  },

  async focus (lens, point) {
    if (live?.lenses[lens]) await focusLens(live.lenses[lens].controller, lens, point)
  },

  // Named .mp4, an iPhone's file plays silent after ten seconds.
  fileFormat: { extension: isIos ? 'mov' : 'mp4', mirrorsFront: true },

  async record ({ paths, limitMs }) {
    if (!live) throw failure('interrupted', 'The camera was interrupted.')
    return startRecording(Object.entries(live.lenses).map(([lens, { video }]) => ({ video, path: paths[lens] })), limitMs)
  },

  subscribe (listener) {
    listeners.add(listener)
    return () => listeners.delete(listener)
  },

  openSettings: () => openSettings('application')
}

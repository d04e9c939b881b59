import { failure } from '@core/utils'

import { FULL_HD, QUALITIES, isOffered, isWithin, nominalFps, resolutionOf } from '../quality'
import { listDevices, openTrack } from './devices'

const FACING = {
  front: { mode: 'user', label: /front|user|facetime|integrated|built-in/i },
  back: { mode: 'environment', label: /back|rear|environment/i }
}

const capabilitiesOf = device => device.getCapabilities?.() ?? {}

function faces (device, lens) {
  const [mode] = capabilitiesOf(device).facingMode ?? []
  return mode ? mode === FACING[lens].mode : FACING[lens].label.test(device.label)
}

// Chromium has a permission of its own for zoom, and refuses a request that names zoom without it.
const mayZoom = () => navigator.permissions.query({ name: 'camera', panTiltZoom: true }).then(({ state }) => state === 'granted', () => false)

function cameraOf (device, lens, zoom) {
  const { width, height, frameRate } = capabilitiesOf(device)
  const best = width?.max
    ? { resolution: resolutionOf(width.max, height.max), fps: nominalFps(frameRate?.max), hdr: false }
    : FULL_HD
  return { deviceId: device.deviceId, facingMode: FACING[lens].mode, zoom, qualities: QUALITIES.filter(quality => isWithin(quality, best)) }
}

// A browser hides its cameras' names and ids until one has been allowed.
async function listAllowedCameras () {
  const devices = await listDevices('videoinput')
  if (devices.length === 0) throw failure('unplugged', 'No camera was found.')
  if (devices.every(device => device.deviceId && device.label)) return devices
  const track = await openTrack({ video: { zoom: true } })
  try {
    return await listDevices('videoinput')
  } finally {
    track.stop()
  }
}

/** `{ front, back }`. Webcams do not say which way they face: the first is the front and the last is the back. */
export async function findCameras () {
  const devices = await listAllowedCameras()
  const front = devices.find(device => faces(device, 'front')) ?? devices.find(device => !faces(device, 'back')) ?? devices[0]
  const others = devices.filter(device => device !== front)
  const back = others.find(device => faces(device, 'back')) ?? others.at(-1)
  const zoom = await mayZoom()
  return { front: cameraOf(front, 'front', zoom), back: back && cameraOf(back, 'back', zoom) }
}

/** The qualities of each mode. In Dual each camera gives what it can, up to what two software encoders keep up with. */
export function qualitiesByMode ({ front, back }) {
  const either = back ? [...front.qualities, ...back.qualities] : []
  return {
    selfie: front.qualities,
    back: back?.qualities ?? [],
    dual: QUALITIES.filter(quality => isWithin(quality, FULL_HD) && isOffered(quality, either))
  }
}

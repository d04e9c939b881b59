import { Platform } from 'react-native'
import { VisionCamera } from 'react-native-vision-camera'

import { engine } from '@core/engine'

import { FULL_HD, HD, QUALITIES, SHORT_SIDES } from '../quality'

const HEVC = { sdr: 'hvc1.1.6.L153.B0', hdr: 'hvc1.2.4.L153.B0' }
const ENGINE_WAIT_MS = 1500

// CameraX ignores every constraint with two cameras, and VisionCamera cannot ask iOS what a pair would bear.
const DUAL_QUALITIES = [FULL_HD, HD]

let factory = null

const countPlain = ({ front, back }) => [front, back].filter(({ type }) => type === 'wide-angle').length

/** A front and a back camera that the phone lists together; any other pair fails to bind. */
function findPair () {
  if (!VisionCamera.supportsMultiCamSessions) return null
  const pairs = factory.supportedMultiCamDeviceCombinations.flatMap(devices => {
    const facing = side => devices.filter(({ position }) => position === side)
    return facing('front').flatMap(front => facing('back').map(back => ({ front, back })))
  })
  // The main lenses, so that the framing is the same as in Selfie and Back.
  return pairs.sort((a, b) => countPlain(b) - countPlain(a))[0] ?? null
}

/** `{ single: { front, back }, pair }`, where a missing camera is undefined and a missing pair is null. */
export async function findCameras () {
  factory ??= await VisionCamera.createDeviceFactory()
  return { single: { front: factory.getDefaultCamera('front'), back: factory.getDefaultCamera('back') }, pair: findPair() }
}

const decodable = {}

/** Whether the engine could open such a take. An engine that is still starting is asked again on the next visit. */
async function canDecode (codec) {
  let timer
  const tooSlow = new Promise(resolve => { timer = setTimeout(resolve, ENGINE_WAIT_MS) })
  decodable[codec] ??= await Promise.race([engine.run('canDecode', { codec }).catch(() => undefined), tooSlow])
  clearTimeout(timer)
  return decodable[codec] === true
}

function hevcNeededFor ({ resolution, fps, hdr }) {
  if (hdr) return HEVC.hdr
  return Platform.OS === 'ios' && resolution === '4k' && fps === 60 ? HEVC.sdr : null
}

// Each list is a union over the camera's formats, so these are worth trying rather than promised.
async function qualitiesOf (device) {
  if (!device) return []
  const largest = Math.max(SHORT_SIDES['720p'], ...device.getSupportedResolutions('video').map(({ width, height }) => Math.min(width, height)))
  const hasHdr = device.supportedVideoDynamicRanges.some(({ colorSpace }) => colorSpace === 'hlg-bt2020')
  const listed = QUALITIES.filter(({ resolution, fps, hdr }) =>
    SHORT_SIDES[resolution] <= largest && (fps === 30 || device.supportsFPS(fps)) && (hasHdr || !hdr))

  const codecs = [...new Set(listed.map(hevcNeededFor).filter(Boolean))]
  const answers = await Promise.all(codecs.map(canDecode))
  const refused = codecs.filter((codec, index) => !answers[index])
  return listed.filter(quality => !refused.includes(hevcNeededFor(quality)))
}

export async function qualitiesByMode ({ single, pair }) {
  const [selfie, back] = await Promise.all([qualitiesOf(single.front), qualitiesOf(single.back)])
  return { selfie, back, dual: pair ? DUAL_QUALITIES : [] }
}

// A rig is a VisionCamera session with outputs of its own. Moving an output to another session can abort an iPhone
// app, and each palm output holds a thread and a runtime, so outputs are made once and stay with their rig.
import { Platform } from 'react-native'
import { CommonDynamicRanges, CommonResolutions, VisionCamera } from 'react-native-vision-camera'

import { createHandOutput } from '@core/palm/watcher'

import { bitrateOf, describeQuality, nominalFps, resolutionOf } from '../quality'
import { faultOf } from './faults'

const isIos = Platform.OS === 'ios'

const SIZES = { '720p': CommonResolutions.HD_16_9, '1080p': CommonResolutions.FHD_16_9, '4k': CommonResolutions.UHD_16_9 }

// Android mirrors the front and not the back in Dual whatever is asked, so every mode does the same.
const MIRRORING = { front: 'on', back: 'off' }

// The app closes the camera itself when it leaves the foreground.
const BACKGROUND = 'video-device-not-available-in-background'

const constraintsFor = ({ fps, hdr }, video) => [
  { fps },
  { videoDynamicRange: hdr ? CommonDynamicRanges.ANY_HDR : CommonDynamicRanges.ANY_SDR },
  { resolutionBias: video },
  // Stabilisation holds frames back, which would put one picture behind the sound.
  { videoStabilizationMode: 'off' },
  { previewStabilizationMode: 'off' }
]

/** `onFault(error, { mayPass })` hears the session's errors. CameraX keeps retrying through one that may pass. */
export function createRig (isMulti, onFault) {
  const outputs = new Map()
  let session = null
  let subscriptions = []

  function outputFor (name, create) {
    if (!outputs.has(name)) outputs.set(name, create())
    return outputs.get(name)
  }

  const previewFor = lens => outputFor(`${lens} preview`, () => VisionCamera.createPreviewOutput())

  // Size, bitrate and sound are fixed when a video output is made.
  const videoFor = (lens, quality, enableAudio) => outputFor(`${lens} ${describeQuality(quality)} ${enableAudio}`, () =>
    VisionCamera.createVideoOutput({ targetResolution: SIZES[quality.resolution], targetBitRate: bitrateOf(quality), enableAudio }))

  async function createSession () {
    session = await VisionCamera.createCameraSession(isMulti)
    subscriptions = [
      session.addOnErrorListener(error => onFault(faultOf(error), { mayPass: false })),
      session.addOnInterruptionStartedListener(reason => {
        if (reason !== BACKGROUND) onFault(faultOf(reason, 'in-use'), { mayPass: !isIos })
      })
    ]
  }

  /** Binds exactly `lenses` and starts them. Gives `{ [lens]: { controller, video, readQuality } }`. */
  async function run ({ lenses, quality, palmLens }, devices) {
    if (!session) await createSession()
    const videos = lenses.map((lens, index) => videoFor(lens, quality, index === 0))
    const configs = []
    const controllers = await session.configure(lenses.map((lens, index) => ({
      input: devices[lens],
      outputs: [previewFor(lens), videos[index], ...lens === palmLens ? [outputFor('palm', createHandOutput)] : []]
        .map(output => ({ output, mirrorMode: MIRRORING[lens] })),
      constraints: constraintsFor(quality, videos[index]),
      onSessionConfigSelected: config => { configs[index] = config }
    })))

    // iPhones record HEVC unless told otherwise after each configure, and older WebViews cannot decode it.
    for (const video of videos) {
      if (!quality.hdr && video.getSupportedVideoCodecs().includes('h264')) await video.setOutputSettings({ codec: 'h264' })
    }
    await session.start()

    // Constraints are wishes, so what was granted is read back. Android reports no config for two cameras.
    function readQuality (index) {
      const { width, height } = videos[index].currentResolution ?? SIZES[quality.resolution]
      return {
        resolution: resolutionOf(width, height),
        fps: nominalFps(configs[index]?.selectedFPS ?? 30),
        hdr: configs[index]?.selectedVideoDynamicRange?.bitDepth === 'hdr-10-bit'
      }
    }
    return Object.fromEntries(lenses.map((lens, index) =>
      [lens, { controller: controllers[index], video: videos[index], readQuality: () => readQuality(index) }]))
  }

  /** Lets go of the cameras. This is also the only way to clear an iOS session after a failed configure. */
  async function stop () {
    if (!session) return
    await session.stop()
    await session.configure([])
    if (isIos) return

    // An Android session dies with its activity, which the app can outlive.
    subscriptions.forEach(subscription => subscription.remove())
    session.dispose()
    session = null
  }

  return { previewFor, run, stop }
}

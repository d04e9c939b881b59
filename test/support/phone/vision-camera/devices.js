const { isIos } = require('../platform')
const { cameras } = require('./cameras')

const SDR = { bitDepth: 'sdr-8-bit', colorSpace: 'srgb', colorRange: 'full' }
const HLG = { bitDepth: 'hdr-10-bit', colorSpace: 'hlg-bt2020', colorRange: 'full' }

const landscape = shortSide => ({ width: shortSide * 16 / 9, height: shortSide })

function createDevice (position, type = 'wide-angle') {
  const best = cameras.best[position]
  const [minExposureBias, maxExposureBias] = isIos() ? [-8, 8] : [-12, 12]
  return {
    id: `${position}-${type}`,
    position,
    type,
    minExposureBias,
    maxExposureBias,
    supportsExposureBias: true,
    supportsExposureMetering: true,
    supportsFocusMetering: position === 'back',
    supportedVideoDynamicRanges: best.hdr ? [SDR, HLG] : [SDR],
    supportsFPS: fps => fps <= best.fps,
    getSupportedResolutions: () => [720, 1080, 2160].filter(side => side <= best.shortSide).map(landscape)
  }
}

// An iPhone lists several sets, some larger than two and some with no front camera. This Android
// phone pairs its front camera only with a back one that is not the default.
const COMBINATIONS = {
  ios: [['back', 'back ultra-wide-angle'], ['front true-depth', 'back ultra-wide-angle'], ['back telephoto', 'back', 'front']],
  android: [['back ultra-wide-angle', 'front']]
}

const listCombinations = () => cameras.hasDual && cameras.positions.length > 1
  ? COMBINATIONS[isIos() ? 'ios' : 'android'].map(names => names.map(name => createDevice(...name.split(' '))))
  : []

const isListed = devices => listCombinations().some(listed => devices.every(({ id }) => listed.some(device => device.id === id)))

const createDeviceFactory = async () => ({
  get supportedMultiCamDeviceCombinations () { return listCombinations() },
  getDefaultCamera: position => cameras.positions.includes(position) ? createDevice(position) : undefined
})

/** What a connection really gets. Constraints are wishes, and with two cameras Android ignores them. */
function negotiate ({ input, outputs, constraints }, isDual) {
  const wishes = Object.assign({}, ...isDual && !isIos() ? [] : constraints)
  const best = isDual ? { shortSide: 1080, fps: 30, hdr: false } : cameras.best[input.position]
  const video = outputs.find(({ output }) => output.kind === 'video')?.output
  const target = video && (!isIos() || wishes.resolutionBias === video) ? video.options.targetResolution : landscape(720)
  const fps = Math.min(wishes.fps ?? 30, best.fps)
  const ceiling = input.position === 'front' && fps === 60 ? 1080 : best.shortSide
  return {
    size: landscape(Math.min(target.width, target.height, ceiling)),
    selectedFPS: fps,
    selectedVideoDynamicRange: best.hdr && wishes.videoDynamicRange?.bitDepth === HLG.bitDepth ? HLG : SDR,
    isStabilised: !(isDual && !isIos()) && wishes.videoStabilizationMode !== 'off'
  }
}

function createController (device, session) {
  const lens = () => cameras.lenses[device.position]
  const readyAt = Date.now() + cameras.settleMs
  const control = change => async (...args) => {
    if (!isIos() && (!session.isStreaming || Date.now() < readyAt)) throw new Error('Camera is not active.')
    change(...args)
  }
  const controller = {
    device,
    minZoom: 1,
    maxZoom: isIos() ? 123.75 : 8,
    get isConnected () { return isIos() || session.isStreaming },
    get zoom () { return lens().zoom },
    get exposureBias () { return lens().exposure },
    setZoom: control(zoom => {
      if (!(zoom >= controller.minZoom && zoom <= controller.maxZoom)) throw new Error('`zoom` is out of range!')
      lens().zoom = zoom
    }),
    setExposureBias: control(bias => {
      if (!(bias >= device.minExposureBias && bias <= device.maxExposureBias)) throw new Error('`exposure` is out of range!')
      lens().exposure = isIos() ? bias : Math.trunc(bias)
    }),
    // A lock lasts only when the five-second reset is turned off.
    focusTo: control(({ relativeX, relativeY }, { adaptiveness, autoResetAfter }) => {
      lens().focus = { x: relativeX, y: relativeY, isLocked: adaptiveness === 'locked' && autoResetAfter === null }
    }),
    resetFocus: control(() => { lens().focus = null })
  }
  return controller
}

module.exports = { createController, createDeviceFactory, isListed, negotiate }

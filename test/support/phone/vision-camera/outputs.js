const fs = require('node:fs')
const path = require('node:path')

const { audio } = require('../audio')
const { isIos } = require('../platform')
const { cameras } = require('./cameras')

const FINALISE_MS = 30
// A file that ends sooner than this holds no frames.
const FIRST_DATA_MS = 250

function createOutput (kind, members) {
  // `link` is set while a session has it connected: { input, mirrorMode, format }.
  const output = { kind, link: null, outputOrientation: 'up', ...members }
  cameras.outputs.push(output)
  return Object.defineProperty(output, 'currentResolution', { get: () => output.link?.format.size })
}

function createPreviewOutput () {
  const output = createOutput('preview', {
    isPreviewing: false,
    view: null,
    setPreviewing (isPreviewing) {
      if (isPreviewing === output.isPreviewing) return
      output.isPreviewing = isPreviewing
      output.view?.props[isPreviewing ? 'onPreviewStarted' : 'onPreviewStopped']?.f()
    }
  })
  return output
}

const FRAME_OPTIONS = ['targetResolution', 'pixelFormat', 'enablePreviewSizedOutputBuffers', 'enablePhysicalBufferRotation', 'enableCameraMatrixDelivery', 'allowDeferredStart', 'dropFramesWhileBusy']

function createFrameOutput (options) {
  const missing = FRAME_OPTIONS.find(name => options[name] === undefined)
  if (missing) throw new TypeError(`FrameOutputOptions.${missing} is undefined`)
  const output = createOutput('frame', { options, thread: {}, setOnFrameCallback: onFrame => { output.onFrame = onFrame } })
  return output
}

function beginRecording (output, { filePath, maxDuration }, { onStarted, onFinished, onError }) {
  const { input, mirrorMode, format } = output.link
  const lens = input.position
  const facts = {
    lens,
    ...format.size,
    fps: format.selectedFPS,
    codec: output.codec,
    isStabilised: format.isStabilised,
    isMirrored: mirrorMode === 'on' || (mirrorMode === 'auto' && lens === 'front'),
    orientation: output.outputOrientation,
    hasSound: Boolean(output.options.enableAudio) && audio.reachesCamera()
  }
  let startedAt = null
  let timer = cameras.neverStarts.has(lens) || setTimeout(() => {
    startedAt = Date.now()
    onStarted()
    if (maxDuration) timer = setTimeout(() => recording.end({ reason: 'max-duration-reached' }), maxDuration * 1000)
  }, cameras.recorderLagMs[lens])

  const recording = {
    seconds: () => startedAt ? (Date.now() - startedAt) / 1000 : isIos() ? NaN : 0,
    end ({ reason, error, isLost }) {
      clearTimeout(timer)
      output.recording = null
      const durationMs = startedAt ? Date.now() - startedAt : 0
      const isEmpty = isLost || durationMs < FIRST_DATA_MS
      if (isEmpty) fs.writeFileSync(filePath, '')
      else cameras.encode(filePath, { ...facts, durationMs })
      if (cameras.neverFinishes.has(lens)) return
      const fault = error ?? (isEmpty && startedAt && new Error(isIos() ? 'Code=-11805 "Cannot Record"' : 'ERROR_NO_VALID_DATA'))
      setTimeout(() => fault ? onError(fault) : onFinished(filePath, reason), FINALISE_MS)
    }
  }
  return recording
}

function createRecorder (output, settings) {
  if (!path.isAbsolute(settings.filePath)) throw new Error(`${settings.filePath} is not a plain path`)
  fs.mkdirSync(path.dirname(settings.filePath), { recursive: true })
  let own = null
  // An iOS recorder is only a handle on its output, whichever take that is recording now.
  const current = () => isIos() || output.recording === own ? output.recording : null

  return {
    get recordedDuration () { return current()?.seconds() ?? 0 },
    startRecording: (onFinished, onError) => new Promise((resolve, reject) => {
      if (!output.link) throw new Error('VideoOutput is not yet connected to the CameraSession!')
      if (output.recording) throw new Error('Active recording already in progress!')
      let hasStarted = false
      own = output.recording = beginRecording(output, settings, {
        onStarted: () => {
          hasStarted = true
          resolve()
        },
        onFinished,
        onError: error => hasStarted ? onError(error) : reject(error)
      })
    }),
    async stopRecording () {
      if (!current() && !isIos()) throw new Error('Not currently recording!')
      current()?.end({ reason: 'stopped' })
    }
  }
}

function createVideoOutput (options) {
  const output = createOutput('video', {
    options,
    recording: null,
    getSupportedVideoCodecs () {
      if (!isIos()) return []
      if (!output.link) throw new Error('Cannot call `getSupportedVideoCodecs()` when VideoOutput is not yet connected to the CameraSession!')
      const { size, selectedFPS, selectedVideoDynamicRange } = output.link.format
      const needsHevc = selectedVideoDynamicRange.bitDepth === 'hdr-10-bit' || (size.height > 1080 && selectedFPS > 30)
      return needsHevc ? ['h265'] : ['h265', 'h264']
    },
    async setOutputSettings ({ codec }) {
      if (!isIos()) return
      if (!output.getSupportedVideoCodecs().includes(codec)) throw new Error(`Video codec ${codec} is not supported by this device!`)
      output.codec = codec
    },
    createRecorder: async settings => createRecorder(output, settings)
  })
  return output
}

module.exports = { createFrameOutput, createPreviewOutput, createVideoOutput }

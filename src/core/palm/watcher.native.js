// The phone's watcher: a VisionCamera frame output whose own thread runs the models.
import { Platform } from 'react-native'
import { loadTensorflowModel } from 'react-native-fast-tflite'
import { CommonResolutions, VisionCamera } from 'react-native-vision-camera'
import { createWorkletRuntimeForThread } from 'react-native-vision-camera-worklets'
import { scheduleOnRN, scheduleOnRuntime } from 'react-native-worklets'

import { assets } from '@core/assets'
import { HAND_LANDMARKER, PALM_DETECTOR } from '@core/vision/hand'
import { beginLook, createPalmSearch, endLook, isLooking, nextRun, restAfter, takeOutputs } from '@core/vision/palm-search'
import { toPicture } from '@core/vision/picture'

import { RETRY_MS, report } from './sightings'

// The quarter turns clockwise that bring a frame upright.
const TURNS = { up: 0, left: 1, down: 2, right: 3 }

// An output outlives a switch of lens, which shows only as a break in its frames.
const BREAK_MS = 200

// A runtime is destroyed with its last reference, so each is held for as long as its output.
const runtimes = new WeakMap()
let loading = null

async function loadModel ({ name }) {
  const path = await assets.locate(name)
  return [name, await loadTensorflowModel({ url: `file://${encodeURI(path)}` }, [])]
}

function loadModels () {
  loading ??= Promise.all([PALM_DETECTOR, HAND_LANDMARKER].map(loadModel)).then(Object.fromEntries, error => {
    loading = null
    throw error
  })
  return loading
}

function look (search, frame, models) {
  'worklet'
  // On Android the frame's own buffer stays locked until it is garbage collected, long after the camera has taken it
  // back; its one plane needs no lock. On iOS an RGB frame has no planes.
  const pixels = frame.getPlanes()[0] ?? frame
  beginLook(search, toPicture({
    buffer: pixels.getPixelBuffer(),
    width: frame.width,
    height: frame.height,
    bytesPerRow: frame.bytesPerRow,
    isBgr: frame.pixelFormat === 'rgb-bgra-8-bit',
    turns: TURNS[frame.orientation],
    isMirrored: frame.isMirrored
  }))
  while (isLooking(search)) {
    const { name, input } = nextRun(search)
    takeOutputs(search, models[name].runSync([input.buffer]).map(output => new Float32Array(output)))
  }
  return endLook(search)
}

function watch (output, models) {
  'worklet'
  let search = null
  let lastFrameAt = 0
  let nextLookAt = 0

  output.setOnFrameCallback(frame => {
    // The two platforms stamp frames in different units, and neither by the wall clock.
    const at = Date.now()
    try {
      if (Math.abs(at - lastFrameAt) > BREAK_MS) {
        search = createPalmSearch()
        nextLookAt = at
      }
      if (at >= nextLookAt) {
        const { palms, isClear } = look(search, frame, models)
        scheduleOnRN(report, { at, palms, isClear })
        nextLookAt = Date.now() + restAfter(Date.now() - at)
      }
    } catch (error) {
      scheduleOnRN(report, { error: error.message })
      nextLookAt = at + RETRY_MS
    } finally {
      frame.dispose()
      lastFrameAt = Date.now()
    }
    return true
  })
}

/** An output that reports the palms on whichever camera it is connected to. Only one may run at a time. */
export function createHandOutput () {
  const output = VisionCamera.createFrameOutput({
    targetResolution: CommonResolutions.HD_16_9,
    pixelFormat: 'rgb',
    enablePreviewSizedOutputBuffers: true,
    // iOS turns frames in hardware, and otherwise names the front camera's turn as if it were already
    // mirrored. Android would turn every frame on the CPU, though few are looked at.
    enablePhysicalBufferRotation: Platform.OS === 'ios',
    enableCameraMatrixDelivery: false,
    allowDeferredStart: true,
    dropFramesWhileBusy: true
  })
  const runtime = createWorkletRuntimeForThread(output.thread)
  runtimes.set(output, runtime)

  loadModels()
    .then(models => scheduleOnRuntime(runtime, watch, output, models))
    .catch(error => report({ error: error.message }))
  return output
}

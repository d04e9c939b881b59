// Two drawn cameras and a synthetic voice, shaped like `navigator.mediaDevices`, for a machine that has none.
import { drawHand } from './hand'
import { drawHarbour } from './harbour'
import { HEIGHT, WIDTH, box } from './paint'
import { drawPresenter } from './presenter'
import { openSampleVoice, sampleLoudness } from './voice'

export { restartSampleSpeech } from './voice'

const FPS = 30

const CAPABILITIES = {
  width: { max: WIDTH },
  height: { max: HEIGHT },
  frameRate: { max: FPS },
  zoom: { min: 1, max: 4 },
  exposureCompensation: { min: -2, max: 2 },
  focusMode: ['continuous', 'single-shot'],
  exposureMode: ['continuous', 'manual']
}

const PICTURES = { 'sample-front': drawPresenter, 'sample-back': drawHarbour }

const DEVICES = [
  { kind: 'videoinput', deviceId: 'sample-front', label: 'Sample front camera', getCapabilities: () => CAPABILITIES },
  { kind: 'videoinput', deviceId: 'sample-back', label: 'Sample back camera', getCapabilities: () => CAPABILITIES },
  { kind: 'audioinput', deviceId: 'sample-voice', label: 'Sample voice' }
]

const PALM_UP_MS = 2600
const PALM_MOVE_MS = 250

let palm = { track: null, raisedAt: 0 }

/** Holds a hand up to the camera behind `track` for a moment. The app finds it, or not, as it would a real one. */
export function raisePalmAt (track) {
  palm = { track, raisedAt: performance.now() }
}

function drawRaisedPalm (ctx) {
  const sinceMs = performance.now() - palm.raisedAt
  const height = Math.min(1, sinceMs / PALM_MOVE_MS, (PALM_UP_MS - sinceMs) / PALM_MOVE_MS)
  if (height <= 0) return
  ctx.translate(150, 930 + 660 * (1 - height) ** 2)
  drawHand(ctx)
  ctx.resetTransform()
}

function openSampleCamera (drawPicture) {
  const canvas = Object.assign(document.createElement('canvas'), { width: WIDTH, height: HEIGHT })
  const ctx = canvas.getContext('2d', { alpha: false })
  const settings = { zoom: 1, exposureCompensation: 0 }

  function draw () {
    const { zoom, exposureCompensation: ev } = settings
    ctx.setTransform(zoom, 0, 0, zoom, WIDTH / 2 * (1 - zoom), HEIGHT / 2 * (1 - zoom))
    drawPicture(ctx, performance.now() / 1000, sampleLoudness())
    ctx.resetTransform()
    if (palm.track === track) drawRaisedPalm(ctx)
    if (ev !== 0) box(ctx, ev > 0 ? `rgba(255, 255, 255, ${ev / 4})` : `rgba(0, 0, 0, ${1 - 2 ** (ev / 1.5)})`, 0, 0, WIDTH, HEIGHT)
  }

  const track = Object.assign(canvas.captureStream().getVideoTracks()[0], {
    getCapabilities: () => CAPABILITIES,
    getSettings: () => ({ ...settings, frameRate: FPS }),
    applyConstraints: async ({ advanced }) => { Object.assign(settings, ...advanced) }
  })
  draw()
  const timer = setInterval(draw, 1000 / FPS)
  return { track, release: () => clearInterval(timer) }
}

export const sampleDevices = Object.assign(new EventTarget(), {
  enumerateDevices: async () => DEVICES,

  async getUserMedia ({ video }) {
    const { track, release } = video ? openSampleCamera(PICTURES[video.deviceId.exact]) : await openSampleVoice()
    const stop = track.stop.bind(track)
    track.stop = () => {
      if (track.readyState === 'live') release()
      stop()
    }
    return { getTracks: () => [track] }
  }
})

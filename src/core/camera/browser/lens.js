import { clamp } from '@core/reel/numbers'

import { SHORT_SIDES, nominalFps, resolutionOf } from '../quality'
import { openTrack, whyEnded } from './devices'
import { screenOf } from './screen'

const constraintsFor = ({ deviceId, facingMode, zoom }, { resolution, fps }) => ({
  deviceId: { exact: deviceId },
  facingMode,
  width: { ideal: SHORT_SIDES[resolution] * 16 / 9 },
  height: { ideal: SHORT_SIDES[resolution] },
  frameRate: { ideal: fps },
  // Chromium would otherwise crop an upright camera toward this landscape size: 1080x1920 to a square.
  resizeMode: 'none',
  ...(zoom && { zoom })
})

function controlsOf (track, screen) {
  const { zoom, exposureCompensation, focusMode = [], exposureMode = [] } = track.getCapabilities?.() ?? {}
  // Phones count zoom from 1, and webcams from 100.
  const zoomUnit = Math.max(1, zoom?.min ?? 1)
  const apply = settings => track.applyConstraints({ advanced: [settings] })
  let applied = { zoom: 1, exposure: 0 }

  return {
    abilities: {
      minZoom: zoom ? zoom.min / zoomUnit : 1,
      maxZoom: zoom ? zoom.max / zoomUnit : 1,
      exposure: Boolean(exposureCompensation),
      focus: focusMode.includes('single-shot'),
      lock: focusMode.includes('single-shot') && exposureMode.includes('manual')
    },

    async adjust (wanted) {
      if (zoom && wanted.zoom !== applied.zoom) await apply({ zoom: clamp(wanted.zoom * zoomUnit, zoom.min, zoom.max) })
      if (exposureCompensation && wanted.exposure !== applied.exposure) {
        await apply({ exposureCompensation: clamp(wanted.exposure, exposureCompensation.min, exposureCompensation.max) })
      }
      applied = wanted
    },

    focus: point => apply({
      pointsOfInterest: [screen.toFramePoint(point)],
      focusMode: point.lock || !focusMode.includes('continuous') ? 'single-shot' : 'continuous',
      ...(exposureMode.includes('manual') && { exposureMode: point.lock ? 'manual' : 'continuous' })
    })
  }
}

/** Opens one camera onto its screen, and resolves at its first frame. `onLost` gets the error if it then ends by itself. */
export async function openLens (lens, camera, asked, { signal, onLost }) {
  const screen = screenOf(lens)
  const track = await openTrack({ video: constraintsFor(camera, asked) })
  let isClosed = false

  function close ({ holdFrame = false } = {}) {
    isClosed = true
    track.onended = null
    screen.release(track, holdFrame)
    track.stop()
  }

  try {
    const { width, height } = await screen.show(track, signal)
    track.onended = async () => {
      track.onended = null
      const error = await whyEnded('videoinput', camera.deviceId)
      if (!isClosed) onLost(error)
    }
    const quality = { resolution: resolutionOf(width, height), fps: nominalFps(track.getSettings().frameRate), hdr: false }
    return { track, deviceId: camera.deviceId, asked, quality, close, ...controlsOf(track, screen) }
  } catch (error) {
    close()
    throw error
  }
}

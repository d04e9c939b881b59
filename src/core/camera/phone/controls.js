import { Platform } from 'react-native'

import { clamp } from '@core/reel/numbers'

import { previews } from './previews'

// Phones report factors of 100 and more, which are only blur.
const MAX_ZOOM = 10
const MAX_EV = 2

export function abilitiesOf ({ minZoom, maxZoom, device }) {
  const meters = device.supportsFocusMetering || device.supportsExposureMetering
  return { minZoom, maxZoom: Math.min(maxZoom, MAX_ZOOM), exposure: device.supportsExposureBias, focus: meters, lock: meters }
}

// iOS takes EV. Android takes an index whose step it does not tell, so the slider's ends become the range's ends.
function biasFor (ev, { minExposureBias: min, maxExposureBias: max }) {
  if (Platform.OS === 'ios') return clamp(ev, min, max)
  return Math.round(ev / MAX_EV * (ev < 0 ? -min : max))
}

export async function adjustLens (controller, { zoom, exposure }) {
  const { device } = controller
  const factor = clamp(zoom, controller.minZoom, controller.maxZoom)
  const bias = device.supportsExposureBias ? biasFor(exposure, device) : controller.exposureBias
  await Promise.all([
    factor !== controller.zoom && controller.setZoom(factor),
    bias !== controller.exposureBias && controller.setExposureBias(bias)
  ])
}

// A lens can hunt for seconds in poor light. A refusal comes at once, and that is all the caller needs to hear.
const REFUSAL_MS = 300

export function focusLens (controller, lens, { x, y, lock }) {
  const { width, height } = previews.sizes.get(lens)
  // The view knows its own crop, rotation and mirroring.
  const point = previews.of(lens).view.createMeteringPoint(x * width, y * height)
  const options = lock ? { adaptiveness: 'locked', autoResetAfter: null } : { adaptiveness: 'continuous' }
  return new Promise((resolve, reject) => {
    const timer = setTimeout(resolve, REFUSAL_MS)
    controller.focusTo(point, { ...options, responsiveness: 'steady' }).then(resolve, reject).finally(() => clearTimeout(timer))
  })
}

// Finds open palms in a stream of pictures. One look is a short queue of model runs, which the host works
// through, because a phone runs its models synchronously and a browser cannot:
//
//   beginLook(search, picture)
//   while (isLooking(search)) {
//     const { name, input } = nextRun(search)
//     takeOutputs(search, run(name, input))
//   }
//   const { palms, isClear } = endLook(search)
import { searchAreas } from './areas'
import { HAND_LANDMARKER, MIDDLE, PALM_DETECTOR, readHand, readHandRegions, regionOfHand } from './hand'
import { isOpenPalm, palmLength } from './open-palm'
import { sampleRegion } from './picture'
import { distance } from './regions'

const MAX_HANDS = 4
// The detector's angle is rough, so this only spares the landmark model the hands that plainly hang or lie.
const MAX_DETECTED_LEAN = 0.4 * Math.PI

// The detector notices a hand that is smaller than this share of its area, but misjudges its size and place.
// It is run again on a close-up, which is ZOOM times the hand's region.
const FAR = 0.2
const ZOOM = 3

const LOOK_EVERY_MS = 170

export function createPalmSearch () {
  'worklet'
  return { looks: 0, emptyLooks: 0, followed: [], picture: null, steps: [], hands: [], palms: [] }
}

/**
 * A look returns to the palms that it knows, and searches one area, in turn, for more. A hand passes through
 * the tasks 'detect', 'zoom' (if it is far), 'screen' (its landmarks) and 'confirm' (if it seems an open palm).
 */
export function beginLook (search, picture) {
  'worklet'
  const areas = searchAreas(picture)
  search.picture = picture
  search.hands = []
  search.palms = []
  search.steps = search.followed.map(region => ({ task: 'confirm', region }))
  search.steps.push({ task: 'detect', region: areas[search.looks % areas.length] })
}

export function isLooking (search) {
  'worklet'
  return search.steps.length > 0
}

function usesDetector ({ task }) {
  'worklet'
  return task === 'detect' || task === 'zoom'
}

export function nextRun (search) {
  'worklet'
  const step = search.steps[0]
  const { name, side, black } = usesDetector(step) ? PALM_DETECTOR : HAND_LANDMARKER
  return { name, input: sampleRegion(search.picture, step.region, side, black) }
}

function isKnown (search, region) {
  'worklet'
  return search.hands.some(known => distance(known, region) < known.size / 4)
}

function takeDetections (search, { task, region }, outputs) {
  'worklet'
  const steps = readHandRegions(outputs, region)
    .filter(found => Math.abs(found.angle) < MAX_DETECTED_LEAN && !isKnown(search, found))
    .slice(0, MAX_HANDS)
    .map(found => task === 'detect' && found.size < FAR * region.size
      ? { task: 'zoom', region: { x: found.x, y: found.y, size: ZOOM * found.size, angle: 0 } }
      : { task: 'screen', region: found })
  search.steps = steps.concat(search.steps)
}

function takeLandmarks (search, { task, region }, outputs) {
  'worklet'
  const hand = readHand(outputs, region)
  if (!hand) return
  const fitted = regionOfHand(hand)
  if (isKnown(search, fitted)) return

  // Landmarks from the detector's loose crop can be wrong, so a palm counts only once a fitted crop agrees.
  const isOpen = isOpenPalm(hand)
  if (isOpen && task === 'screen') {
    search.steps.unshift({ task: 'confirm', region: fitted })
    return
  }
  search.hands.push(fitted)
  if (isOpen) search.palms.push({ points: hand.points, region: fitted })
}

export function takeOutputs (search, outputs) {
  'worklet'
  const step = search.steps.shift()
  if (usesDetector(step)) takeDetections(search, step, outputs)
  else takeLandmarks(search, step, outputs)
}

/**
 * `palms` are `{ x, y, size }` in pixels: the middle finger's first joint, which moves when a hand waves from
 * the wrist, and the palm's length. `isClear` says that every area has been searched since a palm was last seen.
 */
export function endLook (search) {
  'worklet'
  const { palms, picture } = search
  search.looks++
  search.emptyLooks = palms.length > 0 ? 0 : search.emptyLooks + 1
  // One blurred frame should not lose a palm.
  if (search.emptyLooks !== 1) search.followed = palms.map(({ region }) => region)
  search.picture = null
  return {
    palms: palms.map(({ points }) => ({ x: points[MIDDLE + 1].x, y: points[MIDDLE + 1].y, size: palmLength(points) })),
    isClear: search.emptyLooks >= searchAreas(picture).length
  }
}

/** How long to wait after a look. A slow device looks less often, so that recording keeps its share. */
export function restAfter (tookMs) {
  'worklet'
  return Math.max(LOOK_EVERY_MS - tookMs, Math.min(tookMs / 2, LOOK_EVERY_MS))
}

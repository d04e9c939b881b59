import { INDEX, LITTLE, MIDDLE, RING, THUMB, WRIST } from './hand'
import { distance, leanOf } from './regions'

// Lengths are in palms (wrist to middle knuckle), so that nothing depends on the distance from the lens.

const MAX_LEAN = Math.PI / 4

// The knuckles span about 0.6 when the hand is square to the lens. A hand that turns sideways narrows, and
// one that tips towards the lens seems wider, because its palm shortens.
const MIN_BREADTH = 0.35
const MAX_BREADTH = 1.1

// Each finger's first landmark and its usual length. A claw shows about 0.6 of that length.
const FINGERS = [[INDEX, 0.85], [MIDDLE, 0.93], [RING, 0.87], [LITTLE, 0.7]]
const MIN_REACH = 0.7
const MIN_STRAIGHTNESS = 0.94

/** The length of a hand's palm, in pixels. */
export function palmLength (points) {
  'worklet'
  return distance(points[WRIST], points[MIDDLE])
}

/** How far, in palms, one point lies to the right of another, when the hand is turned upright. */
function across (points, from, to) {
  'worklet'
  const lean = leanOf(points[WRIST], points[MIDDLE])
  return ((to.x - from.x) * Math.cos(lean) + (to.y - from.y) * Math.sin(lean)) / palmLength(points)
}

function isStretched (points, [base, length]) {
  'worklet'
  const span = (from, to) => Math.hypot(distance(points[from], points[to]), points[from].z - points[to].z)
  const bones = span(base, base + 1) + span(base + 1, base + 2) + span(base + 2, base + 3)
  const gain = distance(points[WRIST], points[base + 3]) - distance(points[WRIST], points[base])
  return span(base, base + 3) > MIN_STRAIGHTNESS * bones && gain > MIN_REACH * length * palmLength(points)
}

/**
 * Whether a hand is raised and open with its palm to the lens. The fingers may be spread or together.
 * The answer is the same in a mirror, which swaps both the thumb's side and the hand that the model sees.
 */
export function isOpenPalm ({ points, rightness }) {
  'worklet'
  // A right palm that faces the lens has its thumb on the picture's right; the back of that hand has it on the left.
  const thumbSide = rightness > 0.5 ? 1 : -1
  const breadth = thumbSide * across(points, points[LITTLE], points[INDEX])
  const isThumbOut = thumbSide * across(points, points[INDEX], points[THUMB + 3]) > 0

  return Math.abs(leanOf(points[WRIST], points[MIDDLE])) < MAX_LEAN &&
    breadth > MIN_BREADTH && breadth < MAX_BREADTH &&
    isThumbOut &&
    FINGERS.every(finger => isStretched(points, finger))
}

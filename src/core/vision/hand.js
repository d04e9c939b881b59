import { readDetections } from './detections'
import { leanOf, readLandmarks, regionAround, widen } from './regions'

// The small detector finds as many hands as the large one, but the small landmark model takes a distant OK sign
// for an open hand. The crops and their scales are the ones that MediaPipe trained the models with.
export const PALM_DETECTOR = { name: 'models/palm_detection_lite.tflite', side: 192, black: 0 }
export const HAND_LANDMARKER = { name: 'models/hand_landmark_full.tflite', side: 224, black: 0 }

// The 21 landmarks: the wrist, then four for each digit from its base to its tip.
export const WRIST = 0
export const THUMB = 1
export const INDEX = 5
export const MIDDLE = 9
export const RING = 13
export const LITTLE = 17

const STEADY_LANDMARKS = [0, 1, 2, 3, 5, 6, 9, 10, 13, 14, 17, 18]

// Low, because the landmark model has the last word on whether it is a hand.
const MIN_DETECTION = 0.25
const MIN_PRESENCE = 0.5

/** The region to give the landmark model for each hand that the detector saw in `area`. */
export function readHandRegions (outputs, area) {
  'worklet'
  return readDetections(outputs, area, PALM_DETECTOR.side, MIN_DETECTION).map(({ x, y, size, points }) =>
    widen({ x, y, size, angle: leanOf(points[0], points[2]) }, 2.6, 0.5))
}

/**
 * The hand in a region, or null. `points` are in pixels of the picture. `rightness` is how sure the model is,
 * from 0 to 1, that the picture shows a right hand, which a left hand does in a mirror.
 */
export function readHand ([landmarks, presence, handedness], region) {
  'worklet'
  if (presence[0] < MIN_PRESENCE) return null
  return { points: readLandmarks(landmarks, region, HAND_LANDMARKER.side), rightness: handedness[0] }
}

/** The region in which to look for this hand next time. */
export function regionOfHand ({ points }) {
  'worklet'
  const steady = STEADY_LANDMARKS.map(index => points[index])
  return widen(regionAround(steady, leanOf(points[WRIST], points[MIDDLE])), 2, 0.1)
}

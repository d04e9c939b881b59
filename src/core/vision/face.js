import { readDetections } from './detections'
import { leanOf, readLandmarks, regionAround, widen } from './regions'

export const FACE_DETECTOR = { name: 'models/face_detection_short_range.tflite', side: 128, black: -1 }
export const FACE_LANDMARKER = { name: 'models/face_landmark.tflite', side: 192, black: 0 }

const MIN_DETECTION = 0.5
const CROP_SCALE = 1.5
const EYE_CORNERS = [33, 263]

function tiltOf (rightEye, leftEye) {
  'worklet'
  return leanOf(rightEye, leftEye) - Math.PI / 2
}

/** The region to give the landmark model for each face that the detector saw in `area`. */
export function readFaceRegions (outputs, area) {
  'worklet'
  return readDetections(outputs, area, FACE_DETECTOR.side, MIN_DETECTION).map(({ x, y, size, points }) =>
    widen({ x, y, size, angle: tiltOf(points[0], points[1]) }, CROP_SCALE, 0))
}

/** The 468 points of the face in a region, in pixels of the picture, or null. */
export function readFace ([landmarks, presenceLogit], region) {
  'worklet'
  return presenceLogit[0] > 0 ? readLandmarks(landmarks, region, FACE_LANDMARKER.side) : null
}

/** The region in which to look for this face next time. */
export function regionOfFace (points) {
  'worklet'
  return widen(regionAround(points, tiltOf(points[EYE_CORNERS[0]], points[EYE_CORNERS[1]])), CROP_SCALE, 0)
}

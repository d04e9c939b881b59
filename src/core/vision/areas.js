const CLOSE_UP = 0.6

/**
 * Where a detector looks: the whole picture, then each end of it. A detector's input is tiny, so the
 * ends are what find someone who stands far from the lens.
 */
export function searchAreas ({ width, height }) {
  'worklet'
  const long = Math.max(width, height)
  const size = Math.max(Math.min(width, height), CLOSE_UP * long)
  const shiftX = Math.max(0, width - size) / 2
  const shiftY = Math.max(0, height - size) / 2
  return [
    { x: width / 2, y: height / 2, size: long, angle: 0 },
    { x: width / 2 - shiftX, y: height / 2 - shiftY, size, angle: 0 },
    { x: width / 2 + shiftX, y: height / 2 + shiftY, size, angle: 0 }
  ]
}

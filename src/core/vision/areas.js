// The close-ups of a 9:16 picture are as wide as the picture.
const CLOSE_UP = 9 / 16

/**
 * Where a detector looks: the whole picture, then its start, middle and end. A detector's input is tiny, so
 * the close-ups are what find someone who stands far from the lens.
 */
export function searchAreas ({ width, height }) {
  'worklet'
  const long = Math.max(width, height)
  const size = Math.max(Math.min(width, height), CLOSE_UP * long)
  const closeUp = side => ({
    x: (width + side * Math.max(0, width - size)) / 2,
    y: (height + side * Math.max(0, height - size)) / 2,
    size,
    angle: 0
  })
  return [{ x: width / 2, y: height / 2, size: long, angle: 0 }, closeUp(-1), closeUp(0), closeUp(1)]
}

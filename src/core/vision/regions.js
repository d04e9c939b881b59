// A region is a square of the upright picture, in pixels: its centre `x` and `y`, its side `size`, and
// `angle`, the radians by which its top leans clockwise. Every model looks at one region.

export function distance (a, b) {
  'worklet'
  return Math.hypot(a.x - b.x, a.y - b.y)
}

/** How far the line from one point to another leans clockwise from straight up, from -π to π. */
export function leanOf (from, to) {
  'worklet'
  return Math.atan2(to.x - from.x, from.y - to.y)
}

/** The point of the picture that lies `across` and `down` from the region's centre, both as shares of its side. */
export function pointIn (region, across, down) {
  'worklet'
  const cos = Math.cos(region.angle) * region.size
  const sin = Math.sin(region.angle) * region.size
  return { x: region.x + across * cos - down * sin, y: region.y + across * sin + down * cos }
}

/** The smallest region at this angle that holds the points. */
export function regionAround (points, angle) {
  'worklet'
  const cos = Math.cos(angle)
  const sin = Math.sin(angle)
  const across = points.map(({ x, y }) => x * cos + y * sin)
  const down = points.map(({ x, y }) => y * cos - x * sin)
  const left = Math.min.apply(null, across)
  const right = Math.max.apply(null, across)
  const top = Math.min.apply(null, down)
  const bottom = Math.max.apply(null, down)
  const { x, y } = pointIn({ x: 0, y: 0, size: 1, angle }, (left + right) / 2, (top + bottom) / 2)
  return { x, y, size: Math.max(right - left, bottom - top), angle }
}

/** The region moved towards its own top by `lift` of its side, then grown by `scale`. */
export function widen (region, scale, lift) {
  'worklet'
  const { x, y } = pointIn(region, 0, -lift)
  return { x, y, size: region.size * scale, angle: region.angle }
}

/** A landmark model's x, y, z triples, in pixels of its `side`-wide input, as points of the picture. */
export function readLandmarks (values, region, side) {
  'worklet'
  const points = []
  for (let at = 0; at < values.length; at += 3) {
    const { x, y } = pointIn(region, values[at] / side - 0.5, values[at + 1] / side - 0.5)
    points.push({ x, y, z: values[at + 2] / side * region.size })
  }
  return points
}

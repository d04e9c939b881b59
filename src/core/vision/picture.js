import { pointIn } from './regions'

/**
 * Wraps a camera's buffer of four bytes a pixel, without copying it. The buffer becomes upright when it is
 * turned clockwise by `turns` quarter turns and then, if `isMirrored`, flipped. The picture's `width` and
 * `height`, and all coordinates in this folder, are the upright ones.
 */
export function toPicture ({ buffer, width, height, bytesPerRow, isBgr, turns, isMirrored }) {
  'worklet'
  const stride = bytesPerRow / 4
  const [corner, right, down] = [
    [0, 1, stride],
    [(height - 1) * stride, -stride, 1],
    [(height - 1) * stride + width - 1, -1, -stride],
    [width - 1, stride, -1]
  ][turns]
  const uprightWidth = turns % 2 ? height : width
  return {
    pixels: new Uint32Array(buffer, 0, (height - 1) * stride + width),
    width: uprightWidth,
    height: turns % 2 ? width : height,
    corner: isMirrored ? corner + (uprightWidth - 1) * right : corner,
    right: isMirrored ? -right : right,
    down,
    isBgr
  }
}

/** The picture in a canvas's ImageData. */
export function fromImageData ({ data, width, height }) {
  'worklet'
  return toPicture({ buffer: data.buffer, width, height, bytesPerRow: width * 4, isBgr: false, turns: 0, isMirrored: false })
}

/**
 * Resamples a region into a model's input: `side` by `side` RGB values from `black` to 1. Whatever lies
 * outside the picture is black.
 *
 * Hermes interprets this loop, so it calls nothing and blends red and blue in one multiplication.
 */
export function sampleRegion (picture, region, side, black) {
  'worklet'
  const { pixels, corner, right, down } = picture
  const input = new Float32Array(side * side * 3).fill(black)
  const red = picture.isBgr ? 2 : 0
  const blue = 2 - red
  const scale = (1 - black) / (255 * 256)

  // Positions are in sixteenths of a pixel, so the four weights are whole numbers that add up to 256.
  const first = pointIn(region, 0.5 / side - 0.5, 0.5 / side - 0.5)
  const cos = 16 * Math.cos(region.angle) * region.size / side
  const sin = 16 * Math.sin(region.angle) * region.size / side
  const endX = 16 * (picture.width - 1)
  const endY = 16 * (picture.height - 1)

  for (let row = 0, at = 0; row < side; row++) {
    let x = 16 * (first.x - 0.5) - row * sin
    let y = 16 * (first.y - 0.5) + row * cos
    for (const rowEnd = at + side * 3; at < rowEnd; at += 3, x += cos, y += sin) {
      if (x < 0 || y < 0 || x >= endX || y >= endY) continue
      const index = corner + (x >> 4) * right + (y >> 4) * down
      const a = pixels[index]
      const b = pixels[index + right]
      const c = pixels[index + down]
      const d = pixels[index + right + down]
      const weightD = (x & 15) * (y & 15)
      const weightB = (x & 15) * 16 - weightD
      const weightC = (y & 15) * 16 - weightD
      const weightA = 256 - weightB - weightC - weightD
      const outer = (a & 0xff00ff) * weightA + (b & 0xff00ff) * weightB + (c & 0xff00ff) * weightC + (d & 0xff00ff) * weightD
      const green = (a & 0xff00) * weightA + (b & 0xff00) * weightB + (c & 0xff00) * weightC + (d & 0xff00) * weightD
      input[at + red] = (outer & 0xffff) * scale + black
      input[at + 1] = (green >> 8) * scale + black
      input[at + blue] = (outer >>> 16) * scale + black
    }
  }
  return input
}

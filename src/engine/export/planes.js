// Work on a picture in I420: a plane of luma, then two of chroma at half the width and height.

// The shares of red and blue in luma, for each matrix that a frame may name.
const LUMA_SHARES = { bt709: [0.2126, 0.0722], smpte170m: [0.299, 0.114], bt470bg: [0.299, 0.114] }

export const isKnownMatrix = matrix => matrix in LUMA_SHARES

/** Four bytes at a time, so the width must divide by 8. */
export function mirrorPlanes (planes, { width, height }) {
  const view = new DataView(planes.buffer)
  const lumaBytes = width * height
  for (let row = 0; row < planes.length;) {
    const rowBytes = row < lumaBytes ? width : width / 2
    for (let left = row, right = row + rowBytes - 4; left <= right; left += 4, right -= 4) {
      const first = view.getUint32(left, true)
      view.setUint32(left, view.getUint32(right, true), false)
      view.setUint32(right, first, false)
    }
    row += rowBytes
  }
}

/** Lays an ImageData over the planes at `x`, `y`. Its place and size must be even. */
export function blendOver (planes, { width, height }, { matrix, fullRange }, image, x, y) {
  const [redShare, blueShare] = LUMA_SHARES[matrix]
  const greenShare = 1 - redShare - blueShare
  const [black, lumaScale, chromaScale] = fullRange ? [0, 1, 1] : [16, 219 / 255, 224 / 255]
  const pixels = new Uint32Array(image.data.buffer)
  const blueAt = width * height
  const redAt = blueAt * 1.25
  const across = image.width

  for (let row = 0; row < image.height; row += 2) {
    for (let column = 0; column < across; column += 2) {
      const first = row * across + column
      if ((pixels[first] | pixels[first + 1] | pixels[first + across] | pixels[first + across + 1]) >>> 24 === 0) continue

      let cover = 0
      let blue = 0
      let red = 0
      for (let corner = 0; corner < 4; corner++) {
        const pixel = pixels[first + (corner >> 1) * across + (corner & 1)]
        const alpha = (pixel >>> 24) / 255
        const r = pixel & 255
        const b = pixel >> 16 & 255
        const luma = redShare * r + greenShare * (pixel >> 8 & 255) + blueShare * b
        const at = (y + row + (corner >> 1)) * width + x + column + (corner & 1)
        planes[at] += alpha * (black + lumaScale * luma - planes[at])
        cover += alpha / 4
        blue += alpha * (b - luma)
        red += alpha * (r - luma)
      }
      const at = (y + row) * width / 4 + (x + column) / 2
      planes[blueAt + at] += cover * (128 - planes[blueAt + at]) + blue * chromaScale / (8 * (1 - blueShare))
      planes[redAt + at] += cover * (128 - planes[redAt + at]) + red * chromaScale / (8 * (1 - redShare))
    }
  }
}

const EVERY_OTHER_BYTE = 0x00FF00FF

/** Averages each 2×2 block into `half`, two blocks at a time, so the width must divide by 8 and the height by 4. */
export function halvePlanes (planes, { width, height }, half) {
  const from = new Uint32Array(planes.buffer)
  const to = new Uint16Array(half.buffer)
  const lumaWords = width * height / 4
  for (let row = 0, out = 0; row < 1.5 * lumaWords;) {
    const rowWords = row < lumaWords ? width / 4 : width / 8
    for (let at = row; at < row + rowWords; at++) {
      const upper = from[at]
      const lower = from[at + rowWords]
      const sums = (upper & EVERY_OTHER_BYTE) + (upper >>> 8 & EVERY_OTHER_BYTE) + (lower & EVERY_OTHER_BYTE) + (lower >>> 8 & EVERY_OTHER_BYTE)
      const means = sums + 0x00020002 >>> 2 & EVERY_OTHER_BYTE
      to[out++] = means | means >>> 8
    }
    row += 2 * rowWords
  }
}

import { makeVeil } from './skin-veil'

// The face is worked on at this height, whatever its size in the frame, so the preview and the export agree.
const FACE_SIDE = 160
const MIN_FACE_PIXELS = 24

// Around the eyes, brows, lips and nostrils, in the same units: room for lashes and for the landmarks' error.
const FEATURE_MARGIN = 4

let scratch = null

function boundsOf (points) {
  const [xs, ys] = [points.map(({ x }) => x), points.map(({ y }) => y)]
  const [x, y] = [Math.min(...xs), Math.min(...ys)]
  return { x, y, width: Math.max(...xs) - x, height: Math.max(...ys) - y }
}

function pathOf (points) {
  const path = new Path2D()
  for (const { x, y } of points) path.lineTo(x, y)
  path.closePath()
  return path
}

function drawMask ([face, ...features], width, height) {
  scratch.fillStyle = 'black'
  scratch.fillRect(0, 0, width, height)
  scratch.fillStyle = 'white'
  scratch.fill(pathOf(face))
  Object.assign(scratch, { fillStyle: 'black', lineWidth: 2 * FEATURE_MARGIN, lineJoin: 'round' })
  for (const path of features.map(pathOf)) {
    scratch.fill(path)
    scratch.stroke(path)
  }
  const { data } = scratch.getImageData(0, 0, width, height)
  return new Float32Array(width * height).map((_, pixel) => data[4 * pixel] / 255)
}

/** Smooths the skin of a face that is already drawn. `outlines` are in the canvas's pixels; its clip is obeyed. */
export function clearSkin (context, outlines, strength) {
  const box = boundsOf(outlines[0])
  const side = Math.max(box.width, box.height)
  if (side < MIN_FACE_PIXELS) return

  const scale = FACE_SIDE / side
  const [width, height] = [box.width, box.height].map(length => Math.ceil(length * scale))
  const area = [box.x, box.y, width / scale, height / scale]
  scratch ??= new OffscreenCanvas(FACE_SIDE + 1, FACE_SIDE + 1).getContext('2d', { willReadFrequently: true })

  const mask = drawMask(outlines.map(points => points.map(({ x, y }) => ({ x: (x - box.x) * scale, y: (y - box.y) * scale }))), width, height)
  // Where the face runs off the frame this leaves black, which is not taken for skin.
  scratch.fillRect(0, 0, width, height)
  scratch.drawImage(context.canvas, ...area, 0, 0, width, height)
  const veil = scratch.getImageData(0, 0, width, height)
  makeVeil(veil, mask, strength)
  scratch.putImageData(veil, 0, 0)

  context.save()
  context.resetTransform()
  context.drawImage(scratch.canvas, 0, 0, width, height, ...area)
  context.restore()
}

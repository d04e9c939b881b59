// With software codecs, turning each frame into RGB for the canvas and back again costs as much as the codecs do.
// A camera that fills the frame pixel for pixel needs no drawing, so its planes go straight to the encoder, and only
// what the artist draws over it is converted.
import { isHdr } from '../picture/hdr'
import { blendOver, halvePlanes, isKnownMatrix, mirrorPlanes } from './planes'

// Text is first drawn this many times smaller, to see where it falls.
const SKETCH_SCALE = 12

// WebKitGTK turns frames made this way into one repeated picture.
const IS_CHROMIUM = navigator.userAgent.includes('Chrome/')

const WHOLE = { x: 0, y: 0, width: 1, height: 1 }

const createSheet = (width, height) => new OffscreenCanvas(width, height).getContext('2d', { willReadFrequently: true })

const isPlainPlanes = ({ format, visibleRect, displayWidth }, size) =>
  format === 'I420' && visibleRect.width === size.width && visibleRect.height === size.height && displayWidth === size.width

/** The colour space of a scene's bottom picture if that can go to the encoder as it is; otherwise null. */
export function passableColours ({ look }, { panes: [{ rect, picture: { image, rotation } }] }, size) {
  const { colorSpace } = image
  const isUntouched = look.clearSkin === 0 && look.reelLook === 0 && rotation === 0 && rect.width * rect.height === 1
  const isPlain = isPlainPlanes(image, size) && !isHdr(colorSpace) && isKnownMatrix(colorSpace.matrix)
  return IS_CHROMIUM && isUntouched && isPlain ? colorSpace.toJSON() : null
}

/** The rect, from 0 to 1, around all that is drawn on a sheet; null if it is clear. */
function findInk (sheet) {
  const { width, height, data } = sheet.getImageData(0, 0, sheet.canvas.width, sheet.canvas.height)
  let [left, top, right, bottom] = [width, height, -1, -1]
  for (let at = 0; at < width * height; at++) {
    if (data[4 * at + 3] === 0) continue
    left = Math.min(left, at % width)
    right = Math.max(right, at % width)
    bottom = Math.floor(at / width)
    top = Math.min(top, bottom)
  }
  const margin = 2
  return right < 0 ? null : { x: (left - margin) / width, y: (top - margin) / height, width: (right - left + 1 + 2 * margin) / width, height: (bottom - top + 1 + 2 * margin) / height }
}

/** `[x, y, width, height]` in even pixels, covering the rect and inside the frame. */
function toEvenPixels ({ x, y, width, height }, size) {
  const span = (start, length, whole) => [Math.max(0, 2 * Math.floor(start * whole / 2)), Math.min(whole, 2 * Math.ceil((start + length) * whole / 2))]
  const [left, right] = span(x, width, size.width)
  const [top, bottom] = span(y, height, size.height)
  return [left, top, right - left, bottom - top]
}

/** Every frame comes out in `colorSpace`, since a file has only one. A scene that cannot pass is drawn and converted whole. */
export function createPlanePainter (artist, plan, size, colorSpace) {
  const planes = new Uint8ClampedArray(size.width * size.height * 1.5)
  const half = new Uint8Array(planes.length / 4)
  const sheet = createSheet(size.width, size.height)
  const sketch = createSheet(size.width / SKETCH_SCALE, size.height / SKETCH_SCALE)

  /** A small inset has its picture halved first, which leaves the canvas a quarter as much to turn into RGB. */
  async function shrink ({ rect, picture }) {
    const { image, rotation } = picture
    if (rotation !== 0 || Math.max(rect.width, rect.height) > 0.5 || !isPlainPlanes(image, size)) return
    await image.copyTo(planes)
    halvePlanes(planes, size, half)
    picture.image = new VideoFrame(half, { format: 'I420', codedWidth: size.width / 2, codedHeight: size.height / 2, colorSpace: image.colorSpace.toJSON(), timestamp: 0 })
    image.close()
  }

  /** Copies the bottom picture and draws the rest on the sheet. Returns the rects that were drawn in. */
  async function drawOver ([bottom, ...layers], scene) {
    for (const layer of layers) await shrink(layer)
    await bottom.picture.image.copyTo(planes)
    if (bottom.flip !== bottom.picture.flip) mirrorPlanes(planes, size)
    await artist.drawFrame(sheet, { ...scene, panes: layers })
    sketch.clearRect(0, 0, sketch.canvas.width, sketch.canvas.height)
    artist.drawText(sketch, scene.timeMs)
    return [...layers.map(({ rect }) => rect), findInk(sketch)].filter(Boolean)
  }

  return async (scene, timing) => {
    const canPass = JSON.stringify(passableColours(plan, scene, size)) === JSON.stringify(colorSpace)
    const rects = canPass ? await drawOver(scene.panes, scene) : await artist.drawFrame(sheet, scene).then(() => [WHOLE])
    for (const rect of rects) {
      const box = toEvenPixels(rect, size)
      blendOver(planes, size, colorSpace, sheet.getImageData(...box), ...box)
      // Cleared at once, so that where rects overlap nothing is blended twice.
      sheet.clearRect(...box)
    }
    return new VideoFrame(planes, { format: 'I420', codedWidth: size.width, codedHeight: size.height, colorSpace, ...timing })
  }
}

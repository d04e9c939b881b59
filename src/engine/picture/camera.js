// Draws one camera's picture into its pane.
import { cropToFill } from '@core/reel/geometry'

import { brightenHdr } from './hdr'

const turned = ({ width, height }, rotation) => rotation % 180 === 0 ? { width, height } : { width: height, height: width }

/** Whole pixels, so that two panes meet without a gap. */
function toPixels ({ x, y, width, height }, canvas) {
  const [left, right] = [x, x + width].map(share => Math.round(share * canvas.width))
  const [top, bottom] = [y, y + height].map(share => Math.round(share * canvas.height))
  return { x: left, y: top, width: right - left, height: bottom - top }
}

// An inset has the rim that it has on the Camera. That also covers the clip's edge, which an offscreen canvas leaves jagged.
const RIM_SHARE = 0.005

/** Sets the path to the pane's edge, or to the middle of its rim. */
function traceEdge (ctx, { x, y, width, height }, radius) {
  const inward = radius > 0 ? RIM_SHARE * ctx.canvas.width / 2 : 0
  ctx.beginPath()
  ctx.roundRect(x + inward, y + inward, width - 2 * inward, height - 2 * inward, radius * ctx.canvas.width - inward)
}

function clipTo (ctx, box, radius) {
  if (box.width === ctx.canvas.width && box.height === ctx.canvas.height) return
  traceEdge(ctx, box, radius)
  ctx.clip()
}

function drawRim (ctx, box, radius) {
  traceEdge(ctx, box, radius)
  ctx.strokeStyle = '#FFFFFF'
  ctx.lineWidth = RIM_SHARE * ctx.canvas.width
  ctx.stroke()
}

/** Draws an image centred on the origin. Only its middle, of the size `seen`, has to appear. */
function drawMiddle (ctx, image, seen) {
  const { displayWidth, displayHeight, visibleRect } = image
  const margin = (whole, part) => Math.max(0, Math.floor((whole - part) / 2 - 1)) & ~1
  const [left, top] = [margin(displayWidth, seen.width), margin(displayHeight, seen.height)]
  const [x, y] = [left - displayWidth / 2, top - displayHeight / 2]

  // A frame from a software decoder is turned into RGB whole on each draw, unless it is cropped first.
  const isWorthCropping = image.format === 'I420' && left + top > 0 && visibleRect.width === displayWidth && visibleRect.height === displayHeight
  if (!isWorthCropping) return ctx.drawImage(image, -displayWidth / 2, -displayHeight / 2, displayWidth, displayHeight)

  const [width, height] = [-2 * x, -2 * y]
  const middle = new VideoFrame(image, { visibleRect: { x: visibleRect.x + left, y: visibleRect.y + top, width, height }, displayWidth: width, displayHeight: height })
  ctx.drawImage(middle, x, y, width, height)
  middle.close()
}

/** `retouch(matrix)` runs while the pane is still clipped; its matrix maps the upright picture's 0..1 to the canvas. */
export function drawCamera (ctx, { rect, radius, flip, picture }, retouch) {
  const { image, rotation } = picture
  const box = toPixels(rect, ctx.canvas)
  const upright = turned({ width: image.displayWidth, height: image.displayHeight }, rotation)
  const seen = cropToFill(upright, box)
  const scale = box.width / seen.width
  const centred = new DOMMatrix().translate(box.x + box.width / 2, box.y + box.height / 2).scale(flip ? -scale : scale, scale)

  ctx.save()
  clipTo(ctx, box, radius)

  ctx.save()
  ctx.setTransform(centred.scale(picture.flip ? -1 : 1, 1).rotate(rotation))
  // Pixel for pixel there is nothing to blend, and a mirrored or turned picture draws much faster without.
  ctx.imageSmoothingEnabled = scale !== 1
  drawMiddle(ctx, image, turned(seen, rotation))
  ctx.restore()

  brightenHdr(ctx, image.colorSpace)
  retouch?.(centred.scale(upright.width, upright.height).translate(-0.5, -0.5))
  ctx.restore()

  if (radius > 0) drawRim(ctx, box, radius)
}

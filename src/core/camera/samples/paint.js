export const WIDTH = 720
export const HEIGHT = 1280

export function fill (ctx, colour, outline) {
  ctx.fillStyle = colour
  ctx.fill(new Path2D(outline))
}

export function stroke (ctx, colour, width, outline) {
  Object.assign(ctx, { strokeStyle: colour, lineWidth: width, lineCap: 'round', lineJoin: 'round' })
  ctx.stroke(new Path2D(outline))
}

export function oval (ctx, colour, x, y, radiusX, radiusY = radiusX) {
  ctx.fillStyle = colour
  ctx.beginPath()
  ctx.ellipse(x, y, radiusX, radiusY, 0, 0, Math.PI * 2)
  ctx.fill()
}

export function box (ctx, colour, x, y, width, height, radius = 0) {
  ctx.fillStyle = colour
  ctx.beginPath()
  ctx.roundRect(x, y, width, height, radius)
  ctx.fill()
}

/** A function that draws what `paint` drew the first time. */
export function backdrop (paint) {
  let canvas
  return ctx => {
    if (!canvas) paint((canvas = new OffscreenCanvas(WIDTH, HEIGHT)).getContext('2d'))
    ctx.drawImage(canvas, 0, 0)
  }
}

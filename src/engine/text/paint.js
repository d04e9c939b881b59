export const WHITE = '#FFFFFF'
export const INK = '#111111'

const WITHOUT_EMOJI = /(?:(?!\u200D|\uFE0F|\p{Emoji_Presentation}|\p{Extended_Pictographic}\uFE0F).)+/gu

export function isLight (hex) {
  const [red, green, blue] = [1, 3, 5].map(at => parseInt(hex.slice(at, at + 2), 16))
  return 0.299 * red + 0.587 * green + 0.114 * blue > 140
}

export function fill (ctx, { text, x, baseline }, colour) {
  ctx.fillStyle = colour
  ctx.fillText(text, x, baseline)
}

/** Also stands in for a shadow: a blurred one is slow without a GPU. */
export function outline (ctx, { text, x, baseline }, colour, thickness, drop = 0) {
  ctx.strokeStyle = colour
  ctx.lineWidth = 2 * thickness
  // A colour emoji has no outline: stroking one paints a second copy of it.
  for (const { 0: letters, index } of text.matchAll(WITHOUT_EMOJI)) {
    ctx.strokeText(letters, index > 0 ? x + ctx.measureText(text.slice(0, index)).width : x, baseline + drop)
  }
}

/** Rounded plates behind `spans` ({ x, y, width }), as one shape so that a see-through colour does not double up. */
export function plates (ctx, spans, colour, { padding, height, radius }) {
  ctx.fillStyle = colour
  ctx.beginPath()
  for (const { x, y, width } of spans) ctx.roundRect(x - padding, y - height / 2, width + 2 * padding, height, radius)
  ctx.fill()
}

/** Runs `draw` scaled, and tilted in radians, about the middle of a piece. */
export function posed (ctx, { x, y, width }, { scale = 1, tilt = 0 }, draw) {
  ctx.save()
  ctx.translate(x + width / 2, y)
  ctx.rotate(tilt)
  ctx.scale(scale, scale)
  ctx.translate(-x - width / 2, -y)
  draw()
  ctx.restore()
}

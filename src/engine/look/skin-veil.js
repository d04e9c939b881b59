// Clear Skin is a veil laid over the face: its colour is the skin's local average, and its opacity says how much of
// the picture to replace. That is a guided filter, whose coefficients vary slowly, so a small veil serves any size
// of frame, and what shows through keeps its full detail.
import { blur } from './blur'
import { ease, lumaOf } from './curves'

const RADIUS = 3

// Some texture always stays, or the face would look like plastic.
const MAX_OPACITY = 0.7

// Local contrast, as a share of the skin's own brightness so that dark and light skin are treated alike.
// Blemishes lie below the first; glasses, stubble, creases and strands of hair lie above the second.
const EDGE = [0.05, 0.13]

// How far a colour's mix of red, green and blue, and its brightness, may be from the face's own and still be skin.
const TINT = [0.06, 0.12]
const SHADE = [0.35, 0.6]

// Keeps the noise of near-black pixels from counting as colour or contrast.
const FLOOR = 12

const median = values => Float32Array.from(values).sort()[values.length >> 1]

/** The mask, less whatever lies on the face but is not its colour: a fringe, a beard, a microphone. */
function weighSkin (rgba, mask, luma) {
  const tintAt = (pixel, channel) => rgba[4 * pixel + channel] / (rgba[4 * pixel] + rgba[4 * pixel + 1] + rgba[4 * pixel + 2] + FLOOR)
  const sample = []
  for (let pixel = 0; pixel < mask.length; pixel += 7) if (mask[pixel] === 1) sample.push(pixel)
  if (sample.length === 0) return new Float32Array(mask.length)

  const red = median(sample.map(pixel => tintAt(pixel, 0)))
  const green = median(sample.map(pixel => tintAt(pixel, 1)))
  const brightness = median(sample.map(pixel => luma[pixel])) + 1
  return mask.map((inside, pixel) => inside &&
    inside * ease(luma[pixel] / brightness, SHADE[0], SHADE[1]) *
    (1 - ease(Math.abs(tintAt(pixel, 0) - red) + Math.abs(tintAt(pixel, 1) - green), TINT[0], TINT[1])))
}

/**
 * Turns a small picture of a face into its veil, in place. `mask` has a value for each pixel: 1 on the face,
 * and 0 outside it and on its features. `strength` runs from 0 to 1.
 */
export function makeVeil ({ data: rgba, width, height }, mask, strength) {
  const spread = (values, radius) => blur(values, width, height, radius)
  const luma = mask.map((_, pixel) => lumaOf(rgba[4 * pixel], rgba[4 * pixel + 1], rgba[4 * pixel + 2]))
  const skin = weighSkin(rgba, mask, luma)

  // Only skin goes into the average, so no hair or lip colour bleeds into it.
  const cover = spread(skin, RADIUS)
  const sums = [0, 1, 2].map(channel => spread(skin.map((weight, pixel) => weight * rgba[4 * pixel + channel]), RADIUS))

  const mean = spread(luma, RADIUS - 1)
  const meanSquare = spread(luma.map(value => value * value), RADIUS - 1)
  const flatness = spread(mean.map((value, pixel) =>
    1 - ease(Math.sqrt(Math.max(0, meanSquare[pixel] - value * value)) / (value + FLOOR), EDGE[0], EDGE[1])), 1)

  for (let pixel = 0; pixel < mask.length; pixel++) {
    if (cover[pixel] > 0.01) for (let channel = 0; channel < 3; channel++) rgba[4 * pixel + channel] = sums[channel][pixel] / cover[pixel]
    // Fading on the inner side of the mask's edge leaves everything beyond it untouched.
    rgba[4 * pixel + 3] = 255 * MAX_OPACITY * strength * skin[pixel] * ease(cover[pixel], 0.5, 0.95) * flatness[pixel]
  }
}

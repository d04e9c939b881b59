// Reel Look: vibrance, warmth and contrast, as one table look-up for each pixel.
import { clamp } from '@core/reel/numbers'

import { ease, lumaOf } from './curves'

// At full strength, and the share of each that skin is spared.
const VIBRANCE = { amount: 0.55, spared: 0.9 }
const WARMTH = { amount: 0.045, spared: 0.6 }
const CONTRAST = { amount: 0.35, spared: 0.7 }

const CELL = 4
const CELLS = 256 / CELL

/** From 0 to 1. Skin of every shade lies in one band of orange hues, so brightness plays no part. */
function skinLikeness (red, green, blue, saturation) {
  const hue = Math.atan2(Math.sqrt(3) * (green - blue), 2 * red - green - blue) * 180 / Math.PI
  return ease(hue, -25, 0) * (1 - ease(hue, 42, 65)) * ease(saturation, 0, 0.12) * (1 - ease(saturation, 0.75, 1))
}

/** One colour, with channels from 0 to 1. Black stays black and white stays white. */
function gradeColour (red, green, blue, strength) {
  const high = Math.max(red, green, blue)
  const saturation = 1 - Math.min(red, green, blue) / high
  const skin = skinLikeness(red, green, blue, saturation)
  const dose = ({ amount, spared }) => strength * amount * (1 - spared * skin)

  const luma = lumaOf(red, green, blue)
  // By luma alone, a vivid blue would be taken for a shadow.
  const tone = (luma + high) / 2
  const gain = 1 + dose(CONTRAST) * (ease(tone, 0, 1) / tone - 1)
  const colourfulness = 1 + dose(VIBRANCE) * (1 - saturation)
  const warmth = dose(WARMTH) * (1 - luma ** 4)
  const channel = (value, tint) => (luma + (value - luma) * colourfulness) * gain * (1 + tint)
  return [channel(red, warmth), channel(green, 0), channel(blue, -warmth)]
}

// For each cell of the colour cube, what to add to a packed pixel. Storing the change and not the result keeps
// all 8 bits of a gradient. No colour of a cell may leave 0-255, or it would carry into the next channel.
function buildTable (strength) {
  const table = new Int32Array(CELLS ** 3)
  const middle = low => (low + (CELL - 1) / 2) / 255
  const change = (low, graded) => clamp(Math.round((graded - middle(low)) * 255), -low, 256 - CELL - low)
  let at = 0
  for (let blue = 0; blue < 256; blue += CELL) {
    for (let green = 0; green < 256; green += CELL) {
      for (let red = 0; red < 256; red += CELL) {
        const graded = gradeColour(middle(red), middle(green), middle(blue), strength)
        table[at++] = change(red, graded[0]) + change(green, graded[1]) * 0x100 + change(blue, graded[2]) * 0x10000
      }
    }
  }
  return table
}

let latest = null

/** Grades RGBA bytes in place. `strength` runs from 0 to 1. */
export function gradePixels (bytes, strength) {
  if (latest?.strength !== strength) latest = { strength, table: buildTable(strength) }
  const { table } = latest
  const pixels = new Int32Array(bytes.buffer, bytes.byteOffset, bytes.length / 4)
  for (let at = 0; at < pixels.length; at++) {
    const pixel = pixels[at]
    pixels[at] = pixel + table[(pixel >> 2 & 0x3f) | (pixel >> 4 & 0xfc0) | (pixel >> 6 & 0x3f000)]
  }
}

import { lumaOf } from './curves'
import { gradePixels } from './grade'

// From very light to very dark.
const SKIN = [[246, 214, 194], [232, 184, 156], [204, 152, 116], [168, 116, 82], [124, 80, 54], [84, 54, 40], [56, 38, 30]]

function grade (colour, strength = 1) {
  const bytes = Uint8ClampedArray.of(...colour, 255)
  gradePixels(bytes, strength)
  return [...bytes.subarray(0, 3)]
}

const saturationOf = colour => 1 - Math.min(...colour) / Math.max(...colour)
const hueOf = ([red, green, blue]) => Math.atan2(Math.sqrt(3) * (green - blue), 2 * red - green - blue) * 180 / Math.PI

test.each(SKIN)('skin of %i, %i, %i keeps its hue, depth and brightness at full strength', (...skin) => {
  const graded = grade(skin)
  expect(Math.abs(hueOf(graded) - hueOf(skin))).toBeLessThan(3)
  expect(Math.abs(saturationOf(graded) - saturationOf(skin))).toBeLessThan(0.04)
  expect(Math.abs(lumaOf(...graded) / lumaOf(...skin) - 1)).toBeLessThan(0.07)
})

test('muted colours gain more than vivid ones', () => {
  const gain = colour => saturationOf(grade(colour)) / saturationOf(colour)
  expect(gain([90, 140, 100])).toBeGreaterThan(1.2)
  expect(gain([90, 120, 170])).toBeGreaterThan(1.1)
  expect(gain([20, 200, 40])).toBeLessThan(1.12)
})

test('greys grow warmer and further apart, between the same black and white', () => {
  const [shadow, middle, highlight] = [60, 128, 200].map(level => grade([level, level, level]))
  expect(middle[0] - middle[2]).toBeGreaterThan(6)
  expect(shadow[1]).toBeLessThan(56)
  expect(highlight[1]).toBeGreaterThan(204)
  expect(grade([0, 0, 0])).toEqual([0, 0, 0])
  expect(grade([255, 255, 255])).toEqual([255, 255, 255])
})

test('a gradient gains no bands', () => {
  const ramp = Array.from({ length: 200 }, (_, level) => grade([level, level + 20, level + 50]))
  const steps = ramp.slice(1).flatMap((colour, index) => colour.map((value, channel) => Math.abs(value - ramp[index][channel])))
  expect(Math.max(...steps)).toBeLessThanOrEqual(3)
})

test('no colour overflows into another channel or changes much, and half the strength does half as much', () => {
  const levels = Array.from({ length: 18 }, (_, index) => 15 * index)
  const original = Uint8ClampedArray.from(levels.flatMap(red => levels.flatMap(green => levels.flatMap(blue => [red, green, blue, 255]))))
  const changes = [1, 0.5].map(strength => {
    const bytes = original.slice()
    gradePixels(bytes, strength)
    return Array.from(bytes, (value, at) => Math.abs(value - original[at]))
  })
  const [full, half] = changes.map(all => all.reduce((sum, change) => sum + change))
  expect(changes[0].filter((change, at) => change > (at % 4 === 3 ? 0 : 40))).toEqual([])
  expect(half / full).toBeCloseTo(0.5, 1)
})

import { makeVeil } from './skin-veil'

const SIDE = 60
const SKINS = { light: [232, 184, 156], dark: [84, 54, 40] }

const shade = (colour, share) => colour.map(value => value * share)

// Mottled skin, with a fringe over its top rows, a frame of glasses across it and a masked eye.
function veilOf (skin, strength = 1) {
  const mask = new Float32Array(SIDE * SIDE)
  const data = new Uint8ClampedArray(4 * SIDE * SIDE)
  for (let y = 0; y < SIDE; y++) {
    for (let x = 0; x < SIDE; x++) {
      const isEye = x > 40 && y > 15 && y < 25
      const colour = isEye ? [255, 255, 255] : y < 8 ? shade(skin, 0.25) : y === 45 ? shade(skin, 1.6) : shade(skin, (x + y) % 2 ? 1.04 : 0.96)
      data.set(colour, 4 * (y * SIDE + x))
      mask[y * SIDE + x] = isEye ? 0 : 1
    }
  }
  makeVeil({ data, width: SIDE, height: SIDE }, mask, strength)
  return (x, y) => ({ colour: [...data.subarray(4 * (y * SIDE + x))].slice(0, 3), opacity: data[4 * (y * SIDE + x) + 3] / 255 })
}

test.each(Object.keys(SKINS))('%s skin is veiled with its own average, and nothing else is', name => {
  const at = veilOf(SKINS[name])
  expect(at(20, 28).opacity).toBeCloseTo(0.7, 1)
  expect([at(20, 4).opacity, at(50, 20).opacity]).toEqual([0, 0])

  // Beside the fringe and the eye too, no other colour has bled in.
  for (const [x, y] of [[20, 28], [20, 9], [39, 20]]) {
    for (const [channel, value] of at(x, y).colour.entries()) expect(Math.abs(value - SKINS[name][channel])).toBeLessThanOrEqual(1)
  }
})

test('a sharp line on the skin stays sharp', () => {
  expect(veilOf(SKINS.dark)(20, 45).opacity).toBeLessThan(0.05)
})

test('the veil is as thick as the slider says', () => {
  expect(veilOf(SKINS.light, 0.5)(20, 28).opacity).toBeCloseTo(0.35, 1)
})

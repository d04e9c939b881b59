import { sampleRegion, toPicture } from './picture'

const [WIDTH, HEIGHT] = [24, 40]

// Red says how far across a pixel is, and green how far down.
const UPRIGHT = Array.from({ length: HEIGHT }, (_, y) => Array.from({ length: WIDTH }, (_, x) => [10 * x, 5 * y, 255, 255]))

const turnAnticlockwise = rows => rows[0].map((_, x) => rows.map(row => row[x])).reverse()

function film ({ turns = 0, isMirrored = false, isBgr = false }) {
  let rows = isMirrored ? UPRIGHT.map(row => [...row].reverse()) : UPRIGHT
  for (let turn = 0; turn < turns; turn++) rows = turnAnticlockwise(rows)
  const padding = Array(12).fill(99)
  const bytes = rows.flatMap(row => [...row.flatMap(([r, g, b, a]) => isBgr ? [b, g, r, a] : [r, g, b, a]), ...padding])
  // Android leaves the padding off the last row.
  const { buffer } = Uint8Array.from(bytes.slice(0, -padding.length))
  return toPicture({ buffer, width: rows[0].length, height: rows.length, bytesPerRow: bytes.length / rows.length, isBgr, turns, isMirrored })
}

const levels = input => Array.from(input, value => Math.round(value * 255))

const layouts = [0, 1, 2, 3].flatMap(turns => [false, true].flatMap(isMirrored => [false, true].map(isBgr => ({ turns, isMirrored, isBgr }))))

test.each(layouts)('a buffer with %j is sampled upright, as RGB, between its pixels', layout => {
  const picture = film(layout)
  expect([picture.width, picture.height]).toEqual([WIDTH, HEIGHT])
  expect(levels(sampleRegion(picture, { x: 12, y: 20.5, size: 16, angle: 0 }, 2, 0)))
    .toEqual([75, 80, 255, 155, 80, 255, 75, 120, 255, 155, 120, 255])
})

test('a region that leans to the right has the picture’s right at its top', () => {
  const input = levels(sampleRegion(film({}), { x: 12.53, y: 20.53, size: 16, angle: Math.PI / 2 }, 2, 0))
  expect(input).toEqual([160, 80, 255, 160, 120, 255, 80, 80, 255, 80, 120, 255])
})

test('beyond the picture is the model’s own black', () => {
  const input = sampleRegion(film({}), { x: 0.5, y: 20.5, size: 16, angle: 0 }, 2, -1)
  expect([...input.subarray(0, 3)]).toEqual([-1, -1, -1])
  expect(input[5]).toBe(1)
})

import { blendOver, halvePlanes, mirrorPlanes } from './planes'

const SIZE = { width: 24, height: 2 }
const LIMITED_709 = { matrix: 'bt709', fullRange: false }

const blackPlanes = () => new Uint8ClampedArray(72).fill(128).fill(16, 0, 48)
const square = rgba => ({ width: 2, height: 2, data: Uint8ClampedArray.from([rgba, rgba, rgba, rgba].flat()) })

test('mirroring reverses each row of each plane', () => {
  const planes = Uint8ClampedArray.from({ length: 72 }, (_, index) => index)
  const reversed = [[0, 24], [24, 48], [48, 60], [60, 72]].flatMap(row => [...planes.slice(...row)].reverse())
  mirrorPlanes(planes, SIZE)
  expect([...planes]).toEqual(reversed)
})

test.each([
  ['red in BT.709', [255, 0, 0, 255], LIMITED_709, [63, 102, 240]],
  ['blue in BT.601', [0, 0, 255, 255], { matrix: 'smpte170m', fullRange: false }, [41, 240, 110]],
  ['green in full-range BT.601', [0, 255, 0, 255], { matrix: 'bt470bg', fullRange: true }, [150, 44, 21]],
  ['see-through white', [255, 255, 255, 51], LIMITED_709, [60, 128, 128]]
])('%s has its standard levels, and touches nothing beside it', (name, rgba, colorSpace, [luma, blue, red]) => {
  const planes = blackPlanes()
  blendOver(planes, SIZE, colorSpace, square(rgba), 4, 0)
  expect([...planes]).toEqual(Object.assign([...blackPlanes()], { 4: luma, 5: luma, 28: luma, 29: luma, 50: blue, 62: red }))
})

test('halving averages each 2×2 block of each plane', () => {
  const planes = Uint8Array.from({ length: 48 }, (_, index) => 255 - 5 * index)
  const half = new Uint8Array(12)
  halvePlanes(planes, { width: 8, height: 4 }, half)
  const block = (at, rowBytes) => Math.round((planes[at] + planes[at + 1] + planes[at + rowBytes] + planes[at + rowBytes + 1]) / 4)
  expect([...half]).toEqual([...[0, 2, 4, 6, 16, 18, 20, 22].map(at => block(at, 8)), ...[32, 34, 40, 42].map(at => block(at, 4))])
})

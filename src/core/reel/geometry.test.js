import fc from 'fast-check'

import { FIRST_LAYOUT, FRAME_ASPECT, LAYOUTS, cropToFill, fitInset, layoutAt, placeCameras } from './geometry'

const dual = changes => placeCameras({ ...FIRST_LAYOUT, ...changes }, 'dual')
const anyNumber = fc.double({ min: -2, max: 3, noNaN: true })

test('one camera fills the frame in Selfie and Back, whatever the layout says', () => {
  const swapped = { ...FIRST_LAYOUT, swapped: true }
  expect(placeCameras(swapped, 'selfie')).toMatchObject([{ lens: 'front', rect: { width: 1, height: 1 } }])
  expect(placeCameras(swapped, 'back')).toMatchObject([{ lens: 'back', rect: { width: 1, height: 1 } }])
})

test.each([['bubble', 0.36, 1], ['card', 0.34, 3 / 4], ['bigSquare', 0.62, 1]])('%s puts the front camera in an inset', (layout, width, aspect) => {
  const [main, { lens, rect }] = dual({ layout, bubbleRect: fitInset(layout) })
  expect([main.lens, lens, rect.width]).toEqual(['back', 'front', width])
  expect(rect.width * FRAME_ASPECT / rect.height).toBeCloseTo(aspect)
})

test('split layouts share the frame at the divider, which stops at 20 and 80 %', () => {
  expect(dual({ layout: 'halfAndHalf', dividerPct: 5 }).map(({ rect }) => [rect.y, rect.height])).toEqual([[0, 0.2], [0.2, 0.8]])
  expect(dual({ layout: 'sideBySide', dividerPct: 99 })[1].rect).toMatchObject({ x: 0.8, height: 1 })
  expect(dual({ layout: 'squareAndStrip', dividerPct: 20 })[0].rect.height).toBe(FRAME_ASPECT)
})

test('swap cuts between the cameras in Solo', () => {
  expect([false, true].map(swapped => dual({ layout: 'solo', swapped }).map(({ lens }) => lens))).toEqual([['back'], ['front']])
})

test('no drag or pinch takes a picture outside the frame', () => {
  const bubbleRect = fc.record({ x: anyNumber, y: anyNumber, width: anyNumber })
  fc.assert(fc.property(fc.record({ layout: fc.constantFrom(...Object.keys(LAYOUTS)), bubbleRect, dividerPct: fc.integer() }), event => {
    for (const { rect } of dual(event)) {
      expect(Math.min(rect.x, rect.y)).toBeGreaterThanOrEqual(0)
      expect(Math.max(rect.x + rect.width, rect.y + rect.height)).toBeLessThanOrEqual(1 + 1e-9)
    }
  }), { seed: 1 })
})

test('a layout event holds from its time until the next', () => {
  const events = [0, 1000, 2500].map(tMs => ({ tMs }))
  expect([0, 999, 1000, 9000].map(timeMs => layoutAt(events, timeMs).tMs)).toEqual([0, 0, 1000, 2500])
})

test('a landscape picture is cropped to its middle, not stretched', () => {
  expect(cropToFill({ width: 1280, height: 720 }, { width: 9, height: 16 })).toEqual({ x: 437.5, y: 0, width: 405, height: 720 })
})

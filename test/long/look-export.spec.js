const { expect, test } = require('../support/engine')
const { reel } = require('../support/engine-suite')
const { expectOnlySkinSmoothed, exportedFrame, makeFace, trackedPlan } = require('../support/faces')
const { makeVideo, meanColour } = require('../support/media')
const { NO_SHARED_DATA, hasSharedData } = require('../support/shared-data')

test('Clear Skin smooths the skin of a moving face in the export, and leaves the rest as sharp as before', async ({ engine }) => {
  test.skip(!hasSharedData, NO_SHARED_DATA)
  const plan = await trackedPlan(engine, { front: makeFace({ seconds: 0.5, shift: 300 }) })
  const frameWith = clearSkin => exportedFrame(engine, plan, { clearSkin }, 333)

  expectOnlySkinSmoothed(await frameWith(0), await frameWith(100), ([x, ...rest]) => [x + 100, ...rest])
})

test('Reel Look adds colour, warmth and contrast to the export, and spares light and dark skin', async ({ engine }) => {
  const patches = { leaves: '5a8c64', shadow: '3c3c3c', highlight: 'c8c8c8', lightSkin: 'e8b89c', darkSkin: '543628' }
  const boxes = Object.values(patches).map((colour, row) => `drawbox=0:${128 * row}:360:128:0x${colour}:fill`)
  const plan = reel(engine, { front: makeVideo({ picture: `color=s=360x640,${boxes}`, seconds: 0.1 }) })

  async function measure (reelLook) {
    const frame = await exportedFrame(engine, plan, { reelLook })
    return Object.fromEntries(Object.keys(patches).map((name, row) => {
      const colour = meanColour(frame, { x: 0.45, y: (row + 0.4) / 5, width: 0.1, height: 0.04 })
      return [name, { level: colour[1], warmth: colour[0] - colour[2], saturation: 1 - Math.min(...colour) / Math.max(...colour) }]
    }))
  }
  const [before, after] = [await measure(0), await measure(100)]
  const gain = (name, quality) => after[name][quality] - before[name][quality]

  expect(gain('leaves', 'saturation')).toBeGreaterThan(0.07)
  expect(gain('highlight', 'warmth')).toBeGreaterThan(5)
  expect(gain('highlight', 'level') - gain('shadow', 'level')).toBeGreaterThan(10)
  for (const skin of ['lightSkin', 'darkSkin']) {
    expect(Math.abs(gain(skin, 'saturation')), skin).toBeLessThan(0.05)
    expect(Math.abs(gain(skin, 'level')), skin).toBeLessThan(7)
  }
})

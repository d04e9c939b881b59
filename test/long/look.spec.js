const { mergeTests } = require('@playwright/test')

const { test: appTest } = require('../support/app')
const { driveEditor } = require('../support/editor')
const { expect, test: engineTest } = require('../support/engine')
const { PARTS, WIDTH, detailIn, expectOnlySkinSmoothed, exportedFrame, makeFace, trackedPlan } = require('../support/faces')
const { made, makeVideo, readFrame } = require('../support/media')
const { seedProject } = require('../support/seed')
const { NO_SHARED_DATA, hasSharedData } = require('../support/shared-data')
const { NO_WEBKIT, hasWebKit, openWebKit } = require('../support/webkit')
const { FIRST_LAYOUT } = require('../../src/core/reel/geometry')

const test = mergeTests(appTest, engineTest)
test.skip(!hasSharedData, NO_SHARED_DATA)

const SECONDS = 0.2

async function expectSmoothedIn (engine, plan, move) {
  expectOnlySkinSmoothed(await exportedFrame(engine, plan, {}), await exportedFrame(engine, plan, { clearSkin: 100 }), move)
}

test('Clear Skin changes nothing without a face', async ({ engine }) => {
  const plan = await trackedPlan(engine, { back: makeVideo({ picture: 'color=0xcc9874:s=360x640,noise=c0s=20', seconds: 0.1 }) })
  const [before, after] = [await exportedFrame(engine, plan, {}), await exportedFrame(engine, plan, { clearSkin: 100 })]
  expect(after.rgb.equals(before.rgb)).toBe(true)
})

test('Clear Skin works on a face at 45 % of the brightness', async ({ engine }) => {
  const front = makeFace({ seconds: SECONDS, filter: 'colorchannelmixer=rr=0.45:gg=0.45:bb=0.45', grain: 5 })
  await expectSmoothedIn(engine, await trackedPlan(engine, { front }))
})

test('Clear Skin stays on a face that is stored on its side and shown mirrored', async ({ engine }) => {
  const sideways = made('mp4', '-i', makeFace({ seconds: SECONDS }), '-vf', 'transpose=clock', '-preset', 'ultrafast', '-crf', 12)
  const front = made('mov', '-i', sideways, '-c', 'copy', '-metadata:s:v', 'rotate=90')
  const plan = await trackedPlan(engine, { front })
  Object.values(plan.takes)[0].front.flip = true
  await expectSmoothedIn(engine, plan, ([x, y, width, height]) => [WIDTH - x - width, y, width, height])
})

test('faces are tracked and smoothed in WebKit, as on an iPhone', async ({ storage }) => {
  test.skip(!hasWebKit, NO_WEBKIT)
  const webView = await openWebKit(storage)
  const engine = { ...storage, ...webView }
  try {
    await expectSmoothedIn(engine, await trackedPlan(engine, { front: makeFace({ seconds: SECONDS }) }))
  } finally {
    webView.close()
  }
})

test('in Dual, Clear Skin stays inside its own camera’s pane', async ({ engine }) => {
  // The face's pane is the lower 30 % of the frame, which cuts it across the brows.
  const layoutEvents = [{ ...FIRST_LAYOUT, layout: 'halfAndHalf', dividerPct: 70 }]
  const back = makeVideo({ picture: 'color=0xd8a088:s=1080x1920,noise=c0s=14', seconds: SECONDS, width: 1080, height: 1920 })
  const plan = await trackedPlan(engine, { front: makeFace({ seconds: SECONDS }), back, layoutEvents })
  const [before, after] = [await exportedFrame(engine, plan, {}), await exportedFrame(engine, plan, { clearSkin: 100 })]
  const kept = ([x, y, width, height]) => detailIn(after, [x, y + 672, width, height]) / detailIn(before, [x, y + 672, width, height])

  expect(kept(PARTS.leftCheek)).toBeLessThan(0.5)
  expect(kept(PARTS.forehead)).toBeGreaterThan(0.93)
})

test('the Editor’s sliders change the paused preview once the faces are found, and then the saved reel', async ({ app, page }) => {
  await seedProject(app, { takes: [{ front: makeFace({ seconds: 1 }) }] })
  await app.openReel('Test reel')
  const editor = driveEditor(app)
  await editor.press('Look')

  const cheekDetail = () => page.locator('canvas').first().evaluate((canvas, rect) => {
    const { data } = canvas.getContext('2d').getImageData(...rect.map(side => side * canvas.width))
    return data.reduce((sum, value, at) => at % 4 === 1 && at > 4 ? sum + Math.min(8, Math.abs(value - data[at - 4])) : sum, 0) / data.length
  }, PARTS.leftCheek.map(side => side / WIDTH))
  await expect.poll(cheekDetail).toBeGreaterThan(0.3)
  const before = await cheekDetail()

  await editor.slideTo('Clear Skin', 1)
  await expect.poll(cheekDetail).toBeLessThan(0.7 * before)

  await editor.press('Export')
  const frame = readFrame((await editor.exportAndSave()).file, 0, 1080, 1920)
  expect(detailIn(frame, PARTS.leftCheek)).toBeLessThan(0.5 * detailIn(frame, PARTS.background))
})

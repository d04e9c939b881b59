const { expect, test } = require('../support/app')
const { startReel } = require('../support/camera-screen')
const { BUILT_IN } = require('../support/cameras')

const EARBUDS = 'Bluetooth Earbuds'

/** How long the take under way has been recording, by the page's clock. */
const elapsedMs = page => page.evaluate(() => performance.now() - window.rig.takeStarts.at(-1))

const setVisibility = (page, state) => page.evaluate(state => {
  Object.defineProperty(document, 'visibilityState', { value: state, configurable: true })
  document.dispatchEvent(new Event('visibilitychange'))
}, state)

test('killed in mid-take, the take is back at the next launch, short by at most 2 s', async ({ app, page }) => {
  const { screen } = await startReel(app)
  await screen.choose('dual')
  await screen.startTake()
  await page.waitForTimeout(1000)
  await app.button('Swap cameras').click()
  await page.waitForTimeout(3500)
  const recordedMs = await elapsedMs(page)
  await app.quit()

  await app.open()
  await expect(page.getByText(/An unfinished take .* was recovered/)).toBeVisible()
  const { takes: [take], clips } = await screen.savedProject(1)
  expect(take).toMatchObject({ mode: 'dual', layoutEvents: [{ swapped: false }, { swapped: true }] })
  expect(recordedMs - take.durationMs).toBeLessThan(2000)
  expect(clips).toMatchObject([{ takeId: take.id, outMs: take.durationMs }])
  await expect(page.getByText('No reels yet')).toBeHidden()
})

test('a camera unplugged in a Dual take ends it, keeps it, and leaves Selfie with a Retry', async ({ app, page }) => {
  const { cameras, screen } = await startReel(app)
  await screen.choose('dual')
  await screen.startTake()
  await page.waitForTimeout(1500)
  await cameras.unplug('back')

  await expect(page.getByText('The camera is unplugged or missing. The take is saved up to there.')).toBeVisible()
  await screen.expectLive('selfie')
  await expect(app.radio('Dual')).toBeDisabled()
  const { takes: [take] } = await screen.savedProject(1)
  expect([take.mode, take.durationMs > 1200]).toEqual(['dual', true])

  await cameras.plugIn('back')
  await app.button('Retry').click()
  await screen.expectLive('dual')
})

test('earbuds that drop out end the take, and the next one uses the built-in microphone', async ({ app, page }) => {
  const { cameras, screen } = await startReel(app, { microphones: [BUILT_IN, EARBUDS], settings: { microphoneId: EARBUDS } })
  await screen.startTake()
  await page.waitForTimeout(1200)
  await cameras.unplug(EARBUDS)
  await expect(page.getByText(`The microphone was disconnected. Now using ${BUILT_IN}.`)).toBeVisible()
  await expect(screen.takes()).toHaveCount(1)

  await screen.recordTake(800)
  expect((await screen.savedProject(2)).takes.map(({ micSource }) => micSource)).toEqual([EARBUDS, BUILT_IN])
})

test('going to the background keeps the take and turns everything off, and coming back reopens the mode', async ({ app, page }) => {
  const { cameras, screen } = await startReel(app)
  await screen.choose('back')
  await screen.startTake()
  await page.waitForTimeout(1500)
  await setVisibility(page, 'hidden')
  await expect.poll(cameras.open).toEqual([])
  expect((await screen.savedProject(1)).takes[0].durationMs).toBeGreaterThan(1200)

  await setVisibility(page, 'visible')
  await screen.expectLive('back')
  expect(await cameras.open()).toEqual([BUILT_IN, 'back'])
})

test('a disk that fills in mid-take stops it, and what was written is kept', async ({ app, page, context }) => {
  const { screen } = await startReel(app)
  const devtools = await context.newCDPSession(page)
  const origin = new URL(app.url).origin
  await screen.startTake()
  await page.waitForTimeout(2500)
  const { usage } = await devtools.send('Storage.getUsageAndQuota', { origin })
  await devtools.send('Storage.overrideQuotaForOrigin', { origin, quotaSize: usage })
  await expect(page.getByText(/storage is (almost )?full/i).first()).toBeVisible()
  await expect(app.button('Stop')).toBeHidden()

  await devtools.send('Storage.overrideQuotaForOrigin', { origin })
  await app.open()
  await expect.poll(async () => (await app.readProject()).takes.map(({ durationMs }) => durationMs > 1500)).toEqual([true])
})

test('a camera that another app holds leaves the previous mode, with the cause', async ({ app, page }) => {
  const { cameras, screen } = await startReel(app)
  await cameras.refuse('back', 'NotReadableError')
  await app.radio('Back').click()
  await expect(page.getByText('The camera is in use by another app. Using Selfie instead of Back.')).toBeVisible()
  await screen.expectLive('selfie')
  expect(await cameras.open()).toEqual([BUILT_IN, 'front'])
})

test('a camera that opens after it was given up on is closed again', async ({ app, page }) => {
  const { cameras, screen } = await startReel(app)
  await cameras.setOpenMs(3000)
  await app.radio('Dual').click()
  await cameras.setOpenMs(0)
  await app.radio('Selfie').click()
  await screen.expectLive('selfie')
  await expect.poll(cameras.opens).toMatchObject({ back: 1 })
  expect(await cameras.open()).toEqual([BUILT_IN, 'front'])
})

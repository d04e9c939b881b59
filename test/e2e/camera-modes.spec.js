const { writeFileSync } = require('node:fs')

const { expect, test } = require('../support/app')
const { LENSES_OF, ROUND, cameraScreen, startReel } = require('../support/camera-screen')
const { BUILT_IN, fakeCameras, lensIn, readPattern } = require('../support/cameras')
const { levelDb, makeVideo, probe, readFrame, readSound } = require('../support/media')
const { seedProject } = require('../support/seed')

const WALK = ['selfie', ...ROUND]

const CORNER = { x: 0.05, y: 0.85, width: 0.2, height: 0.1 }

/** The plain colour near the top of an inset, clear of the test pattern's marks. */
const spotIn = ({ x, y, width, height }) => ({ x: x + width * 0.4, y: y + height * 0.12, width: width * 0.2, height: height * 0.15 })

/** The pitch of a steady tone, from its zero crossings. */
function pitchOf (samples, fromMs, toMs) {
  const part = samples.subarray(Math.round(fromMs * 48), Math.round(toMs * 48))
  return part.filter((sample, index) => sample >= 0 && part[index - 1] < 0).length * 1000 / (toMs - fromMs)
}

function steepestStep (samples, fromMs, toMs) {
  const part = samples.subarray(Math.round(fromMs * 48), Math.round(toMs * 48))
  return Math.max(...part.subarray(1).map((sample, index) => Math.abs(sample - part[index])))
}

test('all six directions, with a take before and after each, export as one reel', async ({ app }) => {
  const { cameras, screen } = await startReel(app)
  const hertzOf = index => 300 + index * 100

  for (const [index, mode] of WALK.entries()) {
    await screen.choose(mode)
    expect(await cameras.open()).toEqual([BUILT_IN, ...LENSES_OF[mode]])
    await cameras.speak(hertzOf(index))
    await screen.recordTake(900)
  }
  // A camera that both modes use was left running, and so was the microphone.
  expect(await cameras.opens()).toEqual({ [BUILT_IN]: 1, front: 3, back: 2 })
  const takeStarts = await cameras.takeStarts()
  const { takes } = await screen.savedProject(WALK.length)
  expect(takes.map(({ mode }) => mode)).toEqual(WALK)

  const reel = await screen.exportReel()
  expect(await cameras.open()).toEqual([])
  const sound = readSound(reel)
  let startMs = 0
  for (const [index, { mode, durationMs, layoutEvents }] of takes.entries()) {
    const [startedAt] = takeStarts.splice(0, LENSES_OF[mode].length)
    for (const atMs of [40, durationMs - 70]) {
      const frame = readFrame(reel, startMs + atMs)
      const { mirrored, clockMs } = readPattern(frame)
      expect([lensIn(frame, CORNER), mirrored], `take ${index + 1}`).toEqual([LENSES_OF[mode][0], mode === 'selfie'])
      expect(lensIn(frame, spotIn(layoutEvents[0].bubbleRect))).toBe(LENSES_OF[mode].at(-1))
      expect(Math.abs(clockMs - startedAt - atMs), `the picture's clock in take ${index + 1}`).toBeLessThan(400)
    }
    expect(pitchOf(sound, startMs + 200, startMs + 700) / hertzOf(index)).toBeCloseTo(1, 1)
    expect(levelDb(sound, startMs + 200, startMs + 700)).toBeGreaterThan(-20)
    startMs += durationMs
    // The highest tone moves 0.03 between samples. A cut that was not faded moves up to 0.25.
    expect(steepestStep(sound, startMs - 120, startMs + 20), `the seam after take ${index + 1}`).toBeLessThan(0.06)
  }
  expect(Math.abs(probe(reel).video.duration * 1000 - startMs)).toBeLessThan(34)
})

test('acceptance 2: a drag of the bubble and a swap play back at the times they were made', async ({ app, page }) => {
  const { cameras, screen } = await startReel(app)
  await screen.choose('dual')
  const stage = await page.getByTestId('stage').boundingBox()
  const bubble = await page.getByRole('slider', { name: 'Inset size' }).boundingBox()
  await page.evaluate(() => {
    window.lifts = []
    addEventListener('pointerup', () => window.lifts.push(performance.now()), true)
  })

  await screen.startTake()
  await page.waitForTimeout(1200)
  await page.mouse.move(bubble.x + bubble.width / 2, bubble.y + bubble.height / 2)
  await page.mouse.down()
  await page.mouse.move(stage.x + stage.width * 0.3, stage.y + stage.height * 0.35, { steps: 8 })
  await page.mouse.up()
  await page.waitForTimeout(1500)
  await app.button('Swap cameras').click()
  await page.waitForTimeout(1800)
  await screen.stopTake()

  expect(await cameras.opens()).toMatchObject({ front: 1, back: 1 })
  const [startedAt] = await cameras.takeStarts()
  const [, droppedMs, swappedMs] = (await page.evaluate(() => window.lifts)).map(at => at - startedAt)
  const moved = await page.getByTestId('pane-back').boundingBox()
  const to = { x: (moved.x - stage.x) / stage.width, y: (moved.y - stage.y) / stage.height, width: moved.width / stage.width, height: moved.height / stage.height }
  const from = (await screen.savedProject(1)).takes[0].layoutEvents[0].bubbleRect
  expect(from.x - to.x).toBeGreaterThan(0.3)

  const reel = await screen.exportReel()
  const seenAt = ms => [CORNER, spotIn(from), spotIn(to)].map(lensIn.bind(null, readFrame(reel, ms)))
  expect(seenAt(1000)).toEqual(['back', 'front', 'back'])
  expect(seenAt(droppedMs + 150)).toEqual(['back', 'back', 'front'])
  expect(seenAt(swappedMs - 100)).toEqual(['back', 'back', 'front'])
  expect(seenAt(swappedMs + 150)).toEqual(['front', 'front', 'back'])
})

test('acceptance 3: a take stops itself at 15.0 s, and the count rises by one', async ({ app, page }) => {
  const { screen } = await startReel(app)
  await page.getByRole('button', { name: /^Auto-stop/ }).click()
  await app.radio('15 s').click()
  await screen.startTake()
  await expect(page.getByText('1 take', { exact: true })).toBeVisible()

  const { takes: [take] } = await screen.savedProject(1)
  const file = test.info().outputPath('take.mp4')
  writeFileSync(file, await app.readFile(take.frontFileUri))
  expect(Math.abs(probe(file).durationMs - 15000)).toBeLessThanOrEqual(200)
  expect(Math.abs(take.durationMs - 15000)).toBeLessThanOrEqual(200)
})

test('acceptance 5: Delete Last Take leaves two takes of three, and the third one’s files are gone', async ({ app, page }) => {
  const video = makeVideo({ seconds: 1 })
  const { id } = await seedProject(app, { takes: [{ front: video }, { back: video }] })
  await fakeCameras(app)
  const screen = cameraScreen(app)
  await app.openReel('Test reel')
  await app.button('Camera').click()
  await screen.choose('dual')
  await screen.recordTake(800)
  await expect(page.getByText('3 takes', { exact: true })).toBeVisible()
  const { takes } = await screen.savedProject(3)
  const filesOf = async take => (await app.list(`projects/${id}`)).filter(name => name.startsWith(take.id))
  expect(await filesOf(takes[2])).toHaveLength(5)

  await app.button('Delete Last Take').click()
  await expect(page.getByText('2 takes', { exact: true })).toBeVisible()
  await expect.poll(() => filesOf(takes[2])).toEqual([])
  expect((await screen.savedProject(2)).clips.map(({ takeId }) => takeId)).toEqual([takes[0].id, takes[1].id])
  expect(await filesOf(takes[1])).toHaveLength(4)

  await app.button('Undo').click()
  await expect(page.getByText('3 takes', { exact: true })).toBeVisible()
  await expect(app.button('Undo')).toBeHidden()
  await app.button('Delete Last Take').click()
  await expect.poll(() => app.list('trash')).toHaveLength(5)
  await app.button('Next').click()
  await expect.poll(() => app.list('trash')).toEqual([])
})

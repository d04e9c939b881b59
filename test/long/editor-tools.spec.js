const { launchOptions } = require('../../scripts/lib/chromium')
const { expect, test } = require('../support/app')
const { driveEditor } = require('../support/editor')
const { levelDb, made, makeVideo, mean, meanColour, pixelsIn, readFrame, readSound } = require('../support/media')
const { evenLine, seedProject } = require('../support/seed')

const VOICE_HZ = 1000
const microphone = made('wav', '-f', 'lavfi', '-i', `sine=${VOICE_HZ}:r=48000`, '-t', 10)

const launch = launchOptions()
test.use({
  launchOptions: {
    ...launch,
    args: [...launch.args, '--use-fake-ui-for-media-stream', '--use-fake-device-for-media-stream', `--use-file-for-fake-audio-capture=${microphone}`]
  }
})

/** The amplitude of one frequency over a fifth of a second. */
function amplitudeOf (samples, hz, fromMs) {
  const part = [...samples.subarray(fromMs * 48, (fromMs + 200) * 48)]
  const along = wave => mean(part.map((sample, index) => sample * wave(2 * Math.PI * hz * index / 48000)))
  return 2 * Math.hypot(along(Math.sin), along(Math.cos))
}

async function open (app, description) {
  const project = await seedProject(app, description)
  await app.openReel('Test reel')
  return { ...driveEditor(app), project }
}

test('a text is typed, dragged, timed and coloured, and the export shows it there and then', async ({ app, page }) => {
  const editor = await open(app, { takes: [{ front: makeVideo({ picture: 'color=0x303050', seconds: 2 }) }] })
  const text = '<b>"Hi"</b>'

  await editor.press('Text', 'Add text', 'Save text')
  await expect(page.getByText('Type the text to show.')).toBeVisible()
  await page.getByRole('textbox', { name: 'Overlay text' }).fill('Draft')
  await editor.press('Close')
  await editor.press('Cancel', 'Save text', 'Edit text')
  await page.getByRole('textbox', { name: 'Overlay text' }).fill(text)
  await editor.press('Save text')

  const frame = await page.getByRole('img', { name: 'Reel preview' }).boundingBox()
  await editor.drag(app.button(`Text: ${text}`), frame.width * 0.1, frame.height * 0.6)
  await editor.press('Colour')
  await app.radio('Green').click()
  await editor.press('Close Colour', 'Font')
  await app.radio('Anton').click()
  await editor.press('Close Font', 'Timing')
  await editor.step(1)
  await editor.press('Start here')
  await editor.step(2)
  await editor.press('End here')
  await expect(page.getByText('0:00.5 – 0:01.5')).toBeVisible()
  await expect.poll(async () => (await app.readProject()).overlays).toMatchObject([{ text, font: 'anton' }])

  await editor.press('Export')
  const { file } = await editor.exportAndSave()
  const greenAt = timeMs => pixelsIn(readFrame(file, timeMs)).filter(([r, g]) => g > 180 && r < 140)
  expect([greenAt(300).length, greenAt(1700).length]).toEqual([0, 0])
  expect(mean(greenAt(1000).map(pixel => pixel[3]))).toBeCloseTo(0.6, 1)
  expect(mean(greenAt(1000).map(pixel => pixel[4]))).toBeCloseTo(0.8, 1)

  await editor.press('Go back', 'Close Timing', 'Delete text')
  await expect.poll(async () => (await app.readProject()).overlays).toEqual([])
})

test('a voiceover starts at the playhead, ends with the reel, ducks the take to 20 %, and can be removed', async ({ app, page }) => {
  const editor = await open(app, { takes: [{ front: makeVideo({ sound: 'sine=300', seconds: 3 }) }] })
  const saved = async () => (await app.readProject()).audio.voiceovers
  const storedFiles = () => app.list(`projects/${editor.project.id}/voiceovers`)

  await editor.step(2)
  await editor.press('Sound', 'Record voiceover')
  await expect(app.button('Export')).toBeDisabled()
  await expect.poll(saved).toMatchObject([{ start: { atMs: 1000 } }])

  await editor.press('Export')
  const samples = readSound((await editor.exportAndSave()).file)
  expect(amplitudeOf(samples, 300, 2000) / amplitudeOf(samples, 300, 200)).toBeCloseTo(0.2, 1)
  expect(amplitudeOf(samples, VOICE_HZ, 200)).toBeLessThan(0.001)
  expect(amplitudeOf(samples, VOICE_HZ, 2000)).toBeGreaterThan(0.01)

  await editor.press('Go back', 'Remove voiceover 1')
  await expect.poll(saved).toEqual([])
  await app.writeFile(`projects/${editor.project.id}/voiceovers/cut-short.mp4`, 'half a recording')
  await app.openReel('Test reel')
  await expect.poll(storedFiles).not.toContain('cut-short.mp4')
  await editor.press('Undo')
  await expect.poll(saved).toHaveLength(1)
  expect(await storedFiles()).toContain((await saved())[0].fileUri.split('/').pop())
})

test('a voiceover that a kill cuts off is back when its reel is next opened, and only once', async ({ app, page }) => {
  const editor = await open(app, { takes: [{ front: makeVideo({ sound: 'sine=300', seconds: 8 }) }] })
  const saved = async () => (await app.readProject()).audio.voiceovers
  await editor.step(2)
  await editor.press('Sound', 'Record voiceover')
  await expect.poll(async () => (await page.locator('[role=timer]').innerText()).slice(0, 4), { intervals: [100] }).toMatch(/0:0[4-6]/)
  await app.quit()

  await app.openReel('Test reel')
  await expect(page.getByText('An unfinished voiceover was recovered.')).toBeVisible()
  await expect.poll(saved).toMatchObject([{ start: { atMs: 1000 } }])
  await editor.press('Export')
  expect(amplitudeOf(readSound((await editor.exportAndSave()).file), VOICE_HZ, 2000)).toBeGreaterThan(0.01)

  await app.openReel('Test reel')
  await expect.poll(async () => (await app.list(`projects/${editor.project.id}/voiceovers`)).join()).not.toContain('.json')
  expect(await saved()).toHaveLength(1)
})

test('the keyboard, Move and the search for pauses bring their part of the reel to a playhead that stays in the middle', async ({ app, page }) => {
  const front = makeVideo({ sound: "aevalsrc='0.3*sin(2*PI*220*t)*not(between(t,9,10.5))':s=48000", seconds: 12, width: 90, height: 160 })
  const editor = await open(app, { takes: [{ front, clips: [{ inMs: 0, outMs: 4500 }, { inMs: 4500, outMs: 12000 }] }] })
  const { x } = await editor.slider('Playhead').boundingBox()

  await editor.clip(1).focus()
  await page.keyboard.press('Tab')
  await expect.poll(editor.playheadMs).toBe(4500)
  await page.keyboard.press('Enter')
  await editor.slider('Trim end').focus()
  await expect(editor.slider('Trim end')).toBeInViewport()
  expect((await editor.slider('Playhead').boundingBox()).x).toBe(x)

  await editor.press('Move', 'Move earlier')
  await expect.poll(editor.playheadMs).toBe(0)
  await editor.press('Close Move', 'Done', 'Pauses')
  await expect(page.getByTestId('pause')).toBeInViewport()
})

test('a right-to-left text keeps the order of its words', async ({ app, page }) => {
  const editor = await open(app, { takes: [{ front: makeVideo({ picture: 'color=0x303050', seconds: 1 }) }] })
  await editor.press('Text', 'Add text')
  await page.getByRole('textbox', { name: 'Overlay text' }).fill('םםםם ייייייי')
  await editor.press('Save text', 'Export')
  const ink = pixelsIn(readFrame((await editor.exportAndSave()).file, 500, 540, 960)).filter(([red]) => red > 200)
  const lowest = Math.max(...ink.map(pixel => pixel[4]))
  // Only the first word's letters reach down to the baseline.
  expect(mean(ink.filter(pixel => pixel[4] > lowest - 0.004).map(pixel => pixel[3]))).toBeGreaterThan(0.52)
})

test('a voiceover without the microphone says why, and leaves the Editor usable', async ({ app, page }) => {
  await page.addInitScript(() => {
    navigator.mediaDevices.getUserMedia = () => Promise.reject(new DOMException('Permission denied', 'NotAllowedError'))
  })
  const editor = await open(app, { takes: [{ front: makeVideo() }] })
  await editor.press('Sound', 'Record voiceover')
  await expect(page.getByText(/The voiceover was not recorded.*microphone/i)).toBeVisible()
  await expect(app.button('Export')).toBeEnabled()
})

test('the mirror switch, volume, Move and Delete reach the export', async ({ app, page }) => {
  const front = makeVideo({ picture: 'color=0x903030:s=360x640,drawbox=w=180:c=0x303090:t=fill', seconds: 1 })
  const back = makeVideo({ picture: 'color=0x309030', seconds: 1 })
  const editor = await open(app, { takes: [{ front }, { back }, { back }] })

  await editor.press('Look')
  await page.getByRole('switch', { name: 'Mirror the front camera' }).click()
  await editor.press('Close Look')
  await editor.clip(3).click()
  await editor.press('Delete clip')
  await editor.clip(1).click()
  await editor.press('Move', 'Move later', 'Close Move', 'Volume')
  await editor.slideTo('Clip volume', 0.25)
  await editor.press('Export')
  const { file } = await editor.exportAndSave()

  const leftAt = timeMs => meanColour(readFrame(file, timeMs), { x: 0, y: 0, width: 0.4, height: 1 }).map(level => level > 100)
  expect([leftAt(500), leftAt(1500)]).toEqual([[false, true, false], [true, false, false]])
  const samples = readSound(file)
  expect(levelDb(samples, 1200, 1800) - levelDb(samples, 200, 800)).toBeCloseTo(-6, 0)
})

test('with 50 takes and 300 clips, only those near the playhead are drawn, and a held clip travels past the edge', async ({ app, page }) => {
  const front = makeVideo({ seconds: 6, width: 90, height: 160 })
  const starts = [0, 1000, 2000, 3000, 4000, 5000]
  const take = { front, clips: starts.map(inMs => ({ inMs, outMs: inMs + 1000 })), lines: starts.map(ms => evenLine('one two three', ms, ms + 900)) }
  const editor = await open(app, { takes: Array(50).fill(take) })
  const drawn = page.getByRole('button', { name: /^Clip \d+,/ })

  await editor.press('Play')
  await expect.poll(editor.playheadMs).toBeGreaterThan(1000)
  await editor.press('Pause')
  for (let turn = 0; turn < 5; turn++) await editor.scrub(3)
  await expect(editor.clip(16)).toBeVisible()
  await expect(editor.clip(1)).toHaveCount(0)
  expect(await drawn.count()).toBeLessThan(20)

  const { x, y } = await editor.slider('Playhead').boundingBox()
  const lifted = Math.floor((await editor.playheadMs() + 500) / 1000)
  await page.mouse.move(x + 31, y + 30)
  await page.mouse.down()
  await page.getByTestId('reorder').waitFor()
  await page.mouse.move(5, y + 30, { steps: 5 })
  await expect(page.getByTestId('reorder').getByText('1', { exact: true })).toBeInViewport()
  await page.waitForTimeout(1000)
  await page.mouse.up()
  await expect.poll(async () => (await app.readProject()).clips[0].id).toBe(editor.project.clips.get(lifted).id)
})

test('a reel without takes leads to the Camera', async ({ app, page }) => {
  const editor = await open(app, {})
  await expect(page.getByText('Nothing to edit yet')).toBeVisible()
  await editor.press('Open the camera')
  await expect(page.getByRole('radiogroup', { name: 'Camera mode' })).toBeVisible()
})

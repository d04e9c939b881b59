const { expect, test } = require('../support/app')
const { driveEditor } = require('../support/editor')
const { levelDb, makeVideo, pixelsIn, probe, readFrame, readSound } = require('../support/media')
const { evenLine, seedProject } = require('../support/seed')

const isYellow = ([r, g, b]) => r > 220 && g > 190 && b < 130

/** The lengths of the silences between sounds. */
function pausesIn (file) {
  const samples = readSound(file)
  const loud = Array.from({ length: Math.floor(samples.length / 480) }, (_, index) => index * 10).filter(ms => levelDb(samples, ms, ms + 10) > -40)
  return loud.slice(1).map((ms, index) => ms - loud[index] - 10).filter(gapMs => gapMs > 0)
}

test('acceptance 9: Tight shrinks 1.5 s pauses to 0.24 s, and the captions follow', async ({ app, page }) => {
  const front = makeVideo({ picture: 'color=0x304060', sound: "aevalsrc='0.3*sin(2*PI*220*t)*lt(mod(t,2),0.5)':s=48000", seconds: 4.5 })
  const lines = [evenLine('first', 0, 500), evenLine('third', 4000, 4500)]
  await seedProject(app, { takes: [{ front, lines }] })
  await app.openReel('Test reel')
  const editor = driveEditor(app)

  await editor.press('Pauses')
  await app.radio('Tight').click()
  await expect(page.getByText('2 pauses over 0.4 s, marked in red. Cuts 2.5 s.')).toBeVisible()
  await expect(page.getByTestId('pause')).toHaveCount(2)
  await expect(page.getByRole('timer')).toContainText('/ 0:04.5')
  await editor.press('Apply')
  await expect(page.getByRole('timer')).toContainText('/ 0:02.0')

  await editor.press('Export')
  const { file } = await editor.exportAndSave()
  const pauses = pausesIn(file)
  expect(pauses).toHaveLength(2)
  for (const pauseMs of pauses) expect(Math.abs(pauseMs - 240)).toBeLessThanOrEqual(30)
  expect(Math.abs(probe(file).durationMs - 1980)).toBeLessThan(80)
  // The last word was at 4 s, and is now on its sound at 1.5 s. The second sound has no word.
  const hasCaption = timeMs => pixelsIn(readFrame(file, timeMs)).filter(isYellow).length > 50
  expect([250, 1200, 1750].map(hasCaption)).toEqual([true, false, true])
})

test('acceptance 10: after edits by hand, three undos and a redo are two edits back, across a restart', async ({ app, page }) => {
  await seedProject(app, { takes: [{ front: makeVideo({ seconds: 2 }) }, { back: makeVideo({ seconds: 2 }) }] })
  await app.openReel('Test reel')
  const editor = driveEditor(app)
  await expect(app.button('Undo')).toBeDisabled()

  await editor.clip(1).click()
  await editor.trim('Trim start', 0.5)
  await editor.press('Speed')
  await app.radio('2×').click()
  await editor.press('Close Speed', 'Volume')
  await editor.slideTo('Clip volume', 0.25)
  await editor.press('Close Volume', 'Done')
  const beforeLastTwo = [[1, 500, 2000, 2, 50], [2, 0, 2000, 1, 100]]
  await expect.poll(editor.savedClips).toEqual(beforeLastTwo)

  await editor.scrub(1.75)
  await expect.poll(editor.playheadMs).toBeGreaterThan(1400)
  await expect(app.button('Done')).toBeHidden()
  await editor.press('Split')
  const cutMs = await editor.playheadMs() - 750
  await editor.drag(editor.clip(3), -100, 0, () => page.getByTestId('reorder').waitFor())
  await expect.poll(editor.savedClips).toEqual([[2, cutMs, 2000, 1, 100], [1, 500, 2000, 2, 50], [2, 0, cutMs, 1, 100]])

  await app.openReel('Test reel')
  await editor.press('Undo', 'Undo', 'Undo')
  await expect.poll(editor.savedClips).toEqual([[1, 500, 2000, 2, 100], [2, 0, 2000, 1, 100]])
  await editor.press('Redo')
  await expect.poll(editor.savedClips).toEqual(beforeLastTwo)
})

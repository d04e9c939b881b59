// Each folder of test/fixtures is a reel as one release stored it. Never change one: later releases must open them all.
const { readFileSync, readdirSync } = require('node:fs')
const path = require('node:path')

const { expect, test } = require('../support/app')
const { lensIn } = require('../support/cameras')
const { driveEditor } = require('../support/editor')
const { levelDb, probe, readFrame, readSound } = require('../support/media')
const { highlightedWord } = require('../support/reel-reading')

const MAIN = { x: 0.1, y: 0.8, width: 0.3, height: 0.1 }

async function restore (app, name) {
  const folder = path.join(__dirname, '../fixtures', name)
  for (const file of readdirSync(path.join(folder, 'files'), { recursive: true }).filter(path.extname)) {
    await app.writeFile(file, readFileSync(path.join(folder, 'files', file)))
  }
  for (const [key, text] of Object.entries(require(path.join(folder, 'records.json')))) await app.writeRecord(key, text)
}

test('a reel of format 1 opens whole: it exports, keeps all its fields, and undoes its edits', async ({ app, page }) => {
  await restore(app, 'format-1')
  const { updatedAt, status, coverPath, ...stored } = await app.readProject()
  const { press, slider, exportAndSave } = driveEditor(app)
  await app.openReel('First format 🎬')

  await press('Export')
  const { file } = await exportAndSave()
  expect(probe(file).durationMs / 1000).toBeCloseTo(4.25, 0)
  expect([1000, 3000, 4000].map(timeMs => lensIn(readFrame(file, timeMs), MAIN))).toEqual(['front', 'back', 'front'])
  expect(highlightedWord(readFrame(file, 1500), ['sample', 'take.'])).toBe('take.')
  expect(levelDb(readSound(file), 500, 1700)).toBeGreaterThan(-45)
  await expect.poll(() => app.readProject()).toMatchObject({ ...stored, status: 'exported' })

  await press('Go back', 'Look')
  await expect(slider('Reel Look')).toHaveAttribute('aria-valuenow', '40')
  await press('Undo', 'Undo', 'Undo', 'Undo', 'Undo')
  await expect.poll(() => app.readProject()).toMatchObject({ coverTimeMs: null, overlays: [], captionLines: [], audio: { voiceovers: [] } })
  await press('Camera', 'Edit script')
  await expect(page.getByRole('textbox', { name: 'Script' })).toHaveValue('[selfie]\nThis is a sample take.\n[dual]')
})

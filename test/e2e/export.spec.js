const { execFileSync } = require('node:child_process')
const { writeFileSync } = require('node:fs')

const { expect, test } = require('../support/app')
const { driveEditor } = require('../support/editor')
const { ffmpeg, levelDb, makeVideo, meanColour, pixelsIn, probe, readFrame, readSound } = require('../support/media')
const { evenLine, seedProject } = require('../support/seed')
const { hasSharedData, sharedTool } = require('../support/shared-data')

const TOP = { x: 0, y: 0, width: 1, height: 0.1 }

const strongest = colour => ['red', 'green', 'blue'][colour.indexOf(Math.max(...colour))]
const backdropOf = (file, timeMs) => strongest(meanColour(readFrame(file, timeMs), TOP))
const colourOf = picture => strongest([...ffmpeg('-i', picture, '-s', '1x1', '-f', 'rawvideo', '-pix_fmt', 'rgb24', '-')])

test('acceptance 12: a 1080p export with a chosen cover is saved as 1080×1920, captions burned in', async ({ app, page }, testInfo) => {
  const takes = [
    { front: makeVideo({ picture: 'color=0x903030', seconds: 1 }), lines: [evenLine('hello there', 0, 600)] },
    { back: makeVideo({ picture: 'color=0x303090', seconds: 1 }) }
  ]
  await seedProject(app, { title: 'Chai: "2 ways" <b>🎬', takes })
  await app.openReel('Chai')
  const editor = driveEditor(app)

  await editor.press('Export')
  await expect(app.radio('1080p')).toBeChecked()
  await editor.slideTo('Cover frame', 0.75)
  const { file, name } = await editor.exportAndSave()

  expect(name).toBe('Chai 2 ways b 🎬.mp4')
  expect(probe(file)).toMatchObject({ video: { codec_name: 'h264', width: 1080, height: 1920 }, audio: { codec_name: 'aac' } })
  expect([backdropOf(file, 500), backdropOf(file, 1500)]).toEqual(['red', 'blue'])
  expect(levelDb(readSound(file), 200, 1800)).toBeGreaterThan(-30)
  const captionPixels = timeMs => pixelsIn(readFrame(file, timeMs)).filter(([r, g]) => r > 200 && g > 180).length
  expect(captionPixels(200)).toBeGreaterThan(300)
  expect(captionPixels(1500)).toBe(0)
  if (hasSharedData) execFileSync(sharedTool('check-reel'), [file, '--seconds', '2'])

  await expect.poll(() => page.getByLabel('Exported reel').evaluate(video => video.videoWidth)).toBe(1080)
  await expect(page.getByText('Saved to your downloads.')).toBeVisible()

  const [embedded, listed] = [testInfo.outputPath('embedded.jpg'), testInfo.outputPath('listed.jpg')]
  ffmpeg('-i', file, '-map', '0:v', '-map', '-0:V', '-c', 'copy', embedded)
  await expect.poll(() => app.readProject()).toMatchObject({ status: 'exported', coverTimeMs: 1500, coverPath: expect.any(String) })
  writeFileSync(listed, await app.readFile((await app.readProject()).coverPath))
  expect([embedded, listed].map(colourOf)).toEqual(['blue', 'blue'])

  await editor.press('Done')
  await expect(page.getByRole('button', { name: 'Chai' }).locator('img')).toHaveJSProperty('naturalWidth', 360)
})

// Every screen at the smallest and largest size, in its empty, busy and failed states. Leaves a screenshot of each.
const { startAiServer, raw } = require('../support/ai-server')
const { expect, test } = require('../support/app')
const { fakeCameras } = require('../support/cameras')
const { driveEditor } = require('../support/editor')
const { saveKey } = require('../support/keys')
const { makeVideo } = require('../support/media')
const { evenLine, seedProject } = require('../support/seed')

async function findFaults (page) {
  await page.evaluate(require('axe-core').source)
  const { violations } = await page.evaluate(() => window.axe.run())
  return violations.filter(({ impact }) => ['serious', 'critical'].includes(impact)).flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 160)}`))
}

for (const viewport of [{ width: 360, height: 640 }, { width: 430, height: 932 }]) {
  test(`axe finds nothing serious on any screen at ${viewport.width}×${viewport.height}`, async ({ app, page }, testInfo) => {
    await page.setViewportSize(viewport)
    const { press, clip } = driveEditor(app)
    const cameras = await fakeCameras(app)
    const ai = await startAiServer()
    app.allow(ai.origin)
    let count = 0
    async function check (state, sign) {
      await expect(sign).toBeVisible()
      await page.screenshot({ path: testInfo.outputPath(`${String(++count).padStart(2, '0')}-${state}.png`) })
      expect.soft(await findFaults(page), state).toEqual([])
    }

    await app.open()
    await check('projects-empty', page.getByText('No reels yet'))
    await press('Settings and keys')
    await check('keys-empty', page.getByLabel('Speech address', { exact: true }))
    await saveKey(page, 'Speech', ai)
    await saveKey(page, 'Writer', ai)
    await check('keys-saved', app.button('Test writer key'))
    await cameras.refuse('front', 'NotAllowedError')
    await press('Go back', 'New Reel')
    await check('camera-denied', app.button('Open Settings'))

    await app.quit()
    const take = { front: makeVideo({ seconds: 6 }), lines: [evenLine('Three things I wish', 0, 1500), evenLine('I knew before', 1500, 3000)] }
    await seedProject(app, { title: 'Three things I wish I knew before making reels', takes: [take], script: { text: '[selfie]\nThree things I wish I knew.\n[dual]\nLook at this.' } })
    await app.writeFile('projects/broken/project.1.json', '{')
    await app.open()
    await check('projects', page.getByText('Its saved data is damaged'))
    await app.openReel('Three things')
    await check('editor', app.button('Play'))
    await clip(1).click()
    await check('editor-clip', app.button('Speed'))
    await clip(1).click()
    const closePanel = page.getByRole('button', { name: /^Close / })
    for (const tool of ['Pauses', 'Text', 'Look', 'Sound']) {
      await press(tool)
      await check(`editor-${tool.toLowerCase()}`, closePanel)
      await closePanel.click()
    }

    await press('AI Writer')
    await check('writer-empty', app.button('Generate'))
    await press('Generate')
    await check('writer', page.getByText('Nobody tells you this'))
    ai.chat = () => raw({ status: 429 })
    await press('Generate')
    await check('writer-failed', page.getByText('Rate limited, try later'))

    await press('Go back', 'Captions')
    await check('captions', page.getByRole('list', { name: 'Caption lines' }))
    await page.getByRole('tab', { name: 'Style' }).click()
    await check('captions-style', app.radio('Karaoke'))

    await press('Go back', 'Export')
    await check('export', app.button('Start export'))
    await press('Start export')
    await check('export-busy', page.getByRole('progressbar'))
    await check('export-done', app.button('Save to Photos'))

    await press('Go back', 'Camera')
    await check('camera', page.getByText('Raise a palm to start'))
    await press('Edit script')
    await check('script', app.button('Done'))
    await press('Done', 'Record')
    await check('camera-countdown', app.button('Cancel countdown'))
    await check('camera-recording', app.button('Stop'))
    await ai.close()
  })
}

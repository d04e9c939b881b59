const { writeFileSync } = require('node:fs')

const { test: appTest } = require('../support/app')
const { expect, test } = require('../support/engine')
const { exportTo, range, reel } = require('../support/engine-suite')
const { probe } = require('../support/media')
const { makeNumbered, readNumbered } = require('../support/numbered')
const { seedProject } = require('../support/seed')

for (const width of [360, 1080]) {
  appTest(`the browser's workers keep the frames of a camera ${width} wide in order`, async ({ app, page }, testInfo) => {
    await page.addInitScript('Object.defineProperty(navigator, "hardwareConcurrency", { value: 4 })')
    await seedProject(app, { takes: [{ front: makeNumbered({ width, height: width * 16 / 9 }) }, { back: makeNumbered({ colour: 'blue', turn: 90 }) }] })
    await app.openReel('Test reel')
    await app.button('Export').click()
    await app.button('Start export').click()
    await expect(app.button('Save to Photos')).toBeVisible()

    const file = testInfo.outputPath('reel.mp4')
    writeFileSync(file, await app.readFile(`exports/${(await app.list('exports'))[0]}`))
    expect(readNumbered(file)).toMatchObject(['red', 'blue'].flatMap(colour => range(0, 30).map(number => ({ colour, number, upright: true }))))
  })
}

test('an encoder that crops 1080 to 1072 is passed over, and a device without 4K says so', async ({ engine }) => {
  await engine.page.evaluate(() => {
    const { configure } = window.VideoEncoder.prototype
    window.VideoEncoder.prototype.configure = function (config) {
      if (config.width > 1080) throw new DOMException('Encoder creation error.', 'NotSupportedError')
      configure.call(this, config.hardwareAcceleration === 'prefer-software' ? config : { ...config, width: 1072 })
    }
  })
  const plan = reel(engine, { front: makeNumbered(), clips: [{ inMs: 0, outMs: 200 }] })
  await exportTo(engine, plan)
  expect(probe(engine.file('reel.mp4')).video).toMatchObject({ width: 1080, coded_width: 1080 })
  await expect(engine.run('exportReel', { plan, resolution: '4k', path: '4k.mp4' }))
    .rejects.toMatchObject({ code: 'unsupported', message: 'This device can’t export in 4K. Choose 1080p.' })
})

test('the bridge works in a WebView without built-in base64', async ({ engine }) => {
  await engine.page.evaluate('delete Uint8Array.fromBase64, delete Uint8Array.prototype.toBase64')
  await exportTo(engine, reel(engine, { front: makeNumbered() }))
  expect(readNumbered(engine.file('reel.mp4')).map(({ number }) => number)).toEqual(range(0, 30))
})

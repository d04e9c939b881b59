const fs = require('node:fs')
const path = require('node:path')
const { promisify } = require('node:util')
const webpack = require('webpack')

const baseConfig = require('../../configs/webpack.base')
const { expect, test } = require('../support/app')
const { declareCameraContract } = require('../support/camera-contract/suite')
const { fakeCameras, lensIn } = require('../support/cameras')
const { probe, readFrame } = require('../support/media')

const bundled = path.join(__dirname, '../../dist/camera-contract')

test.beforeAll(async () => {
  const stats = await promisify(webpack)({
    ...baseConfig({ name: 'camera-contract', quick: true }),
    entry: './test/support/camera-contract/page.js',
    output: { path: bundled, publicPath: '/contract/', clean: true }
  })
  expect(stats.toJson('errors-only').errors).toEqual([])
})

declareCameraContract((name, check) => test(`the camera service ${name}`, async ({ app, page }, testInfo) => {
  const devices = await fakeCameras(app, { width: 180, height: 320 })
  await page.route(`${app.url}contract/*`, route => route.fulfill({ path: path.join(bundled, path.basename(route.request().url())) }))
  await app.quit()
  await page.addScriptTag({ url: '/contract/main.js' })
  const ask = (name, ...args) => page.evaluate(([name, args]) => window.kit[name](...args), [name, args])
  await ask('describe')

  await check({
    ask,
    wait: ms => page.waitForTimeout(ms),
    until: isTrue => expect.poll(isTrue).toBe(true),
    lensesOn: async () => (await devices.open()).filter(id => ['front', 'back'].includes(id)).reverse(),
    zoomOf: async lens => (await devices.applied())[lens]?.zoom ?? 1,
    setOpenMs: devices.setOpenMs,
    holdBusy: lens => devices.refuse(lens, 'NotReadableError'),
    takeAway: devices.unplug,
    async inspect (name) {
      const file = testInfo.outputPath(path.basename(name))
      fs.writeFileSync(file, await app.readFile(name))
      const { audio, durationMs } = probe(file)
      return { lens: lensIn(readFrame(file, 200), { x: 0, y: 0, width: 1, height: 0.2 }), durationMs, hasSound: Boolean(audio) }
    }
  })
}), expect)

const { expect, test } = require('../support/engine')
const { exportTo, reel } = require('../support/engine-suite')
const { makeHlg } = require('../support/hlg')
const { ffmpeg, makeVideo, mean, meanColour, pixelsIn, readFrame } = require('../support/media')
const { makeNumbered, nameColour, readNumbered } = require('../support/numbered')
const { fitInset, LAYOUTS, placeCameras } = require('../../src/core/reel/geometry')

const around = (x, y) => ({ x: x - 0.01, y: y - 0.01, width: 0.02, height: 0.02 })

async function drawn (engine, plan, atMs = 0) {
  await engine.run('still', { plan, atMs, width: 270, path: 'still.jpg' })
  return { width: 270, height: 480, rgb: ffmpeg('-i', engine.file('still.jpg'), '-f', 'rawvideo', '-pix_fmt', 'rgb24', '-') }
}

test('replays each layout and swap at its time', async ({ engine }) => {
  const layoutEvents = Object.entries(LAYOUTS).map(([layout, { inset }], index) =>
    ({ tMs: index * 100, layout, bubbleRect: fitInset(inset ? layout : 'bubble'), dividerPct: 30, swapped: index % 2 === 1 }))
  const plan = reel(engine, { front: makeNumbered({ colour: 'red', turn: 90 }), back: makeNumbered({ colour: 'blue' }), layoutEvents })

  for (const event of layoutEvents) {
    const frame = await drawn(engine, plan, event.tMs)
    for (const { lens, rect, isInset } of placeCameras(event, 'dual')) {
      const spot = around(rect.x + rect.width / 2, rect.y + rect.height * (isInset ? 0.5 : 0.6))
      expect(nameColour(meanColour(frame, spot)), `${lens} in ${event.layout}`).toBe(lens === 'front' ? 'red' : 'blue')
    }
  }
  const { x, y } = layoutEvents[0].bubbleRect
  expect(nameColour(meanColour(await drawn(engine, plan), around(x + 0.02, y + 0.015))), 'outside the bubble').toBe('blue')
})

test('crops a landscape camera to fill, without stretching it', async ({ engine }) => {
  const front = makeVideo({ picture: 'color=blue:s=640x360,drawbox=280:140:80:80:white:fill', width: 640, height: 360, seconds: 0.2 })
  const pixels = pixelsIn(await drawn(engine, reel(engine, { front })))
  const white = pixels.filter(([red]) => red > 128)
  const span = (axis, size) => (white.at(-1)[axis] - white[0][axis]) * size
  expect(span(3, 270) / span(4, 480)).toBeCloseTo(1, 1)
  expect(span(4, 1)).toBeCloseTo(80 / 360, 2)
  expect(pixels.filter(([, , blue]) => blue < 128)).toEqual([])
})

test('exports an HLG take as SDR, neither washed out nor dark', async ({ engine }) => {
  const patches = [[60, 60, 60], [245, 245, 245], [240, 195, 170], [110, 70, 50], [60, 130, 70]]
  const front = makeHlg(patches)
  const plan = reel(engine, { front })
  expect(await engine.run('probe', { path: Object.values(plan.takes)[0].front.path })).toMatchObject({ hdr: true })
  await exportTo(engine, plan)

  const frame = readFrame(engine.file('reel.mp4'), 0)
  for (const [index, wanted] of patches.entries()) {
    const got = meanColour(frame, around(0.5, (index + 0.5) / patches.length))
    const brightness = mean(got) / mean(wanted)
    expect(Math.abs(brightness - 1), `brightness of ${wanted}`).toBeLessThan(0.12)
    expect(Math.max(...got.map((level, channel) => Math.abs(level / brightness - wanted[channel]))), `colour of ${wanted}`).toBeLessThan(8)
  }
})

test('embeds the chosen cover', async ({ engine }) => {
  const plan = reel(engine, { front: makeNumbered(), clips: [{ inMs: 0, outMs: 200 }] })
  await engine.run('exportReel', { plan, resolution: '1080p', coverTimeMs: 100, path: 'reel.mp4' })
  ffmpeg('-i', engine.file('reel.mp4'), '-map', '0:v', '-map', '-0:V', '-c', 'copy', engine.file('cover.jpg'))
  expect(readNumbered(engine.file('cover.jpg'))).toMatchObject([{ number: 3 }])
})

test('refuses a reel without footage', async ({ engine }) => {
  await expect(exportTo(engine, reel(engine))).rejects.toMatchObject({ code: 'empty' })
})

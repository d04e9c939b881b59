// What the engine draws for captions and overlays, read back from its stills.
const { findHighlight } = require('../support/captions')
const { expect, test } = require('../support/engine')
const { ffmpeg, makeVideo, pixelsIn } = require('../support/media')
const { buildProject, evenLine } = require('../support/seed')
const { CAPTION_STYLES, FONTS } = require('../../src/core/reel/fonts')

const GROUND = [128, 128, 128]
const differs = (a, b) => [0, 1, 2].some(channel => Math.abs(a[channel] - b[channel]) > 70)
const inked = pixels => pixels.filter(pixel => differs(pixel, GROUND))

function boundsOf (pixels) {
  const [xs, ys] = [3, 4].map(axis => pixels.map(pixel => pixel[axis]).sort((a, b) => a - b))
  return { left: xs[0], right: xs.at(-1), top: ys[0], bottom: ys.at(-1) }
}

/** Returns `draw(atMs, captionFields, planFields)`, which resolves with the frame's pixels. */
function withLines (engine, lines, clips) {
  const plan = engine.putProject(buildProject({ takes: [{ front: makeVideo({ picture: 'color=gray', seconds: 4 }), lines, clips }] }))
  return async (atMs, captions, fields) => {
    await engine.run('still', { plan: { ...plan, captions: { ...plan.captions, ...captions }, ...fields }, atMs, width: 270, path: 'still.jpg' })
    return pixelsIn({ width: 270, height: 480, rgb: ffmpeg('-i', engine.file('still.jpg'), '-f', 'rawvideo', '-pix_fmt', 'rgb24', '-') })
  }
}

/** The least that any two of the frames differ, as a share of the pixels that either has text on. */
const leastDifference = frames => Math.min(...frames.flatMap((frame, at) => frames.slice(at + 1).map(other =>
  frame.filter((pixel, index) => differs(pixel, other[index])).length / Math.max(inked(frame).length, inked(other).length))))

test('each style moves its highlight with the words, and no two styles or fonts look alike', async ({ engine }) => {
  const draw = withLines(engine, [evenLine('one two', 1000, 3000)])
  const styles = []
  for (const { id: style } of CAPTION_STYLES) {
    const [first, second] = [await draw(1900, { style }), await draw(2900, { style })]
    expect(findHighlight(first).x, style).toBeLessThan(0.45)
    expect(findHighlight(second).x, style).toBeGreaterThan(style === 'karaoke' ? 0.48 : 0.55)
    styles.push(first)
  }
  expect(leastDifference(styles)).toBeGreaterThan(0.4)

  const fonts = []
  for (const { id: font } of FONTS) fonts.push(await draw(1900, { font }))
  expect(leastDifference(fonts)).toBeGreaterThan(0.4)
})

test('size and position are as set, and a line shows only in its time and its clip', async ({ engine }) => {
  const draw = withLines(engine, [evenLine('HH', 1000, 2000)], [{ inMs: 0, outMs: 2000 }, { inMs: 3000, outMs: 4000 }])
  const small = boundsOf(inked(await draw(1900, { sizePt: 24, positionPct: 10, style: 'bold-outline' })))
  const large = boundsOf(inked(await draw(1900, { sizePt: 96, positionPct: 75, style: 'bold-outline' })))
  expect((small.top + small.bottom) / 2).toBeCloseTo(0.1, 1.7)
  expect((large.top + large.bottom) / 2).toBeCloseTo(0.75, 1.7)
  expect((large.right - large.left) / (small.right - small.left)).toBeCloseTo(4, 0)
  expect([...inked(await draw(950)), ...inked(await draw(2020))]).toEqual([])
})

test('no text leaves the frame, whatever its length, size or place', async ({ engine }) => {
  const draw = withLines(engine, [evenLine('Extraordinarily wonderful', 0, 1000), evenLine('W'.repeat(200), 1000, 2000), evenLine('ab '.repeat(66).trim(), 2000, 3000)])
  const overlay = { id: 'o', text: `Two\nrows ${'M'.repeat(60)}`, font: 'anton', colour: '#FFFFFF', startMs: 3500, endMs: 4000 }
  const frames = [await draw(3600, {}, { overlays: [{ ...overlay, x: 0, y: 0 }, { ...overlay, text: 'Corner', x: 1, y: 1 }] })]
  for (const [at, { id: style }] of CAPTION_STYLES.entries()) {
    frames.push(await draw(100, { style, sizePt: 96, positionPct: at % 2 ? 10 : 90 }))
  }
  frames.push(await draw(1100, { sizePt: 96, positionPct: 10 }), await draw(2100, { style: 'karaoke', sizePt: 96, positionPct: 90 }))

  for (const { left, right, top, bottom } of frames.map(frame => boundsOf(inked(frame)))) {
    expect(Math.min(left, top, 1 - right, 1 - bottom)).toBeGreaterThan(0.01)
  }
})

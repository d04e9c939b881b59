const { execFileSync } = require('node:child_process')

const { expect, startEngine, test } = require('../support/engine')
const { exportTo, range, reel } = require('../support/engine-suite')
const { made, makeVideo, probe, readSound } = require('../support/media')
const { BEEP_MS, findBeeps, makeNumbered, readNumbered } = require('../support/numbered')
const { evenLine } = require('../support/seed')
const { hasSharedData, sharedTool } = require('../support/shared-data')

const FRAME_MS = 1000 / 30

test('a take whose picture ends early lasts as long as its sound, on its last frame', async ({ engine }) => {
  const front = made('mp4', '-i', makeNumbered(), '-i', makeNumbered({ seconds: 2 }), '-map', '0:v', '-map', '1:a', '-c', 'copy')
  const plan = reel(engine, { front, durationMs: 2000, clips: [{ inMs: 0, outMs: 2000 }] })
  const { durationMs } = await engine.run('probe', { path: Object.values(plan.takes)[0].front.path })
  expect(Math.abs(durationMs - 2000)).toBeLessThan(FRAME_MS)

  await exportTo(engine, plan)
  expect(readNumbered(engine.file('reel.mp4')).map(({ number }) => number)).toEqual([...range(0, 30), ...Array(30).fill(29)])
})

test('after 20 takes of odd lengths, no seam shows or clicks, and the sound is within a frame of the picture', async ({ engine }) => {
  const kinds = [
    { front: makeNumbered({ colour: 'red', turn: 90, soundRate: 44100 }) },
    { back: makeNumbered({ colour: 'green', width: 720, height: 1280, turn: 180 }) },
    { back: makeNumbered({ colour: 'blue', soundRate: 0 }), front: makeNumbered({ colour: 'purple' }) }
  ]
  const plan = reel(engine, ...range(0, 20).map(index => ({ ...kinds[index % 3], clips: [{ inMs: index * 7, outMs: index % 2 ? 1000 : 411 + index * 13 }] })))
  await exportTo(engine, plan)

  const frames = readNumbered(engine.file('reel.mp4'))
  const beeps = findBeeps(engine.file('reel.mp4'))
  const sound = readSound(engine.file('reel.mp4'))
  expect(frames).toHaveLength(Math.round(plan.durationMs / FRAME_MS - 1e-6))
  expect(beeps).toHaveLength(20)
  for (const [index, clip] of plan.clips.entries()) {
    const first = Math.round(clip.startMs / FRAME_MS - 1e-6)
    const own = frames.slice(first, Math.round(clip.endMs / FRAME_MS - 1e-6))
    expect(own).toMatchObject(range(own[0].number, own.length).map(number => ({ number, colour: ['red', 'green', 'blue'][index % 3], upright: true })))

    const beepFrame = first + own.findIndex(({ number }) => number === Math.round(BEEP_MS / FRAME_MS))
    expect(Math.abs(beepFrame * FRAME_MS - beeps[index])).toBeLessThan(FRAME_MS)

    // The soft tone moves by at most 0.0015 from one sample to the next.
    const seam = sound.subarray(clip.endMs * 48 - 480, clip.endMs * 48 + 480)
    expect(Math.max(...seam.map((sample, at) => at && Math.abs(sample - seam[at - 1])))).toBeLessThan(0.005)
  }
})

test('exports 4K, at 60 fps when every take is 60', async ({ engine }) => {
  const plan = reel(engine, { front: makeNumbered({ width: 2160, height: 3840, fps: 60, seconds: 0.5 }), fps: 60, lines: [evenLine('In four K', 0, 500)] })
  await engine.run('exportReel', { plan, resolution: '4k', coverTimeMs: 0, path: 'reel.mp4' })

  expect(probe(engine.file('reel.mp4')).video).toMatchObject({ width: 2160, height: 3840, r_frame_rate: '60/1' })
  expect(readNumbered(engine.file('reel.mp4')).map(({ number }) => number)).toEqual(range(0, 30))
  if (hasSharedData) expect(`${execFileSync(sharedTool('check-reel'), [engine.file('reel.mp4'), '--4k', '--seconds', '0.5'])}`).toMatch(/^ok/)
})

test('a 3-minute export through the bridge finishes under a 128 MB heap cap, and live memory does not grow', async () => {
  const engine = await startEngine('--js-flags=--max-old-space-size=128')
  try {
    const front = makeVideo({ picture: 'testsrc2=s=360x640', seconds: 90 })
    const take = { front, lines: range(0, 60, 1500).map(startMs => evenLine(`Line number ${startMs}`, startMs, startMs + 1500)) }
    const measuring = []
    const liveMegabytes = async () => {
      await engine.devTools.send('HeapProfiler.collectGarbage')
      const { usedSize, backingStorageSize } = await engine.devTools.send('Runtime.getHeapUsage')
      return (usedSize + backingStorageSize) / 1e6
    }
    await exportTo(engine, reel(engine, take, take), {
      onProgress: fraction => fraction > [0.55, 0.95][measuring.length] && measuring.push(liveMegabytes())
    })

    const [earlier, later] = await Promise.all(measuring)
    expect(probe(engine.file('reel.mp4')).video).toMatchObject({ nb_frames: '5400' })
    // Between the two it encodes about 100 MB.
    expect(later - earlier).toBeLessThan(10)
    expect(engine.complaints).toEqual([])
  } finally {
    await engine.close()
  }
})

// What the engine must do behind the phone's bridge in any WebView. Chromium runs it in CI, and WebKit in the long tests.
const { existsSync, readFileSync, writeFileSync } = require('node:fs')

const { expect } = require('./engine')
const { ffmpeg, levelDb, mean, probe, readSound } = require('./media')
const { BEEP_MS, findBeeps, makeNumbered, nameColour, readNumbered } = require('./numbered')
const { buildProject, evenLine } = require('./seed')

const AWKWARD_TEXT = '</script> "it\'s" \\ \u2028 🎬'

const range = (first, count, step = 1) => Array.from({ length: count }, (_, index) => first + index * step)
const reel = (storage, ...takes) => storage.putProject(buildProject({ takes }))
const exportTo = (engine, plan, options) => engine.run('exportReel', { plan, resolution: '1080p', coverTimeMs: 0, path: 'reel.mp4' }, options)

// ffmpeg's usual conversion to RGB rounds down by a level or two, which would be counted against the export.
const readLevels = (file, timeMs) => ffmpeg('-ss', timeMs / 1000, '-i', file, '-map', '0:V:0', '-frames:v', 1,
  '-vf', 'scale=270:480:flags=area+accurate_rnd+full_chroma_int,format=rgb24', '-f', 'rawvideo', '-')

/** Takes as phones make them: on their side, at 60 fps, with uneven timestamps, in mono at 44.1 kHz, or with no sound. */
const phoneTakes = () => [
  { front: makeNumbered({ colour: 'red', turn: 90, soundRate: 44100 }), clips: [{ inMs: 0, outMs: 400 }, { inMs: 700, outMs: 1000 }] },
  { back: makeNumbered({ colour: 'green', width: 720, height: 1280, fps: 60, turn: 270 }), fps: 60, clips: [{ inMs: 0, outMs: 400 }] },
  { back: makeNumbered({ colour: 'blue', soundRate: 0 }), front: makeNumbered({ colour: 'purple' }), backOffsetMs: -100, clips: [{ inMs: 0, outMs: 300 }] },
  { back: makeNumbered({ colour: 'teal', uneven: true, soundRate: 0 }), clips: [{ inMs: 0, outMs: 300 }] }
]

/** `open({ onReport })` is a fixture that gives a WebView: `{ run, readCanvas, kill }`. */
function describeEngine (test) {
  test('probes phone-like files, and refuses a damaged or missing one clearly', async ({ open, storage }) => {
    const engine = await open()
    const [turned, sixty, , uneven] = phoneTakes()
    const facts = file => {
      storage.put('take', file)
      return engine.run('probe', { path: 'take' })
    }
    expect(await facts(turned.front)).toEqual({ durationMs: 1000, width: 360, height: 640, fps: 30, hdr: false, hasSound: true })
    expect(await facts(sixty.back)).toMatchObject({ width: 720, height: 1280, fps: 60 })
    expect(await facts(uneven.back)).toMatchObject({ fps: 30, hasSound: false })
    expect(await engine.run('canDecode', { codec: 'avc1.42001f' })).toBe(true)

    // A phone that is killed in mid-take leaves the footage without its index.
    for (const damaged of [readFileSync(turned.front).subarray(0, 3000), 'not a video', '']) {
      writeFileSync(storage.file('take'), damaged)
      await expect(engine.run('probe', { path: 'take' })).rejects.toMatchObject({ code: 'undecodable', message: expect.stringContaining('can’t be played') })
    }
    expect(await engine.run('canDecode', { codec: 'apch' })).toBe(false)
    await expect(engine.run('probe', { path: 'gone' })).rejects.toMatchObject({ code: 'missing' })
  })

  test('exports mixed takes as one reel: each frame once, upright, and on its sound', async ({ open, storage }) => {
    const plan = reel(storage, ...phoneTakes())
    plan.takes[plan.clips[0].takeId].front.flip = true
    const fractions = []
    await exportTo(await open(), plan, { onProgress: fraction => fractions.push(fraction) })

    const file = storage.file('reel.mp4')
    expect(probe(file)).toMatchObject({ video: { codec_name: 'h264', width: 1080, height: 1920, duration: '1.700000' }, audio: { codec_name: 'aac', sample_rate: '48000' } })
    const frames = readNumbered(file)
    const shown = (colour, numbers, mirrored = false) => numbers.map(number => ({ colour, number, mirrored, upright: true }))
    expect(frames).toMatchObject([
      ...shown('red', [...range(0, 12), ...range(21, 9)], true),
      ...shown('green', range(0, 12, 2)),
      ...shown('blue', range(3, 9)),
      ...shown('teal', [0, 1, 2, 3, 4, 5, 5, 7, 8])
    ])
    expect(nameColour(frames[35].cell(6, 4))).toBe('purple')

    const beeps = findBeeps(file)
    expect(beeps).toHaveLength(3)
    for (const [index, takeStartMs] of [0, 700, 1100].entries()) expect(Math.abs(beeps[index] - takeStartMs - BEEP_MS)).toBeLessThan(10)
    expect(levelDb(readSound(file), 1450, 1650)).toBeLessThan(-60)
    expect(fractions).toEqual([...fractions].sort((one, other) => one - other))
    expect(fractions.at(-1)).toBe(1)
  })

  // In Chromium, a reel that opens on a camera of the export's own size takes the encoder's short cut; see plane-painter.js.
  for (const width of [360, 1080]) {
    test(`the preview shows the frame that is exported from a camera ${width} wide, with awkward text as text`, async ({ open, storage }) => {
      const [turned, , dual] = phoneTakes()
      const captioned = { clips: [{ inMs: 0, outMs: 100 }], lines: [evenLine(AWKWARD_TEXT, 0, 100)] }
      const plan = reel(storage, { ...dual, ...captioned, back: makeNumbered({ colour: 'green', width, height: width * 16 / 9, seconds: 0.3 }) }, { ...turned, ...captioned })
      plan.takes[plan.clips[0].takeId].back.flip = true
      plan.captions.sizePt = 48
      await exportTo(await open(), plan)
      expect(probe(storage.file('reel.mp4')).video).toMatchObject({ nb_frames: '6', duration: '0.200000' })
      const player = await open({ onReport () {} })
      const differences = async (shown, atMs) => {
        await player.run('show', shown)
        await player.run('cue', { turn: 1, atMs })
        const [previewed, exported] = [readLevels(await player.readCanvas(), 0), readLevels(storage.file('reel.mp4'), atMs - 1)]
        const levels = [...previewed].map((level, index) => Math.abs(level - exported[index]))
        return { usual: mean(levels), share: levels.filter(level => level > 80).length / levels.length }
      }

      for (const atMs of [1000 / 30, 4000 / 30]) {
        const { usual, share } = await differences(plan, atMs)
        expect(usual).toBeLessThan(4)
        expect(share).toBeLessThan(0.002)
        expect((await differences({ ...plan, captions: { ...plan.captions, lines: [] } }, atMs)).share).toBeGreaterThan(0.01)
      }
    })
  }

  test('the preview plays across seams to the end, and of many seeks the last wins', async ({ open, storage }) => {
    const plan = reel(storage, ...phoneTakes())
    const reports = []
    const player = await open({ onReport: report => { reports.push(report) } })
    await player.run('show', plan)
    await Promise.all([1500, 100, 1200, 500, 800].map((atMs, turn) => player.run('cue', { turn, atMs })))
    expect(readNumbered(await player.readCanvas())).toMatchObject([{ colour: 'green', number: 6 }])

    for (const [turn, muted] of [[5, false], [6, true]]) {
      await player.run('cue', { turn, atMs: 600, playing: true, muted })
      await expect.poll(() => reports.at(-1)).toEqual({ turn, timeMs: 1700, stopped: true, ended: true })
      const times = reports.filter(report => report.turn === turn).map(report => report.timeMs)
      expect(times[0]).toBeGreaterThanOrEqual(600)
      expect(times).toEqual([...times].sort((one, other) => one - other))
    }
    await expect.poll(async () => readNumbered(await player.readCanvas())).toMatchObject([{ colour: 'teal', number: 8 }])
  })

  test('the preview says so when a file is gone', async ({ open, storage }) => {
    const plan = reel(storage, phoneTakes()[0])
    storage.files.remove('projects')
    const reports = []
    const player = await open({ onReport: report => { reports.push(report) } })
    await player.run('show', plan)
    await player.run('cue', { turn: 1, atMs: 0, playing: true })
    await expect.poll(() => reports.at(-1)).toMatchObject({ turn: 1, stopped: true, error: 'A file that this reel needs is missing.' })
  })

  test('an export that is cancelled or runs out of room leaves no file', async ({ open, storage }) => {
    const engine = await open()
    const stopper = new AbortController()
    const long = reel(storage, { front: makeNumbered({ seconds: 8 }) })
    await expect(exportTo(engine, long, { signal: stopper.signal, onProgress: fraction => fraction > 0.02 && stopper.abort() })).rejects.toMatchObject({ code: 'cancelled' })
    expect(existsSync(storage.file('reel.mp4'))).toBe(false)

    const { writeBase64 } = storage.files
    storage.files.writeBase64 = (name, ...rest) => {
      writeBase64(name, ...rest)
      if (name === 'reel.mp4') storage.refuseAsFull()
    }
    await expect(exportTo(await open(), reel(storage, phoneTakes()[2]))).rejects.toMatchObject({ code: 'disk-full' })
    expect(existsSync(storage.file('reel.mp4'))).toBe(false)
  })

  test('an export fails clearly when the WebView dies halfway, and a new WebView carries on', async ({ open, storage }) => {
    const plan = reel(storage, { front: makeNumbered({ seconds: 8 }) })
    const doomed = await open()
    await expect(exportTo(doomed, plan, { onProgress: fraction => fraction > 0.02 && doomed.kill() })).rejects.toMatchObject({ code: 'engine-died' })

    await (await open()).run('still', { plan, atMs: 1000, width: 180, path: 'still.jpg' })
    expect(readNumbered(storage.file('still.jpg'))).toMatchObject([{ number: 30 }])
  })
}

module.exports = { describeEngine, exportTo, range, reel }

import { makeTimeline } from '@core/reel/timeline'

import { levelDb } from '../../../test/support/media'
import { between, largestStep, peakOf, pitchOf, tone } from '../../../test/support/signals'
import { joinSamples } from '../../../test/support/voices'
import { createMix } from './mix'
import { toSamples } from './samples'
import { readSoundFile, writeSoundFile } from './sound-file'

function createHost () {
  const files = new Map()
  return {
    files,
    exists: async path => files.has(path),
    remove: async path => files.delete(path),
    move: async (from, to) => files.set(to, files.get(from)).delete(from),
    // Off by one byte, as a view into a larger buffer may be.
    read: async (path, position, length) => Buffer.concat([Buffer.alloc(1), files.get(path).subarray(position, position + length)]).subarray(1),
    async write (path, bytes, position) {
      const old = files.get(path) ?? new Uint8Array()
      const grown = new Uint8Array(Math.max(old.length, position + bytes.length))
      grown.set(old)
      grown.set(bytes, position)
      files.set(path, grown)
    }
  }
}

/** Gives a function that mixes the reel afresh, in windows that end at the given times. */
async function reelOf (samples, clips, { voiceover, cleanup = false } = {}) {
  const host = createHost()
  await writeSoundFile(host, 'take', samples)
  if (voiceover) await writeSoundFile(host, 'over.sound', voiceover.samples)
  const timeline = makeTimeline([{ id: 'a' }], clips.map(clip => ({ takeId: 'a', speed: 1, volumePct: 100, ...clip })))
  const plan = { ...timeline, takes: { a: { front: {}, soundPath: 'take' } }, sound: { cleanup, voiceovers: voiceover ? [{ path: 'over', ...voiceover }] : [] } }
  return async (...bordersMs) => {
    const read = createMix(plan, ({ soundPath }) => readSoundFile(host, soundPath))
    const borders = [0, ...bordersMs, plan.durationMs].map(toSamples)
    const windows = []
    for (let at = 1; at < borders.length; at++) windows.push(await read(borders[at - 1], borders[at]))
    return joinSamples(windows)
  }
}

const mixed = async (...reel) => (await reelOf(...reel))()
const difference = (a, b) => peakOf(a.map((sample, i) => sample - b[i]))

// The largest step that a 220 Hz tone makes, for each unit of its peak.
const TONE_STEP = 2 * Math.PI * 220 / 48000

test('a split cannot be heard', async () => {
  const source = tone(220, 300)
  const mix = await mixed(source, [{ inMs: 0, outMs: 133 }, { inMs: 133, outMs: 300 }])
  expect(difference(between(mix, 5, 295), between(source, 5, 295))).toBeLessThan(1e-4)
})

test('cuts in mid-wave do not click, nor do the ends of the reel', async () => {
  const mix = await mixed(tone(220, 500), [{ inMs: 1, outMs: 101 }, { inMs: 203.4, outMs: 301 }, { inMs: 3.4, outMs: 101, speed: 1.5 }])
  expect(largestStep(joinSamples([[0], mix, [0]]))).toBeLessThan(0.3 * TONE_STEP * 1.3)
})

test.each([0.5, 1.5, 2])('at %s× the pitch and level are kept, and sounds stay at their times', async speed => {
  const source = joinSamples([tone(0, 300), tone(110, 300), tone(0, 300)])
  const mix = await mixed(source, [{ inMs: 0, outMs: 900, speed }])
  const [startMs, endMs] = [300 / speed, 600 / speed]
  expect(Math.abs(pitchOf(between(mix, startMs + 40, endMs - 40)) - 110)).toBeLessThan(1)
  expect(Math.abs(levelDb(mix, startMs + 40, endMs - 40) - levelDb(source, 300, 600))).toBeLessThan(0.5)
  expect(peakOf(between(mix, 0, startMs - 35)) + peakOf(between(mix, endMs + 35, Infinity))).toBeLessThan(0.02)
})

test('volume scales the sound, and at 200 % a loud one is turned down rather than clipped', async () => {
  const source = joinSamples([tone(220, 200, 0.1), tone(220, 200, 0.9)])
  const mix = await mixed(source, [{ inMs: 0, outMs: 100, volumePct: 0 }, { inMs: 100, outMs: 400, volumePct: 200 }])
  expect(peakOf(between(mix, 0, 95))).toBe(0)
  expect(peakOf(between(mix, 110, 180))).toBeCloseTo(0.2, 3)
  expect(peakOf(mix)).toBeLessThan(0.8)
  expect(peakOf(between(mix, 250, 390))).toBeGreaterThan(0.75)
  expect(largestStep(between(mix, 250, 390))).toBeLessThan(0.8 * TONE_STEP * 1.1)
})

test('a voiceover is heard whole, while the rest ducks smoothly to 20 %', async () => {
  const voiceover = { samples: joinSamples([tone(0, 100), tone(220, 100, 0.5)]), startMs: 300, durationMs: 200 }
  const mix = await mixed(tone(220, 800), [{ inMs: 0, outMs: 800 }], { voiceover })
  const peaks = [[20, 140], [300, 400], [410, 490], [660, 780]].map(span => peakOf(between(mix, ...span)).toFixed(2))
  expect(peaks).toEqual(['0.30', '0.06', '0.56', '0.30'])
  expect(largestStep(between(mix, 100, 400))).toBeLessThan(0.3 * TONE_STEP * 1.1)
})

test('cleanup cuts rumble, lifts presence and evens out the level', async () => {
  const source = joinSamples([tone(0, 200), tone(30, 200, 0.01), tone(500, 200, 0.01), tone(3500, 200, 0.01), tone(500, 400, 0.2)])
  const mix = await mixed(source, [{ inMs: 0, outMs: 1200 }], { cleanup: true })
  const [rumble, soft, presence, loud] = [300, 480, 680, 1000].map(ms => levelDb(mix, ms, ms + 60))
  expect(soft - rumble).toBeGreaterThan(25)
  expect(presence - soft).toBeCloseTo(4, 0)
  expect(loud - soft).toBeLessThan(levelDb(source, 1000, 1060) - levelDb(source, 480, 540) - 2)
})

test('cleanup does not raise a take that has only noise', async () => {
  const source = tone(500, 500, 0.002)
  expect(levelDb(await mixed(source, [{ inMs: 0, outMs: 500 }], { cleanup: true }), 200, 400)).toBeCloseTo(levelDb(source, 200, 400), 0)
})

test('windows of any size join into the same sound, with every effect on', async () => {
  const source = joinSamples([tone(130, 300, 0.05), tone(220, 300, 0.9), tone(170, 300, 0.2)])
  const clips = [{ inMs: 0, outMs: 450, speed: 1.5, volumePct: 200 }, { inMs: 500, outMs: 700, speed: 0.5, volumePct: 200 }, { inMs: 700, outMs: 900 }]
  const mix = await reelOf(source, clips, { cleanup: true, voiceover: { samples: tone(300, 200), startMs: 450, durationMs: 200 } })
  expect(difference(await mix(100 / 3, 251, 300, 301, 640), await mix())).toBeLessThan(1e-4)
})

test('a take with no sound is silent', async () => {
  expect(peakOf(await mixed(new Float32Array(), [{ inMs: 0, outMs: 100, speed: 2 }], { cleanup: true }))).toBeLessThan(1e-9)
})

test('two engines can write the same sound file at once, where a move does not replace', async () => {
  const host = createHost()
  const move = (from, to) => host.files.has(to) ? Promise.reject(new Error('exists')) : host.move(from, to)
  await Promise.all([1, 2].map(() => writeSoundFile({ ...host, move }, 'take', tone(220, 200))))
  expect([...host.files.keys()]).toEqual(['take'])
})

test('a sound file that could not be finished leaves nothing behind', async () => {
  const host = createHost()
  const write = (path, bytes, position) => position > 100 ? Promise.reject(new Error('full')) : host.write(path, bytes, position)
  await expect(writeSoundFile({ ...host, write }, 'take', tone(220, 200))).rejects.toThrow('full')
  expect(host.files.size).toBe(0)
})

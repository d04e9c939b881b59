// Real voices: a loud one in a noisy hall, a clean one, and a very soft one under rumble.
const { expect, test } = require('../support/engine')
const { made, makeVideo } = require('../support/media')
const { hasSharedData, NO_SHARED_DATA, sharedData } = require('../support/shared-data')
const { exportSound, measureLoudness } = require('../support/sound')
const { readVoice } = require('../support/voices')

test.skip(!hasSharedData, NO_SHARED_DATA)

const overlapMs = (a, b) => Math.max(0, Math.min(a.endMs, b.endMs) - Math.max(a.startMs, b.startMs))

for (const name of ['jfk', 'librivox_austen', 'mfa_cold_corpus']) {
  const sound = sharedData('speech', `${name}.wav`)

  test(`cleanup brings ${name} to -14 LUFS, with peaks under -1 dB`, async ({ engine }) => {
    const front = makeVideo({ picture: 'color=gray', sound, seconds: 11 })
    const { lufs, peakDb } = measureLoudness(await exportSound(engine, [{ front }], { cleanup: true }))
    expect(Math.abs(lufs + 14)).toBeLessThanOrEqual(1)
    expect(peakDb).toBeLessThan(-1)
  })

  test(`Fast cuts pauses and no word from ${name}, recorded 20 dB too low`, async ({ engine }) => {
    engine.put('take.wav', made('wav', '-i', sound, '-af', 'volume=-20dB'))
    const { takes: [{ cuts }] } = await engine.run('findPauses', { takes: [{ id: 'a', path: 'take.wav', soundPath: 'take.sound' }], strength: 'fast' })
    const isLost = word => cuts.some(cut => overlapMs(word, cut) > (word.endMs - word.startMs) / 2)
    expect(cuts.length).toBeGreaterThanOrEqual(3)
    expect(readVoice(name).words.filter(isLost)).toEqual([])
  })
}

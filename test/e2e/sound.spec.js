const { existsSync } = require('node:fs')

const { expect, test } = require('../support/engine')
const { levelDb, made, makeVideo, probe, readSound } = require('../support/media')
const { speech } = require('../support/sample-speech')
const { between, largestStep, peakOf, pitchOf } = require('../support/signals')
const { exportSound, measureLoudness } = require('../support/sound')

const tone = level => `aevalsrc='(${level})*sin(2*PI*220*t)':s=48000`

function putTake (engine, id, file) {
  engine.put(id, file)
  return { id, path: id, soundPath: `${id}.sound` }
}

test('an export keeps the pitch at 2×, cuts without a click, ducks to 20 % and does not clip at 200 %', async ({ engine }) => {
  const front = makeVideo({ picture: 'color=gray', sound: tone(0.6) })
  const clips = [{ inMs: 0, outMs: 1000, speed: 2 }, { inMs: 1203, outMs: 2000 }, { inMs: 101, outMs: 404, volumePct: 200 }]
  const voiceovers = [{ file: made('wav', '-f', 'lavfi', '-i', 'anullsrc=r=44100:cl=mono:d=0.3'), startMs: 750, durationMs: 300 }]
  const samples = readSound(await exportSound(engine, [{ front, clips }], { voiceovers }))

  expect(Math.abs(pitchOf(between(samples, 50, 450)) - 220)).toBeLessThan(1)
  expect(10 ** ((levelDb(samples, 800, 1000) - levelDb(samples, 100, 400)) / 20)).toBeCloseTo(0.2, 2)
  expect(levelDb(samples, 1400, 1550)).toBeGreaterThan(levelDb(samples, 100, 400) + 2)
  expect(peakOf(samples)).toBeLessThan(0.89)
  // The tone itself steps by up to 0.023, and a click by ten times that.
  expect(largestStep(samples)).toBeLessThan(0.04)
})

test('cleanup brings a soft voice to -14 LUFS, with peaks under -1 dB', async ({ engine }) => {
  const front = makeVideo({ picture: 'color=gray', sound: made('wav', '-ss', 3, '-i', speech.file, '-af', 'volume=-22dB'), seconds: 2 })
  const { lufs, peakDb } = measureLoudness(await exportSound(engine, [{ front }], { cleanup: true }))
  expect(Math.abs(lufs + 14)).toBeLessThanOrEqual(1)
  expect(peakDb).toBeLessThan(-1)
})

test('sound is decoded to its place against the picture, whatever the file', async ({ engine }) => {
  const beep = ['-f', 'lavfi', '-i', `${tone('0.5*between(t,2,2.3)')}:d=3`]
  const picture = ['-f', 'lavfi', '-i', 'color=s=64x64:d=3']
  const hole = ['-af', "aselect='not(between(t,0.5,0.9))'"]
  const files = {
    'AAC at 44.1 kHz': [made('mov', ...beep, '-ar', 44100, '-c:a', 'aac'), 2000],
    'Opus in stereo': [made('mp4', ...beep, '-ac', 2, '-c:a', 'libopus'), 2000],
    WAV: [made('wav', ...beep, '-ar', 16000), 2000],
    'a late start': [made('mp4', ...picture, '-itsoffset', 0.25, ...beep, '-c:a', 'aac'), 2250],
    'a hole in AAC': [made('mp4', ...beep, ...hole, '-c:a', 'aac'), 2000],
    'a hole in Opus': [made('mp4', ...beep, ...hole, '-c:a', 'libopus', '-frame_duration', 60), 2000]
  }
  for (const [name, [file, beepMs]] of Object.entries(files)) {
    await engine.run('speechWav', { takes: [putTake(engine, name, file)], path: 'speech.wav' })
    const heardMs = readSound(engine.file('speech.wav')).findIndex(sample => sample > 0.2) / 48
    expect.soft(Math.abs(heardMs - beepMs), name).toBeLessThan(10)
  }
})

test('the speech file holds only the takes with a voice, and text is timed against it or a take', async ({ engine }) => {
  const mute = putTake(engine, 'mute', makeVideo({ sound: null, seconds: 0.2 }))
  const hiss = putTake(engine, 'hiss', made('m4a', '-f', 'lavfi', '-i', 'anoisesrc=a=0.005:d=2:seed=1'))
  const [one, two] = ['one', 'two'].map(id => putTake(engine, id, made('m4a', '-t', 2.5, '-i', speech.file)))
  const [{ text, start, end }] = speech.sentences
  const near = seconds => expect.closeTo(seconds * 1000, -2.4)

  expect(await engine.run('speechWav', { takes: [mute, hiss], path: 'speech.wav' })).toEqual({ durationMs: 0, takes: [] })
  expect(existsSync(engine.file('speech.wav'))).toBe(false)
  expect(await engine.run('decodeSound', mute)).toEqual({ durationMs: 0, voiceEndMs: 0 })
  expect(await engine.run('decodeSound', one)).toEqual({ durationMs: near(2.5), voiceEndMs: near(end) })

  const { durationMs, takes } = await engine.run('speechWav', { takes: [one, hiss, two], path: 'speech.wav' })
  expect(takes).toMatchObject(['one', 'two'].map(id => ({ id, voiced: [{ startMs: near(start), endMs: near(end) }] })))
  expect(probe(engine.file('speech.wav'))).toMatchObject({ audio: { codec_name: 'pcm_s16le', sample_rate: '16000', channels: 1 }, durationMs: expect.closeTo(durationMs) })

  const joined = await engine.run('alignText', { wavPath: 'speech.wav', text: `${text} ${text}`, whole: true })
  expect(joined[5]).toMatchObject({ w: 'This', startMs: near(takes[1].startMs / 1000 + start) })
  const [word] = await engine.run('alignText', { ...two, text, fromMs: 300, toMs: 2200 })
  expect(word).toMatchObject({ w: 'This', startMs: near(start) })
})

test('a file that holds no recording is refused clearly', async ({ engine }) => {
  await expect(engine.run('decodeSound', putTake(engine, 'text', __filename))).rejects.toMatchObject({ code: 'undecodable' })
  expect(existsSync(engine.file('text.sound'))).toBe(false)
})

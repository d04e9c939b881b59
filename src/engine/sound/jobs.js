// A take is `{ id, path, soundPath }`, where `path` is its file with the microphone. Times are in milliseconds.
import { findVoice } from '@core/reel/levels'
import { findCuts } from '@core/reel/pauses'
import { alignWords, SPEECH_RATE } from '@core/speech/align'

import { openSound } from './open-sound'
import { toMs, toPcm, toSamples } from './samples'
import { readSpeech, readWavData, wavHeader, writeWavData } from './speech'

const BYTES_PER_MS = 2 * SPEECH_RATE / 1000
// Silence between takes, so that a service does not run their words together.
const GAP_MS = 600

async function * openEach (host, takes, { progress, signal }) {
  for (const [index, take] of takes.entries()) {
    signal.throwIfAborted()
    const sound = await openSound(host, take, signal)
    yield { id: take.id, sound, levels: await sound.readLevels() }
    progress((index + 1) / takes.length)
  }
}

/** Makes the sound file. `voiceEndMs` is 0 when nobody speaks. */
export async function decodeSound (host, take, { signal }) {
  const sound = await openSound(host, take, signal)
  const voiced = findVoice((await sound.readLevels()).toned)
  return { durationMs: toMs(sound.length), voiceEndMs: voiced[voiced.length - 1]?.endMs ?? 0 }
}

/**
 * Joins the takes that hold a voice into one WAV file, and writes none if there are none.
 * Each has its `startMs` and `endMs` in that file, and its `voiced` ranges in its own time.
 */
export async function speechWav (host, { takes, path }, job) {
  const placed = []
  let durationMs = 0
  if (await host.exists(path)) await host.remove(path)
  for await (const { id, sound, levels } of openEach(host, takes, job)) {
    const voiced = findVoice(levels.toned)
    if (voiced.length === 0) continue
    const gapMs = placed.length > 0 ? GAP_MS : 0
    const lengthMs = Math.floor(toMs(sound.length))
    if (placed.length === 0) await host.write(path, wavHeader(0), 0)
    await writeWavData(host, path, toPcm(await readSpeech(sound, toSamples(-gapMs), toSamples(lengthMs))), durationMs * BYTES_PER_MS)
    durationMs += gapMs + lengthMs
    placed.push({ id, startMs: durationMs - lengthMs, endMs: durationMs, voiced })
  }
  if (placed.length > 0) await host.write(path, wavHeader(durationMs * BYTES_PER_MS), 0)
  return { durationMs, takes: placed }
}

/** Times `text` against a take, or part of one, or against the `wavPath` that `speechWav` wrote. See `alignWords`. */
export async function alignText (host, { wavPath, text, whole, fromMs = 0, toMs: untilMs = Infinity, ...take }, { signal }) {
  if (wavPath) return alignWords(await readWavData(host, wavPath), text, { whole })
  const sound = await openSound(host, take, signal)
  const speech = await readSpeech(sound, toSamples(fromMs), Math.min(sound.length, toSamples(untilMs)))
  return alignWords(speech, text, { whole }).map(word => ({ ...word, startMs: word.startMs + fromMs, endMs: word.endMs + fromMs }))
}

/** What pause removal would cut from each take. See `findCuts`. */
export async function findPauses (host, { takes, strength }, job) {
  const found = []
  for await (const { id, levels } of openEach(host, takes, job)) found.push({ id, ...findCuts(levels, strength) })
  return { takes: found }
}

// A recording's sound, decoded once and kept beside it. It is a cache: deleting it loses nothing.
// Layout, little-endian: the sample count (uint32), the plain levels, the toned levels (float32 each), the samples (int16).
import { countLevels, measureLevels } from '@core/reel/levels'

import { measureToned } from './cleanup'
import { fromPcm, numbersOf, RATE, toPcm } from './samples'

const HEADER_BYTES = 4
// Samples in one write: half a megabyte, which the phone's bridge carries easily.
const PIECE = 1 << 18

const levelBytes = length => countLevels(length, RATE) * 4

const samplesAt = length => HEADER_BYTES + 2 * levelBytes(length)

/** Writes all or nothing. */
export async function writeSoundFile (host, soundPath, samples) {
  const { length } = samples
  // The preview and the job engine may decode the same take at once, so each writes under a name of its own.
  const draft = `${soundPath}.${Math.random().toString(36).slice(2)}.part`
  try {
    await host.write(draft, new Uint8Array(Uint32Array.of(length).buffer), 0)
    if (length > 0) {
      const levels = new Float32Array(2 * countLevels(length, RATE))
      levels.set(measureLevels(samples, RATE))
      levels.set(measureToned(samples), levels.length / 2)
      await host.write(draft, new Uint8Array(levels.buffer), HEADER_BYTES)
    }
    for (let at = 0; at < length; at += PIECE) {
      await host.write(draft, toPcm(samples.subarray(at, at + PIECE)), samplesAt(length) + at * 2)
    }
    await host.move(draft, soundPath)
  } catch (error) {
    // An iPhone refuses to move onto a file, which here means that the other engine finished first.
    if (!await host.exists(soundPath)) throw error
  } finally {
    if (await host.exists(draft)) await host.remove(draft)
  }
}

export async function readSoundFile (host, soundPath) {
  const [length] = numbersOf(Uint32Array, await host.read(soundPath, 0, HEADER_BYTES))
  return {
    length,

    /** Any range can be read: there is silence on both sides of the recording. */
    async read (from, to) {
      const samples = new Float32Array(to - from)
      const [start, end] = [Math.max(from, 0), Math.min(to, length)]
      if (start < end) samples.set(fromPcm(await host.read(soundPath, samplesAt(length) + start * 2, (end - start) * 2)), start - from)
      return samples
    },

    async readLevels () {
      const levels = numbersOf(Float32Array, length > 0 ? await host.read(soundPath, HEADER_BYTES, 2 * levelBytes(length)) : [])
      return { plain: levels.subarray(0, levels.length / 2), toned: levels.subarray(levels.length / 2) }
    }
  }
}

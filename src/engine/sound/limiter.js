// A look-ahead limiter. Its gain depends only on the sound within `LIMITER_REACH`, so windows join exactly.
import { applyGains, easeDips, toGain, toSamples } from './samples'

// Leaves room for the peaks between samples, and for those that AAC adds, under -1 dB.
const CEILING_DB = -2
const ATTACK_DB_PER_BLOCK = 1
const RELEASE_DB_PER_BLOCK = 0.12

export const LIMITER_BLOCK = toSamples(1)
export const LIMITER_REACH = { before: toSamples(200), after: toSamples(30) }

/** Turns down, in place, whatever would pass the ceiling. `samples` must start on a multiple of `LIMITER_BLOCK`. */
export function limit (samples) {
  const peaks = new Float32Array(Math.ceil(samples.length / LIMITER_BLOCK) + 1)
  for (let i = 0; i < samples.length; i++) {
    const block = Math.floor(i / LIMITER_BLOCK)
    peaks[block] = Math.max(peaks[block], Math.abs(samples[i]))
  }
  // A gain sits on the border of two blocks, and must be low enough for both.
  const needed = peaks.map((peak, block) => Math.min(0, CEILING_DB - 20 * Math.log10(Math.max(peak, peaks[block - 1] ?? 0))))
  applyGains(samples, 0, easeDips(needed, ATTACK_DB_PER_BLOCK, RELEASE_DB_PER_BLOCK).map(toGain), LIMITER_BLOCK)
}

// "Levels" are a recording's loudness in dBFS (RMS), one number for each 10 ms.
import { clamp } from './numbers'

export const LEVEL_MS = 10

const QUIETEST_POWER = 1e-10
// Noise flickers, so levels must be further above it to count than their running median must.
const ABOVE_NOISE_DB = { flickering: 4, steadied: 2.5 }
// In a very quiet room, what is this far under the loud syllables is a rustle.
const VOICE_RANGE_DB = 35
// Below the first, nothing is a voice; above the second, a steady sound may well be one.
const VOICE_THRESHOLD_DB = [-70, -35]
const SHORTEST_VOICE_MS = 80
const LONGEST_BREAK_MS = 200

export const toDb = power => 10 * Math.log10(Math.max(power, QUIETEST_POWER))

export const countLevels = (length, rate) => Math.ceil(length / (rate * LEVEL_MS / 1000))

export const percentile = (values, share) => new Float32Array(values).sort()[Math.floor(share * (values.length - 1))]

export function measureLevels (samples, rate) {
  const step = rate * LEVEL_MS / 1000
  return new Float32Array(countLevels(samples.length, rate)).map((_, index) => {
    const part = samples.subarray(index * step, (index + 1) * step)
    let sum = 0
    let squares = 0
    for (let i = 0; i < part.length; i++) {
      sum += part[i]
      squares += part[i] * part[i]
    }
    // The variance, since a cheap microphone's constant offset is not sound.
    return toDb(squares / part.length - (sum / part.length) ** 2)
  })
}

/** The stretches in which `holds(level)` is true throughout, as `[{ startMs, endMs }]`. */
export function findRanges (levels, holds) {
  const ranges = []
  levels.forEach((level, index) => {
    if (!holds(level)) return
    const last = ranges[ranges.length - 1]
    if (last?.endMs === index * LEVEL_MS) last.endMs += LEVEL_MS
    else ranges.push({ startMs: index * LEVEL_MS, endMs: (index + 1) * LEVEL_MS })
  })
  return ranges
}

/** The room's level. Digital silence, as a recorder gives while it starts, says nothing about a room that is heard elsewhere. */
export function noiseLevel (levels) {
  const live = levels.filter(level => level > -90)
  return percentile(live.length > levels.length / 2 ? live : levels, 0.05)
}

export const voiceThreshold = (levels, marginDb = ABOVE_NOISE_DB.flickering) =>
  clamp(Math.max(noiseLevel(levels) + marginDb, percentile(levels, 0.95) - VOICE_RANGE_DB), ...VOICE_THRESHOLD_DB)

/** Where something louder than the room is heard for longer than a click. It errs toward calling a sound a voice. */
export function findVoice (levels) {
  const steadied = levels.map((_, at) => percentile(levels.subarray(Math.max(0, at - 2), at + 3), 0.5))
  const threshold = voiceThreshold(steadied, ABOVE_NOISE_DB.steadied)
  const phrases = []
  for (const { startMs, endMs } of findRanges(steadied, level => level > threshold)) {
    const last = phrases[phrases.length - 1]
    const isLong = endMs - startMs >= SHORTEST_VOICE_MS
    if (last && startMs - last.endMs <= LONGEST_BREAK_MS) Object.assign(last, { endMs, isLong: last.isLong || isLong })
    else phrases.push({ startMs, endMs, isLong })
  }
  return phrases.filter(({ isLong }) => isLong).map(({ startMs, endMs }) => ({ startMs, endMs }))
}

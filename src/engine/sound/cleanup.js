// Voice cleanup: tone filters, then one gain curve per recording that both compresses it and sets its loudness.
// The curve comes from levels measured at decoding, so any stretch can be cleaned without playing up to it.
import { applyFilters, bell, cutBelow, K_WEIGHTING } from '@core/reel/filters'
import { findVoice, LEVEL_MS, measureLevels, toDb } from '@core/reel/levels'

import { applyGains, easeDips, RATE, toGain, toSamples } from './samples'

// A rumble cut, and a lift where consonants are heard.
const TONE = [...cutBelow(80 / RATE), bell(3500 / RATE, 0.8, 4)]
const SETTLE = toSamples(100)

// The same sound in both channels measures 3 LU above one.
const TARGET_LUFS = -14 - 3
const MOST_GAIN_DB = 36
const RATIO = 3
const KNEE_BELOW_LOUDNESS_DB = 4
const ATTACK_DB_PER_LEVEL = 2
const RELEASE_DB_PER_LEVEL = 0.5

/** The levels that `cleanUp` needs: as heard, after the tone filters. */
export const measureToned = samples => measureLevels(applyFilters(samples.slice(), [...TONE, ...K_WEIGHTING]), RATE)

const mean = values => values.reduce((sum, value) => sum + value, 0) / values.length

/** Integrated loudness as in BS.1770: 400 ms blocks, leaving out those 10 LU below the mean. */
function loudness (levels) {
  const powers = levels.map(db => 10 ** (db / 10))
  const [size, hop] = [400 / LEVEL_MS, 100 / LEVEL_MS]
  const count = Math.max(1, Math.floor((powers.length - size) / hop) + 1)
  const blocks = Array.from({ length: count }, (_, block) => mean(powers.subarray(block * hop, block * hop + size)))
  const gate = mean(blocks) / 10
  return toDb(mean(blocks.filter(power => power >= gate))) - 0.691
}

function gainCurve ({ toned }) {
  // Raising a recording with no voice in it would only raise its noise.
  if (findVoice(toned).length === 0) return [1]
  const knee = loudness(toned) - KNEE_BELOW_LOUDNESS_DB
  const squeeze = easeDips(toned.map(db => Math.min(0, knee - db) * (1 - 1 / RATIO)), ATTACK_DB_PER_LEVEL, RELEASE_DB_PER_LEVEL)
  const makeUp = Math.min(MOST_GAIN_DB, TARGET_LUFS - loudness(toned.map((db, at) => db + squeeze[at])))
  return squeeze.map(db => toGain(db + makeUp))
}

/** Wraps an open sound file in one whose `read` gives the cleaned voice. */
export async function cleanUp (sound) {
  const gains = gainCurve(await sound.readLevels())
  const step = toSamples(LEVEL_MS)
  return {
    async read (from, to) {
      const samples = applyFilters(await sound.read(from - SETTLE, to), TONE).subarray(SETTLE)
      // A level describes the middle of its step.
      applyGains(samples, from - step / 2, gains, step)
      return samples
    }
  }
}

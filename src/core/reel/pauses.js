import { findRanges, findVoice, LEVEL_MS, noiseLevel, percentile, voiceThreshold } from './levels'

/** A silence longer than `overMs` is cut, but for `paddingMs` beside the speech on each side. */
export const PAUSE_STRENGTHS = {
  natural: { overMs: 700, paddingMs: 250 },
  tight: { overMs: 400, paddingMs: 120 },
  fast: { overMs: 250, paddingMs: 50 }
}

const SILENCE_DB = -40
// The level that a tenth of normally recorded speech is above, and the same for speech that counts as soft.
const NORMAL_SPEECH_DB = -16
const SOFT_SPEECH_DB = -24
// Less than this much lost sound is a breath or a click, and more may be a word.
const WORD_MS = 80

function cutsBelow (levels, threshold, { overMs, paddingMs }) {
  const lengthMs = levels.length * LEVEL_MS
  return findRanges(levels, level => level < threshold)
    .filter(({ startMs, endMs }) => endMs - startMs > overMs)
    .map(({ startMs, endMs }) => ({ startMs: startMs > 0 ? startMs + paddingMs : 0, endMs: endMs < lengthMs ? endMs - paddingMs : endMs }))
}

/** For soft speech, where silence would begin if it were raised to a normal level, but never down in the room's noise. Else null. */
function softThreshold (toned) {
  const floor = voiceThreshold(toned)
  const speech = percentile(toned.filter(level => level > floor), 0.9)
  return speech < SOFT_SPEECH_DB ? Math.max(floor, SILENCE_DB + speech - NORMAL_SPEECH_DB) : null
}

const holdsWord = (levels, { startMs, endMs }, threshold) =>
  findRanges(levels.subarray(startMs / LEVEL_MS, endMs / LEVEL_MS), level => level >= threshold)
    .some(range => range.endMs - range.startMs >= WORD_MS)

/**
 * `plain` are a take's levels, and `toned` the same without rumble, which can be louder than a soft voice.
 * Gives the `cuts` to make, as `[{ startMs, endMs }]`. With none, `reason` says why: 'silent' (nobody speaks, so
 * the take is there for its picture), 'noisy' (the room is never below -40 dBFS) or 'no-pauses'.
 */
export function findCuts ({ plain, toned }, strength) {
  const rule = PAUSE_STRENGTHS[strength]
  if (!rule) throw new RangeError(`There is no pause strength called ${strength}.`)
  if (findVoice(toned).length === 0) return { cuts: [], reason: 'silent' }

  const usual = cutsBelow(plain, SILENCE_DB, rule)
  const soft = softThreshold(toned)
  const cuts = soft !== null && usual.some(cut => holdsWord(toned, cut, soft)) ? cutsBelow(toned, soft, rule) : usual
  if (cuts.length > 0) return { cuts, reason: null }
  return { cuts, reason: noiseLevel(plain) > SILENCE_DB - 3 ? 'noisy' : 'no-pauses' }
}

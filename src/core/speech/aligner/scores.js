// How well each frame fits each kind of sound, as log-likelihoods: `scores[sound][frame]`.
import { SILENCE, SOUNDS } from './sounds'

// Cues overlap and so do frames, so taken at face value they would count the same evidence many times.
const CUE_WEIGHT = 0.4
const TIMBRE_WEIGHT = 0.25
// No frame may rule a sound out, since the spelling is a guess and rooms are noisy.
const LEAST_CHANCE = 0.03
const AD_LIB_COST = 0.1
// A sound needs about this many frames before its own timbre is trusted over that of the recording at large.
const PRIOR_FRAMES = 10

function addBell (scores, values, mean, spread, weight) {
  const steepness = weight / (2 * spread * spread)
  const offset = weight * Math.log(spread)
  for (let frame = 0; frame < scores.length; frame++) scores[frame] -= (values[frame] - mean) ** 2 * steepness + offset
}

/** Makes the scores relative to the average sound, so that paths through different words compare fairly, and adds AD_LIB's. */
function normalise (raw) {
  const { exp, log, max } = Math
  const count = raw[0].length
  const scores = [...raw, null].map(() => new Float32Array(count))
  const chances = new Float64Array(raw.length)
  for (let frame = 0; frame < count; frame++) {
    let best = -Infinity
    let sum = 0
    for (let sound = 0; sound < raw.length; sound++) best = max(best, raw[sound][frame])
    for (let sound = 0; sound < raw.length; sound++) sum += chances[sound] = exp(raw[sound][frame] - best)
    for (let sound = 0; sound < raw.length; sound++) scores[sound][frame] = log(chances[sound] * raw.length / sum + LEAST_CHANCE)
    scores[raw.length][frame] = log((1 - chances[SILENCE] / sum) + LEAST_CHANCE) - AD_LIB_COST
  }
  return scores
}

function scoreCues ({ count, cues }) {
  return SOUNDS.map(sound => {
    const scores = new Float32Array(count)
    cues.forEach((values, cue) => addBell(scores, values, sound.cues[cue], sound.spreads[cue], CUE_WEIGHT))
    return scores
  })
}

/** Scores by the table alone, which suits any voice a little. */
export const scoreAnyVoice = features => normalise(scoreCues(features))

/** Learns how this voice makes each sound from an earlier alignment, and scores by that as well. */
export function scoreThisVoice (features, steps) {
  const raw = scoreCues(features)
  const known = steps.filter(({ state }) => state.sound < SOUNDS.length)
  for (const values of features.timbre) {
    const totals = SOUNDS.map(() => ({ frames: 0, sum: 0, squares: 0 }))
    for (const { state, start, end } of known) {
      const total = totals[state.sound]
      for (let frame = start; frame < end; frame++) {
        total.frames++
        total.sum += values[frame]
        total.squares += values[frame] ** 2
      }
    }
    const over = (sounds, read) => sounds.reduce((sum, total) => sum + read(total), 0) / (sounds.reduce((sum, { frames }) => sum + frames, 0) || 1)
    const spoken = totals.filter((_, sound) => sound !== SILENCE)
    const overall = over(spoken, ({ sum }) => sum)
    const spread = Math.sqrt(over(spoken, ({ frames, sum, squares }) => squares - sum * sum / (frames || 1)) + 0.1)
    totals.forEach(({ frames, sum }, sound) =>
      addBell(raw[sound], values, (sum + PRIOR_FRAMES * overall) / (frames + PRIOR_FRAMES), spread, TIMBRE_WEIGHT))
  }
  return normalise(raw)
}

// How well each frame fits each kind of sound. A sound is expected as it would be heard in this recording, mixed
// with the room's noise, so a band that is drowned says nothing either way.
import { toDb } from '../../reel/levels'
import { AD_LIB, SILENCE, SOUNDS } from './sounds'

// A sound may be louder or softer as a whole, and is tried at each of these gains. The likeliest follows the speaker's effort.
const GAINS_DB = [0, -4, 4, -8, 8, -12, -16]
const GAIN_SPREAD_DB = 4
const EFFORT_SHARE = 0.7
const SPEECH_SPREAD_DB = 6
const NOISE_SPREAD_DB = 2
// Neighbouring bands and frames say much the same, so at face value their evidence would be counted many times.
const WEIGHT = 0.35
// No frame may rule a sound out, since spelling is a poor guide and rooms have other sounds.
const LEAST_CHANCE = 0.15
// An ad-lib scores part of the best sound's score: less than the right words would, and more than the wrong ones.
const AD_LIB_SHARE = 0.5
const AD_LIB_FRAME_COST = 0.1
// Keeps soft words from being taken for a pause.
const HEARD_PAUSE_COST = 0.4

const toPower = db => 10 ** (db / 10)

/** For each shape and gain: the expected level in each band, and how steeply the likelihood falls away from it. */
const expectSound = ({ shapes }, noise) => shapes.flatMap(levels => GAINS_DB.map((gain, gainIndex) => {
  const mean = Float64Array.from(levels, (level, band) => toDb(toPower(level + gain) + toPower(noise[band])))
  const spread = mean.map((level, band) => NOISE_SPREAD_DB + (SPEECH_SPREAD_DB - NOISE_SPREAD_DB) * Math.sqrt(toPower(levels[band] + gain - level)))
  return { gainIndex, mean, steepness: spread.map(db => 0.5 / db ** 2), offset: spread.reduce((sum, db) => sum + Math.log(db), 0) }
}))

/** Minus the log-likelihood of the levels that were heard, for the version that suits them best. */
function misfit (heard, gainCosts, versions) {
  let least = Infinity
  for (let at = 0; at < versions.length; at++) {
    const { gainIndex, mean, steepness, offset } = versions[at]
    let cost = gainCosts[gainIndex] + offset
    for (let band = 0; band < heard.length && cost < least; band++) cost += (heard[band] - mean[band]) * (heard[band] - mean[band]) * steepness[band]
    if (cost < least) least = cost
  }
  return least
}

/** `scores[sound][frame]`: log-likelihoods against the average sound, so that paths through different words compare fairly. */
export function scoreFrames ({ levels, effort, scenes, isHeard }) {
  const { exp, log, max } = Math
  const scores = Array.from({ length: AD_LIB + 1 }, () => new Float32Array(effort.length))
  const heard = new Float64Array(levels.length)
  const gainCosts = new Float64Array(GAINS_DB.length)
  const chances = new Float64Array(SOUNDS.length)
  for (const { start, end, noise } of scenes) {
    const expected = SOUNDS.map(sound => expectSound(sound, noise))
    for (let frame = start; frame < end; frame++) {
      for (let band = 0; band < heard.length; band++) heard[band] = levels[band][frame]
      for (let gain = 0; gain < gainCosts.length; gain++) gainCosts[gain] = ((GAINS_DB[gain] - EFFORT_SHARE * effort[frame]) / GAIN_SPREAD_DB) ** 2 / 2
      let sum = 0
      for (let sound = 0; sound < chances.length; sound++) sum += chances[sound] = exp(-WEIGHT * misfit(heard, gainCosts, expected[sound])) + 1e-300
      let bestSpoken = -Infinity
      for (let sound = 0; sound < chances.length; sound++) {
        scores[sound][frame] = log(chances[sound] * chances.length / sum + LEAST_CHANCE)
        if (sound !== SILENCE) bestSpoken = max(bestSpoken, scores[sound][frame])
      }
      scores[AD_LIB][frame] = AD_LIB_SHARE * bestSpoken - AD_LIB_FRAME_COST
      scores[SILENCE][frame] -= HEARD_PAUSE_COST * isHeard[frame]
    }
  }
  return scores
}

// Describes each 10 ms of speech by its level in a few bands. Each band is measured against its own average
// over the speech, so that the microphone, the room and the speaker's level matter little.
import { applyFilters, cutBelow } from '../../reel/filters'
import { LEVEL_MS, percentile, toDb } from '../../reel/levels'
import { createSpectrum, FFT_SIZE } from './spectrum'

export const SPEECH_RATE = 16000

const HOP = SPEECH_RATE * LEVEL_MS / 1000
const WINDOW = 400
const RUMBLE_HZ = 120
const BAND_EDGES_HZ = [150, 420, 700, 1100, 1650, 2400, 3600, 5000, 7400]
// Anything this far below a band's average counts as silence, however quiet the room.
const RANGE_DB = 30
// The share of each neighbouring frame that is mixed in, to steady the narrow bands.
const BLUR = 0.25
const VOWEL_BANDS = 6
const SCENE_FRAMES = 200
const CONTEXT_FRAMES = 1000
const TRUSTED_FRAMES = 250
const HEARD_DB = 3
// A band far under the noise means only that the noise was misjudged.
const UNDER_NOISE = 0.8

const mean = values => values.reduce((sum, value) => sum + value, 0) / values.length
const highest = values => values.reduce((most, value) => value > most ? value : most)

/** `fold` of the values within `reach` frames of each. */
const around = (values, reach, fold) => values.map((_, frame) => fold(values.subarray(Math.max(0, frame - reach), frame + reach + 1)))

const acrossBands = (bands, read) => bands[0].map((_, frame) => bands.reduce((sum, band, index) => sum + read(band, frame, index), 0) / bands.length)

function measurePowers (samples) {
  const count = Math.floor(samples.length / HOP)
  const spectrumAt = createSpectrum(applyFilters(Float32Array.from(samples), cutBelow(RUMBLE_HZ / SPEECH_RATE)), WINDOW)
  const edges = BAND_EDGES_HZ.map(hz => Math.round(hz * FFT_SIZE / SPEECH_RATE))
  const bands = edges.slice(1).map(() => new Float32Array(count))
  for (let frame = 0; frame < count; frame++) {
    const power = spectrumAt(frame * HOP + HOP / 2)
    for (let band = 0; band < bands.length; band++) {
      for (let bin = edges[band]; bin < edges[band + 1]; bin++) bands[band][frame] += power[bin]
    }
  }
  return bands.map(band => band.map((power, frame) => power * (1 - 2 * BLUR) + BLUR * ((band[frame - 1] ?? power) + (band[frame + 1] ?? power))))
}

// The quietest stretches of a steady noise are a little under its average.
const NOISE_SHARE = 0.05
const NOISE_BIAS = 1.15
// Digital silence, as between joined takes or while a recorder starts, says nothing about the room.
const DIGITAL_SILENCE = 1e-12

const measureNoise = band => NOISE_BIAS * (percentile(band.filter(power => power > DIGITAL_SILENCE), NOISE_SHARE) ?? DIGITAL_SILENCE)

/** How much the spectrum changes at the start of each frame, against the usual. Sounds tend to begin where it is high. */
function measureChange (levels) {
  const last = levels[0].length - 1
  const change = acrossBands(levels, (band, frame) => (band[Math.min(frame + 1, last)] - band[Math.max(frame - 2, 0)]) ** 2).map(Math.sqrt)
  const usual = percentile(change, 0.75) || 1
  return change.map(value => Math.min(value / usual, 2.5))
}

/** Cuts the frames into scenes, each with the frames around it, since a room's noise and a speaker's level drift. */
function findScenes (count) {
  return Array.from({ length: Math.ceil(count / SCENE_FRAMES) }, (_, index) => {
    const start = index * SCENE_FRAMES
    const from = Math.max(0, Math.min(start - (CONTEXT_FRAMES - SCENE_FRAMES) / 2, count - CONTEXT_FRAMES))
    return { start, end: Math.min(count, start + SCENE_FRAMES), context: values => values.subarray(from, from + CONTEXT_FRAMES) }
  })
}

/** A band's average power where there is speech. A cough or a bump on the microphone must not set it. */
function averageSpeech (band, isHeard) {
  const heard = band.filter((_, frame) => isHeard[frame])
  const most = percentile(heard, 0.97)
  return { power: mean(heard.map(power => Math.min(power, most))) || 0, frames: heard.length }
}

/**
 * `levels[band][frame]` is in dB, as is `noise[band]` in each of the `scenes`. Over the frames there are also: `effort`,
 * how loud the syllables nearby are, in dB; `isHeard`, 1 where there is more than the room's noise; and `change`.
 */
export function describe (samples) {
  const powers = measurePowers(samples)
  const count = powers[0].length
  const steadied = powers.map(band => around(band, 2, mean))
  const scenes = findScenes(count).map(scene =>
    ({ ...scene, noises: steadied.map(band => measureNoise(scene.context(band))) }))
  const sceneAt = frame => Math.floor(frame / SCENE_FRAMES)

  const aboveNoise = acrossBands(steadied, (band, frame, index) => band[frame] / scenes[sceneAt(frame)].noises[index]).map(toDb)
  const thresholds = scenes.map(({ context }) => Math.max(HEARD_DB, percentile(context(aboveNoise), 0.98) - 25))
  const isHeard = aboveNoise.map((level, frame) => level >= thresholds[sceneAt(frame)])

  const overall = powers.map(band => averageSpeech(band, isHeard).power)
  const averages = scenes.map(({ context, noises }) => powers.map((band, index) => {
    const { power, frames } = averageSpeech(context(band), context(isHeard))
    // With little speech nearby, a breath would pass for a word, so the whole recording sets the level.
    const trust = Math.min(1, frames / TRUSTED_FRAMES) ** 2
    return Math.max(power ** trust * overall[index] ** (1 - trust) - noises[index], noises[index] / 2)
  }))

  const floor = 10 ** (-RANGE_DB / 10)
  const relative = powers.map((band, index) => band.map((power, frame) =>
    Math.max(power, scenes[sceneAt(frame)].noises[index] * UNDER_NOISE) / averages[sceneAt(frame)][index] + floor))
  const levels = relative.map(band => band.map(toDb))
  const vowels = acrossBands(relative.slice(0, VOWEL_BANDS), (band, frame) => band[frame]).map(toDb)
  return {
    levels,
    scenes: scenes.map(({ start, end, noises }, scene) =>
      ({ start, end, noise: noises.map((noise, index) => toDb(noise / averages[scene][index] + floor)) })),
    effort: around(vowels, 20, highest).map(level => Math.max(level - 4, -10)),
    isHeard,
    change: measureChange(levels)
  }
}

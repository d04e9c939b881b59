// Describes each 10 ms of speech by a few cues that tell kinds of sound apart. Each is relative to the
// recording itself, so that the microphone, the room and the speaker's level matter little.
import { LEVEL_MS, percentile, toDb } from '../../reel/levels'
import { clamp } from '../../reel/numbers'
import { createSpectrum, FFT_SIZE } from './spectrum'

export const SPEECH_RATE = 16000

const HOP = SPEECH_RATE * LEVEL_MS / 1000
const WINDOW = 2 * HOP
const BAND_EDGES_HZ = [90, 250, 400, 560, 750, 950, 1200, 1450, 1750, 2100, 2500, 3000, 3600, 4300, 5200, 6200, 7400]
const BANDS = BAND_EDGES_HZ.length - 1
const TIMBRE_TERMS = 10
// Anything this far below the speech counts as silence, however quiet the room.
const RANGE_DB = 38

const toBin = hz => Math.round(hz * FFT_SIZE / SPEECH_RATE)

function measureBands (samples, count) {
  const spectrumAt = createSpectrum(samples, WINDOW)
  const edges = BAND_EDGES_HZ.map(toBin)
  const bands = Array.from({ length: BANDS }, () => new Float32Array(count))
  for (let frame = 0; frame < count; frame++) {
    const power = spectrumAt(frame * HOP + HOP / 2)
    for (let band = 0; band < BANDS; band++) {
      for (let bin = edges[band]; bin < edges[band + 1]; bin++) bands[band][frame] += power[bin]
    }
  }
  return bands
}

/**
 * Scales each band so that its loud frames are at 1, and takes the room's steady noise out of it.
 * What is left under the noise is unknown, so it is set to the same faint floor in every recording.
 */
function equalise (bands) {
  const floor = 10 ** (-RANGE_DB / 10)
  return bands.map(band => {
    const noise = percentile(band, 0.1)
    const loud = Math.max(percentile(band.filter(power => power >= 4 * noise), 0.9) || 0, 30 * noise, 1e-9)
    return band.map(power => Math.max(power - 2 * noise, noise / 2) / loud + floor)
  })
}

function levelOf (bands, lowHz, highHz) {
  const inside = bands.filter((_, band) => BAND_EDGES_HZ[band] >= lowHz && BAND_EDGES_HZ[band + 1] <= highHz)
  return inside[0].map((_, frame) => toDb(inside.reduce((sum, band) => sum + band[frame], 0) / inside.length))
}

/** `fold` of the values within `reach` frames of each. */
const around = (values, reach, fold) => values.map((_, frame) => fold(values.subarray(Math.max(0, frame - reach), frame + reach + 1)))
const highest = values => values.reduce((most, value) => value > most ? value : most)
const mean = values => values.reduce((sum, value) => sum + value) / values.length
const minus = (a, b) => a.map((value, frame) => value - b[frame])

/** The cepstrum: the spectrum's shape in a few independent numbers, each an array over the frames. */
function measureTimbre (bands) {
  const levels = bands.map(band => band.map(toDb))
  return Array.from({ length: TIMBRE_TERMS }, (_, term) => {
    const values = new Float32Array(levels[0].length)
    levels.forEach((level, band) => {
      const weight = Math.cos(Math.PI * term * (band + 0.5) / BANDS) / BANDS
      for (let frame = 0; frame < values.length; frame++) values[frame] += level[frame] * weight
    })
    return values
  })
}

/** How much the spectrum changes at the start of each frame. Sounds tend to begin where it is high. */
function measureChange (timbre) {
  const last = timbre[0].length - 1
  const change = timbre[0].map((_, frame) =>
    Math.sqrt(timbre.reduce((sum, values) => sum + (values[Math.min(frame + 1, last)] - values[Math.max(frame - 2, 0)]) ** 2, 0)))
  const usual = percentile(change, 0.75) || 1
  return change.map(value => Math.min(value / usual, 2.5))
}

/** `cues` are in the order of the columns in sounds.js. All are arrays over the frames. */
export function describe (samples) {
  const count = Math.floor(samples.length / HOP)
  const bands = equalise(measureBands(samples, count))
  const all = levelOf(bands, 90, 7400)
  const body = levelOf(bands, 400, 3000)
  const hum = levelOf(bands, 90, 400)

  const floor = percentile(all, 0.1)
  const presence = all.map(level => clamp((level - floor) / Math.max(-floor, 10), 0, 1) * 10)
  const nearby = around(body, 25, highest).map(level => Math.max(level, -10))
  const timbre = measureTimbre(bands)
  return {
    count,
    timbre,
    change: measureChange(timbre),
    presence,
    cues: [
      presence,
      minus(body, nearby),
      minus(body, around(body, 7, mean)),
      minus(hum, around(hum, 25, highest).map(level => Math.max(level, -10))),
      minus(levelOf(bands, 3600, 7400), levelOf(bands, 250, 1450)),
      minus(levelOf(bands, 560, 1450), hum),
      minus(levelOf(bands, 1750, 3000), levelOf(bands, 750, 1450))
    ]
  }
}

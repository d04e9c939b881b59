// Changes speed and keeps pitch, by WSOLA: the output is made of overlapping grains of the source, and each
// grain is shifted a little so that its waveform continues the one before.
import { toSamples } from './samples'

const HOP = toSamples(15)
// Either way, so it spans a whole period of the lowest voices.
const SHIFT = toSamples(8)
const COARSE = 6

const RISE = Float32Array.from({ length: HOP }, (_, i) => Math.sin(Math.PI / 2 * i / HOP) ** 2)

/** The centre in `low..high`, tried every `step` samples, around which the source looks most as it does around `model`. */
function bestMatch (source, model, low, high, step) {
  let best = Math.round((low + high) / 2)
  let bestLikeness = 0
  for (let centre = low; centre <= high; centre += step) {
    let product = 0
    let energy = 1e-9
    for (let i = -HOP; i < 0; i += COARSE / 2) {
      product += source[centre + i] * source[model + i]
      energy += source[centre + i] * source[centre + i]
    }
    const likeness = product / Math.sqrt(energy)
    if (likeness > bestLikeness) [best, bestLikeness] = [centre, likeness]
  }
  return best
}

/**
 * Wraps a sound in one that plays it at `speed`, with its position 0 at the source's `origin`.
 * Grains are remembered, so a read carries on exactly from any earlier read that it touches.
 */
export function stretch (sound, origin, speed) {
  const centres = new Map()
  const idealCentre = grain => origin + Math.round(grain * HOP * speed)

  function placeGrain (grain, source, sourceFrom) {
    if (!centres.has(grain - 1)) return idealCentre(grain)
    const model = centres.get(grain - 1) + HOP - sourceFrom
    const ideal = idealCentre(grain) - sourceFrom
    const rough = bestMatch(source, model, ideal - SHIFT, ideal + SHIFT, COARSE)
    return sourceFrom + bestMatch(source, model, rough - COARSE, rough + COARSE, 1)
  }

  return {
    async read (from, to) {
      const [first, last] = [Math.floor(from / HOP), Math.floor((to - 1) / HOP) + 1]
      const reach = HOP + SHIFT + COARSE
      const sourceFrom = idealCentre(first - 1) - reach
      const source = await sound.read(sourceFrom, idealCentre(last) + reach)
      for (let grain = first; grain <= last; grain++) {
        if (!centres.has(grain)) centres.set(grain, placeGrain(grain, source, sourceFrom))
      }

      const samples = new Float32Array((last - first) * HOP)
      for (let grain = first; grain < last; grain++) {
        const leaving = centres.get(grain) - sourceFrom
        const entering = centres.get(grain + 1) - HOP - sourceFrom
        const at = (grain - first) * HOP
        for (let i = 0; i < HOP; i++) samples[at + i] = source[leaving + i] * (1 - RISE[i]) + source[entering + i] * RISE[i]
      }
      return samples.subarray(from - first * HOP, to - first * HOP)
    }
  }
}

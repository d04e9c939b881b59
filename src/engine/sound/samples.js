// All sound in the engine is mono, in -1..1, at one rate. Positions are counted in samples.
export const RATE = 48000

export const toSamples = ms => Math.round(ms * RATE / 1000)

export const toMs = samples => samples * 1000 / RATE

export const toGain = db => 10 ** (db / 20)

const FULL_SCALE = 32767

export function toPcm (samples) {
  const pcm = new Int16Array(samples.length)
  for (let i = 0; i < samples.length; i++) pcm[i] = Math.round(Math.max(-1, Math.min(1, samples[i])) * FULL_SCALE)
  return new Uint8Array(pcm.buffer)
}

/** Views bytes as numbers. It copies them, since a host may return a view at any alignment. */
export const numbersOf = (Type, bytes) => new Type(new Uint8Array(bytes).buffer)

export function fromPcm (bytes) {
  const samples = new Float32Array(numbersOf(Int16Array, bytes))
  for (let i = 0; i < samples.length; i++) samples[i] /= FULL_SCALE
  return samples
}

/** 0 up to `edge`, 1 from `edge + length`, and a straight line between. */
export const ramp = (position, edge, length) => Math.max(0, Math.min(1, (position - edge) / length))

/** Multiplies samples, the first of which is at `from`, by a curve that has one gain every `step` samples. */
export function applyGains (samples, from, gains, step) {
  const last = gains.length - 1
  for (let i = 0; i < samples.length; i++) {
    const at = Math.max(0, Math.min(last, (from + i) / step))
    const before = Math.floor(at)
    samples[i] *= gains[before] + (gains[Math.min(last, before + 1)] - gains[before]) * (at - before)
  }
}

/** Lowers a curve, in place, until it falls by at most `attack` and rises by at most `release` per step. */
export function easeDips (curve, attack, release) {
  for (let i = 1; i < curve.length; i++) curve[i] = Math.min(curve[i], curve[i - 1] + release)
  for (let i = curve.length - 2; i >= 0; i--) curve[i] = Math.min(curve[i], curve[i + 1] + attack)
  return curve
}

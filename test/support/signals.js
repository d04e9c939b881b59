// Makes and measures 48 kHz test signals.
const RATE = 48000

const { abs, max, PI, sin } = Math

const tone = (hz, ms, peak = 0.3) => new Float32Array(ms * RATE / 1000).map((_, i) => peak * sin(2 * PI * hz * i / RATE))

const between = (samples, fromMs, toMs) => samples.subarray(fromMs * RATE / 1000, toMs * RATE / 1000)

const peakOf = samples => samples.reduce((peak, sample) => max(peak, abs(sample)), 0)

/** A click is a step between two samples that is far larger than a low tone ever makes. */
const largestStep = samples => peakOf(samples.subarray(1).map((sample, i) => sample - samples[i]))

/** The frequency of a single tone, from its rising zero crossings. */
function pitchOf (samples) {
  const rises = [...samples.keys()].filter(i => samples[i - 1] < 0 && samples[i] >= 0)
  return (rises.length - 1) * RATE / (rises[rises.length - 1] - rises[0])
}

module.exports = { between, largestStep, peakOf, pitchOf, tone }

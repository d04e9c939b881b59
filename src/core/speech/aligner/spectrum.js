// The power spectrum of a stretch of sound, by a radix-2 FFT.
export const FFT_SIZE = 512

const BITS = Math.log2(FFT_SIZE)
const REVERSED = Uint16Array.from({ length: FFT_SIZE }, (_, i) => parseInt([...i.toString(2).padStart(BITS, '0')].reverse().join(''), 2))
const COS = Float64Array.from({ length: FFT_SIZE / 2 }, (_, i) => Math.cos(2 * Math.PI * i / FFT_SIZE))
const SIN = Float64Array.from({ length: FFT_SIZE / 2 }, (_, i) => -Math.sin(2 * Math.PI * i / FFT_SIZE))

function transform (real, imaginary) {
  for (let half = 1; half < FFT_SIZE; half *= 2) {
    const stride = FFT_SIZE / (2 * half)
    for (let k = 0; k < half; k++) {
      const cos = COS[k * stride]
      const sin = SIN[k * stride]
      for (let a = k; a < FFT_SIZE; a += 2 * half) {
        const b = a + half
        const re = real[b] * cos - imaginary[b] * sin
        const im = real[b] * sin + imaginary[b] * cos
        real[b] = real[a] - re
        imaginary[b] = imaginary[a] - im
        real[a] += re
        imaginary[a] += im
      }
    }
  }
}

/** Gives a function from a position to the power in each bin, over `length` samples around it. It reuses its result. */
export function createSpectrum (samples, length) {
  const taper = Float64Array.from({ length }, (_, i) => Math.sin(Math.PI * (i + 0.5) / length) ** 2)
  const real = new Float64Array(FFT_SIZE)
  const imaginary = new Float64Array(FFT_SIZE)
  return centre => {
    real.fill(0)
    imaginary.fill(0)
    for (let i = 0, at = centre - length / 2; i < length; i++, at++) {
      // Subtracting most of the sample before removes offset and rumble, which would leak into every band.
      if (at > 0 && at < samples.length) real[REVERSED[i]] = (samples[at] - 0.95 * samples[at - 1]) * taper[i]
    }
    transform(real, imaginary)
    for (let bin = 0; bin < FFT_SIZE / 2; bin++) real[bin] = real[bin] * real[bin] + imaginary[bin] * imaginary[bin]
    return real
  }
}

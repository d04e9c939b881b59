// Biquad filters, as [b0, b1, b2, a1, a2]. The designs are the Audio EQ Cookbook's.
// A frequency is given as a share of the sample rate.

function design (frequency, q, coefficients) {
  const angle = 2 * Math.PI * frequency
  const [a0, ...rest] = coefficients(Math.cos(angle), Math.sin(angle) / (2 * q))
  return rest.map(value => value / a0)
}

/** A fourth-order Butterworth high-pass, as two filters. */
export const cutBelow = frequency => [0.541, 1.307].map(q =>
  design(frequency, q, (cos, alpha) => [1 + alpha, (1 + cos) / 2, -1 - cos, (1 + cos) / 2, -2 * cos, 1 - alpha]))

export function bell (frequency, q, db) {
  const height = 10 ** (db / 40)
  return design(frequency, q, (cos, alpha) =>
    [1 + alpha / height, 1 + alpha * height, -2 * cos, 1 - alpha * height, -2 * cos, 1 - alpha / height])
}

/** How loud each frequency sounds: the weighting behind LUFS (ITU-R BS.1770, at 48 kHz). */
export const K_WEIGHTING = [
  [1.53512485958697, -2.69169618940638, 1.19839281085285, -1.69065929318241, 0.73248077421585],
  [1, -2, 1, -1.99004745483398, 0.99007225036621]
]

/** Filters in place. */
export function applyFilters (samples, filters) {
  for (const [b0, b1, b2, a1, a2] of filters) {
    let z1 = 0
    let z2 = 0
    for (let i = 0; i < samples.length; i++) {
      // The tiny offset keeps digital silence from decaying into denormal numbers, which are very slow.
      const input = samples[i] + 1e-20
      const output = b0 * input + z1
      z1 = b1 * input - a1 * output + z2
      z2 = b2 * input - a2 * output
      samples[i] = output
    }
  }
  return samples
}

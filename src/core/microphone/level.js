/** The bottom of the meter. */
export const SILENCE_DBFS = -60

/** The RMS level of samples that run from -1 to 1, in whole dBFS. */
export function measureLevel (samples) {
  let energy = 0
  for (let index = 0; index < samples.length; index++) energy += samples[index] ** 2
  return Math.max(SILENCE_DBFS, Math.round(10 * Math.log10(energy / Math.max(1, samples.length))))
}

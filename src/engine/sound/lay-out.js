// A decoder runs packets together. Their timestamps say where they belong against the picture: the first may
// be early (the encoder's priming) or late, and a busy recorder leaves holes.
import { percentile } from '@core/reel/levels'

import { toMs, toSamples } from './samples'

// Timestamps jitter, so only a slip of about a frame counts as a hole.
const SLIP_MS = 30
const FADE = toSamples(3)

/** Runs of unbroken sound: `from` in the decoded samples, and `at` in the file. */
function findRuns (length, timesMs) {
  const steps = timesMs.slice(1).map((time, index) => time - timesMs[index])
  const packetMs = toMs(length) / timesMs.length
  const runs = [{ from: 0, at: toSamples(timesMs[0]) }]
  // Packets of unequal length can't be found again among the samples.
  if (!(Math.abs(percentile(steps, 0.5) - packetMs) * timesMs.length < Math.max(packetMs, toMs(length) / 50))) return runs
  timesMs.forEach((time, index) => {
    const { from, at } = runs[runs.length - 1]
    const position = toSamples(index * packetMs)
    if (toMs(toSamples(time) - (at + position - from)) > SLIP_MS + packetMs / 2) runs.push({ from: position, at: toSamples(time) })
  })
  return runs
}

export function layOut (decoded, timesMs) {
  const runs = findRuns(decoded.length, timesMs)
  const last = runs[runs.length - 1]
  const samples = new Float32Array(Math.max(0, last.at + decoded.length - last.from))
  runs.forEach(({ from, at }, index) => {
    const run = decoded.subarray(from - Math.min(at, 0), runs[index + 1]?.from)
    for (let i = 0; i < Math.min(FADE, run.length); i++) {
      run[i] *= i / FADE
      run[run.length - 1 - i] *= i / FADE
    }
    samples.set(run, Math.max(at, 0))
  })
  return samples
}

// A decoder runs packets together. Their timestamps say where they belong against the picture: the first may
// be early (the encoder's priming) or late, and a busy recorder leaves holes.
import { toSamples } from './samples'

// Timestamps jitter, so only a slip of about a frame counts as a hole.
const SLIP = toSamples(30)
const MOST_SKIPPED = toSamples(250)
const FADE = toSamples(3)

/** Runs of unbroken sound: `from` in the decoded samples, and `at` in the file. */
function findRuns (length, packets) {
  const last = packets[packets.length - 1]
  // What a decoder leaves out, it leaves out at the start: 80 ms of a browser's own Opus recording.
  const skipped = toSamples(last.joinedMs + last.lengthMs) - length
  if (Math.abs(skipped) > MOST_SKIPPED) return [{ from: 0, at: toSamples(packets[0].timeMs) }]

  const runs = [{ from: 0, at: toSamples(packets[0].timeMs) + Math.max(0, skipped) }]
  for (const { timeMs, joinedMs } of packets) {
    const run = runs[runs.length - 1]
    const [from, at] = [toSamples(joinedMs) - Math.max(0, skipped), toSamples(timeMs)]
    if (from > 0 && from < length && at - from > run.at - run.from + SLIP) runs.push({ from, at })
  }
  return runs
}

/** Each packet has its `timeMs` in the file, its `lengthMs`, and `joinedMs`, its time with all packets run together. */
export function layOut (decoded, packets) {
  const runs = findRuns(decoded.length, packets)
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

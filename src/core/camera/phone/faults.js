import { failure } from '@core/utils'

// VisionCamera's errors carry no code. These match its own messages, AVFoundation's error numbers,
// CameraX's error names and the reasons that iOS gives for an interruption.
const CODES = [
  ['denied', /permission|-11852/i],
  ['too-hot', /system-pressure/],
  ['disk-full', /INSUFFICIENT_STORAGE|-11807|disk full/i],
  ['in-use', /in.use|multiple-foreground-apps|-11804|-11815|-11818/i],
  ['unplugged', /has been removed|is disabled|-11808|-11814/]
]

/** An error or interruption from the library, as a failure. What is not recognised gets the code `otherwise`. */
export function faultOf (cause, otherwise = 'unsupported') {
  const text = cause.message ?? cause
  return failure(CODES.find(([, pattern]) => pattern.test(text))?.[0] ?? otherwise, 'The camera stopped unexpectedly.', { cause })
}

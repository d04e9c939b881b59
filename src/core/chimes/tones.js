// Each note is [hertz, start, length], in seconds. They differ in contour, so that they can be told
// apart from across a room while the screen faces away.
const TONES = {
  ready: [[660, 0, 0.09], [990, 0.1, 0.14]],
  count: [[880, 0, 0.09]],
  lastCount: [[1320, 0, 0.3]],
  stopped: [[990, 0, 0.09], [780, 0.1, 0.09], [520, 0.2, 0.18]],
  palmOff: [[520, 0, 0.12], [700, 0.14, 0.12], [520, 0.28, 0.12], [700, 0.42, 0.12]],
  failed: [[300, 0, 0.22], [230, 0.28, 0.4]]
}

const VOLUME = 0.5
const ATTACK = 0.008

/** In milliseconds. */
export const lengthOf = name => Math.max(...TONES[name].map(([, start, length]) => start + length)) * 1000

/** Plays a chime on a Web Audio context, and returns its length in milliseconds. */
export function playTones (context, name) {
  const now = context.currentTime
  for (const [hertz, start, length] of TONES[name]) {
    const oscillator = context.createOscillator()
    const envelope = context.createGain()
    oscillator.type = 'triangle'
    oscillator.frequency.value = hertz
    envelope.gain.setValueAtTime(0, now + start)
    envelope.gain.linearRampToValueAtTime(VOLUME, now + start + ATTACK)
    envelope.gain.linearRampToValueAtTime(0, now + start + length)
    oscillator.connect(envelope)
    envelope.connect(context.destination)
    oscillator.start(now + start)
    oscillator.stop(now + start + length)
  }
  return lengthOf(name)
}

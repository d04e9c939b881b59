import { playTones } from './tones'

const LINGER_MS = 3000

let context = null
let closing

export const chimeService = {
  /** Starts a sound from tones.js. The context is closed between chimes, so that the speaker can sleep. */
  play (name) {
    context ??= new AudioContext()
    clearTimeout(closing)
    closing = setTimeout(() => {
      context.close()
      context = null
    }, playTones(context, name) + LINGER_MS)
  }
}

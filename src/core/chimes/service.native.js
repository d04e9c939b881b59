import { AudioContext } from 'react-native-audio-api'

import { playTones } from './tones'

const LINGER_MS = 3000

// One for the app's life, because each context brings its own JavaScript runtime.
let context = null
let resting

// A chime that cannot sound, as during a call, must not stop a countdown.
const ignore = () => {}

async function sound (name) {
  context ??= new AudioContext()
  clearTimeout(resting)
  await context.resume()
  resting = setTimeout(() => context.suspend().catch(ignore), playTones(context, name) + LINGER_MS)
}

export const chimeService = {
  play (name) {
    sound(name).catch(ignore)
  }
}

// Recorded speech with known word times, from ../shared/data, and ways to make it harder to align.
const { readFileSync } = require('node:fs')

const { readSound } = require('./media')
const { sharedData } = require('./shared-data')

const RATE = 16000

/** `{ samples, text, words }`, where each word is `{ w, startMs, endMs }`. */
function readVoice (name) {
  const { words } = JSON.parse(readFileSync(sharedData('speech', `${name}.words.json`)))
  return {
    samples: readSound(sharedData('speech', `${name}.wav`), RATE),
    text: words.map(({ w }) => w).join(' '),
    words: words.map(({ w, start, end }) => ({ w, startMs: start * 1000, endMs: end * 1000 }))
  }
}

const rms = samples => Math.sqrt(samples.reduce((sum, sample) => sum + sample * sample, 0) / samples.length)

/** A room's noise, the same on every run: a hiss with more weight at the low end. */
function makeNoise (length, level) {
  let seed = 1
  let low = 0
  const noise = new Float32Array(length).map(() => {
    seed = seed * 16807 % 2147483647
    const white = seed / 2147483647 - 0.5
    low = 0.9 * low + white
    return low + white
  })
  const gain = level / rms(noise)
  return noise.map(sample => sample * gain)
}

function addNoise (samples, belowDb) {
  const noise = makeNoise(samples.length, rms(samples) * 10 ** (-belowDb / 20))
  return samples.map((sample, at) => sample + noise[at])
}

function joinSamples (parts) {
  const joined = new Float32Array(parts.reduce((length, part) => length + part.length, 0))
  parts.reduce((at, part) => {
    joined.set(part, at)
    return at + part.length
  }, 0)
  return joined
}

const sliceMs = (samples, fromMs, toMs = Infinity) => samples.slice(fromMs * RATE / 1000, toMs * RATE / 1000)

module.exports = { addNoise, joinSamples, makeNoise, RATE, readVoice, sliceMs }

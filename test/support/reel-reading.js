// Reads a finished reel the way a viewer would, knowing nothing of the project that made it.
const { mean, pixelsIn } = require('./media')

const STEP_MS = 5

function loudnessCurve (samples, rate) {
  const step = rate * STEP_MS / 1000
  return Array.from({ length: Math.floor(samples.length / step) }, (_, index) =>
    Math.sqrt(mean(samples.subarray(index * step, (index + 1) * step).map(sample => sample * sample))))
}

function correlation (a, b) {
  const [x, y] = [a, b].map(values => {
    const middle = mean(values)
    return values.map(value => value - middle)
  })
  const dot = (p, q) => p.reduce((sum, value, index) => sum + value * q[index], 0)
  return dot(x, y) / Math.sqrt(dot(x, x) * dot(y, y)) || 0
}

/** Where `phrase` is heard in `sound`: `{ atMs, likeness }`, where a likeness of 1 is the same sound. */
function findPhrase (sound, phrase, rate) {
  const [whole, sought] = [sound, phrase].map(samples => loudnessCurve(samples, rate))
  let best = { atMs: 0, likeness: 0 }
  for (let at = 0; at + sought.length <= whole.length; at++) {
    const likeness = correlation(whole.slice(at, at + sought.length), sought)
    if (likeness > best.likeness) best = { atMs: at * STEP_MS, likeness }
  }
  return best
}

const CAPTION_AREA = { x: 0, y: 0.5, width: 1, height: 0.24 }
const isYellow = ([red, green, blue]) => red > 225 && green > 195 && blue < 120
const isWhite = ([red, green, blue]) => Math.min(red, green, blue) > 225

const highlightIn = frame => pixelsIn(frame, CAPTION_AREA).filter(isYellow)

/** Which of a line's words is yellow, going by how much white text comes before it. The footage must hold no white. */
function highlightedWord (frame, words) {
  const yellow = highlightIn(frame)
  if (yellow.length === 0) return null
  if (words.length === 1) return words[0]
  const [x, y] = [3, 4].map(axis => mean(yellow.map(pixel => pixel[axis])))
  const halfRow = 0.03
  const white = pixelsIn(frame, CAPTION_AREA).filter(isWhite)
  const seen = white.filter(pixel => pixel[4] < y - halfRow || (pixel[4] < y + halfRow && pixel[3] < x)).length / white.length
  const miss = index => Math.abs(words.slice(0, index).join('').length / (words.join('').length - words[index].length) - seen)
  return words[words.reduce((best, _, index) => miss(index) < miss(best) ? index : best, 0)]
}

/** The name of the one of `references` (frames of the same size) that a part of `frame` is most like. */
function closestPicture (frame, references, rect) {
  const pixels = pixelsIn(frame, rect)
  const distance = reference => mean(pixelsIn(reference, rect).map((pixel, index) =>
    Math.hypot(...[0, 1, 2].map(channel => pixel[channel] - pixels[index][channel]))))
  return Object.entries(references).map(([name, reference]) => [name, distance(reference)]).sort((a, b) => a[1] - b[1])[0][0]
}

module.exports = { closestPicture, findPhrase, highlightIn, highlightedWord }

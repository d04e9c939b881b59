// Times a known text against a voice, with no speech service. docs/sound.md explains the method.
import { LEVEL_MS } from '../reel/levels'
import { clamp, firstPast } from '../reel/numbers'
import { describe, SPEECH_RATE } from './aligner/features'
import { buildGraph } from './aligner/graph'
import { pronounce } from './aligner/pronounce'
import { freeRoute, wholeRoute } from './aligner/routes'
import { scoreFrames } from './aligner/scores'
import { search } from './aligner/search'
import { spreadOver, tidyTimes, wordsOf } from './word-times'

export { SPEECH_RATE }

const SHORTEST_SPEECH_FRAMES = 10
// The opening is aligned once beforehand, to learn the speaker's pace.
const TRIAL_FRAMES = 2000

/** How slowly this speaker talks, against the usual lengths. A few sounds move it only a little. */
function measurePace (steps) {
  const logs = steps.filter(({ state }) => state.word >= 0).map(({ state, start, end }) => Math.log((end - start) * LEVEL_MS / state.usualMs))
  return clamp(Math.exp(logs.reduce((sum, value) => sum + value, 0) / (logs.length + 5)), 0.5, 2)
}

function timeWords (words, steps) {
  const timed = []
  steps.forEach(({ state: { word }, start, end }, at) => {
    if (word < 0) return
    if (steps[at - 1]?.state.word !== word) timed.push({ w: words[word].w, index: words[word].index, startMs: start * LEVEL_MS })
    timed[timed.length - 1].endMs = end * LEVEL_MS
  })
  return timed
}

/** The most words that run forward through the text. Of words that were said twice, it keeps the later reading. */
function keepInOrder (words) {
  // `ends[n]` ends the run of n + 1 words that has used the least of the text.
  const ends = []
  for (const word of words) {
    const length = firstPast(ends, end => end.word.index >= word.index)
    ends[length] = { word, before: ends[length - 1] }
  }
  const kept = []
  for (let end = ends[ends.length - 1]; end; end = end.before) kept.push(end.word)
  return kept.reverse()
}

function findSpoken (samples, words, whole) {
  const features = describe(samples)
  if (features.isHeard.filter(Boolean).length < SHORTEST_SPEECH_FRAMES) return []
  const scores = scoreFrames(features)
  const follow = (pace, frames) => {
    const graph = buildGraph(words, pace)
    return search(graph, scores, { ...features, change: features.change.subarray(0, frames) }, whole ? wholeRoute(graph) : freeRoute(graph, features))
  }
  return keepInOrder(timeWords(words, follow(measurePace(follow(1, TRIAL_FRAMES)))))
}

/** Gives the words that were not found the time between their neighbours. */
function fillIn (texts, found, lengthMs) {
  const words = []
  for (const next of [...found, { index: texts.length, startMs: lengthMs }]) {
    const startMs = words[words.length - 1]?.endMs ?? 0
    for (const word of spreadOver(texts.slice(words.length, next.index), [{ startMs, endMs: next.startMs }])) words.push(word)
    if (next.w) words.push(next)
  }
  return tidyTimes(words, { startMs: 0, endMs: lengthMs }).map((word, index) => ({ ...word, index }))
}

/**
 * `samples` is mono sound at 16 kHz. Gives `[{ w, startMs, endMs, index }]` for the words that were spoken, where `index`
 * is the word's place in `wordsOf(text)`. The take may cover any part of the text, leave some out, and hold other speech.
 * With `whole`, the text is known to be what was said, and every word is returned. With no voice, none is.
 */
export function alignWords (samples, text, { whole = false } = {}) {
  if (!ArrayBuffer.isView(samples) || typeof text !== 'string') throw new TypeError('Aligning needs a Float32Array of samples and a text.')
  const texts = wordsOf(text)
  const sayable = pronounce(texts).map((sounds, index) => ({ w: texts[index], index, sounds })).filter(({ sounds }) => sounds !== '')
  const found = sayable.length > 0 ? findSpoken(samples, sayable, whole) : []
  return whole && found.length > 0 ? fillIn(texts, found, Math.floor(samples.length * 1000 / SPEECH_RATE)) : found
}

/** `[{ w, startMs, endMs }]` for the words of `text` that are spoken in `samples`, a 16 kHz Float32Array. */
export const alignToVoice = (samples, text) => alignWords(samples, text).map(({ index, ...word }) => word)

// Several takes go to the service as one recording. These functions hand what it heard back to the takes,
// and use the voice found in each take to drop what the service made up over silence.
import { splitWords } from './lines'
import { extentOf, shiftWords, spreadOver, tidyTimes, wordsOf } from './word-times'

// Services' word times are a few hundred milliseconds out, so only a longer silence says anything.
const LONG_SILENCE_MS = 300
// A word can be said too softly to count as voice, and be timed early on top of that.
const FAR_FROM_VOICE_MS = 700
const VOICE_PER_WORD_MS = 60
const ENOUGH_VOICE_MS = 180
const SENTENCE_PAUSE_MS = 700

const lengthOf = ({ startMs, endMs }) => endMs - startMs
const distance = (a, b) => Math.max(a.startMs - b.endMs, b.startMs - a.endMs)
const bestOf = (items, score) => items.reduce((best, item) => score(item) > score(best) ? item : best)

const voiceWithin = (span, voice) => voice
  .filter(range => distance(range, span) < 0)
  .map(range => ({ ...range, startMs: Math.max(range.startMs, span.startMs), endMs: Math.min(range.endMs, span.endMs) }))

const isVoiced = (span, wordCount, voice) =>
  voiceWithin(span, voice).reduce((sum, range) => sum + lengthOf(range), 0) >= Math.min(wordCount * VOICE_PER_WORD_MS, ENOUGH_VOICE_MS)

/** `span` without the long silence that it may have at either end of `heard`. */
const trimTo = (span, heard) => ({
  ...span,
  startMs: heard.startMs - span.startMs > LONG_SILENCE_MS ? heard.startMs : span.startMs,
  endMs: span.endMs - heard.endMs > LONG_SILENCE_MS ? heard.endMs : span.endMs
})

// Whisper stretches a word over the silence before it.
function tightenWord (word, voice) {
  const bursts = splitWords(voiceWithin(word, voice), (range, next) => distance(range, next) > LONG_SILENCE_MS).map(extentOf)
  return bursts.length > 0 ? trimTo(word, bestOf(bursts, lengthOf)) : word
}

const endsSentence = (word, next) => /[.!?]["'”’)]*$/.test(word.w) || next.startMs - word.endMs > SENTENCE_PAUSE_MS

function keepSpokenWords (words, voice) {
  const isNear = (span, ranges) => ranges.some(range => distance(range, span) < FAR_FROM_VOICE_MS)
  const sentences = splitWords(words, endsSentence).map(sentence => sentence.filter(word => isNear(word, voice))).filter(({ length }) => length > 0)
  const voiced = new Set(sentences.filter(sentence => isVoiced(extentOf(sentence), sentence.length, voice)))
  // A short word between pauses can miss its sound altogether. That sound is then left over, with no words on it.
  const claimed = [...voiced].map(extentOf)
  const leftOver = voice.filter(range => claimed.every(span => distance(range, span) >= 0))
  return sentences.filter(sentence => voiced.has(sentence) || isNear(extentOf(sentence), leftOver)).flat().map(word => tightenWord(word, voice))
}

// These times are a guess, so a segment is kept or dropped whole.
function splitSegment ({ text, startMs, endMs }, voice) {
  const texts = wordsOf(text)
  const segment = { startMs, endMs }
  if (!isVoiced(segment, texts.length, voice)) return []
  const spans = splitWords(voiceWithin(segment, voice), (range, next) => range.take !== next.take).map(extentOf)
  return spreadOver(texts, spans.length > 1 ? spans : [trimTo(segment, spans[0])])
}

/**
 * `lines` are a transcription of the recording. `takes` say where each lies in it: `[{ id, startMs, endMs, voiced }]`,
 * with `voiced` ranges in the take's own time. Returns `[{ takeId, words }]`, also in each take's own time.
 */
export function placeInTakes (lines, takes) {
  const voice = takes.flatMap(take => shiftWords(take.voiced, take.startMs).map(range => ({ ...range, take })))
  const words = lines.flatMap(line => line.words ? keepSpokenWords(line.words, voice) : splitSegment(line, voice))
  const owners = words.map(word => bestOf(takes, take => Math.min(take.endMs, word.endMs) - Math.max(take.startMs, word.startMs)))

  return takes.map(take => ({
    takeId: take.id,
    words: shiftWords(tidyTimes(words.filter((_, at) => owners[at] === take), take), -take.startMs)
  }))
}

import { matchWords } from './match'
import { romanize } from './romanize'
import { extentOf, textOf, wordsOf } from './word-times'

// What Whisper writes for sounds that are not speech: [BLANK_AUDIO], [Music], ♪.
const SOUND_NOTES = /\[[^\]]*\]|<\|[^|]*\|>|[♪♫\uFFFD]/g

const listOf = value => Array.isArray(value) ? value : []
const isTimed = span => Number.isFinite(span?.start) && Number.isFinite(span.end)
const spanOf = ({ start, end }) => ({ startMs: Math.round(start * 1000), endMs: Math.round(Math.max(start, end) * 1000) })
const rawText = item => String(item?.word ?? item?.text ?? '')
const spokenWords = text => wordsOf(romanize(text.replace(SOUND_NOTES, ' ')))

/** whisper.cpp times pieces of words, and marks the first piece of each word with a leading space. */
function joinPieces (pieces) {
  if (!pieces.some(({ w }) => w.startsWith(' '))) return pieces
  const words = []
  for (const piece of pieces) {
    const word = words[words.length - 1]
    if (!word || piece.w.startsWith(' ')) words.push({ ...piece })
    else Object.assign(word, { w: word.w + piece.w, endMs: /[\p{L}\p{M}\p{N}\uFFFD]/u.test(piece.w) ? piece.endMs : word.endMs })
  }
  return words
}

function timedWords ({ words, segments }) {
  const listed = listOf(words).length > 0 ? words : listOf(segments).flatMap(segment => listOf(segment?.words))
  const pieces = listed.filter(isTimed).map(item => ({ w: rawText(item), ...spanOf(item) }))
  // Zeros throughout are how some servers say that they did not time the words.
  if (pieces.every(({ endMs }) => endMs <= 0)) return []
  return joinPieces(pieces).map(word => ({ ...word, w: spokenWords(word.w).join(' ') })).filter(({ w }) => w)
}

function wholeText ({ text, segments }) {
  const texts = listOf(segments).map(rawText)
  // whisper.cpp ends each segment with a line break, even in the middle of a word.
  if (text === texts.map(part => `${part}\n`).join('') && texts.some(part => part.startsWith(' '))) return texts.join('')
  return typeof text === 'string' && text.trim() ? text : texts.join(' ')
}

/** Whether `body` is a transcription at all, even one of silence. */
export const isTranscription = body => typeof body?.text === 'string' || Array.isArray(body?.segments) || Array.isArray(body?.words)

/**
 * Reads an OpenAI-style transcription as `{ lines: [{ text, startMs, endMs, words? }] }`, with Devanagari romanized.
 * A line has `words` when the service timed them, and null times when the service timed nothing.
 */
export function readTranscription (body) {
  const texts = spokenWords(wholeText(body))
  const heard = timedWords(body)
  if (heard.length > 0) {
    // The text has the punctuation and symbols that the timed words often lack.
    const words = texts.length > 0 ? matchWords(texts, heard) : heard
    return { lines: [{ text: textOf(words), ...extentOf(words), words }] }
  }

  const segments = listOf(body.segments)
  const lines = segments.every(isTimed) && segments.some(({ end }) => end > 0)
    ? segments.map(segment => ({ text: spokenWords(rawText(segment)).join(' '), ...spanOf(segment) }))
    : [{ text: texts.join(' '), startMs: null, endMs: null }]
  return { lines: lines.filter(({ text }) => text) }
}

// A timed word is { w, startMs, endMs }.

const SHORTEST_WORD_MS = 40

// Joiners are not among these, since emoji and Devanagari are built with them.
const INVISIBLE = /[\u00AD\u200B\u200E\u200F\u2060\uFEFF]/g
// The "bold" and "italic" letters of social posts, the ligatures of PDFs, and full-width letters.
const DRESSED_UP = /[\u{1D400}-\u{1D7FF}\uFB00-\uFB06\uFF01-\uFF5E]/gu

/** The words of typed or pasted text. */
export const wordsOf = text =>
  text.normalize('NFC').replace(INVISIBLE, '').replace(DRESSED_UP, letter => letter.normalize('NFKC')).match(/[^\s\p{Cc}]+/gu) ?? []

export const textOf = words => words.map(({ w }) => w).join(' ')

export const extentOf = spans => ({ startMs: spans[0].startMs, endMs: spans[spans.length - 1].endMs })

export const shiftWords = (words, byMs) =>
  words.map(word => ({ ...word, startMs: word.startMs + byMs, endMs: word.endMs + byMs }))

/**
 * Shares `spans` ([{ startMs, endMs }], in order) among `texts` by character length.
 * The time between spans is skipped: a word that would straddle it stays in the span that holds its middle.
 */
export function spreadOver (texts, spans) {
  const lengths = texts.map(text => [...text].length)
  const msPerCharacter = spans.reduce((sum, span) => sum + span.endMs - span.startMs, 0) / lengths.reduce((sum, length) => sum + length, 0)
  let at = 0
  let usedMs = 0
  return texts.map((w, index) => {
    const wordMs = lengths[index] * msPerCharacter
    while (at < spans.length - 1 && spans[at].startMs + usedMs + wordMs / 2 > spans[at].endMs) {
      usedMs -= spans[at].endMs - spans[at].startMs
      at++
    }
    const { startMs, endMs } = spans[at]
    const from = startMs + usedMs
    usedMs += wordMs
    return { w, startMs: Math.round(Math.max(from, startMs)), endMs: Math.round(Math.min(from + wordMs, endMs)) }
  })
}

/**
 * Makes the times ordered, apart, longer than zero and inside `startMs`..`endMs`.
 * Starts are trusted over ends, because the highlight moves on a word's start.
 */
export function tidyTimes (words, { startMs, endMs }) {
  const shortest = Math.min(SHORTEST_WORD_MS, Math.floor((endMs - startMs) / words.length))
  let earliest = startMs
  const starts = words.map((word, index) => {
    const start = Math.min(Math.max(Math.round(word.startMs), earliest), endMs - (words.length - index) * shortest)
    earliest = start + shortest
    return start
  })
  return words.map(({ w, endMs: wanted }, index) => ({
    w,
    startMs: starts[index],
    endMs: Math.min(Math.max(Math.round(wanted), starts[index] + shortest), starts[index + 1] ?? endMs)
  }))
}

import { spreadOver } from './word-times'

// How long a word lasts when it has to be placed before the first or after the last timed one.
const UNTIMED_WORD_MS = 250

const spelling = text => text.toLowerCase().replace(/[^\p{L}\p{M}\p{N}]/gu, '') || text

/** Index pairs of the longest sequence that the two lists share. */
function sharedSequence (left, right) {
  const pairs = []
  let same = 0
  while (same < left.length && left[same] === right[same]) pairs.push([same, same++])

  const lengths = Array.from({ length: left.length - same + 1 }, () => new Uint16Array(right.length + 1))
  for (let l = left.length - 1; l >= same; l--) {
    const row = lengths[l - same]
    const below = lengths[l - same + 1]
    for (let r = right.length - 1; r >= same; r--) {
      row[r] = left[l] === right[r] ? below[r + 1] + 1 : Math.max(below[r], row[r + 1])
    }
  }
  for (let l = same, r = same; l < left.length && r < right.length;) {
    if (left[l] === right[r]) pairs.push([l++, r++])
    else if (lengths[l - same + 1][r] >= lengths[l - same][r + 1]) l++
    else r++
  }
  return pairs
}

const timedAs = (w, { startMs, endMs }) => ({ w, startMs, endMs })

// Words that were spelt differently take the time of what was heard in their place, or else the gap.
function placeUnmatched (texts, heard, before, after) {
  if (texts.length === heard.length) return texts.map((w, at) => timedAs(w, heard[at]))
  if (heard.length > 0) return spreadOver(texts, heard)
  const neededMs = texts.length * UNTIMED_WORD_MS
  const startMs = before?.endMs ?? Math.max(after.startMs - neededMs, 0)
  return spreadOver(texts, [{ startMs, endMs: Math.max(after?.startMs ?? startMs + neededMs, startMs) }])
}

/** Gives each of `texts` its time from `heard`, at least one timed word, which may be spelt and split differently. */
export function matchWords (texts, heard) {
  const anchors = sharedSequence(texts.map(spelling), heard.map(({ w }) => spelling(w)))
  const words = []
  let nextHeard = 0
  for (const [text, match] of [...anchors, [texts.length, heard.length]]) {
    words.push(...placeUnmatched(texts.slice(words.length, text), heard.slice(nextHeard, match), heard[nextHeard - 1], heard[match]))
    if (text < texts.length) words.push(timedAs(texts[text], heard[match]))
    nextHeard = match + 1
  }
  return words
}

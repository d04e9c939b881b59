const MOST_WORDS = 4
const MOST_CHARACTERS = 24
const PAUSE_MS = 350

const ENDS_CLAUSE = /[.,!?;:…—–]["'”’)]*$/
const TITLE = /^(mr|mrs|ms|dr|vs|rs)\.$/i
const isSpoken = ({ w }) => /[\p{L}\p{N}]/u.test(w)

/** Cuts `words` into runs, wherever `isBreak(word, next)`. */
export function splitWords (words, isBreak) {
  const runs = []
  words.forEach((word, at) => {
    if (at === 0 || isBreak(words[at - 1], word)) runs.push([])
    runs[runs.length - 1].push(word)
  })
  return runs
}

// A dash or an emoji stays with the word before it.
const endsPhrase = (word, next) => isSpoken(next) &&
  (next.startMs - word.endMs >= PAUSE_MS || (ENDS_CLAUSE.test(word.w) && !TITLE.test(word.w)))

const charactersIn = words => words.reduce((sum, { w }) => sum + w.length + 1, -1)

/** The fewest lines that hold the phrase, as even in length as they can be. */
function splitPhrase (words) {
  const best = [{ cost: 0 }]
  for (let end = 1; end <= words.length; end++) {
    for (let start = end - 1; start >= Math.max(end - MOST_WORDS, 0); start--) {
      const characters = charactersIn(words.slice(start, end))
      if (characters > MOST_CHARACTERS && start < end - 1) break
      const cost = best[start].cost + (isSpoken(words[start]) ? 1 : 3) * MOST_CHARACTERS ** 2 + characters ** 2 / MOST_WORDS
      if (!best[end] || cost < best[end].cost) best[end] = { cost, start }
    }
  }
  const lines = []
  for (let end = words.length; end > 0; end = best[end].start) lines.push(words.slice(best[end].start, end))
  return lines.reverse()
}

/** Groups timed words into lines of a few words, broken at pauses and punctuation. */
export const groupIntoLines = words => splitWords(words, endsPhrase).flatMap(splitPhrase)

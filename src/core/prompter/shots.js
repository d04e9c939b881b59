/**
 * A script is one string, and a place in it is an index into that string (`at`). Shots, words and
 * lines all carry theirs, so a place outlives a change of font size or of the cues around it.
 */

// With the unseen characters that pasting brings: controls, direction marks, and the stand-in for a picture.
const BLANK = '\\s\\x00-\\x1f\\u200b\\u200e\\u200f\\u2060\\ufffc'
const WORD = new RegExp(`[^${BLANK}]+`, 'g')
// Notes apps and chat assistants wrap a cue in list marks, emphasis or escapes.
const CUE = new RegExp(`^[${BLANK}*_#>•\\\\-]*[[［][${BLANK}]*(selfie|back|dual)[${BLANK}]*\\\\?[\\]］][*_:]*`, 'i')

function wordsOf (line, at) {
  return [...line.matchAll(WORD)].map((match, index, all) => ({ text: match[0], at: at + match.index, endsParagraph: index === all.length - 1 }))
}

/**
 * Splits a script at its cues. There is always one shot at least.
 * A shot is `{ cue, from, home, words }`: its mode (null before the first cue), where its cue
 * begins, the place of its start, and its `{ text, at, endsParagraph }` words.
 */
export function readShots (text) {
  const shots = [{ cue: null, from: 0, home: 0, words: [] }]
  let from = 0
  for (const line of text.split('\n')) {
    const [cueText = '', mode] = line.match(CUE) ?? []
    const home = from + cueText.length
    if (mode) shots.push({ cue: mode.toLowerCase(), from, home, words: [] })
    shots[shots.length - 1].words.push(...wordsOf(line.slice(cueText.length), home))
    from += line.length + 1
  }
  return shots.length > 1 && shots[0].words.length === 0 ? shots.slice(1) : shots
}

export const hasCues = shots => shots.some(shot => shot.cue)

export const shotIndexAt = (shots, at) => Math.max(0, shots.filter(shot => shot.from <= at).length - 1)

export const spokenText = words => words.map(word => word.text + (word.endsParagraph ? '\n' : ' ')).join('').trim()

/** Puts a cue on a line of its own at the caret, or after the word that the caret is in. */
export function insertCue (text, caret, mode) {
  const insideWord = /\S$/.test(text.slice(0, caret))
  const split = caret + (insideWord ? text.slice(caret).match(/^\S*/)[0].length : 0)
  const before = text.slice(0, split).replace(/ +$/, '')
  const head = `${before}${before === '' || before.endsWith('\n') ? '' : '\n'}[${mode}]\n`
  return { text: head + text.slice(split).replace(/^ *\n?/, ''), caret: head.length }
}

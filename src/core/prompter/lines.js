/**
 * The teleprompter breaks its own lines, in points on a frame 360 wide, as captions do. So the
 * rules know which lines are in view without measuring a screen, and the view draws only those.
 */
export const STRIP = { frameWidth: 360, textWidth: 320, lineSpacing: 1.2 }
export const FONT_SIZE = { min: 24, max: 64 }

const SMALLEST_SHRINK = 0.6
// A letter with its marks, or an emoji with whatever is joined to it.
const CLUSTER = /\p{Regional_Indicator}{2}|.(?:\u094d\p{L}|\u200d.|[\p{M}\p{Emoji_Modifier}])*/gu
// Advances in ems, a little over those of the platforms' bold faces.
const ADVANCES = [
  [/[iljI.,:;'‘’!|]/, 0.3],
  [/[ftr()-]/, 0.42],
  [/[mwMW@%—…]/, 0.94],
  [/[A-Z]/, 0.72],
  [/[\u0900-\u097f]/, 0.56],
  [/[\u0020-\u052f“”]/, 0.6],
  [/\u200c|\u200d|\ufe0f/, 0]
]
const SPACE = 0.3
const WIDE = 1.25

const advanceOf = character => ADVANCES.find(([pattern]) => pattern.test(character))?.[1] ?? WIDE
const widthOf = text => [...text].reduce((ems, character) => ems + advanceOf(character), 0)

/** A word that no shrinking would fit, such as a link, goes on in the next line. */
function breakWord (word, ems) {
  if (widthOf(word.text) * SMALLEST_SHRINK <= ems) return [word]
  const pieces = []
  for (const { 0: cluster, index } of word.text.matchAll(CLUSTER)) {
    const last = pieces[pieces.length - 1]
    if (last && widthOf(last.text + cluster) <= ems) last.text += cluster
    else pieces.push({ text: cluster, at: word.at + index })
  }
  pieces[pieces.length - 1].endsParagraph = word.endsParagraph
  return pieces
}

/** Lines of `{ text, at, words, shrink }`. `shrink` is below 1 for a word wider than the strip. */
export function breakLines (words, fontSize) {
  const ems = STRIP.textWidth / fontSize
  const lines = []
  let open = null
  for (const word of words.flatMap(word => breakWord(word, ems))) {
    const width = widthOf(word.text)
    if (open && open.width + SPACE + width <= ems) {
      open.width += SPACE + width
      open.words.push(word)
    } else {
      open = { width, words: [word] }
      lines.push(open)
    }
    if (word.endsParagraph) open = null
  }
  return lines.map(({ width, words }) => ({ text: words.map(word => word.text).join(' '), at: words[0].at, words, shrink: Math.min(1, ems / width) }))
}

export const rowsInView = fontSize => fontSize <= 30 ? 4 : 3

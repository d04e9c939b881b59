import { guessEnglish, readInitials } from './hinglish/english'
import { findKnown } from './hinglish/known-words'
import { spell } from './hinglish/spell'

// Letters and signs, with the invisible joiners and breaks that may sit among them. Not digits or punctuation.
const WORD = /[\u0900-\u0963\u0971-\u097F](?:[\u0900-\u0963\u0971-\u097F]|\p{Cf})*/gu
const DIGIT = /[०-९]/g
const FULL_STOP = /[।॥॰]/g
// Past this it is no word of either language, and searching it for one would be slow.
const LONGEST_WORD = 30

function romanizeWord (written) {
  const word = written.replace(/\p{Cf}/gu, '').normalize('NFC')
  if (word.length > LONGEST_WORD) return spell(word)
  return findKnown(word) ?? readInitials(word) ?? guessEnglish(word) ?? spell(word)
}

/**
 * Writes Devanagari as Hinglish is typed, with English words in their English spelling.
 * Everything else is left as it is, so mixed text keeps its spaces, punctuation and emoji.
 */
export const romanize = text => text
  .replace(WORD, romanizeWord)
  .replace(DIGIT, digit => digit.charCodeAt(0) - '०'.charCodeAt(0))
  .replace(FULL_STOP, '.')

// Looks words up in the lists. Matching is by spelling, never by sound: by sound, बेटी would be "betty".
import { COMMON_ENGLISH } from './common-english'
import { CREATOR_WORDS } from './creator-words'
import { EVERYDAY_WORDS } from './everyday-words'
import { readPairs } from './pairs'

/** Removes the differences that writers do not agree on: the nukta of a borrowed sound, and how a nasal is written. */
const fold = word => word.replace(/([^डढ])़/g, '$1').replace(/ँ|[नण]्(?=[क-घच-झट-ढत-धफसश])|म्(?=[पफब])/g, 'ं')

const PLAIN_VOWELS = readPairs('ी:ि ई:इ ू:ु ॉ:ा ऑ:आ ै:े ऐ:ए')

/** Longer borrowed words also vary in their vowels, and are too long to be mistaken for Hindi. */
function foldVowels (word) {
  const loose = word.length < 5 ? word : word.replace(/ी|ई|ू|ॉ|ऑ/g, vowel => PLAIN_VOWELS[vowel])
  return word.length < 7 ? loose : loose.replace(/[ैऐ]/g, vowel => PLAIN_VOWELS[vowel]).replace(/ा[यइ]/g, 'ाइ')
}

const index = (text, toKey) => new Map(Object.entries(readPairs(text)).map(([word, spelling]) => [toKey(word), spelling]))

const englishKey = word => foldVowels(fold(word))

const HINDI = index(EVERYDAY_WORDS, fold)
const ENGLISH = index(COMMON_ENGLISH + CREATOR_WORDS, englishKey)

const plural = word => /(s|x|ch|sh)$/.test(word) ? `${word}es` : word.replace(/([^aeiou])y$/, '$1ie') + 's'
const join = ending => word => word.replace(/e$/, '') + ending

// What can follow an English word, and how that is written.
const ENDINGS = [
  [/[्े]?[सज]$/, plural],
  [/िंग$/, join('ing')],
  [/िंग्[सज]$/, join('ings')],
  [/(ेड|्ड)$/, join('ed')],
  [/र्स$/, join('ers')],
  [/र$/, join('er')],
  [/्?ली$/, word => `${word}ly`],
  [/मेंट$/, word => `${word}ment`],
  [/ों$/, word => `${word}on`]
]

// A shorter stem with an ending is too often a Hindi word by chance.
const SHORTEST_STEM = 3

function findInflected (word) {
  for (const [ending, inflect] of ENDINGS) {
    const stem = word.replace(ending, '')
    const english = stem !== word && stem.length >= SHORTEST_STEM && ENGLISH.get(englishKey(stem))
    if (english) return inflect(english)
  }
}

const PREFIXES = new Map(Object.entries(readPairs('री,रि:re अन:un प्री:pre डिस:dis नॉन:non')))

/** A listed word after another or after a prefix, such as फेसवॉश and रीस्टार्ट. */
function findCompound (word) {
  for (let at = 2; at <= word.length - SHORTEST_STEM; at++) {
    const head = word.slice(0, at)
    const first = (word.length - at > SHORTEST_STEM && PREFIXES.get(head)) || (at >= SHORTEST_STEM && ENGLISH.get(englishKey(head)))
    const second = first && (ENGLISH.get(englishKey(word.slice(at))) ?? findInflected(word.slice(at)))
    if (second) return first + second
  }
}

export function findKnown (written) {
  const word = fold(written)
  return HINDI.get(word) ?? ENGLISH.get(englishKey(word)) ?? findInflected(word) ?? findCompound(word)
}

const ENGLISH_SPELLINGS = new Set(ENGLISH.values())

/** Whether a word in Latin letters is one of the listed English words, or its plural. */
export const isEnglish = word => ENGLISH_SPELLINGS.has(word) || ENGLISH_SPELLINGS.has(word.replace(/s$/, ''))

// English that is not in the word lists, where the Devanagari itself shows that it is English.
import { readPairs } from './pairs'
import { spell } from './spell'

const LETTERS = readPairs(`
  ए:a बी:b सी:c डी:d ई:e एफ:f जी:g एच:h आई:i जे:j के:k एल:l एम:m एन:n ओ:o पी:p क्यू:q आर:r एस:s टी:t यू:u वी:v
  डब्ल्यू:w डब्लू:w एक्स:x वाई:y जेड:z
`)
const LETTER = new RegExp(Object.keys(LETTERS).sort((a, b) => b.length - a.length).join('|'), 'g')
// A pair such as पीके or जीजी is more likely Hindi, unless it has a letter name that no Hindi word has.
const NEVER_HINDI = /एफ|एच|एल|एम|एन|एस|क्यू|एक्स|डब्ल|जेड|.आर|.आई|यू|[ीे]ए.|[^जप]ीए$|^[^ज]ी[डवसबप]ी$/

/** Initials that were spelled out, such as एसबीआई for SBI. */
export function readInitials (word) {
  const plain = word.replace(/़/g, '')
  const names = plain.match(LETTER) ?? []
  const isInitials = names.join('') === plain && names.length >= (NEVER_HINDI.test(plain) ? 2 : 3)
  return isInitials ? names.map(name => LETTERS[name]).join('').toUpperCase() : undefined
}

// Sounds, clusters and endings that Hindi has only in borrowed words.
const LOOKS_ENGLISH = new RegExp([
  '[ॉऑ]', 'स्ट', '(?<!ष्)[टड]्[रस]', '[कप]्ट', '^[कफबप]्ल', '^फ्र', '[लर]्ड', '[कपलनरमगफ]्स$', '[ेैिए]क्स', 'क्शन',
  '..िंग$', '.ेशन$', 'मेंट$', '..िटी$', 'िज़?्म$', '.टिव$', '[ाआ]इ[टडजसमकवपफ]', 'ाइ[लन]$'
].join('|'))

// In order: each works on the result of those before it.
const RESPELLINGS = [
  [/chh/g, 'ch'],
  [/eshan(?=s?$|al)/, 'ation'], [/kshan(?=s?$|al)/, 'ction'], [/shan(?=s?$|al)/, 'tion'], [/shal$/, 'tial'],
  [/i[jz]m$/, 'ism'], [/loji$/, 'logy'], [/grafi$/, 'graphy'], [/tiv$/, 'tive'], [/ti?kal$/, 'tical'], [/([ae])bal$/, 'able'],
  [/iyam$/, 'ium'], [/iyan$/, 'ian'], [/iya$/, 'ia'], [/iyal$/, 'ial'], [/char$/, 'ture'], [/ens$/, 'ence'], [/nes$/, 'ness'], [/les$/, 'less'],
  [/([^aeiou])ar(s?)$/, '$1er$2'], [/([^aeiou])i$/, '$1y'], [/ij$/, 'ies'], [/^kan(?=[^aeiou])/, 'con'], [/^kam(?=[pb])/, 'com'], [/aun/g, 'oun'], [/aut/g, 'out'],
  [/^eksa?(?=[ptk])|^eks/, 'ex'], [/ks(?=.)/g, 'x'], [/kv|kw/g, 'qu'], [/([^aeiou])yu/g, '$1u'],
  [/k(?=[aoulrt])/g, 'c'], [/(..[^aeiou])ik(s?)$/, '$1ic$2'], [/([aeiou])k(?=s?$|ing$|er$)/, '$1ck'], [/([vj])$/, '$1e'], [/je$/, 'ge']
]

/** A best guess at the English spelling, or undefined if the word looks like Hindi. */
export function guessEnglish (word) {
  if (!LOOKS_ENGLISH.test(word)) return undefined
  // English "a" as in cat is written ै, and "i" as in time is written ाइ and often followed by a silent e.
  const marked = word.replace(/ै/g, 'ा').replace(/^ऐ/, 'अ')
  const sounds = spell(marked).replace(/aa/g, 'a').replace(/ai([^aeiou])(s?)$/, 'i$1e$2').replace(/ai(?=[^aeiou])/g, 'i')
  return RESPELLINGS.reduce((text, [pattern, replacement]) => text.replace(pattern, replacement), sounds)
}

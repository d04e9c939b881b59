// Reads a Devanagari word as units of `{ consonant, vowel, nasal }`, and decides which unwritten vowels are said.
// Vowels are 'a' (the inherent one), 'A', 'i', 'I', 'u', 'U', 'R', 'e', 'E' (ai), 'o', 'O' (au), or '' for none.

const table = (letters, sounds) => Object.fromEntries([...letters].map((letter, index) => [letter, sounds.split(' ')[index]]))

const VOWELS = table('अआइईउऊऋॠऌएऎऍॲऐओऒऑऔ', 'a A i I u U R R R e e e E E o o o O')
const VOWEL_SIGNS = { ...table('ािीुूृॄेॆॅैोॊॉौ', 'A i I u U R R e e e E o o o O'), '्': '' }
const NASAL_SIGNS = 'ऀँं'
const NUKTA = '़'
const CONSONANT = /[क-ह]/

export function readUnits (word) {
  const units = []
  for (const letter of word) {
    const last = units[units.length - 1]
    if (CONSONANT.test(letter)) units.push({ consonant: letter, vowel: 'a' })
    else if (letter in VOWELS) units.push({ consonant: '', vowel: VOWELS[letter] })
    else if (letter in VOWEL_SIGNS && last) last.vowel = VOWEL_SIGNS[letter]
    else if (NASAL_SIGNS.includes(letter) && last) last.nasal = true
    else if (letter === NUKTA && last) last.consonant += NUKTA
    else if (letter === 'ः' && last) units.push({ consonant: 'ह', vowel: '' })
  }
  return units
}

const isInherent = unit => unit.consonant !== '' && unit.vowel === 'a' && !unit.nasal

// Sanskrit words keep a final vowel after a cluster that can't be said without it: satya, mitra, tatva.
const needsFinalVowel = (before, last) =>
  (before.vowel === '' && 'यरव'.includes(last.consonant) && before.consonant + last.consonant !== 'रव') ||
  (before.vowel === 'I' && last.consonant === 'य') || (before.vowel === 'i' && last.consonant === 'य') ||
  last.consonant === 'ञ'

/** Schwa deletion: the inherent vowel is silent at the end, and, from right to left, between two open syllables. */
export function dropSilentVowels (units) {
  const last = units.length - 1
  if (last > 0 && isInherent(units[last]) && !needsFinalVowel(units[last - 1], units[last])) units[last].vowel = ''
  for (let at = last - 1; at > 0; at--) {
    const [before, unit, after] = units.slice(at - 1, at + 2)
    const closesSyllable = before.vowel === '' || (before.nasal && before.vowel === 'a' && !/[गक]/.test(unit.consonant))
    const startsSyllable = after.consonant !== '' && after.vowel !== '' && after.consonant !== 'य'
    if (isInherent(unit) && !closesSyllable && startsSyllable) unit.vowel = ''
  }
  return units
}

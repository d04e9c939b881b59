// Spells a Hindi word the way it is commonly typed: no diacritics, and long vowels doubled only where readers expect it.
import { readPairs } from './pairs'
import { dropSilentVowels, readUnits } from './syllables'

const CONSONANTS = readPairs(`
  क:k ख:kh ग:g घ:gh ङ:n च:ch छ:chh ज:j झ:jh ञ:n ट:t ठ:th ड:d ढ:dh ण:n त:t थ:th द:d ध:dh न:n ऩ:n प:p फ:f ब:b भ:bh म:m
  य:y र:r ऱ:r ल:l ळ:l ऴ:l व:v श:sh ष:sh स:s ह:h ज़:z
`)

const VOWELS = { a: 'a', A: 'a', i: 'i', I: 'i', u: 'u', U: 'u', R: 'ri', e: 'e', E: 'ai', o: 'o', O: 'au', '': '' }
const DOUBLED = { A: 'aa', I: 'ee', U: 'oo' }

// Endings that are words of their own, and so do not change which vowels are said before them.
const ENDING = /^(.{3,}?)(पुर|पुरा|पुरी|नगर|गढ़|गंज|नाथ|दास|देव|लाल|पाल|राज|वाद|वादी|दार|दारी|कार|कारी|शील|पूर्ण|पूर्वक|जनक|वाला|वाले|वाली|वालों|कर|करण|चरण|वचन)$/

function spellConsonant ({ consonant, vowel }, before, after) {
  const inCluster = before?.vowel === ''
  if (consonant === 'ज' && vowel === '' && after?.consonant === 'ञ') return 'g'
  if (consonant === 'ञ' && before?.consonant === 'ज') return 'y'
  if (consonant === 'छ' && inCluster && before.consonant === 'च') return 'h'
  if (consonant === 'फ' && !before && 'aUuO'.includes(vowel) && vowel !== '' && after?.consonant === 'ल') return 'ph'
  if (consonant === 'व' && vowel !== '') {
    if (inCluster && /[सशदखज]/.test(before.consonant)) return 'w'
    if (before && vowel === 'A') return 'w'
  }
  return CONSONANTS[consonant] ?? CONSONANTS[consonant[0]] ?? ''
}

function spellVowel ({ consonant, vowel, nasal }, before, after, syllables) {
  if (consonant === '' && !before && vowel === 'A') return 'aa'
  // A glide joins two vowels: aaye, liye, but hue.
  if (consonant === '' && vowel === 'e' && before && 'aAiI'.includes(before.vowel) && !before.nasal) return 'ye'
  const isClosed = after?.vowel === '' || (nasal && !after && vowel === 'A')
  return (syllables === 1 && isClosed && DOUBLED[vowel]) || VOWELS[vowel]
}

const spellNasal = after => /^[पबभ]/.test(after?.consonant ?? '') ? 'm' : /^[मन]/.test(after?.consonant ?? '') ? '' : 'n'

export function spell (word) {
  const parts = ENDING.exec(word)?.slice(1) ?? [word]
  const isCompound = parts.length > 1 && !parts[0].endsWith('्') && readUnits(parts[0]).length > 1
  const units = (isCompound ? parts : [word]).flatMap(part => dropSilentVowels(readUnits(part)))
  const syllables = units.filter(({ vowel }) => vowel !== '').length
  return units.map((unit, at) => {
    const [before, after] = [units[at - 1], units[at + 1]]
    return spellConsonant(unit, before, after) + spellVowel(unit, before, after, syllables) + (unit.nasal ? spellNasal(after) : '')
  }).join('')
}

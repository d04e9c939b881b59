import fc from 'fast-check'

import { COMMON_ENGLISH } from './hinglish/common-english'
import { CREATOR_WORDS } from './hinglish/creator-words'
import { EVERYDAY_WORDS } from './hinglish/everyday-words'
import { readPairs } from './hinglish/pairs'
import { romanize } from './romanize'

test.each([
  ['as creators type it', 'आज मैं आपको वीडियो एडिटिंग सिखाऊंगा', 'aaj main aapko video editing sikhaunga'],
  ['without silent vowels', 'करना समझना समझा लड़कियां अक्सर', 'karna samajhna samjha ladkiyan aksar'],
  ['with the final vowel that a cluster needs', 'सत्य मित्र राष्ट्रीय दोस्त', 'satya mitra rashtriya dost'],
  ['with long vowels doubled in short words', 'बात तीन दूध बताना', 'baat teen doodh batana'],
  ['with a nasal that suits the next sound', 'लंबा रंग आंख', 'lamba rang aankh'],
  ['English words with their endings', 'सब्सक्राइबर्स स्टोरीज़ क्लासेस शेयरिंग रीस्टार्ट फेसवॉश', 'subscribers stories classes sharing restart facewash'],
  ['English that is in no list', 'ट्रांसफॉर्मेशन स्पाइक', 'transformation spike'],
  ['initials', 'यूपीआई ओटीपी पीडीएफ', 'UPI OTP PDF'],
  ['Hindi that sounds like English as Hindi', 'बेटी बस पीके उल्टा नक्शा रिहाई', 'beti bas pike ulta naksha rihai'],
  ['digits and full stops', '२०२५ में।', '2025 mein.'],
  ['only the Devanagari of a mixed text', '“Reels” बनाओ!\r\n#viral 👩‍💻 <b>', '“Reels” banao!\r\n#viral 👩‍💻 <b>']
])('writes %s', (_, text, expected) => {
  expect(romanize(text)).toBe(expected)
})

test.each([
  ['a nukta or none', ['ज़रूर', 'जरूर', '\u095Bरूर']],
  ['any form of a nasal', ['ज़िंदगी', 'ज़िन्दगी', 'जिँदगी']],
  ['invisible joiners', ['सब्सक्राइब', 'सब्\u200Dसक्\u200Cराइब', 'सब्स\u00ADक्राइब\uFEFF']],
  ['long or short vowels in a borrowed word', ['इंस्टाग्राम', 'ईन्स्टाग्राम']]
])('spells a word the same with %s', (_, ways) => {
  expect(new Set(ways.map(romanize)).size).toBe(1)
})

test('no listed word is hidden by another', () => {
  const listed = readPairs(COMMON_ENGLISH + CREATOR_WORDS + EVERYDAY_WORDS)
  expect(Object.entries(listed).filter(([word, spelling]) => romanize(word) !== spelling)).toEqual([])
})

test('leaves nothing but ASCII of any run of Devanagari, however malformed', () => {
  const unit = fc.integer({ min: 0x900, max: 0x97F }).map(code => String.fromCharCode(code))
  fc.assert(fc.property(fc.string({ unit, maxLength: 40 }), text => {
    expect(romanize(text)).toMatch(/^[A-Za-z0-9.]*$/)
    expect(romanize(text)).not.toMatch(/undefined|function/)
  }), { seed: 1, numRuns: 500 })
})

import { pronounce } from './pronounce'

const say = text => pronounce(text.split(' '))

test('knows silent and doubled letters in English', () => {
  expect(say('make knight missed nation')).toEqual(['neit', 'nait', 'nIst', 'neiS@n'])
})

test('says the last e of a Hindi word, but not of an English word in a Hindi sentence', () => {
  expect(say('aap kaise like karte hain').slice(1, 4)).toEqual(['tese', 'lait', 't@rte'])
})

test('says Devanagari as it says Hinglish', () => {
  expect(say('आप कैसे लाइक करते हैं')).toEqual(say('aap kaise like karte hain'))
})

test.each([
  ['25%', 'twenty five percent'],
  ['₹1,500', 'one thousand five hundred rupees'],
  ['2024', 'twenty twenty four'],
  ['3.5', 'three point five']
])('says %s as its words', (written, said) => {
  expect(say(written).join('')).toBe(say(said).join(''))
})

test('has no sounds for what is not said', () => {
  expect(say('🔥 — … 你好')).toEqual(['', '', '', ''])
})

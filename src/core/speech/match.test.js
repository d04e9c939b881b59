import fc from 'fast-check'

import { matchWords } from './match'

const heard = text => text.split(' ').map((w, at) => ({ w, startMs: 1000 + at * 300, endMs: 1300 + at * 300 }))
const starts = (text, timed) => matchWords(text.split(' '), timed).map(({ w, startMs }) => `${w}@${startMs}`).join(' ')

test.each([
  ['punctuation and case', 'Yes, 99% of us.', 'yes 99 of us', 'Yes,@1000 99%@1300 of@1600 us.@1900'],
  ['one word heard as two', 'a well-known trick', 'a well known trick', 'a@1000 well-known@1300 trick@1900'],
  ['two words heard as one', 'on You Tub now', 'on YouTube now', 'on@1000 You@1300 Tub@1450 now@1600'],
  ['another spelling', 'main zyada bolta hoon', 'mein jyada bolta hu', 'main@1000 zyada@1300 bolta@1600 hoon@1900'],
  ['a filler that the text lacks', 'so we begin', 'so um we begin', 'so@1000 we@1600 begin@1900'],
  ['words before and after all that was heard', 'oh we begin now', 'we begin', 'oh@750 we@1000 begin@1300 now@1600'],
  ['a repeated word', 'no no no way', 'no no no way', 'no@1000 no@1300 no@1600 way@1900']
])('%s', (name, text, timed, expected) => {
  expect(starts(text, heard(timed))).toBe(expected)
})

test('every word of the text comes back once, in order, whatever was heard', () => {
  const sentence = fc.array(fc.constantFrom('a', 'the', 'reel', 'Reel,', '—', '🔥', 'ninety'), { minLength: 1, maxLength: 25 })
  fc.assert(fc.property(sentence, sentence, (texts, other) => {
    const words = matchWords(texts, heard(other.join(' ')))
    expect(words.map(({ w }) => w)).toEqual(texts)
    expect(words.every((word, at) => word.endMs >= word.startMs && word.startMs >= (words[at - 1]?.startMs ?? 0))).toBe(true)
  }), { seed: 4 })
})

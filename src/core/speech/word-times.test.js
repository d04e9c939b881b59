import fc from 'fast-check'

import { spreadOver, tidyTimes, wordsOf } from './word-times'

test('pasted text has the same words as clean text', () => {
  expect(wordsOf('\uFEFF one\u00A0two\r\n\tth\u200Bree\u0000 cafe\u0301 ')).toEqual(['one', 'two', 'three', 'café'])
  expect(wordsOf('𝐁𝐨𝐥𝐝 ﬁve ｗｉｄｅ ½™')).toEqual(['Bold', 'five', 'wide', '½™'])
  expect(wordsOf('👨‍👩‍👧 <b>"hi"</b>')).toEqual(['👨‍👩‍👧', '<b>"hi"</b>'])
})

test('time is shared by character length', () => {
  expect(spreadOver(['a', 'four', 'fives'], [{ startMs: 1000, endMs: 2000 }])).toEqual([
    { w: 'a', startMs: 1000, endMs: 1100 }, { w: 'four', startMs: 1100, endMs: 1500 }, { w: 'fives', startMs: 1500, endMs: 2000 }
  ])
})

test('no word lies in the gap between spans', () => {
  expect(spreadOver(['one', 'two', 'six'], [{ startMs: 0, endMs: 500 }, { startMs: 2000, endMs: 2400 }])).toEqual([
    { w: 'one', startMs: 0, endMs: 300 }, { w: 'two', startMs: 300, endMs: 500 }, { w: 'six', startMs: 2100, endMs: 2400 }
  ])
})

test('an overlap is taken from the end of the earlier word', () => {
  const words = [{ w: 'a', startMs: 100, endMs: 940 }, { w: 'b', startMs: 500, endMs: 1000 }]
  expect(tidyTimes(words, { startMs: 0, endMs: 2000 })).toEqual([{ w: 'a', startMs: 100, endMs: 500 }, words[1]])
})

test('any times come out ordered, apart, longer than zero and inside the take', () => {
  const time = fc.integer({ min: -500, max: 4000 })
  fc.assert(fc.property(fc.array(fc.record({ w: fc.string(), startMs: time, endMs: time }), { maxLength: 120, size: 'max' }), words => {
    const tidy = tidyTimes(words, { startMs: 0, endMs: 3000 })
    expect(tidy.map(({ w }) => w)).toEqual(words.map(({ w }) => w))
    expect(tidy.every(({ startMs, endMs }, at) => startMs >= (tidy[at - 1]?.endMs ?? 0) && endMs > startMs && endMs <= 3000)).toBe(true)
  }), { seed: 4 })
})

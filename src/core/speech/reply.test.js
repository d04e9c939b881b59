import { readFileSync } from 'node:fs'

import { hasSharedData, sharedData } from '../../../test/support/shared-data'
import { isTranscription, readTranscription } from './reply'
import { wordsOf } from './word-times'
import { hasOtherScript } from './writing-system'

const timed = (key, pieces) => pieces.map(([text, start, end]) => ({ [key]: text, start, end }))
const wordsIn = body => readTranscription(body).lines.flatMap(line => line.words).map(({ w, startMs, endMs }) => [w, startMs, endMs])

test('the text gives the spelling and the timed words give the times', () => {
  expect(wordsIn({ text: ' Nearly 99%, really.', words: timed('word', [['Nearly', 0, 0.4], ['99', 0.4, 1], ['really', 1.2, 1.5]]) }))
    .toEqual([['Nearly', 0, 400], ['99%,', 400, 1000], ['really.', 1200, 1500]])
})

test("whisper.cpp's pieces are joined, also across a segment that ends inside a word", () => {
  const segments = [
    { text: ' Fellow Amer', start: 0, end: 1, words: timed('word', [[' Fellow', 0, 0.5], [' Amer', 0.5, 1]]) },
    { text: 'icans, ask', start: 1, end: 3, words: timed('word', [['icans', 1, 1.4], [',', 1.4, 2.5], [' ask', 2.5, 3]]) }
  ]
  expect(wordsIn({ text: ' Fellow Amer\nicans, ask\n', segments })).toEqual([['Fellow', 0, 500], ['Americans,', 500, 1400], ['ask', 2500, 3000]])
})

test.each([
  ['at the top', words => ({ words })],
  ['inside segments', words => ({ words: null, segments: [{ text: 'Hi there', start: 0, end: 1, words }] })]
])('words keyed `text` are read %s', (where, wrap) => {
  expect(wordsIn({ text: 'Hi there', ...wrap(timed('text', [['Hi', 0, 0.2], ['there', 0.2, 1]])) })).toEqual([['Hi', 0, 200], ['there', 200, 1000]])
})

test('Devanagari is romanized and keeps its times', () => {
  expect(wordsIn({ text: 'आज video एडिटिंग।', words: timed('word', [['आज', 0, 0.3], ['video', 0.3, 0.8], ['एडिटिंग', 0.9, 1.5]]) }))
    .toEqual([['aaj', 0, 300], ['video', 300, 800], ['editing.', 900, 1500]])
})

test('notes about sounds are not captions', () => {
  expect(readTranscription({ text: ' [BLANK_AUDIO]\n', segments: [{ text: ' [BLANK_AUDIO]', start: 0, end: 9 }] }).lines).toEqual([])
})

test('times that are all zero, or are not numbers, count as none', () => {
  const untimed = { lines: [{ text: 'Hi there', startMs: null, endMs: null }] }
  expect(readTranscription({ text: 'Hi there', words: timed('word', [['Hi', 0, 0], ['there', 0, 0]]) })).toEqual(untimed)
  expect(readTranscription({ text: 'Hi there', words: [null, 7], segments: [{ text: 'Hi there', start: null }] })).toEqual(untimed)
})

test('other JSON is not a transcription', () => {
  expect([{ ok: true }, [], { text: null }, { text: '' }].map(isTranscription)).toEqual([false, false, false, true])
})

test('only letters of another script count as one', () => {
  expect(['Türkiye’nin 99% ₹5 🔥 ℹ️ naïve Việt 2π', 'Καλημέρα', 'آج', 'ਅੱਜ', 'Привет', '今日', 'आज'].map(hasOtherScript)).toEqual([false, true, true, true, true, true, true])
})

const describeRecorded = hasSharedData ? describe : describe.skip

describeRecorded('recorded replies', () => {
  const read = name => JSON.parse(readFileSync(sharedData('replies', `${name}.json`), 'utf8'))

  test.each([
    ['groq-words-segments-null', 1, { startMs: 40, words: expect.arrayContaining([{ w: "Türkiye'nin", startMs: 4860, endMs: 5180 }]) }],
    ['openai-whisper1-words-trimmed', 1, { startMs: 0, words: expect.arrayContaining([{ w: 'robotic', startMs: 1500, endMs: 2020 }]) }],
    ['mistral-segments', 4, { startMs: 100, endMs: 8200 }],
    ['mistral-one-segment', 1, { startMs: 100, endMs: 3600 }],
    ['mistral-segments-empty', 1, { startMs: null }],
    ['openai-json-text-only', 1, { startMs: null }]
  ])('%s keeps all of its text', (name, count, first) => {
    const { lines } = readTranscription(read(name))
    expect(lines).toHaveLength(count)
    expect(lines[0]).toMatchObject(first)
    expect(lines.flatMap(({ text }) => wordsOf(text))).toEqual(wordsOf(read(name).text))
  })
})

import { readSound } from '../../../test/support/media'
import { speech } from '../../../test/support/sample-speech'
import { hasSharedData } from '../../../test/support/shared-data'
import { addNoise, joinSamples, makeNoise, RATE, readVoice, sliceMs } from '../../../test/support/voices'
import { percentile } from '../reel/levels'
import { alignToVoice, alignWords } from './align'
import { textOf } from './word-times'

const samples = addNoise(readSound(speech.file, RATE), 25)
const [first, second] = speech.sentences
const BETWEEN_MS = 2500
const UNSAID = 'Nobody thought it was a good idea, and honestly I was scared too. '

const times = words => words.map(({ startMs, endMs }) => [startMs, endMs])

test('puts each sentence on its voice, with the words in order', () => {
  const words = alignToVoice(samples, speech.text)
  expect(textOf(words)).toBe(speech.text)
  const edges = [words[0].startMs, words[4].endMs, words[5].startMs, words[words.length - 1].endMs]
  edges.forEach((ms, at) => expect(Math.abs(ms - 1000 * [first.start, first.end, second.start, second.end][at])).toBeLessThan(120))
  expect(times(words).flat()).toEqual(times(words).flat().sort((a, b) => a - b))
})

test.each([
  ['the start of its text', sliceMs(samples, 0, BETWEEN_MS), speech.text, first.text],
  ['the end of its text', sliceMs(samples, BETWEEN_MS), speech.text, second.text],
  ['the middle of its text', sliceMs(samples, BETWEEN_MS), `${UNSAID}${speech.text} ${UNSAID}`, second.text],
  ['its text but for a sentence', samples, `${first.text} ${UNSAID}${second.text}`, speech.text],
  ['a sentence twice', joinSamples([sliceMs(samples, 0, BETWEEN_MS), samples]), speech.text, speech.text]
])('gives only the spoken words of a take that has %s', (_, take, text, spoken) => {
  expect(textOf(alignToVoice(take, text))).toBe(spoken)
})

test('passes over speech that is not in the text', () => {
  const [word] = alignToVoice(samples, second.text)
  expect(word.w).toBe('Raise')
  expect(Math.abs(word.startMs - 1000 * second.start)).toBeLessThan(120)
})

test('times pasted text as it times clean text, at any level', () => {
  const take = sliceMs(samples, 0, BETWEEN_MS)
  const clean = times(alignToVoice(take, first.text))
  expect(times(alignToVoice(take, '\uFEFF“THIS\u00A0is 🎬\r\n\ta  sam\u00ADple — take.”\r\n'))).toEqual(clean)
  expect(times(alignToVoice(take.map(sample => sample / 32), first.text))).toEqual(clean)
})

test('is not misled about the room by digital silence before it', () => {
  const take = joinSamples([new Float32Array(RATE), addNoise(sliceMs(samples, 0, BETWEEN_MS), 8)])
  const words = alignToVoice(take, speech.text)
  expect(textOf(words)).toBe(first.text)
  expect(Math.abs(words[0].startMs - 1000 - 1000 * first.start)).toBeLessThan(120)
})

test('gives every word a time of its own when all of the text is known to be said', () => {
  const words = alignWords(sliceMs(samples, 0, BETWEEN_MS), 'This is 🎬 a sample take.', { whole: true })
  expect(words.map(({ index }) => index)).toEqual([0, 1, 2, 3, 4, 5])
  expect(words.filter((word, at) => word.endMs <= word.startMs || word.startMs < words[at - 1]?.endMs)).toEqual([])
})

test.each([
  ['no samples', new Float32Array(), speech.text],
  ['silence', new Float32Array(RATE), speech.text],
  ['noise', makeNoise(2 * RATE, 0.05), speech.text],
  ['no text', samples, ' \n'],
  ['nothing to say', samples, '🔥 …']
])('finds no words given %s', (_, take, text) => {
  expect(alignToVoice(take, text)).toEqual([])
  expect(alignWords(take, text, { whole: true })).toEqual([])
})

test('refuses what is not sound and text', () => {
  expect(() => alignToVoice(speech.text, samples)).toThrow('needs a Float32Array of samples and a text')
})

;(hasSharedData ? test : test.skip)('times every word of a real speech', () => {
  const voice = readVoice('jfk')
  const words = alignToVoice(voice.samples, voice.text)
  expect(textOf(words)).toBe(voice.text)
  const errors = words.map(({ startMs }, at) => Math.abs(startMs - voice.words[at].startMs))
  expect(percentile(errors, 0.5)).toBeLessThanOrEqual(50)
  expect(percentile(errors, 0.9)).toBeLessThanOrEqual(300)
})

import { readSound } from '../../../test/support/media'
import { hasSharedData, sharedData } from '../../../test/support/shared-data'
import { findVoice, measureLevels } from '../reel/levels'
import { placeInTakes } from './placement'

const span = (startMs, endMs) => ({ startMs, endMs })
const FIRST = { id: 'a', ...span(0, 6000), voiced: [span(2000, 4000)] }
const SECOND = { id: 'b', ...span(6600, 10600), voiced: [span(1000, 3000)] }

const heard = (...words) => [{ words: words.map(([w, startMs, endMs]) => ({ w, startMs, endMs })) }]
const place = (lines, takes = [FIRST, SECOND]) => placeInTakes(lines, takes).map(({ words }) => words.map(({ w, startMs, endMs }) => [w, startMs, endMs]))

test("words go to their takes, in each take's own time", () => {
  expect(place(heard(['one', 2000, 3000], ['two', 3000, 4000], ['three', 7600, 8600])))
    .toEqual([[['one', 2000, 3000], ['two', 3000, 4000]], [['three', 1000, 2000]]])
})

test('a word that was stretched over silence starts with the voice, even across two takes', () => {
  expect(place(heard(['So', 0, 2400], ['then', 2400, 3950], ['next', 3950, 8000])))
    .toEqual([[['So', 2000, 2400], ['then', 2400, 3950]], [['next', 1000, 1400]]])
})

test('"Thank you" is dropped over silence and kept over a voice', () => {
  expect(place(heard(['Thank', 2000, 3000], ['you.', 3000, 3950], ['Thank', 3950, 4400], ['you.', 4400, 5000]), [FIRST]))
    .toEqual([[['Thank', 2000, 3000], ['you.', 3000, 3950]]])
})

test('a soft word beside the voice stays with its sentence', () => {
  expect(place(heard(['a', 1800, 1950], ['word', 2000, 4000]), [FIRST])).toEqual([[['a', 1800, 1950], ['word', 2000, 4000]]])
})

test('a lone word that just misses its sound is kept', () => {
  const take = { ...FIRST, voiced: [span(2000, 4000), span(5000, 5200)] }
  expect(place(heard(['Ready?', 2000, 4000], ['Go.', 5250, 5450]), [take])).toEqual([[['Ready?', 2000, 4000], ['Go.', 5250, 5450]]])
})

test('a segment is split by character length, and dropped whole over silence', () => {
  expect(place([{ text: 'ab abcdef', ...span(2000, 4000) }, { text: 'Please subscribe', ...span(4500, 6000) }], [FIRST]))
    .toEqual([[['ab', 2000, 2500], ['abcdef', 2500, 4000]]])
})

test('a segment that covers two takes is shared between their voices', () => {
  expect(place([{ text: 'aaaa bbbb cccc dddd', ...span(0, 10600) }]))
    .toEqual([[['aaaa', 2000, 3000], ['bbbb', 3000, 4000]], [['cccc', 1000, 2000], ['dddd', 2000, 3000]]])
})

test('words without length, and words past the end, are brought inside the take', () => {
  const take = { id: 'a', ...span(0, 4000), voiced: [span(2000, 4000)] }
  expect(place(heard(['a', 3000, 3000], ['b', 3000, 3900], ['c', 4100, 4300]), [take])).toEqual([[['a', 3000, 3040], ['b', 3040, 3900], ['c', 3960, 4000]]])
})

const testRecorded = hasSharedData ? test : test.skip

testRecorded.each(['jfk', 'librivox_austen', 'mfa_cold_corpus'])('no spoken word of %s is dropped, though its times be 300 ms out', name => {
  const samples = readSound(sharedData('speech', `${name}.wav`), 16000)
  const take = { id: name, ...span(0, samples.length / 16), voiced: findVoice(measureLevels(samples, 16000)) }
  const { words } = require(sharedData('speech', `${name}.words.json`))
  for (const errorMs of [-300, 0, 300]) {
    const [placed] = place(heard(...words.map(({ w, start, end }) => [w, start * 1000 + errorMs, end * 1000 + errorMs])), [take])
    expect(placed.map(([w]) => w)).toEqual(words.map(({ w }) => w))
  }
})

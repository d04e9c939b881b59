import { findVoice, measureLevels } from './levels'
import { findCuts } from './pauses'

/** Levels from `[ms, dB]` stretches, the same with rumble as without. */
function take (...stretches) {
  const levels = Float32Array.from(stretches.flatMap(([ms, db]) => Array(ms / 10).fill(db)))
  return { plain: levels, toned: levels }
}

const spans = ranges => ranges.map(({ startMs, endMs }) => [startMs, endMs])
const cutsOf = (levels, strength) => spans(findCuts(levels, strength).cuts)

const WORD = [1000, -18]

test.each([
  ['natural', [[1250, 2250]]],
  ['tight', [[1120, 2380], [3620, 4080]]],
  ['fast', [[1050, 2450], [3550, 4150], [5250, 5550]]]
])('%s cuts only the silences over its length, and keeps its padding', (strength, cuts) => {
  expect(cutsOf(take(WORD, [1500, -55], WORD, [700, -55], WORD, [400, -55], WORD, [250, -55], WORD), strength)).toEqual(cuts)
})

test('keeps no padding at the ends of a take', () => {
  expect(cutsOf(take([1000, -55], WORD, [1000, -55]), 'tight')).toEqual([[0, 880], [2120, 3000]])
})

test('silence is below -40 dBFS, and a breath under that goes with it', () => {
  expect(cutsOf(take(WORD, [1000, -39], WORD, [400, -70], [200, -41], [400, -70], WORD), 'tight')).toEqual([[3120, 3880]])
})

test('keeps the words of soft speech, and still finds its pauses', () => {
  expect(cutsOf(take([1000, -36], [600, -46], [1500, -70], [1000, -44]), 'tight')).toEqual([[1720, 2980]])
})

test('keeps a soft word under rumble that is louder', () => {
  const { toned } = take([1000, -45], [1000, -70], [1000, -45])
  expect(cutsOf({ plain: take([1000, -42], [1000, -42], [1000, -42]).plain, toned }, 'tight')).toEqual([[1120, 1880]])
})

test.each([
  ['silent', take([3000, -60])],
  ['silent', take()],
  ['noisy', take(WORD, [1500, -36], WORD)],
  ['no-pauses', take(WORD, [300, -60], WORD)]
])('says why it found nothing: %s', (reason, levels) => {
  expect(findCuts(levels, 'tight')).toEqual({ cuts: [], reason })
})

test('refuses an unknown strength', () => {
  expect(() => findCuts(take(WORD), 'none')).toThrow('no pause strength called none')
})

test('a voice spans the gaps between its words, and a click is not one', () => {
  const { plain } = take([500, -60], WORD, [150, -60], [50, -30], [1000, -60], [40, -10], [1000, -60])
  expect(spans(findVoice(plain))).toEqual([[500, 1700]])
})

test('a level is the RMS of its 10 ms, without any offset', () => {
  const samples = Float32Array.from({ length: 160 }, (_, i) => 0.3 + (i % 2 ? 0.1 : -0.1))
  expect(measureLevels(samples, 16000)[0]).toBeCloseTo(-20, 3)
})

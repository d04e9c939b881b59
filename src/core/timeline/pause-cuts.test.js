import { historyActions } from '@core/history'

import { makeLine, makeProject, openProject } from '../../../test/support/editing'
import { getPauseCuts, timelineActions } from '.'

const { cutPauses, findPauses, pausesFound, setSpeed, trim } = timelineActions

const pausesOf = (id, ...cuts) => [{ id, cuts: cuts.map(([startMs, endMs]) => ({ startMs, endMs })), reason: null }]
const wordsOf = reel => reel.plan().captions.lines.flatMap(({ words }) => words)

test('the ranges on show are in reel time, and are what Apply removes', () => {
  const reel = openProject(makeProject({ a: 1000, b: 6000 }))
  const found = pausesOf('b', [0, 500], [2000, 3000], [5000, 6000])
  reel.run(setSpeed('b-clip', 2), trim('b-clip', 'outMs', 5500), findPauses('tight'), pausesFound(found))
  const { ranges, removedMs } = reel.select(getPauseCuts)
  const { durationMs } = reel.plan()
  expect(ranges).toEqual([{ startMs: 1000, endMs: 1250 }, { startMs: 2000, endMs: 2500 }, { startMs: 3500, endMs: 3750 }])

  reel.run(cutPauses('tight', found))

  expect(reel.cuts()).toEqual([['a', 0, 1000], ['b', 500, 2000], ['b', 3000, 5000]])
  expect(reel.plan().durationMs).toBe(durationMs - removedMs)
  expect(reel.project().audio.pauseCut).toBe('tight')
})

test('no sliver of padding is left as a clip', () => {
  const reel = openProject(makeProject({ a: 4000 }))
  reel.run(trim('a-clip', 'inMs', 980), cutPauses('fast', pausesOf('a', [1000, 2000])))
  expect(reel.cuts()).toEqual([['a', 2000, 4000]])
})

test('words that were timed inside a pause stay, in order, and one undo puts all back', () => {
  const project = makeProject({ a: 5000 }, [makeLine('a', ['one', 200, 900], ['two', 1200, 1800], ['three', 2200, 2900], ['four', 3200, 4000])])
  const reel = openProject(project)
  reel.run(cutPauses('tight', pausesOf('a', [1000, 3000])))
  expect(wordsOf(reel).map(({ w, startMs }) => [w, startMs])).toEqual([['one', 200], ['two', 960], ['three', 1000], ['four', 1200]])
  reel.run(historyActions.undo())
  expect(reel.project().toJS()).toEqual(project.toJS())
})

test('a word that was trimmed away stays away', () => {
  const reel = openProject(makeProject({ a: 5000 }, [makeLine('a', ['um', 100, 400], ['hello', 3200, 4000])]))
  reel.run(trim('a-clip', 'inMs', 600), cutPauses('tight', pausesOf('a', [1000, 3000])))
  expect(wordsOf(reel).map(({ w }) => w)).toEqual(['hello'])
})

test.each([
  ['silent', [], /No speech was heard/],
  ['noisy', [], /background noise/],
  ['no-pauses', [], /long enough/],
  [null, [{ startMs: 0, endMs: 400000 }], /nothing would be left/],
  [null, Array.from({ length: 1000 }, (_, index) => ({ startMs: index * 400 + 100, endMs: index * 400 + 300 })), /1001 clips.*at most 1000/]
])('with nothing that can be cut it says why (%s)', (reason, cuts, message) => {
  const project = makeProject({ a: 400000 })
  const reel = openProject(project)
  const found = [{ id: 'a', cuts, reason }]
  reel.run(findPauses('fast'), pausesFound(found))
  expect(reel.select(getPauseCuts)).toMatchObject({ ranges: [], refusal: expect.stringMatching(message) })
  reel.run(cutPauses('fast', found))
  expect(reel.project()).toBe(project)
})

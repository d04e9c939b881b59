import { getCanUndo } from '@core/history'
import { LIMITS } from '@core/projects'

import { makeLine, makeProject, openProject } from '../../../test/support/editing'
import { getRemoveRefusal, getSplitRefusal, timelineActions } from '.'

const { move, remove, setMirror, setSpeed, setVolume, split, trim } = timelineActions

test('a split falls on the source time under the playhead, at any speed', () => {
  const reel = openProject(makeProject({ a: 1000, b: 4000 }))
  reel.run(setSpeed('b-clip', 2), setVolume('b-clip', 40), split(1500))
  expect(reel.cuts()).toEqual([['a', 0, 1000], ['b', 0, 1000], ['b', 1000, 4000]])
  expect(reel.plan().clips[2]).toMatchObject({ speed: 2, gain: 0.4, startMs: 1500, endMs: 3000 })
})

test('a split at the edge of a clip is refused', () => {
  const reel = openProject(makeProject({ a: 1000, b: 1000 }))
  reel.run(split(0), split(950), split(1000), split(2000))
  expect(reel.cuts()).toHaveLength(2)
  expect(reel.select(getSplitRefusal)).toBe('Move the playhead inside a clip to split it.')
})

test('a split past the limit on clips is refused, and names the limit', () => {
  const full = makeProject(Object.fromEntries(Array.from({ length: LIMITS.clips }, (_, index) => [`t${index}`, 1000])))
  const reel = openProject(full)
  reel.run(split(500))
  expect(reel.project()).toBe(full)
  expect(reel.select(getSplitRefusal)).toBe('A reel holds at most 1000 clips.')
})

test('a trim stops at the take, at footage that another clip uses, and short of nothing', () => {
  const reel = openProject(makeProject({ a: 4000 }))
  reel.run(split(2000))
  const second = reel.project().clips.last().id
  reel.run(trim(second, 'inMs', 3000), trim(second, 'outMs', 9000), trim('a-clip', 'inMs', -500), trim('a-clip', 'outMs', 3500))
  expect(reel.cuts()).toEqual([['a', 0, 3000], ['a', 3000, 4000]])
  reel.run(trim(second, 'outMs', 0))
  expect(reel.cuts()[1]).toEqual(['a', 3000, 3100])
})

test('a clip moves either way', () => {
  const reel = openProject(makeProject({ a: 1000, b: 1000, c: 1000 }))
  const order = () => reel.cuts().map(([takeId]) => takeId).join('')
  reel.run(move('a-clip', 'c-clip'))
  expect(order()).toBe('bca')
  reel.run(move('c-clip', 'b-clip'))
  expect(order()).toBe('cba')
})

test('the last clip cannot be deleted', () => {
  const reel = openProject(makeProject({ a: 1000, b: 1000 }))
  reel.run(remove('a-clip'), remove('b-clip'))
  expect(reel.cuts()).toEqual([['b', 0, 1000]])
  expect(reel.select(getRemoveRefusal)).toBe('A reel needs at least one clip.')
})

test('speed scales the captions in its clip and shifts those after it', () => {
  const reel = openProject(makeProject({ a: 2000, b: 2000 }, [makeLine('a', ['one', 1000, 1400]), makeLine('b', ['two', 200, 600])]))
  reel.run(setSpeed('a-clip', 2))
  expect(reel.plan().captions.lines.map(({ startMs, endMs }) => [startMs, endMs])).toEqual([[500, 700], [1200, 1600]])
})

test('an unknown speed or clip changes nothing, and volume stays within 0-200 %', () => {
  const reel = openProject(makeProject({ a: 1000 }))
  reel.run(setSpeed('a-clip', 3), setSpeed('gone', 2), trim('gone', 'inMs', 10), move('gone', 'a-clip'))
  expect(reel.select(getCanUndo)).toBe(false)
  reel.run(setVolume('a-clip', 900))
  expect(reel.plan().clips[0].gain).toBe(2)
})

test('the mirror switch flips the front camera', () => {
  const reel = openProject(makeProject({ a: 1000 }))
  reel.run(setMirror(false))
  expect(reel.plan().takes.a.front.flip).toBe(true)
})

import { overlayActions } from '@core/overlays'
import { projectActions } from '@core/projects'
import { createAppStore } from '@core/store'
import { takeActions } from '@core/takes'
import { timelineActions } from '@core/timeline'

import { makeLine, makeProject, makeTake, openProject, until, wholeClip } from '../../../test/support/editing'
import { rows } from '../../../test/support/phone/async-storage'
import { getCanRedo, getCanUndo, historyActions } from '.'
import { getHistory } from './selectors'
import { historyService } from './service'

const { undo, redo } = historyActions
const { move, remove, setCleanup, setSpeed, setVolume, split, trim } = timelineActions

const times = (count, make) => Array.from({ length: count }, (_, index) => make(index))
const twoTakes = () => makeProject({ a: 4000, b: 3000 }, [makeLine('b', ['hello', 100, 600])])

test('acceptance 10: three undos and a redo give the state before the last two edits', () => {
  const reel = openProject(twoTakes())
  reel.run(trim('a-clip', 'inMs', 500), split(2000), setSpeed('b-clip', 2))
  const expected = reel.project().toJS()
  reel.run(overlayActions.added({ id: 'text', text: 'Hi', reelMs: 0 }), move('b-clip', 'a-clip'))

  reel.run(undo(), undo(), undo(), redo())

  expect(reel.project().toJS()).toEqual(expected)
})

test('the last 50 edits can be undone, and no more', () => {
  const reel = openProject(twoTakes())
  reel.run(...times(60, index => setVolume('a-clip', index)), ...times(55, undo))
  expect(reel.project().clips.first().volumePct).toBe(9)
  expect(reel.select(getCanUndo)).toBe(false)
})

test('an edit after an undo drops the redo, but one that changes nothing is no step', () => {
  const reel = openProject(twoTakes())
  reel.run(setCleanup(true), undo(), setSpeed('a-clip', 1))
  expect([reel.select(getCanUndo), reel.select(getCanRedo)]).toEqual([false, true])
  reel.run(setSpeed('a-clip', 2))
  expect([reel.select(getCanUndo), reel.select(getCanRedo)]).toEqual([true, false])
})

test('undo and redo keep a take that was recorded later', () => {
  const reel = openProject(twoTakes())
  const later = makeTake('c', 1000)
  reel.run(split(1000), move('b-clip', 'a-clip'), takeActions.added(later, wholeClip(later), 'button'), undo(), undo())
  expect(reel.cuts()).toEqual([['a', 0, 4000], ['b', 0, 3000], ['c', 0, 1000]])
  reel.run(redo(), redo())
  expect(reel.cuts()).toEqual([['b', 0, 3000], ['a', 0, 1000], ['a', 1000, 4000], ['c', 0, 1000]])
})

test('undo does not revive a deleted take, and passes over the edits that were made to it', () => {
  const reel = openProject(twoTakes())
  reel.run(trim('a-clip', 'outMs', 2000), split(3000), remove('b-clip'), takeActions.deleted({ take: reel.project().takes.last() }), undo())
  expect(reel.cuts()).toEqual([['a', 0, 4000]])
  reel.run(redo(), redo(), redo())
  expect(reel.cuts()).toEqual([['a', 0, 2000]])
  expect(reel.project().captionLines.size).toBe(0)
})

describe('in storage', () => {
  const stores = []
  const keys = () => [...rows.keys()].filter(key => key.includes('history/'))

  async function launch (project) {
    stores.push(createAppStore())
    const reel = openProject(project, stores.at(-1))
    await until(() => reel.select(getHistory).isLoaded)
    return reel
  }

  beforeEach(() => historyService.remove('reel'))
  afterEach(() => stores.splice(0).forEach(store => store.close()))

  test('undo and redo survive a restart', async () => {
    const before = await launch(twoTakes())
    before.run(split(1000), setSpeed('b-clip', 2), undo())

    const after = await launch(before.project())
    after.run(redo())
    expect(after.project().clips.last().speed).toBe(2)
    after.run(undo(), undo())
    expect(after.project().toJS()).toEqual(twoTakes().toJS())
  })

  test('fifty steps over 300 clips are fifty small records, which go with the project', async () => {
    const reel = await launch(makeProject({ a: 400000 }))
    reel.run(...times(300, index => ({ ...split((index + 1) * 1000), meta: index >= 240 && { undoable: true } })))
    await historyService.load('reel')
    expect(keys()).toHaveLength(51)
    expect(Math.max(...keys().map(key => rows.get(key).length))).toBeLessThan(30000)

    reel.run(projectActions.deleted('reel'))
    await historyService.load('reel')
    expect(keys()).toEqual([])
  })

  test('a damaged step leaves the reel editable, with nothing to undo', async () => {
    const before = await launch(twoTakes())
    before.run(split(1000))
    await historyService.load('reel')
    rows.set(keys().find(key => key.includes('history/reel/')), '{"formatVers')

    const after = await launch(before.project())
    expect(after.select(getCanUndo)).toBe(false)
    after.run(setCleanup(true), undo())
    expect(after.project().toJS()).toEqual(before.project().toJS())
  })
})

import { getNotices } from '@core/notices'
import { LIMITS } from '@core/projects'
import { createAppStore } from '@core/store'
import { timelineActions } from '@core/timeline'

import { makeProject, openProject } from '../../../test/support/editing'
import { getOverlays, overlayActions } from '.'

let store

function open (lengths) {
  store = createAppStore()
  const reel = openProject(makeProject(lengths), store)
  const first = () => reel.select(getOverlays)[0]
  return { ...reel, first, span: () => [first().startMs, first().endMs], notices: () => reel.select(getNotices).map(({ text }) => text) }
}

afterEach(() => store.close())

test('a text shows for three seconds from where it is added, within the reel', () => {
  const reel = open({ a: 8000 })
  reel.run(overlayActions.add(' "Hi" <b>🎬</b> '), overlayActions.add('Late', 7000), overlayActions.add('Last', 8000))
  expect(reel.select(getOverlays).map(({ text, startMs, endMs }) => [text, startMs, endMs]))
    .toEqual([['"Hi" <b>🎬</b>', 0, 3000], ['Late', 7000, 8000], ['Last', 7700, 8000]])
})

test('a text stays on its footage through a trim, a change of speed and a move', () => {
  const reel = open({ a: 2000, b: 6000 })
  reel.run(overlayActions.add('Hi', 4000), timelineActions.trim('b-clip', 'inMs', 1000))
  expect(reel.span()).toEqual([3000, 6000])
  reel.run(timelineActions.setSpeed('b-clip', 2), timelineActions.move('b-clip', 'a-clip'))
  expect(reel.span()).toEqual([500, 2000])
})

test('an edge that passes the other takes the whole text along', () => {
  const reel = open({ a: 10000 })
  reel.run(overlayActions.add('Hi'))
  const { id } = reel.first()
  reel.run(overlayActions.time(id, 'end', 2000), overlayActions.time(id, 'start', 500))
  expect(reel.span()).toEqual([500, 2000])
  reel.run(overlayActions.time(id, 'start', 6000))
  expect(reel.span()).toEqual([6000, 7500])
  reel.run(overlayActions.time(id, 'end', 1000))
  expect(reel.span()).toEqual([0, 1000])
})

test('a text cannot be dragged out of the frame or edited to nothing', () => {
  const reel = open({ a: 5000 })
  reel.run(overlayActions.add('Hi'))
  reel.run(overlayActions.change(reel.first().id, { x: -1, y: 2, font: 'anton' }), overlayActions.change(reel.first().id, { text: ' ' }))
  expect(reel.first()).toMatchObject({ text: 'Hi', x: 0.05, y: 0.95, font: 'anton' })
})

test('text that is too long, or past the limit, is refused with the reason', () => {
  const reel = open({ a: 5000 })
  reel.run(overlayActions.add('x'.repeat(LIMITS.overlayLength + 1)))
  reel.run(...Array.from({ length: LIMITS.overlays + 1 }, () => overlayActions.add('Hi')))
  expect(reel.select(getOverlays)).toHaveLength(LIMITS.overlays)
  expect(reel.notices()).toEqual(['Text can be at most 200 characters long.', 'A reel holds at most 50 texts.'])
})

test('a reel without footage takes no text', () => {
  const reel = open({})
  reel.run(overlayActions.add('Hi'))
  expect(reel.notices()).toEqual(['Record a take before adding text.'])
})

test('a text whose footage is trimmed away keeps its length', () => {
  const reel = open({ a: 30000 })
  reel.run(overlayActions.add('Hook'), overlayActions.add('Follow me', 27000))
  reel.run(timelineActions.trim('a-clip', 'inMs', 4000), timelineActions.trim('a-clip', 'outMs', 24000))
  expect(reel.select(getOverlays).map(({ startMs, endMs }) => [startMs, endMs])).toEqual([[0, 3000], [17000, 20000]])
})

test('a new text does not cover one that shows at the same time', () => {
  const reel = open({ a: 9000 })
  reel.run(overlayActions.add('One'), overlayActions.add('Two', 1000), overlayActions.add('Later', 5000))
  expect(reel.select(getOverlays).map(({ y }) => y)).toEqual([0.2, 0.32, 0.2])
})

test('pasted text loses its empty rows and unseen characters, and keeps its emoji whole', () => {
  const reel = open({ a: 5000 })
  reel.run(overlayActions.add('\uFEFFDay\u00A0\t1\r\n\r\n\r\nनमस्ते\u0000 👨‍👩‍👧\u2028bye'), overlayActions.add('\u200B'))
  expect(reel.select(getOverlays).map(({ text }) => text)).toEqual(['Day 1\nनमस्ते 👨‍👩‍👧\nbye'])
  expect(reel.notices()).toEqual(['Type the text to show.'])
})

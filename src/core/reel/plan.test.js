import { List } from 'immutable'

import { CaptionLine, Clip, Project, Take, TextOverlay } from '@core/projects/entities'

import { makePlan } from './plan'
import { anchorAt, makeTimeline } from './timeline'

const take = (id, fields) => Take({ id, projectId: 'p', durationMs: 4000, frontFileUri: `${id}.mp4`, front: { width: 9, height: 16, mirrored: false }, ...fields })
const clip = (takeId, inMs, outMs, speed = 1) => Clip({ id: `${takeId}${inMs}`, takeId, inMs, outMs, speed })

const line = CaptionLine({
  id: 'line',
  takeId: 'a',
  words: [{ w: 'one', startMs: 500, endMs: 900 }, { w: 'two', startMs: 1500, endMs: 1900 }, { w: 'three', startMs: 3000, endMs: 3400 }]
})

const project = Project({
  takes: List([take('a'), take('b')]),
  captionLines: List([line]),
  overlays: List([TextOverlay({ start: { takeId: 'a', atMs: 1500 }, end: { takeId: 'a', atMs: 3400 } })])
})

const planOf = (...clips) => makePlan(project.set('clips', List(clips)))
const wordsOf = plan => plan.captions.lines.map(({ words }) => words.map(({ w, startMs, endMs }) => `${w} ${startMs}-${endMs}`))
const spanOf = ({ overlays: [{ startMs, endMs }] }) => [startMs, endMs]

test('speed scales the words and overlays inside the clip', () => {
  const plan = planOf(clip('b', 0, 1000), clip('a', 0, 4000, 2))
  expect(plan.durationMs).toBe(3000)
  expect(wordsOf(plan)).toEqual([['one 1250-1450', 'two 1750-1950', 'three 2500-2700']])
  expect(spanOf(plan)).toEqual([1750, 2700])
})

test('a line carries on across a cut, without its cut words', () => {
  expect(wordsOf(planOf(clip('a', 0, 1000), clip('a', 2900, 4000)))).toEqual([['one 500-900', 'three 1100-1500']])
})

test('a split through a word leaves one word', () => {
  expect(wordsOf(planOf(clip('a', 0, 1700), clip('a', 1700, 4000)))).toEqual(wordsOf(planOf(clip('a', 0, 4000))))
})

test('reordered clips take their words with them', () => {
  expect(wordsOf(planOf(clip('a', 2000, 4000), clip('a', 0, 2000)))).toEqual([['three 1000-1400'], ['one 2500-2900', 'two 3500-3900']])
})

test('an overlay whose start is cut moves to the nearest kept frame', () => {
  expect(spanOf(planOf(clip('a', 0, 500), clip('a', 1600, 4000)))).toEqual([500, 2300])
})

test('an overlay whose take is gone still shows, on the next take', () => {
  expect(spanOf(planOf(clip('b', 0, 1000)))).toEqual([0, 1000])
})

test('at a cut, a start is pinned to the clip after and an end to the clip before', () => {
  const timeline = makeTimeline(project.takes, [clip('a', 0, 1000), clip('b', 500, 2000)])
  expect(['start', 'end'].map(edge => anchorAt(timeline, 1000, edge))).toEqual([{ takeId: 'b', atMs: 500 }, { takeId: 'a', atMs: 1000 }])
})

test('a reel is 60 fps only when every take in it is', () => {
  const mixed = project.set('takes', List([take('a', { fps: 60 }), take('b')]))
  expect(makePlan(mixed.set('clips', List([clip('a', 0, 1000)]))).fps).toBe(60)
  expect(makePlan(mixed.set('clips', List([clip('a', 0, 1000), clip('b', 0, 1000)]))).fps).toBe(30)
})

test('the front camera ends up mirrored however its file was written, unless that is switched off', () => {
  const flips = mirrorFront => Object.values(makePlan(project.merge({
    mirrorFront,
    takes: List([take('a'), take('b', { front: { mirrored: true } })]),
    clips: List([clip('a', 0, 1000), clip('b', 0, 1000)])
  })).takes).map(({ front }) => front.flip)
  expect([flips(true), flips(false)]).toEqual([[true, false], [false, true]])
})

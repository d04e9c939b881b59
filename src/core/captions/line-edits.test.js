import { List } from 'immutable'

import { CaptionLine, Clip, Project, Take } from '@core/projects'

import { nudgeRow, rewriteRow } from './line-edits'
import { getCaptionRows } from './selectors'

const ROW = { id: 'line', part: 0 }
const WORDS = [['one', 2000, 2300], ['two', 2300, 2700], ['three', 2700, 3000]]

const reel = (...clips) => Project({
  takes: List([Take({ id: 'take', durationMs: 5000 })]),
  clips: List(clips.map((clip, at) => Clip({ id: `clip${at}`, takeId: 'take', inMs: 0, outMs: 5000, ...clip }))),
  captionLines: List([CaptionLine({ id: 'line', takeId: 'take', text: 'one two three', words: WORDS.map(([w, startMs, endMs]) => ({ w, startMs, endMs })) })])
})
const stored = project => project.captionLines.first().words.map(({ w, startMs, endMs }) => [w, startMs, endMs])
const rows = project => getCaptionRows({ project })

test('acceptance 8: a nudge moves a line at 2.0 s to 2.1 s, and its words equally', () => {
  const nudged = nudgeRow(reel({}), ROW, 1)
  expect(rows(nudged)[0].startMs).toBe(2100)
  expect(stored(nudged)).toEqual([['one', 2100, 2400], ['two', 2400, 2800], ['three', 2800, 3100]])
  expect(stored(nudgeRow(nudged, ROW, -1))).toEqual(WORDS)
})

test.each([0.5, 1.5, 2])('a nudge is 0.1 s of the reel at %s× speed', speed => {
  const project = reel({ speed })
  expect(rows(nudgeRow(project, ROW, 1))[0].startMs - rows(project)[0].startMs).toBeCloseTo(100)
})

test('nudging stops at the start of the take, and before a cut would hide a word', () => {
  const nudgeFar = (project, direction) => Array.from({ length: 60 }).reduce(project => nudgeRow(project, ROW, direction), project)
  expect(rows(nudgeFar(reel({}), -1))).toMatchObject([{ text: 'one two three', startMs: 0, endMs: 1000 }])
  expect(rows(nudgeFar(reel({ outMs: 3500 }), 1))).toMatchObject([{ text: 'one two three', startMs: 2700 }])
})

test("new text shares the line's time by character length", () => {
  const project = rewriteRow(reel({}), ROW, ' a\u200B  four\nfives ')
  expect(stored(project)).toEqual([['a', 2000, 2100], ['four', 2100, 2500], ['fives', 2500, 3000]])
  expect(project.captionLines.first().toObject()).toMatchObject({ text: 'a four fives', edited: true, estimated: true })
})

test('the same text changes nothing, and no text removes the line', () => {
  const project = reel({})
  expect(rewriteRow(project, ROW, 'one  two three ')).toBe(project)
  expect(rewriteRow(project, ROW, '  ').captionLines.size).toBe(0)
})

test('markup and emoji stay text, and Devanagari is romanized', () => {
  expect(rows(rewriteRow(reel({}), ROW, '<b>"आज"</b> 🔥 [x]'))[0].text).toBe('<b>"aaj"</b> 🔥 [x]')
})

test('words that are cut from the reel survive an edit of the rest', () => {
  const project = rewriteRow(reel({ outMs: 2300 }, { inMs: 2700 }), ROW, 'uno dos')
  expect(stored(project)).toEqual([['uno', 2000, 2300], ['two', 2300, 2700], ['dos', 2700, 3000]])
})

test('each part of a line that was moved apart is edited on its own', () => {
  const project = rewriteRow(reel({ inMs: 2300 }, { outMs: 2300 }), { id: 'line', part: 1 }, 'first')
  expect(rows(project).map(({ text, part }) => [text, part])).toEqual([['two three', 0], ['first', 1]])
})

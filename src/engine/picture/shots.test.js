import fc from 'fast-check'

import { countFrames, frameAt } from '@core/reel/output'
import { makeTimeline } from '@core/reel/timeline'

import { planRuns, planShot } from './shots'

const FRAME_MS = 1000 / 30
const RUNS = { seed: 7, numRuns: 100 }

function planOf (cuts) {
  const takes = ['a', 'b'].map(id => ({ id, mode: 'selfie', front: { path: id, offsetMs: 0, flip: false }, layoutEvents: [] }))
  const { clips, durationMs } = makeTimeline(takes, cuts.map(cut => ({ takeId: 'a', speed: 1, volumePct: 100, ...cut })))
  return { clips, durationMs, fps: 30, takes: { a: takes[0], b: takes[1] } }
}

const shotsOf = plan => [...planRuns(plan, 0, countFrames(plan))].flat()
const sourceFrame = shot => Math.floor(shot.panes[0].fileMs / FRAME_MS)

test('splitting a take anywhere neither doubles nor drops a frame', () => {
  fc.assert(fc.property(fc.uniqueArray(fc.integer({ min: 1, max: 1999 }), { minLength: 2, maxLength: 12 }), points => {
    const edges = [...points.sort((one, other) => one - other), 2000]
    const frames = shotsOf(planOf(edges.slice(1).map((outMs, index) => ({ inMs: edges[index], outMs })))).map(sourceFrame)
    expect(frames).toEqual(frames.map((_, index) => frames[0] + index))
  }), { ...RUNS, examples: [[[50, 1000]]] })
})

test('however many clips come first, a frame is within a frame of its sound', () => {
  const cut = fc.record({ takeId: fc.constantFrom('a', 'b'), inMs: fc.nat(900), outMs: fc.integer({ min: 1000, max: 1500 }), speed: fc.constantFrom(0.5, 1, 1.5, 2) })
  fc.assert(fc.property(fc.array(cut, { minLength: 20, maxLength: 20 }), cuts => {
    const plan = planOf(cuts)
    const distances = shotsOf(plan).map(({ timeMs, panes: [{ fileMs }] }) => {
      const clip = plan.clips.findLast(({ startMs }) => startMs <= timeMs)
      return Math.abs(clip.startMs + (fileMs - clip.inMs) / clip.speed - timeMs)
    })
    expect(Math.max(...distances)).toBeLessThan(FRAME_MS)
  }), { ...RUNS, numRuns: 20 })
})

test('a seek to the start of a clip shows that clip', () => {
  fc.assert(fc.property(fc.integer({ min: 100, max: 900 }), outMs => {
    const plan = planOf([{ inMs: 0, outMs }, { takeId: 'b', inMs: 0, outMs: 500 }])
    expect(planShot(plan, frameAt(plan, outMs)).takeId).toBe('b')
  }), RUNS)
})

test('cuts within a take share a run, so they share a decoder', () => {
  const plan = planOf([{ inMs: 0, outMs: 100 }, { inMs: 500, outMs: 600 }, { takeId: 'b', inMs: 0, outMs: 100 }])
  expect([...planRuns(plan, 0, countFrames(plan))].map(run => run.map(sourceFrame))).toEqual([[0, 1, 2, 15, 16, 17], [0, 1, 2]])
})

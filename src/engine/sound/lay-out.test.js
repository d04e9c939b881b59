import { layOut } from './lay-out'
import { toMs, toSamples } from './samples'

/** 60 ms packets at these times, decoded to ones without their first `skippedMs`. Gives the edges of the sound, in ms. */
function edges (timesMs, skippedMs = 0) {
  const packets = timesMs.map((timeMs, index) => ({ timeMs, lengthMs: 60, joinedMs: index * 60 }))
  const samples = layOut(new Float32Array(toSamples(60 * timesMs.length - skippedMs)).fill(1), packets)
  const isOn = at => samples[at] > 0
  return [...samples.keys()].filter(at => isOn(at) !== isOn(at + 1)).map(at => Math.round(toMs(at)))
}

test('jittering timestamps leave no hole', () => {
  expect(edges([0, 59, 125, 178, 243])).toEqual([0, 300])
})

test('sound that the decoder skips does not pull the rest early', () => {
  expect(edges([0, 59, 121, 180, 239], 80)).toEqual([80, 300])
})

test('priming is dropped, and a hole is kept', () => {
  expect(edges([-20, 40, 100, 400, 460])).toEqual([0, 160, 400, 520])
})

import { STEP_MS, faceAt, toEntry } from './face-track'

const faceOn = x => toEntry(Array(468).fill({ x, y: 50 }), { width: 100, height: 200 })
const entries = [null, faceOn(20), faceOn(40), null, null]

const seen = steps => {
  const face = faceAt(entries, steps * STEP_MS)
  return face && { ...face.outlines[0][0], presence: face.presence }
}

test('a face moves smoothly between its entries', () => {
  expect(seen(1)).toEqual({ x: 0.2, y: 0.25, presence: 1 })
  expect(seen(1.5)).toEqual({ x: 0.3, y: 0.25, presence: 1 })
})

test('a face fades in and out where it is, and is absent elsewhere', () => {
  expect(seen(0.25)).toEqual({ x: 0.2, y: 0.25, presence: 0.25 })
  expect(seen(2.75)).toEqual({ x: 0.4, y: 0.25, presence: 0.25 })
  expect([-1, 0, 3.5, 9].map(seen)).toEqual([null, null, null, null])
})

test('the edge frames of a file keep the nearest entry', () => {
  for (const timeMs of [-100, 5000]) expect(faceAt([faceOn(20)], timeMs).presence).toBe(1)
})

import fc from 'fast-check'

import { isOpenPalm } from './open-palm'

const degrees = angle => angle * Math.PI / 180

// A right hand with its palm to the lens, in palm lengths: each finger's knuckle and its length.
const FINGERS = [[0.25, -0.97, 0.85], [0, -1, 0.93], [-0.2, -0.94, 0.87], [-0.38, -0.83, 0.7]]
const THUMBS = { spread: [0.95, -0.8], beside: [0.45, -1], folded: [-0.1, -0.7] }

/** `curls` are the degrees by which each joint of a finger bends towards the lens. */
function buildHand ({ thumb = 'spread', curls = [0, 0, 0, 0] }) {
  const [tipX, tipY] = THUMBS[thumb]
  const points = [[0, 0], [0.25, -0.15], [0.45, -0.4], [(0.45 + tipX) / 2, (tipY - 0.4) / 2], [tipX, tipY]].map(([x, y]) => ({ x, y, z: 0 }))
  for (const [finger, [x, y, length]] of FINGERS.entries()) {
    points.push({ x, y, z: 0 })
    for (const [joint, share] of [0.45, 0.3, 0.25].entries()) {
      const bend = degrees(curls[finger]) * (joint + 1)
      const last = points.at(-1)
      points.push({ x, y: last.y - length * share * Math.cos(bend), z: last.z - length * share * Math.sin(bend) })
    }
  }
  return points
}

function rotate (point, [a, b], angle) {
  const [cos, sin] = [Math.cos(degrees(angle)), Math.sin(degrees(angle))]
  return { ...point, [a]: point[a] * cos - point[b] * sin, [b]: point[a] * sin + point[b] * cos }
}

function pose ({ turn = 0, tip = 0, lean = 0, size = 50, x = 0, y = 0, isMirrored = false, ...shape }) {
  const points = buildHand(shape)
    .map(point => rotate(rotate(rotate(point, 'xz', turn), 'yz', tip), 'xy', lean))
    .map(point => ({ x: x + point.x * size * (isMirrored ? -1 : 1), y: y + point.y * size, z: point.z * size }))
  return { points, rightness: isMirrored ? 0.1 : 0.9 }
}

const between = (min, max) => fc.integer({ min, max })
const anywhere = { size: between(10, 400), x: between(0, 1080), y: between(0, 1920), isMirrored: fc.boolean() }
const always = (poses, verdict) => fc.assert(fc.property(fc.record({ ...anywhere, ...poses }), drawn => isOpenPalm(pose(drawn)) === verdict), { seed: 4, numRuns: 200 })

test('a raised palm counts at any size and place, with either hand, however casually it is held', () => {
  always({
    thumb: fc.constantFrom('spread', 'beside'),
    curls: fc.array(between(0, 10), { minLength: 4, maxLength: 4 }),
    turn: between(-30, 30),
    tip: between(-20, 20),
    lean: between(-35, 35)
  }, true)
})

test.each([
  ['the back of a hand', { turn: between(140, 220) }],
  ['the edge of a hand', { turn: between(65, 115) }],
  ['a hand that lies flat', { tip: between(65, 85) }],
  ['a hand that points sideways or hangs', { lean: between(55, 305) }],
  ['four fingers', { thumb: fc.constant('folded') }],
  ['a claw or a fist', { curls: between(30, 85).map(curl => Array(4).fill(curl)) }],
  ['a hand with any finger down', { curls: between(0, 3).map(down => FINGERS.map((_, finger) => finger === down ? 45 : 0)) }]
])('%s does not count', (_, poses) => always(poses, false))

import { fill, oval, stroke } from './paint'

const EDGE = '#96593a'
const SKIN = '#dda37f'
const LIGHT = '#edbb9b'
const CREASE = '#b97c5a'

// From the thumb to the little finger: [width, knuckle x, knuckle y, tip x, tip y], with the wrist at 0, 0.
const FINGERS = [[40, 40, -50, 132, -128], [33, 44, -135, 72, -262], [34, 10, -145, 14, -288], [32, -22, -140, -42, -270], [28, -50, -122, -92, -220]]

const PALM = 'M-42 40L-44 0Q-72 -60 -66 -128Q-20 -168 62 -140Q66 -100 84 -76Q74 -26 44 0L42 40z'

function drawFinger (ctx, [width, x, y, tipX, tipY]) {
  const line = `M${x} ${y}L${tipX} ${tipY}`
  stroke(ctx, EDGE, width + 4, line)
  stroke(ctx, SKIN, width, line)
  stroke(ctx, LIGHT, width * 0.45, line)
  const across = width * 0.38 / Math.hypot(tipX - x, tipY - y)
  const [dx, dy] = [(y - tipY) * across, (tipX - x) * across]
  for (const along of [0.42, 0.74]) stroke(ctx, CREASE, 2.5, `M${x + (tipX - x) * along - dx} ${y + (tipY - y) * along - dy}l${2 * dx} ${2 * dy}`)
}

/** An open right hand on its forearm, shaded enough for the real hand model to find it. */
export function drawHand (ctx) {
  stroke(ctx, EDGE, 4, PALM)
  for (const finger of FINGERS) drawFinger(ctx, finger)
  fill(ctx, SKIN, PALM)
  oval(ctx, LIGHT, 38, -52, 24, 36)
  oval(ctx, LIGHT, -38, -58, 15, 40)
  stroke(ctx, CREASE, 3, 'M-62 -104Q-10 -98 28 -130M58 -104Q10 -98 -34 -70M58 -102Q0 -76 4 -14M-30 2H30')
  fill(ctx, '#d98f2b', 'M-52 30H52L76 620H-76z')
}

import { readShots, shotIndexAt } from './shots'

function sharedLength (isSame, most) {
  let length = 0
  while (length < most && isSame(length)) length++
  return length
}

/**
 * Returns a function that carries a place from one version of a script to the next. A place in
 * untouched text moves with that text; one in rewritten text goes to the start of its shot.
 */
export function followRevision (before, after) {
  const shortest = Math.min(before.length, after.length)
  const head = sharedLength(n => before[n] === after[n], shortest)
  const tail = sharedLength(n => before[before.length - 1 - n] === after[after.length - 1 - n], shortest - head)
  return at => {
    if (at <= head) return at
    if (at >= before.length - tail) return at + after.length - before.length
    const shots = readShots(after)
    return shots[Math.min(shots.length - 1, shotIndexAt(readShots(before), at))].home
  }
}

import { breakLines, rowsInView } from './lines'
import { readingMs } from './pace'

/**
 * How a shot scrolls in a take that begins at the place `at`.
 *
 * `top` is the line in the first row at rest, and `lastTop` the one that is there once the last
 * line is in view. `times[n]` is the millisecond at which line `top + n` has been read.
 * The first line stands still while it is read; each later one is read as it rises
 * from the second row, and the last rows stay until the take ends.
 */
export function planScroll (shot, { at, speed, fontSize }) {
  const lines = breakLines(shot.words, fontSize)
  const rows = rowsInView(fontSize)
  const lastTop = Math.max(0, lines.length - rows)
  const top = Math.min(lastTop, Math.max(0, lines.filter(line => line.at <= at).length - 1))
  let elapsedMs = 0
  const times = lines.slice(top, lastTop + 1).map(line => (elapsedMs += readingMs(line.words, speed)))
  return { lines, rows, top, lastTop, times }
}

/** The line in the first row `elapsedMs` into a take, with a fraction while it moves. */
export function topAfter ({ top, lastTop, times }, elapsedMs) {
  const next = times.findIndex(time => time > elapsedMs)
  if (next === -1) return lastTop
  if (next === 0) return top
  return top + next - 1 + (elapsedMs - times[next - 1]) / (times[next] - times[next - 1])
}

import { topAfter } from './scroll'

const CREATORS_STOPS = ['button', 'palm']

/**
 * Where the prompter stands once a take has stopped. A shot is done when the creator stops it after
 * its last line has been in view; in Back the screen faces away, so any stop of theirs will do.
 * Otherwise the nearest whole line stays in the first row.
 */
export function placeAfterTake ({ shot, next, scroll, mode }, { endedBy, elapsedMs }) {
  const top = Math.round(topAfter(scroll, elapsedMs))
  const isDone = shot.count > 0 && CREATORS_STOPS.includes(endedBy) && (mode === 'back' || top === scroll.lastTop)
  if (isDone) return next ? { at: next.home } : { at: shot.home, finished: true }
  return { at: placeOfLine(shot, scroll, top) }
}

export const placeOfLine = (shot, { lines }, index) => index === 0 ? shot.home : lines[index].at

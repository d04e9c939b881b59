import { clamp } from '@core/reel/numbers'

/** 0 below `from`, 1 above `to`, and an S between them. */
export function ease (value, from, to) {
  const share = clamp((value - from) / (to - from), 0, 1)
  return share * share * (3 - 2 * share)
}

export const lumaOf = (red, green, blue) => 0.299 * red + 0.587 * green + 0.114 * blue

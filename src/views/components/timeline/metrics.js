export const RULER_HEIGHT = 20
export const CLIP_HEIGHT = 56

/** Those of `spans` that show within the view's `fromMs` to `toMs`. */
export const spansIn = (spans, { fromMs, toMs }) => spans.filter(({ startMs, endMs }) => endMs > fromMs && startMs < toMs)

/** Where a span lies along the track. `scale` is in points per millisecond. */
export const placeSpan = ({ startMs, endMs }, scale) => ({ position: 'absolute', left: startMs * scale, width: (endMs - startMs) * scale })

/** The multiples of `step` from the one at or before `from`, up to `to`. */
export function multiplesOf (step, from, to) {
  const first = Math.max(0, Math.floor(from / step))
  return Array.from({ length: Math.max(0, Math.ceil(to / step) - first) }, (_, index) => (first + index) * step)
}

// What a touch on the stage lands on, and what a drag does to it. Points are in the frame's own pixels.
import { LAYOUTS, fitInset } from '@core/reel/geometry'

export const DIVIDER_REACH = 22

const SWIPE = { distance: 60, flickDistance: 24, flickSpeed: 500 }

/** A pane as a style. */
export const boxOf = ({ rect, radius }, frame) => ({
  left: rect.x * frame.width,
  top: rect.y * frame.height,
  width: rect.width * frame.width,
  height: rect.height * frame.height,
  borderRadius: radius * frame.width
})

/** The uppermost pane at a point, and the point from 0 to 1 across that pane. */
export function paneAt (panes, frame, point) {
  const hits = panes.map(pane => {
    const { left, top, width, height } = boxOf(pane, frame)
    return { ...pane, x: (point.x - left) / width, y: (point.y - top) / height }
  })
  return hits.filter(({ x, y }) => x >= 0 && x <= 1 && y >= 0 && y <= 1).pop() ?? hits[0]
}

const lengthAlong = (axis, frame) => axis === 'x' ? frame.width : frame.height

/** 'inset', 'divider' or 'picture'. */
export function gripAt ({ layout, panes, frame }, point) {
  if (paneAt(panes, frame, point).isInset) return 'inset'
  const axis = panes.length > 1 && LAYOUTS[layout.layout].divider
  return axis && Math.abs(point[axis] - layout.dividerPct / 100 * lengthAlong(axis, frame)) <= DIVIDER_REACH ? 'divider' : 'picture'
}

/** The layout change for a grip that has moved by `{ x, y }` since it was `layout`. */
export function dragged (grip, { layout, bubbleRect, dividerPct }, frame, by) {
  if (grip === 'inset') return { bubbleRect: { ...bubbleRect, x: bubbleRect.x + by.x / frame.width, y: bubbleRect.y + by.y / frame.height } }
  const axis = LAYOUTS[layout].divider
  return { dividerPct: dividerPct + 100 * by[axis] / lengthAlong(axis, frame) }
}

/** The layout change for an inset that grows about its middle. */
export function resized ({ layout, bubbleRect }, scale) {
  const { width, height } = fitInset(layout, { ...bubbleRect, width: bubbleRect.width * scale })
  return { bubbleRect: { x: bubbleRect.x + (bubbleRect.width - width) / 2, y: bubbleRect.y + (bubbleRect.height - height) / 2, width, height } }
}

/** 1 for a swipe to the next mode, -1 to the one before, and 0 for any other drag. */
export function swipeStep (by, velocityX) {
  const isFar = Math.abs(by.x) >= (Math.abs(velocityX) >= SWIPE.flickSpeed ? SWIPE.flickDistance : SWIPE.distance)
  return isFar && Math.abs(by.x) > 1.5 * Math.abs(by.y) ? -Math.sign(by.x) : 0
}

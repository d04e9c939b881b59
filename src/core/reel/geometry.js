// Where each camera's picture goes. Rects run from 0 to 1 across the frame; a radius is a share of the frame's width.
import { clamp, firstPast } from './numbers'

export const FRAME_ASPECT = 9 / 16
export const DIVIDER_RANGE = [20, 80]

const INSET_WIDTH_RANGE = [0.2, 0.9]
const FULL = { x: 0, y: 0, width: 1, height: 1 }

/** `inset.rounding` is a share of the inset's width. `divider` is the axis that it is dragged along. */
export const LAYOUTS = {
  bubble: { name: 'Bubble', inset: { x: 0.58, y: 0.16, width: 0.36, aspect: 1, rounding: 0.5 } },
  card: { name: 'Card', inset: { x: 0.6, y: 0.16, width: 0.34, aspect: 3 / 4, rounding: 0.12 } },
  bigSquare: { name: 'Big Square', inset: { x: 0.19, y: 0.16, width: 0.62, aspect: 1, rounding: 0.08 } },
  halfAndHalf: { name: 'Half & Half', divider: 'y' },
  sideBySide: { name: 'Side by Side', divider: 'x' },
  squareAndStrip: { name: 'Square + Strip' },
  solo: { name: 'Solo' }
}

/** The nearest rect to the one asked for that has the layout's shape and lies inside the frame. */
export function fitInset (layout, asked = LAYOUTS[layout].inset) {
  const width = clamp(asked.width, ...INSET_WIDTH_RANGE)
  const height = width * FRAME_ASPECT / LAYOUTS[layout].inset.aspect
  return { x: clamp(asked.x, 0, 1 - width), y: clamp(asked.y, 0, 1 - height), width, height }
}

export const FIRST_LAYOUT = { tMs: 0, layout: 'bubble', bubbleRect: fitInset('bubble'), dividerPct: 50, swapped: false }

/** The layout event in force at a time in the take. */
export const layoutAt = (events, timeMs) =>
  events[Math.max(0, firstPast(events, event => event.tMs > timeMs) - 1)] ?? FIRST_LAYOUT

const pane = (lens, rect) => ({ lens, rect, radius: 0, isInset: false })

/** The pictures to show, bottom first: `[{ lens, rect, radius, isInset }]`. */
export function placeCameras ({ layout, bubbleRect, dividerPct, swapped }, mode) {
  if (mode !== 'dual') return [pane(mode === 'back' ? 'back' : 'front', FULL)]

  const [main, second] = swapped ? ['front', 'back'] : ['back', 'front']
  const { inset, divider } = LAYOUTS[layout]
  if (layout === 'solo') return [pane(main, FULL)]
  if (inset) {
    const rect = fitInset(layout, bubbleRect)
    return [pane(main, FULL), { lens: second, rect, radius: rect.width * inset.rounding, isInset: true }]
  }

  const share = divider ? clamp(dividerPct, ...DIVIDER_RANGE) / 100 : FRAME_ASPECT
  const [axis, size] = divider === 'x' ? ['x', 'width'] : ['y', 'height']
  return [pane(main, { ...FULL, [size]: share }), pane(second, { ...FULL, [axis]: share, [size]: 1 - share })]
}

/** The middle part of `source` that fills `target` without stretching, in the source's own units. */
export function cropToFill (source, target) {
  const scale = Math.min(source.width / target.width, source.height / target.height)
  const width = target.width * scale
  const height = target.height * scale
  return { x: (source.width - width) / 2, y: (source.height - height) / 2, width, height }
}

import { DIVIDER_RANGE, FIRST_LAYOUT, LAYOUTS, fitInset } from '@core/reel/geometry'
import { clamp } from '@core/reel/numbers'

import { cameraActions } from './actions'

// Each layout keeps its own inset, so trying another does not undo a drag.
export const FIRST_ARRANGEMENT = { layout: FIRST_LAYOUT.layout, insets: {}, dividerPct: FIRST_LAYOUT.dividerPct, swapped: false }

// As far down the frame as an inset can reach and stay clear of captions in their default place.
const ABOVE_CAPTIONS = 0.58

// Finer than a 4K pixel, and it keeps a take's layout events small.
const rounded = value => Math.round(value * 1e4) / 1e4

const roundedRect = ({ x, y, width, height }) => ({ x: rounded(x), y: rounded(y), width: rounded(width), height: rounded(height) })

function rearrange (arrangement, { layout = arrangement.layout, bubbleRect, dividerPct = arrangement.dividerPct }) {
  const moved = bubbleRect !== undefined && LAYOUTS[layout].inset && { [layout]: bubbleRect && roundedRect(fitInset(layout, bubbleRect)) }
  return { ...arrangement, layout, insets: { ...arrangement.insets, ...moved }, dividerPct: rounded(clamp(dividerPct, ...DIVIDER_RANGE)) }
}

export function arrangementReducer (arrangement, { type, payload }) {
  switch (type) {
    case cameraActions.LAYOUT_CHANGED:
      return rearrange(arrangement, payload.change)
    case cameraActions.SWAPPED:
      return { ...arrangement, swapped: !arrangement.swapped }
    default:
      return arrangement
  }
}

/** Where an inset lies until it is dragged. A script is printed over its usual place, so one that holds the creator's face goes lower. */
function homeOf (layout, makesWay) {
  const usual = fitInset(layout)
  return makesWay ? { ...usual, y: rounded(ABOVE_CAPTIONS - usual.height) } : usual
}

/** The arrangement in the shape of a layout event, without its time. */
export function layoutOf ({ layout, insets, dividerPct, swapped }, isScriptShown) {
  const bubbleRect = LAYOUTS[layout].inset ? insets[layout] ?? homeOf(layout, isScriptShown && !swapped) : FIRST_LAYOUT.bubbleRect
  return { layout, bubbleRect, dividerPct, swapped }
}

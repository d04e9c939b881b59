import { useEffect, useRef, useState } from 'react'
import { usePanGesture } from 'react-native-gesture-handler'

import { clamp } from '@core/reel/numbers'

/** While one is lifted, every clip is a tile this wide, so that a long clip is as easy to pass as a short one. */
export const SLOT_WIDTH = 48

const HOLD_MS = 350
const EDGE_WIDTH = 36
const EDGE_STEP_MS = 160

const slotUnder = ({ x, firstX }, count) => clamp(Math.round((x - firstX) / SLOT_WIDTH), 0, count - 1)

/**
 * A long press lifts the clip at `indexAt(x)`, and letting go calls `onMove(from, to)`.
 * `lifted` is null or `{ from, to, x, firstX }`, where `firstX` is the middle of the first tile.
 */
export function useReorder ({ count, width, indexAt, onLift, onMove }) {
  const [drag, setDrag] = useState(null)
  // Gesture events can arrive faster than renders.
  const latest = useRef(null)
  const update = next => setDrag(latest.current = next)

  const gesture = usePanGesture({
    disableReanimated: true,
    enabled: count > 1,
    activateAfterLongPress: HOLD_MS,
    // At its default, a drag of exactly the distance that ends the hold lifts the clip instead.
    minDistance: SLOT_WIDTH,
    onActivate ({ x }) {
      const from = indexAt(x)
      onLift()
      update({ from, x, firstX: x - from * SLOT_WIDTH })
    },
    onUpdate: ({ x }) => update({ ...latest.current, x }),
    onDeactivate ({ canceled }) {
      if (!canceled) onMove(latest.current.from, slotUnder(latest.current, count))
      update(null)
    }
  })

  const to = drag && slotUnder(drag, count)
  const push = !drag ? 0 : Number(drag.x < EDGE_WIDTH && to > 0) - Number(drag.x > width - EDGE_WIDTH && to < count - 1)

  useEffect(() => {
    if (push === 0) return
    const timer = setInterval(() => latest.current && update({ ...latest.current, firstX: latest.current.firstX + push * SLOT_WIDTH }), EDGE_STEP_MS)
    return () => clearInterval(timer)
  }, [push])

  return { gesture, lifted: drag && { ...drag, to } }
}

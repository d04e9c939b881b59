import { useEffect, useState } from 'react'
import { Easing, ReduceMotion, useSharedValue, withTiming } from 'react-native-reanimated'

import { topAfter } from '@core/prompter'

const STEER_MS = 250
const AHEAD_MS = 2 * STEER_MS
// The scrolling is the feature, so Reduce Motion must not turn it into jumps.
const GLIDE = { duration: AHEAD_MS, easing: Easing.linear, reduceMotion: ReduceMotion.Never }

/**
 * The line in the first row: `exact`, a shared value, and `whole`, for choosing the lines to draw.
 * It always glides toward where it is due a little later, so a busy JavaScript thread does not show.
 */
export function useScrolling (scroll, rollingSince) {
  const exact = useSharedValue(scroll.top)
  const [reached, setReached] = useState(scroll.top)

  useEffect(() => {
    if (rollingSince === null) {
      exact.value = withTiming(scroll.top, { duration: 200 })
      setReached(scroll.top)
      return
    }
    function steer () {
      const elapsedMs = Date.now() - rollingSince
      exact.value = withTiming(topAfter(scroll, elapsedMs + AHEAD_MS), GLIDE)
      setReached(Math.floor(topAfter(scroll, elapsedMs)))
    }
    steer()
    const timer = setInterval(steer, STEER_MS)
    return () => clearInterval(timer)
  }, [exact, scroll, rollingSince])

  return { exact, whole: reached }
}

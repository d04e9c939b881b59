import { useEffect } from 'react'
import { Easing, useSharedValue, withTiming } from 'react-native-reanimated'
import { useStore } from 'react-redux'

import { getIsPlaying, getPlayheadMs } from '@core/preview'

// Reports come every 100 ms. Gliding a little further covers one that is late.
const GLIDE_MS = 150

/** The playhead in milliseconds, as a shared value that moves smoothly without rendering anything. */
export function usePlayhead () {
  const store = useStore()
  const playhead = useSharedValue(getPlayheadMs(store.getState()))

  useEffect(() => {
    let last = {}
    function follow () {
      const timeMs = getPlayheadMs(store.getState())
      const isPlaying = getIsPlaying(store.getState())
      if (timeMs === last.timeMs && isPlaying === last.isPlaying) return
      const isRunningOn = isPlaying && last.isPlaying && timeMs > last.timeMs && timeMs - last.timeMs < 3 * GLIDE_MS
      playhead.value = isRunningOn ? withTiming(timeMs + GLIDE_MS, { duration: GLIDE_MS, easing: Easing.linear }) : timeMs
      last = { timeMs, isPlaying }
    }
    follow()
    return store.subscribe(follow)
  }, [store, playhead])

  return playhead
}

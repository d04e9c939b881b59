import { useCallback } from 'react'
import { usePanGesture } from 'react-native-gesture-handler'
import { Easing, cancelAnimation, useAnimatedReaction, useDerivedValue, useSharedValue, withTiming } from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'
import { useDispatch } from 'react-redux'

import { usePlayhead } from '@components/reel-preview'
import { previewActions } from '@core/preview'
import { clamp } from '@core/reel/numbers'

const FRAME_MS = 1000 / 30
const FLICK_POINTS_PER_SECOND = 300
const GLIDE = { duration: 450, easing: Easing.out(Easing.cubic) }
const GLIDE_SECONDS = 0.15

/**
 * The track slides under a fixed playhead. `centreMs` is the reel time there: the preview's, except while a finger
 * has the track. `hold` keeps the track still while the preview is moved, until `release(reelMs)`.
 */
export function useScrub (scale, durationMs) {
  const dispatch = useDispatch()
  const playhead = usePlayhead()
  const grip = useSharedValue(null) // null, 'scrub' or 'hold'
  const grippedMs = useSharedValue(0)
  const centreMs = useDerivedValue(() => grip.value ? grippedMs.value : playhead.value)

  const pause = useCallback(() => dispatch(previewActions.pause()), [dispatch])
  const seek = useCallback(reelMs => dispatch(previewActions.seek(reelMs)), [dispatch])

  const release = useCallback(reelMs => {
    seek(reelMs)
    grip.value = null
  }, [seek, grip])

  const hold = useCallback(() => {
    pause()
    grippedMs.value = centreMs.value
    grip.value = 'hold'
  }, [pause, grip, grippedMs, centreMs])

  const gesture = usePanGesture({
    activeOffsetX: [-6, 6],
    maxPointers: 1,
    onActivate () {
      cancelAnimation(grippedMs)
      grippedMs.value = centreMs.value
      grip.value = 'scrub'
      scheduleOnRN(pause)
    },
    onUpdate ({ changeX }) {
      grippedMs.value = clamp(grippedMs.value - changeX / scale, 0, durationMs)
    },
    onDeactivate ({ velocityX }) {
      if (Math.abs(velocityX) < FLICK_POINTS_PER_SECOND) return scheduleOnRN(release, grippedMs.value)
      const restMs = clamp(grippedMs.value - velocityX * GLIDE_SECONDS / scale, 0, durationMs)
      grippedMs.value = withTiming(restMs, GLIDE, isFinished => {
        if (isFinished) scheduleOnRN(release, restMs)
      })
    }
  })

  useAnimatedReaction(
    () => grip.value === 'scrub' ? Math.floor(grippedMs.value / FRAME_MS) : null,
    (frame, before) => {
      if (frame !== null && frame !== before) scheduleOnRN(seek, grippedMs.value)
    }
  )

  return { gesture, centreMs, hold, seek, release }
}

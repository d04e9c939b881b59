import { useEffect } from 'react'
import { StyleSheet } from 'react-native'
import Animated, { ReduceMotion, useAnimatedStyle, useSharedValue, withDelay, withTiming } from 'react-native-reanimated'
import { useSelector } from 'react-redux'

import { getLenses } from '@core/camera'
import { dark, radius } from '@styles'

const SIZE = 72
const LINGER_MS = 1500

/** Closes in on the point that was touched. It then fades, unless the point is locked. */
export function FocusMark ({ lens }) {
  const focus = useSelector(state => getLenses(state)[lens].focus)
  const scale = useSharedValue(1)
  const opacity = useSharedValue(1)

  useEffect(() => {
    if (!focus) return
    scale.value = 1.4
    scale.value = withTiming(1, { duration: 180 })
    opacity.value = 1
    if (!focus.lock) opacity.value = withDelay(LINGER_MS, withTiming(0), ReduceMotion.Never)
  }, [focus, scale, opacity])
  const motion = useAnimatedStyle(() => ({ opacity: opacity.value, transform: [{ scale: scale.value }] }))

  return focus && <Animated.View testID='focus-mark' style={[styles.mark, { left: `${focus.x * 100}%`, top: `${focus.y * 100}%` }, motion]} />
}

const styles = StyleSheet.create({
  mark: { position: 'absolute', width: SIZE, height: SIZE, marginLeft: -SIZE / 2, marginTop: -SIZE / 2, borderWidth: 2, borderRadius: radius.m, borderColor: dark.warning }
})

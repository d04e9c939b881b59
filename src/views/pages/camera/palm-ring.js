import { useEffect } from 'react'
import { StyleSheet, View } from 'react-native'
import Animated, { Easing, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated'
import { useSelector } from 'react-redux'

import { Icon } from '@components/icon'
import { getPalmProgress } from '@core/palm'
import { dark } from '@styles'

const SIZE = 152
const STROKE = 12
const BETWEEN_SIGHTINGS_MS = 170

/** Half of the ring: an arc of half a turn that swings into a window. `half` is 0 on the right and 1 on the left. */
function HalfRing ({ filled, half }) {
  const swing = useAnimatedStyle(() => {
    const turns = Math.min(Math.max(filled.value, half / 2), (half + 1) / 2)
    return { transform: [{ rotate: `${turns * 360}deg` }] }
  })
  return (
    <View style={[styles.window, { left: half ? 0 : SIZE / 2 }]}>
      <Animated.View style={[styles.disc, { left: half ? 0 : -SIZE / 2 }, swing]}>
        <View style={styles.window}><View style={[styles.disc, styles.ring, styles.arc]} /></View>
      </Animated.View>
    </View>
  )
}

function Ring ({ progress }) {
  const filled = useSharedValue(0)
  useEffect(() => {
    filled.value = withTiming(progress, { duration: BETWEEN_SIGHTINGS_MS, easing: Easing.linear })
  }, [filled, progress])
  return (
    <View accessible role='progressbar' aria-label='Palm held' aria-valuemin={0} aria-valuemax={100} aria-valuenow={Math.round(progress * 100)} style={[styles.disc, styles.face]}>
      <View style={[styles.disc, styles.ring]} />
      <HalfRing filled={filled} half={0} />
      <HalfRing filled={filled} half={1} />
      <Icon name='front-hand' size={64} />
    </View>
  )
}

export function PalmRing () {
  const progress = useSelector(getPalmProgress)
  return progress > 0 && <Ring progress={progress} />
}

const styles = StyleSheet.create({
  disc: { width: SIZE, height: SIZE, borderRadius: SIZE / 2 },
  face: { alignItems: 'center', justifyContent: 'center', backgroundColor: dark.scrim },
  ring: { position: 'absolute', borderWidth: STROKE, borderColor: dark.outline },
  arc: { borderColor: dark.accent },
  window: { position: 'absolute', width: SIZE / 2, height: SIZE, overflow: 'hidden' }
})

import { StyleSheet } from 'react-native'
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated'
import { useDispatch, useSelector } from 'react-redux'

import { Control } from '@components/control'
import { Icon } from '@components/icon'
import { getRecordBlock, getTakePhase, takeActions } from '@core/takes'
import { dark, radius } from '@styles'

const RING = 76
const DISC = 60
const STOPS = { countdown: 'Cancel countdown', recording: 'Stop' }
const MORPH = { duration: 160 }

export function Shutter () {
  const dispatch = useDispatch()
  const phase = useSelector(getTakePhase)
  const block = useSelector(getRecordBlock)
  const isRecording = phase === 'recording'
  const shape = useAnimatedStyle(() => ({
    borderRadius: withTiming(isRecording ? DISC / 5 : DISC / 2, MORPH),
    transform: [{ scale: withTiming(isRecording ? 0.55 : 1, MORPH) }]
  }))
  const does = phase in STOPS
    ? { label: STOPS[phase], onPress: () => dispatch(takeActions.stop()) }
    : { label: 'Record', reason: block, onPress: () => dispatch(takeActions.record()) }

  return (
    <Control {...does} style={styles.ring}>
      <Animated.View style={[styles.disc, shape]}>{phase === 'countdown' && <Icon name='close' size={30} />}</Animated.View>
    </Control>
  )
}

const centred = { alignItems: 'center', justifyContent: 'center' }

const styles = StyleSheet.create({
  ring: { ...centred, width: RING, height: RING, borderWidth: 4, borderRadius: radius.pill, borderColor: dark.selected },
  disc: { ...centred, width: DISC, height: DISC, backgroundColor: dark.accent }
})

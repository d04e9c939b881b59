import { StyleSheet, View } from 'react-native'
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler'

import { Label } from '@components/label'
import { adjustable } from '@components/slider'
import { EXPOSURE_RANGE } from '@core/camera'
import { TARGET, dark, radius } from '@styles'

const [MIN, MAX] = EXPOSURE_RANGE
const HEAD = 34
const TRAVEL = 104
const FOOT = 18
const KNOB = 16
const KEY_STEP = 0.5

const toTenths = ev => Math.round(ev * 10) / 10

/** Upright, brighter toward the top. */
export function ExposureSlider ({ value, onChange }) {
  const slideTo = ({ y }) => onChange(toTenths(MAX - (y - HEAD) / TRAVEL * (MAX - MIN)))
  const gesture = usePanGesture({ disableReanimated: true, minDistance: 0, onBegin: slideTo, onUpdate: slideTo })
  const reading = `${value > 0 ? '+' : ''}${value.toFixed(1)}`
  const onStep = sign => onChange(toTenths(value + sign * KEY_STEP))
  return (
    <GestureDetector gesture={gesture}>
      <View {...adjustable({ label: 'Exposure', value, min: MIN, max: MAX, text: `${reading} EV`, onStep })} aria-orientation='vertical' style={styles.slider}>
        <Label kind='time' allowFontScaling={false} style={styles.reading}>{reading}</Label>
        <View style={styles.track} />
        <View style={styles.zero} />
        <View style={[styles.knob, { top: HEAD + (MAX - value) / (MAX - MIN) * TRAVEL - KNOB / 2 }]} />
      </View>
    </GestureDetector>
  )
}

const styles = StyleSheet.create({
  slider: { width: TARGET, height: HEAD + TRAVEL + FOOT, alignItems: 'center', borderRadius: radius.pill, backgroundColor: dark.scrim },
  reading: { marginTop: 11, fontSize: 11 },
  track: { position: 'absolute', top: HEAD, width: 2, height: TRAVEL, backgroundColor: dark.muted },
  zero: { position: 'absolute', top: HEAD + TRAVEL / 2 - 1, width: 12, height: 2, backgroundColor: dark.muted },
  knob: { position: 'absolute', width: KNOB, height: KNOB, borderRadius: radius.pill, backgroundColor: dark.warning }
})

import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { GestureDetector, useCompetingGestures, usePanGesture, useTapGesture } from 'react-native-gesture-handler'

import { Label } from '@components/label'
import { clamp } from '@core/reel/numbers'
import { TARGET, radius, useTone } from '@styles'

import { adjustable } from './adjustable'

const KNOB = 22

/**
 * `onSlide` is called while it is dragged, and `onChange` once, with where it was left.
 * `bare` leaves out the line with its name and value.
 */
export function Slider ({ label, value, min, max, step = 1, format = String, onSlide, onChange, bare, style }) {
  const tone = useTone()
  const [width, setWidth] = useState(0)
  const [held, setHeld] = useState(null)
  const shown = held ?? value

  const snap = raw => clamp(Number((min + Math.round((raw - min) / step) * step).toFixed(6)), min, max)
  const valueAt = x => snap(min + (x - KNOB / 2) / Math.max(1, width - KNOB) * (max - min))

  const tap = useTapGesture({ disableReanimated: true, onActivate: ({ x }) => onChange(valueAt(x)) })
  const drag = usePanGesture({
    disableReanimated: true,
    activeOffsetX: [-4, 4],
    failOffsetY: [-16, 16],
    onUpdate ({ x }) {
      if (valueAt(x) === shown) return
      setHeld(valueAt(x))
      onSlide?.(valueAt(x))
    },
    onDeactivate ({ x }) {
      onChange(valueAt(x))
      setHeld(null)
    }
  })
  const gesture = useCompetingGestures(drag, tap)

  const travelled = max > min ? (shown - min) / (max - min) * Math.max(0, width - KNOB) : 0
  return (
    <View style={style}>
      {!bare && (
        <View aria-hidden style={styles.heading}>
          <Label kind='control'>{label}</Label>
          <Label kind='time' colour='muted'>{format(shown)}</Label>
        </View>
      )}
      <GestureDetector gesture={gesture} touchAction='pan-y'>
        <View
          {...adjustable({ label, value: shown, min, max, text: format(shown), onStep: sign => onChange(snap(value + sign * step)) })}
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
          style={styles.area}
        >
          <View style={[styles.track, { backgroundColor: tone.outline }]} />
          <View style={[styles.track, styles.over, { width: travelled + KNOB / 2, backgroundColor: tone.accent }]} />
          <View style={[styles.knob, styles.over, { left: travelled, backgroundColor: tone.selected }]} />
        </View>
      </GestureDetector>
    </View>
  )
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', justifyContent: 'space-between', alignItems: 'baseline' },
  area: { height: TARGET, justifyContent: 'center' },
  over: { position: 'absolute' },
  track: { height: 4, borderRadius: radius.pill },
  knob: { width: KNOB, height: KNOB, borderRadius: radius.pill }
})

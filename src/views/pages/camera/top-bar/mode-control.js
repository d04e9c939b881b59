import { StyleSheet, View } from 'react-native'
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated'
import { useDispatch, useSelector } from 'react-redux'

import { Control } from '@components/control'
import { Label } from '@components/label'
import { MODES, cameraActions, getLiveMode, getModeOptions, getWantedMode } from '@core/camera'
import { TARGET, dark, radius, space } from '@styles'

const SEGMENT = 72
const SLIDE_MS = 140

/** The marker goes to the wanted mode at once. The checked radio is the one that is live. */
export function ModeControl () {
  const dispatch = useDispatch()
  const options = useSelector(getModeOptions)
  const wanted = useSelector(getWantedMode)
  const live = useSelector(getLiveMode)
  const place = MODES.indexOf(wanted)
  const slide = useAnimatedStyle(() => ({ transform: [{ translateX: withTiming(place * SEGMENT, { duration: SLIDE_MS }) }] }))

  return (
    <View role='radiogroup' aria-label='Camera mode' aria-busy={wanted !== live} style={styles.group}>
      <View style={styles.track} />
      <Animated.View style={[styles.marker, slide]} />
      {options.map(({ mode, label, reason }) => (
        <Control key={mode} role='radio' label={label} aria-checked={mode === live} reason={reason} onPress={() => dispatch(cameraActions.chooseMode(mode))} style={styles.segment}>
          <Label kind='control' colour={mode === wanted ? 'onSelected' : 'text'} maxFontSizeMultiplier={1.2}>{label}</Label>
        </Control>
      ))}
    </View>
  )
}

const pill = { position: 'absolute', top: space.xs, bottom: space.xs, borderRadius: radius.pill }

const styles = StyleSheet.create({
  group: { flexDirection: 'row' },
  track: { ...pill, left: 0, right: 0, borderWidth: 1, borderColor: dark.glass, backgroundColor: dark.scrim },
  marker: { ...pill, width: SEGMENT, backgroundColor: dark.selected },
  // On Android the stage's gestures take a touch through any view without a background, and a radius gives it one.
  segment: { width: SEGMENT, height: TARGET, alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill }
})

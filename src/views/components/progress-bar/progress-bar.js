import { StyleSheet, View } from 'react-native'

import { Label } from '@components/label'
import { radius, space, useTone } from '@styles'

/** `value` runs from 0 to 1. */
export function ProgressBar ({ label, value, style }) {
  const tone = useTone()
  const percent = Math.round(value * 100)
  return (
    <View accessible role='progressbar' aria-label={label} aria-valuemin={0} aria-valuemax={100} aria-valuenow={percent} style={[styles.bar, style]}>
      <View style={styles.heading}>
        <Label kind='control'>{label}</Label>
        <Label kind='time' colour='muted'>{percent}%</Label>
      </View>
      <View style={[styles.track, { backgroundColor: tone.outline }]}>
        <View style={[styles.track, { width: `${percent}%`, backgroundColor: tone.accent }]} />
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  bar: { gap: space.s },
  heading: { flexDirection: 'row', justifyContent: 'space-between', alignItems: 'baseline' },
  track: { height: 4, borderRadius: radius.pill }
})

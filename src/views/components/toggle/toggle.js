import { StyleSheet, View } from 'react-native'

import { Control } from '@components/control'
import { Label } from '@components/label'
import { TARGET, radius, space, useTone } from '@styles'

/** A row that switches something on or off. */
export function Toggle ({ label, hint, value, onChange, reason }) {
  const tone = useTone()
  return (
    <Control role='switch' label={label} aria-checked={value} reason={reason} onPress={() => onChange(!value)} style={styles.row}>
      <View style={styles.words}>
        <Label>{label}</Label>
        {Boolean(hint) && <Label kind='small' colour='muted'>{hint}</Label>}
      </View>
      <View style={[styles.track, { backgroundColor: value ? tone.accent : tone.outline }]}>
        <View style={[styles.knob, { backgroundColor: tone.onAccent }, value && styles.on]} />
      </View>
    </Control>
  )
}

const styles = StyleSheet.create({
  row: { minHeight: TARGET, flexDirection: 'row', alignItems: 'center', gap: space.m },
  words: { flex: 1 },
  track: { width: 46, padding: 3, borderRadius: radius.pill },
  knob: { width: 22, height: 22, borderRadius: radius.pill },
  on: { alignSelf: 'flex-end' }
})

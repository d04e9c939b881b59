import { StyleSheet, Text, View } from 'react-native'

import { Control } from '@components/control'
import { Label } from '@components/label'
import { dark, radius, space, useTone } from '@styles'

// A hint of each style: how a word looks at rest, and while it is spoken. The preview shows the real thing.
const SAMPLES = {
  pop: colour => ({ spoken: { color: colour, fontSize: 20 } }),
  box: colour => ({ spoken: { color: dark.ground, backgroundColor: colour, paddingHorizontal: 3, borderRadius: radius.s, overflow: 'hidden' } }),
  karaoke: colour => ({ line: { backgroundColor: dark.ground, paddingHorizontal: space.xs, paddingVertical: 2, borderRadius: radius.s }, resting: { color: colour } }),
  minimal: colour => ({ resting: { fontWeight: '500' }, spoken: { fontWeight: '500', borderBottomWidth: 2, borderColor: colour } }),
  'bold-outline': colour => {
    const heavy = { fontWeight: '900', textTransform: 'uppercase', textShadowColor: dark.ground, textShadowOffset: { width: 1, height: 2 }, textShadowRadius: 1 }
    return { resting: heavy, spoken: { ...heavy, color: colour } }
  }
}

export function StyleTile ({ id, label, colour, isChosen, onPress }) {
  const tone = useTone()
  const { line, resting, spoken } = SAMPLES[id](colour)
  return (
    <Control role='radio' label={label} aria-checked={isChosen} onPress={onPress} style={styles.tile}>
      <View aria-hidden style={[styles.sample, { backgroundColor: tone.hairline, borderColor: isChosen ? tone.selected : 'transparent' }]}>
        <View style={[styles.line, line]}>
          <Text allowFontScaling={false} style={[styles.word, resting]}>Say</Text>
          <Text allowFontScaling={false} style={[styles.word, spoken]}>it</Text>
        </View>
      </View>
      <Label kind='small' colour={isChosen ? 'text' : 'muted'} style={styles.name}>{label}</Label>
    </Control>
  )
}

const styles = StyleSheet.create({
  tile: { flex: 1, gap: space.xs },
  sample: { height: 44, alignItems: 'center', justifyContent: 'center', borderWidth: 2, borderRadius: radius.m },
  line: { flexDirection: 'row', alignItems: 'baseline', gap: 3 },
  word: { color: dark.text, fontSize: 13, fontWeight: '800' },
  name: { fontSize: 12, lineHeight: 15, textAlign: 'center' }
})

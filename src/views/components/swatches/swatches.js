import { StyleSheet, View } from 'react-native'

import { Control } from '@components/control'
import { TARGET, radius, useTone } from '@styles'

const COLOURS = { White: '#FFFFFF', Yellow: '#FFE14D', Orange: '#FF9A3D', Red: '#FF492F', Pink: '#FF6FB5', Green: '#4DF08A', Blue: '#4DC4FF' }

/** The colours that text on a reel can have. */
export function Swatches ({ label = 'Colour', value, onChange }) {
  const tone = useTone()
  return (
    <View role='radiogroup' aria-label={label} style={styles.group}>
      {Object.entries(COLOURS).map(([name, colour]) => (
        <Control
          key={name}
          role='radio'
          label={name}
          aria-checked={colour === value}
          onPress={() => onChange(colour)}
          style={[styles.ring, { borderColor: colour === value ? tone.selected : 'transparent' }]}
        >
          <View style={[styles.dot, { backgroundColor: colour, borderColor: tone.outline }]} />
        </Control>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
  ring: { width: TARGET, height: TARGET, padding: 4, borderWidth: 2, borderRadius: radius.pill },
  dot: { flex: 1, borderWidth: 1, borderRadius: radius.pill }
})

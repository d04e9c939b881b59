import { StyleSheet, View } from 'react-native'

import { Button } from '@components/button'
import { MODE_ICONS } from '@components/icon'
import { Label } from '@components/label'
import { MODES, MODE_NAMES } from '@core/camera'
import { space } from '@styles'

export function CueButtons ({ onInsert }) {
  return (
    <View style={styles.section}>
      <Label kind='control'>Start a shot</Label>
      <View style={styles.buttons}>
        {MODES.map(mode => (
          <Button key={mode} icon={MODE_ICONS[mode]} label={MODE_NAMES[mode]} name={`Insert ${MODE_NAMES[mode]} shot`} onPress={() => onInsert(mode)} style={styles.button} />
        ))}
      </View>
      <Label kind='small' colour='muted'>
        When you finish a shot, the camera switches for the next one by itself. In a [back] shot, your palm must face the back lens.
      </Label>
    </View>
  )
}

const styles = StyleSheet.create({
  section: { gap: space.s },
  buttons: { flexDirection: 'row', gap: space.s },
  button: { flex: 1, paddingHorizontal: space.s }
})

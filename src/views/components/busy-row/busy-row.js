import { ActivityIndicator, StyleSheet, View } from 'react-native'

import { Button } from '@components/button'
import { Label } from '@components/label'
import { ProgressBar } from '@components/progress-bar'
import { space, useTone } from '@styles'

/** Work in progress, with Cancel. `progress` is 0..1, or null where there is no telling how far it is. */
export function BusyRow ({ label, progress = null, onCancel }) {
  const tone = useTone()
  return (
    <View style={styles.row}>
      {progress === null
        ? (
          <View style={[styles.fill, styles.waiting]}>
            <ActivityIndicator aria-label={label} color={tone.accent} />
            <Label kind='control' aria-live='polite' style={styles.fill}>{label}</Label>
          </View>
          )
        : <ProgressBar label={label} value={progress} style={styles.fill} />}
      <Button label='Cancel' onPress={onCancel} />
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.l },
  waiting: { flexDirection: 'row', alignItems: 'center', gap: space.m },
  fill: { flex: 1 }
})

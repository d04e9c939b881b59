import { StyleSheet, View } from 'react-native'
import { useSelector } from 'react-redux'

import { Label } from '@components/label'
import { getSettings } from '@core/settings'
import { getElapsedMs, getIsNearLimit, getTakePhase } from '@core/takes'
import { formatDuration } from '@core/utils'
import { dark, radius, space } from '@styles'

/** The running time, on a plate whose colour can be told from across a room: it turns yellow just before the auto-stop. */
export function Counter () {
  const elapsed = useSelector(state => formatDuration(getElapsedMs(state)))
  const limit = useSelector(state => formatDuration(getSettings(state).defaultLimitSec * 1000))
  const isNearLimit = useSelector(getIsNearLimit)
  const isCountdown = useSelector(getTakePhase) === 'countdown'

  if (isCountdown) return <Label kind='control' style={styles.cancel}>Tap to cancel</Label>
  const colour = isNearLimit ? 'onSelected' : 'onAccent'
  return (
    <View accessible role='timer' aria-label={isNearLimit ? 'Recording time, stopping soon' : 'Recording time'} style={[styles.plate, isNearLimit && styles.warning]}>
      <Label kind='time' colour={colour} allowFontScaling={false} style={styles.elapsed}>{elapsed}</Label>
      <Label kind='time' colour={colour} allowFontScaling={false} style={styles.limit}>/{limit}</Label>
    </View>
  )
}

const styles = StyleSheet.create({
  cancel: { pointerEvents: 'none', textAlign: 'center' },
  plate: { pointerEvents: 'none', alignSelf: 'center', flexDirection: 'row', alignItems: 'baseline', gap: space.xs, paddingHorizontal: space.l, paddingVertical: 2, borderRadius: radius.pill, backgroundColor: dark.accent },
  warning: { backgroundColor: dark.warning },
  elapsed: { fontSize: 32, lineHeight: 40, fontWeight: '700' },
  limit: { fontSize: 19, fontWeight: '700' }
})

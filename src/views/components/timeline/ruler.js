import { memo } from 'react'
import { StyleSheet, View } from 'react-native'

import { Label } from '@components/label'
import { formatDuration } from '@core/utils'

import { RULER_HEIGHT, multiplesOf } from './metrics'

const MARK_WIDTH = 80
const STEPS_MS = [1000, 2000, 5000, 10000, 30000]

export const Ruler = memo(function Ruler ({ scale, fromMs, toMs }) {
  const stepMs = STEPS_MS.find(ms => ms * scale >= MARK_WIDTH)
  return (
    <View aria-hidden style={styles.ruler}>
      {multiplesOf(stepMs / 2, fromMs, toMs).map(ms => (
        <Label key={ms} kind='time' colour='muted' allowFontScaling={false} style={[styles.mark, { left: ms * scale - MARK_WIDTH / 2 }]}>
          {ms % stepMs === 0 ? formatDuration(ms) : '·'}
        </Label>
      ))}
    </View>
  )
})

const styles = StyleSheet.create({
  ruler: { height: RULER_HEIGHT },
  mark: { position: 'absolute', width: MARK_WIDTH, fontSize: 11, textAlign: 'center' }
})

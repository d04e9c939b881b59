import { useEffect } from 'react'
import { StyleSheet, View, useWindowDimensions } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useDispatch, useSelector, useStore } from 'react-redux'

import { IconButton } from '@components/icon-button'
import { Label } from '@components/label'
import { ReelPreview } from '@components/reel-preview'
import { getIsPlaying, getPlayheadMs, previewActions } from '@core/preview'
import { getTimeline } from '@core/projects'
import { clamp } from '@core/reel/numbers'
import { formatDuration, formatLength } from '@core/utils'
import { TARGET, space, useTone } from '@styles'

import { rowAt, showRow } from './show-row'

// What the header, the tabs, three lines and the buttons need; the preview has the rest, within these shares of the screen.
const CONTROLS_HEIGHT = 360
const SHARE_OF_SCREEN = { min: 0.3, max: 0.56 }

function Clock () {
  const playhead = useSelector(state => formatDuration(getPlayheadMs(state)))
  const { durationMs } = useSelector(getTimeline)
  return (
    <View style={[styles.side, styles.clock]}>
      <Label kind='time' testID='caption-clock'>{playhead}</Label>
      <Label kind='time' colour='muted'>{formatLength(durationMs)}</Label>
    </View>
  )
}

/** The preview. When captions arrive, or `wantsCaption` turns on, it moves to one if none is showing. */
export function Stage ({ rows, wantsCaption }) {
  const dispatch = useDispatch()
  const store = useStore()
  const tone = useTone()
  const { top, bottom } = useSafeAreaInsets()
  const height = useWindowDimensions().height - top - bottom
  const isPlaying = useSelector(getIsPlaying)
  const hasFootage = useSelector(getTimeline).clips.length > 0

  useEffect(() => {
    const playheadMs = getPlayheadMs(store.getState())
    if (rows.length === 0 || isPlaying || rowAt(rows, playheadMs) >= 0) return
    dispatch(showRow(rows.find(({ startMs }) => startMs > playheadMs) ?? rows[0]))
  }, [rows.length > 0, wantsCaption])

  return (
    <View style={[styles.stage, { height: clamp(height - CONTROLS_HEIGHT, height * SHARE_OF_SCREEN.min, height * SHARE_OF_SCREEN.max) }]}>
      <View style={styles.side}>
        <IconButton
          icon={isPlaying ? 'pause' : 'play-arrow'}
          label={isPlaying ? 'Pause' : 'Play'}
          reason={hasFootage ? null : 'Record a take first'}
          onPress={() => dispatch(isPlaying ? previewActions.pause() : previewActions.play())}
          style={{ backgroundColor: tone.hairline }}
        />
      </View>
      <View style={styles.picture}><ReelPreview /></View>
      <Clock />
    </View>
  )
}

const styles = StyleSheet.create({
  stage: { flexDirection: 'row', paddingHorizontal: space.l, paddingVertical: space.xs, gap: space.s },
  picture: { flex: 1 },
  side: { minWidth: TARGET, justifyContent: 'flex-end' },
  clock: { alignItems: 'flex-end' }
})

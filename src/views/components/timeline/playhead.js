import { StyleSheet, View } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import { adjustable } from '@components/slider'
import { getPlayheadMs, previewActions } from '@core/preview'
import { clamp } from '@core/reel/numbers'
import { formatSeconds } from '@core/utils'
import { radius, useTone } from '@styles'

import { RULER_HEIGHT } from './metrics'

const STEP_MS = 500

/** The line in the middle. Fingers move the track under it; keys and screen readers move it as a slider. */
export function Playhead ({ durationMs }) {
  const dispatch = useDispatch()
  const reelMs = useSelector(getPlayheadMs)
  const onStep = sign => dispatch(previewActions.seek(clamp(reelMs + sign * STEP_MS, 0, durationMs)))
  return (
    <View
      {...adjustable({ label: 'Playhead', value: reelMs, min: 0, max: durationMs, text: formatSeconds(reelMs), onStep })}
      style={[styles.line, { backgroundColor: useTone().accent }]}
    />
  )
}

const styles = StyleSheet.create({
  line: { position: 'absolute', top: RULER_HEIGHT - 5, bottom: 2, left: '50%', width: 2, marginLeft: -1, borderRadius: radius.pill }
})

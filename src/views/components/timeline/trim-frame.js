import { useRef, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler'
import { shallowEqual, useDispatch, useSelector } from 'react-redux'

import { Label } from '@components/label'
import { adjustable } from '@components/slider'
import { getProject } from '@core/projects'
import { clamp } from '@core/reel/numbers'
import { toReelTime } from '@core/reel/timeline'
import { timelineActions, trimRanges } from '@core/timeline'
import { formatSeconds } from '@core/utils'
import { TARGET, radius, space, useTone } from '@styles'

import { CLIP_HEIGHT, placeSpan } from './metrics'

const GRIP_WIDTH = 14
const STEP_MS = 100
// Nearer to a cut than this, the preview can round to the next clip's first frame.
const INSIDE_END_MS = 50
const NAMES = { inMs: 'Trim start', outMs: 'Trim end' }

function Handle ({ clip, edge, x, scale, scrub, reveal, onSlide, onTrim }) {
  const tone = useTone()
  const [min, max] = useSelector(state => trimRanges(getProject(state), clip)[edge], shallowEqual)
  // The handle moves under the finger, so distances are measured on the screen.
  const grabbedX = useRef(0)
  const sourceAt = absoluteX => clamp(clip[edge] + (absoluteX - grabbedX.current) / scale * clip.speed, min, max)

  const gesture = usePanGesture({
    disableReanimated: true,
    minDistance: 2,
    block: scrub.gesture,
    onBegin: ({ absoluteX }) => { grabbedX.current = absoluteX },
    onActivate: () => scrub.hold(),
    onUpdate: ({ absoluteX }) => onSlide(edge, sourceAt(absoluteX)),
    onDeactivate: ({ absoluteX, canceled }) => onTrim(edge, canceled ? clip[edge] : sourceAt(absoluteX))
  })

  const isStart = edge === 'inMs'
  const onStep = sign => onTrim(edge, clamp(clip[edge] + sign * STEP_MS, min, max))
  return (
    <GestureDetector gesture={gesture}>
      <View
        {...adjustable({ label: NAMES[edge], value: clip[edge], min, max, text: formatSeconds(clip[edge]), onStep })}
        onFocus={() => reveal([{ startMs: (x - GRIP_WIDTH) / scale, endMs: (x + GRIP_WIDTH) / scale }])}
        style={[styles.handle, isStart ? { left: x - TARGET, alignItems: 'flex-end' } : { left: x }]}
      >
        <View style={[styles.grip, isStart ? styles.startGrip : styles.endGrip, { backgroundColor: tone.selected }]}>
          <View style={[styles.notch, { backgroundColor: tone.onSelected }]} />
        </View>
      </View>
    </GestureDetector>
  )
}

/** The frame and handles of the selected clip. A drag moves only the frame and the preview; letting go trims. */
export function TrimFrame ({ clip, scale, scrub, reveal }) {
  const dispatch = useDispatch()
  const tone = useTone()
  const [draft, setDraft] = useState(null)

  const reelTimeOf = sourceMs => clip.startMs + (sourceMs - clip.inMs) / clip.speed
  const { inMs, outMs } = { ...clip, ...draft }
  const kept = { startMs: reelTimeOf(inMs), endMs: reelTimeOf(outMs) }
  const lost = [{ startMs: clip.startMs, endMs: kept.startMs }, { startMs: kept.endMs, endMs: clip.endMs }].find(({ startMs, endMs }) => endMs - startMs > 1)

  function onSlide (edge, sourceMs) {
    setDraft({ [edge]: sourceMs })
    scrub.seek(Math.min(toReelTime(clip, sourceMs), clip.endMs - INSIDE_END_MS))
  }

  function onTrim (edge, sourceMs) {
    setDraft(null)
    dispatch(timelineActions.trim(clip.id, edge, sourceMs))
    scrub.release(edge === 'inMs' ? clip.startMs : reelTimeOf(sourceMs) - INSIDE_END_MS)
  }

  const shared = { clip, scale, scrub, reveal, onSlide, onTrim }
  return (
    <>
      {lost && <View style={[styles.cover, placeSpan(lost, scale), { backgroundColor: tone.scrim }]} />}
      <View style={[styles.cover, styles.frame, placeSpan(kept, scale), { borderColor: tone.selected }, draft?.outMs !== undefined && styles.atEnd]}>
        {draft && (
          <Label kind='time' colour='onSelected' numberOfLines={1} style={[styles.length, { backgroundColor: tone.selected }]}>
            {formatSeconds(kept.endMs - kept.startMs)}
          </Label>
        )}
      </View>
      <Handle {...shared} edge='inMs' x={kept.startMs * scale} />
      <Handle {...shared} edge='outMs' x={kept.endMs * scale} />
    </>
  )
}

const styles = StyleSheet.create({
  cover: { height: CLIP_HEIGHT, pointerEvents: 'none' },
  frame: { alignItems: 'flex-start', borderTopWidth: 2, borderBottomWidth: 2 },
  atEnd: { alignItems: 'flex-end' },
  length: { paddingHorizontal: space.xs },
  handle: { position: 'absolute', width: TARGET, height: CLIP_HEIGHT },
  grip: { flex: 1, width: GRIP_WIDTH, alignItems: 'center', justifyContent: 'center' },
  startGrip: { borderTopLeftRadius: radius.m, borderBottomLeftRadius: radius.m },
  endGrip: { borderTopRightRadius: radius.m, borderBottomRightRadius: radius.m },
  notch: { width: 2, height: 16, borderRadius: radius.pill }
})

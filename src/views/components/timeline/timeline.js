import { useMemo, useState } from 'react'
import { Platform, StyleSheet, View } from 'react-native'
import { GestureDetector } from 'react-native-gesture-handler'
import { useDispatch, useSelector } from 'react-redux'

import { Label } from '@components/label'
import { previewActions } from '@core/preview'
import { getPlan, getProject } from '@core/projects'
import { clipAt } from '@core/reel/timeline'
import { timelineActions } from '@core/timeline'
import { space, useTone } from '@styles'

import { lanesOf } from './lanes'
import { Playhead } from './playhead'
import { ReorderRow } from './reorder-row'
import { SlidingStrip } from './sliding-strip'
import { useReorder } from './use-reorder'
import { useScrub } from './use-scrub'
import { useZoom } from './use-zoom'

/** The reel laid out in time. Drag to scrub, pinch to zoom, tap a clip to pick it, and hold one to move it. */
export function Timeline ({ selectedId, onPickClip }) {
  const dispatch = useDispatch()
  const tone = useTone()
  const plan = useSelector(getPlan)
  const takes = useSelector(state => getProject(state).takes)
  const [width, setWidth] = useState(0)
  const lanes = useMemo(() => lanesOf(plan), [plan])
  const thumbnails = useMemo(() => new Map(takes.map(take => [take.id, take.thumbnailPath])), [takes])
  const { clips, durationMs } = plan

  const { scale, gesture: pinch } = useZoom()
  const scrub = useScrub(scale, durationMs)
  const reorder = useReorder({
    count: clips.length,
    width,
    indexAt: x => clips.indexOf(clipAt(clips, scrub.centreMs.value + (x - width / 2) / scale)),
    onLift: () => dispatch(previewActions.pause()),
    onMove: (from, to) => dispatch(timelineActions.move(clips[from].id, clips[to].id))
  })

  return (
    <GestureDetector gesture={pinch}>
      <View role='group' aria-label='Timeline' onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)} style={styles.timeline}>
        <GestureDetector gesture={scrub.gesture}>
          <View>
            <GestureDetector gesture={reorder.gesture}>
              <View style={styles.body}>
                <SlidingStrip {...{ plan, lanes, thumbnails, width, scale, scrub, selectedId, onPickClip }} />
                <Playhead durationMs={durationMs} />
                {lanes.length === 0 && (
                  <Label kind='small' colour='muted' style={[styles.hint, { backgroundColor: tone.ground }]}>Tap a clip to edit it. Hold one to move it.</Label>
                )}
              </View>
            </GestureDetector>
          </View>
        </GestureDetector>
        {reorder.lifted && <ReorderRow clips={clips} thumbnails={thumbnails} lifted={reorder.lifted} width={width} />}
      </View>
    </GestureDetector>
  )
}

const styles = StyleSheet.create({
  // A browser scrolls a box that only hides its overflow, to show what has the focus, and the playhead would go with it.
  timeline: { overflow: Platform.select({ web: 'clip', default: 'hidden' }) },
  body: { paddingBottom: space.s },
  hint: { marginTop: space.xs, marginBottom: -space.s, paddingBottom: space.s, textAlign: 'center' }
})

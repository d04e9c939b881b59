import { useCallback, useEffect, useMemo } from 'react'
import { StyleSheet, View } from 'react-native'
import Animated, { useAnimatedStyle } from 'react-native-reanimated'
import { useSelector, useStore } from 'react-redux'

import { getIsPlaying, getPlayheadMs, previewActions } from '@core/preview'
import { getPauseCuts, getPauseSearch } from '@core/timeline'
import { TARGET, useTone } from '@styles'

import { ClipTile } from './clip-tile'
import { Lanes } from './lanes'
import { CLIP_HEIGHT, placeSpan, spansIn } from './metrics'
import { Ruler } from './ruler'
import { TrimFrame } from './trim-frame'

/** A screen's worth of time on each side of the playhead. It changes every half screen, and so does what is drawn. */
function useView (width, scale) {
  const halfScreenMs = Math.max(1, width) / 2 / scale
  const page = useSelector(state => Math.round(getPlayheadMs(state) / halfScreenMs))
  return useMemo(() => ({ scale, fromMs: (page - 2) * halfScreenMs, toMs: (page + 2) * halfScreenMs }), [scale, page, halfScreenMs])
}

/** Gives a function that moves a paused playhead to the next of some spans, unless one of them is in sight. */
function useReveal (width, scale) {
  const store = useStore()
  return useCallback(spans => {
    const reachMs = width / 2 / scale
    const playheadMs = getPlayheadMs(store.getState())
    const inSight = spansIn(spans, { fromMs: playheadMs - reachMs, toMs: playheadMs + reachMs })
    if (spans.length === 0 || inSight.length > 0 || getIsPlaying(store.getState())) return
    store.dispatch(previewActions.seek((spans.find(({ startMs }) => startMs > playheadMs) ?? spans[0]).startMs))
  }, [store, width, scale])
}

export function SlidingStrip ({ plan: { clips, durationMs }, lanes, thumbnails, width, scale, scrub, selectedId, onPickClip }) {
  const tone = useTone()
  const view = useView(width, scale)
  const { ranges } = useSelector(getPauseCuts)
  const { takes: pausesFound } = useSelector(getPauseSearch)
  const reveal = useReveal(width, scale)
  const { centreMs } = scrub
  const slide = useAnimatedStyle(() => ({ transform: [{ translateX: width / 2 - TARGET - centreMs.value * scale }] }))
  const selected = clips.find(({ id }) => id === selectedId)

  useEffect(() => reveal(ranges), [pausesFound])
  useEffect(() => selected && reveal([selected]), [clips.indexOf(selected)])

  // The padding keeps the outermost trim handles inside the track.
  return (
    <Animated.View style={[{ width: durationMs * scale + 2 * TARGET, paddingHorizontal: TARGET }, slide]}>
      <Ruler scale={scale} fromMs={view.fromMs} toMs={Math.min(view.toMs, durationMs + 1)} />
      <View style={styles.clips}>
        {spansIn(clips, view).map(clip => (
          <ClipTile key={clip.id} {...clip} number={clips.indexOf(clip) + 1} thumbnailPath={thumbnails.get(clip.takeId)} view={view} onPick={onPickClip} reveal={reveal} />
        ))}
        {spansIn(ranges, view).map(range => (
          <View key={range.startMs} testID='pause' style={[styles.pause, placeSpan(range, scale), { backgroundColor: tone.accent }]} />
        ))}
        {selected && <TrimFrame key={selected.id} clip={selected} scale={scale} scrub={scrub} reveal={reveal} />}
      </View>
      <Lanes lanes={lanes} view={view} selectedId={selectedId} />
    </Animated.View>
  )
}

const styles = StyleSheet.create({
  clips: { height: CLIP_HEIGHT },
  pause: { height: CLIP_HEIGHT, opacity: 0.75, pointerEvents: 'none' }
})

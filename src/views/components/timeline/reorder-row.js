import { StyleSheet, View } from 'react-native'

import { Label } from '@components/label'
import { StoredImage } from '@components/stored-image'
import { radius, useTone } from '@styles'

import { CLIP_HEIGHT, RULER_HEIGHT } from './metrics'
import { SLOT_WIDTH } from './use-reorder'

function Tile ({ number, path, x, isLifted }) {
  const tone = useTone()
  return (
    <View style={[styles.tile, { left: x - SLOT_WIDTH / 2, backgroundColor: tone.raised }, isLifted && [styles.lifted, { borderColor: tone.selected }]]}>
      <StoredImage path={path} style={StyleSheet.absoluteFill} />
      <Label kind='time' style={[styles.number, { backgroundColor: tone.scrim }]}>{number}</Label>
    </View>
  )
}

/** Covers the track while a clip is lifted, with a gap where it would land. */
export function ReorderRow ({ clips, thumbnails, lifted: { from, to, x, firstX }, width }) {
  const slotOf = index => index - Number(index > from && index <= to) + Number(index < from && index >= to)
  const tiles = clips
    .map((clip, index) => ({ clip, index, x: index === from ? x : firstX + slotOf(index) * SLOT_WIDTH }))
    .filter(({ x }) => x > -SLOT_WIDTH && x < width + SLOT_WIDTH)
  return (
    <View aria-hidden testID='reorder' style={[styles.row, { backgroundColor: useTone().ground }]}>
      {tiles.map(({ clip, index, x }) => <Tile key={clip.id} number={index + 1} path={thumbnails.get(clip.takeId)} x={x} isLifted={index === from} />)}
    </View>
  )
}

const styles = StyleSheet.create({
  row: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  tile: { position: 'absolute', top: RULER_HEIGHT, width: SLOT_WIDTH - 4, height: CLIP_HEIGHT, justifyContent: 'flex-end', borderRadius: radius.m, overflow: 'hidden' },
  lifted: { top: RULER_HEIGHT - 10, zIndex: 1, borderWidth: 2 },
  number: { textAlign: 'center' }
})

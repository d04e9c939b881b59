import { memo, useRef } from 'react'
import { Image, StyleSheet, View } from 'react-native'

import { Control } from '@components/control'
import { Label } from '@components/label'
import { useFileUri } from '@components/stored-image'
import { formatSeconds } from '@core/utils'
import { radius, space, useTone } from '@styles'

import { CLIP_HEIGHT, multiplesOf, placeSpan } from './metrics'

const PICTURE_WIDTH = 40
const ROOM_FOR_FACTS = 52
const TAP_SLOP = 6

const factsOf = ({ startMs, endMs, speed, gain }) =>
  [formatSeconds(endMs - startMs), speed !== 1 && `${speed}×`, gain !== 1 && `${Math.round(gain * 100)}%`].filter(Boolean)

/** A browser clicks whatever a drag began and ended on, and a clip slides along under the pointer. */
function useTapOnly (onTap) {
  const downX = useRef()
  return {
    onPointerDown: ({ nativeEvent }) => { downX.current = nativeEvent.pageX },
    onPress: event => Math.abs(event?.nativeEvent.pageX - downX.current) > TAP_SLOP || onTap()
  }
}

/** Its other props are the placed clip's fields, so that an edit redraws only the clips that it moved. */
export const ClipTile = memo(function ClipTile ({ number, thumbnailPath, view: { scale, fromMs, toMs }, onPick, reveal, ...clip }) {
  const tone = useTone()
  const uri = useFileUri(thumbnailPath)
  const tap = useTapOnly(() => onPick(clip.id))
  const place = placeSpan(clip, scale)
  const facts = factsOf(clip)
  // A clip can be many screens long, so only the pictures in view are drawn.
  const pictures = uri ? multiplesOf(PICTURE_WIDTH, (fromMs - clip.startMs) * scale, (Math.min(toMs, clip.endMs) - clip.startMs) * scale) : []
  return (
    <Control label={`Clip ${number}, ${facts.join(', ')}`} {...tap} onFocus={() => reveal([clip])} style={[styles.clip, place]}>
      <View style={[styles.film, { backgroundColor: tone.outline }]}>
        {pictures.map(left => <Image key={left} aria-hidden source={{ uri }} fadeDuration={0} style={[styles.picture, { left }]} />)}
        {place.width >= ROOM_FOR_FACTS && (
          <Label kind='time' numberOfLines={1} allowFontScaling={false} style={[styles.facts, { backgroundColor: tone.scrim }]}>{facts.join(' · ')}</Label>
        )}
      </View>
    </Control>
  )
})

const styles = StyleSheet.create({
  clip: { height: CLIP_HEIGHT },
  film: { flex: 1, marginHorizontal: 1, alignItems: 'flex-start', justifyContent: 'flex-end', borderRadius: radius.s, overflow: 'hidden' },
  picture: { position: 'absolute', width: PICTURE_WIDTH, height: CLIP_HEIGHT },
  facts: { margin: 3, paddingHorizontal: space.xs, fontSize: 11, borderRadius: radius.s, overflow: 'hidden' }
})

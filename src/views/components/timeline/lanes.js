import { memo } from 'react'
import { StyleSheet, View } from 'react-native'

import { Icon } from '@components/icon'
import { Label } from '@components/label'
import { radius, space, useTone } from '@styles'

import { placeSpan, spansIn } from './metrics'

const LANE_HEIGHT = 18

/** What lies over the clips, as lanes of `{ id, startMs, endMs, text }`. Empty lanes are left out. */
export const lanesOf = ({ captions, overlays, sound, durationMs }) => [
  { name: 'captions', spans: captions.lines.map(line => ({ ...line, text: line.words.map(({ w }) => w).join(' ') })) },
  { name: 'text', icon: 'title', spans: overlays },
  {
    name: 'voiceovers',
    icon: 'mic',
    spans: sound.voiceovers.map((item, index) => ({ ...item, endMs: Math.min(item.startMs + item.durationMs, durationMs), text: `Voiceover ${index + 1}` }))
  }
].filter(({ spans }) => spans.length > 0)

const Span = memo(function Span ({ startMs, endMs, text, icon, scale, isSelected }) {
  const tone = useTone()
  const ink = isSelected ? 'onSelected' : 'text'
  return (
    <View style={placeSpan({ startMs, endMs }, scale)}>
      <View style={[styles.span, { backgroundColor: isSelected ? tone.selected : tone.hairline }]}>
        {icon && <Icon name={icon} size={12} colour={ink} style={styles.inset} />}
        <Label colour={ink} numberOfLines={1} allowFontScaling={false} style={[styles.text, styles.inset]}>{text}</Label>
      </View>
    </View>
  )
})

export const Lanes = ({ lanes, view, selectedId }) => lanes.map(({ name, icon, spans }) => (
  <View key={name} aria-hidden style={styles.lane}>
    {spansIn(spans, view).map(({ id, startMs, endMs, text }) => (
      <Span key={`${id}@${startMs}`} {...{ startMs, endMs, text, icon }} scale={view.scale} isSelected={id === selectedId} />
    ))}
  </View>
))

const styles = StyleSheet.create({
  lane: { height: LANE_HEIGHT, marginTop: 3 },
  span: { height: LANE_HEIGHT, marginHorizontal: 1, flexDirection: 'row', alignItems: 'center', borderRadius: radius.s, overflow: 'hidden' },
  inset: { marginLeft: space.xs },
  text: { flexShrink: 1, fontSize: 11, lineHeight: 14 }
})

import { useRef } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'
import { useSelector } from 'react-redux'

import { Label } from '@components/label'
import { StoredImage } from '@components/stored-image'
import { MODE_NAMES } from '@core/camera'
import { getTakes, getTakesLengthMs } from '@core/takes'
import { formatCount, formatLength } from '@core/utils'
import { dark, radius, space } from '@styles'

const TwoLines = ({ first, second }) => (
  <View>
    <Label kind='control' maxFontSizeMultiplier={1.2} style={styles.first}>{first}</Label>
    <Label kind='time' maxFontSizeMultiplier={1.2} style={styles.second}>{second}</Label>
  </View>
)

function TakeCard ({ take, number }) {
  const length = formatLength(take.durationMs)
  return (
    <View accessible role='listitem' aria-label={`Take ${number}, ${MODE_NAMES[take.mode]}, ${length}`} style={styles.card}>
      <StoredImage path={take.thumbnailPath} style={styles.thumbnail} />
      <TwoLines first={MODE_NAMES[take.mode]} second={length} />
    </View>
  )
}

export function TakeStrip () {
  const takes = useSelector(getTakes)
  const lengthMs = useSelector(getTakesLengthMs)
  const scroller = useRef(null)

  if (takes.isEmpty()) return <Label kind='small' style={styles.none}>No takes yet</Label>
  return (
    <View style={styles.strip}>
      <TwoLines first={formatCount(takes.size, 'take')} second={formatLength(lengthMs)} />
      <ScrollView ref={scroller} horizontal tabIndex={0} showsHorizontalScrollIndicator={false} onContentSizeChange={() => scroller.current?.scrollToEnd()}>
        <View role='list' aria-label='Takes' style={styles.cards}>
          {takes.toArray().map((take, index) => <TakeCard key={take.id} take={take} number={index + 1} />)}
        </View>
      </ScrollView>
    </View>
  )
}

const styles = StyleSheet.create({
  none: { pointerEvents: 'none', textAlign: 'center' },
  strip: { flexDirection: 'row', alignItems: 'center', gap: space.m, paddingLeft: space.l },
  cards: { flexDirection: 'row', gap: 6, paddingRight: space.l },
  card: { flexDirection: 'row', alignItems: 'center', gap: space.s, paddingRight: 10, overflow: 'hidden', borderRadius: radius.m, backgroundColor: dark.raised },
  thumbnail: { width: 30, height: 46, backgroundColor: dark.outline },
  first: { fontSize: 13 },
  second: { fontSize: 12 }
})

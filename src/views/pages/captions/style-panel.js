import { ScrollView, StyleSheet, View } from 'react-native'
import { useDispatch } from 'react-redux'

import { Choice } from '@components/choice'
import { Slider } from '@components/slider'
import { Swatches } from '@components/swatches'
import { previewActions } from '@core/preview'
import { CAPTION_POSITION_PCT, CAPTION_SIZE_PT, CAPTION_STYLES, FONT_OPTIONS } from '@core/reel/fonts'
import { space } from '@styles'

import { StyleTile } from './style-tile'

export function StylePanel ({ track, onChange }) {
  const dispatch = useDispatch()
  const sliding = field => ({
    value: track[field],
    onSlide: value => dispatch(previewActions.nudgeItem({ captions: { [field]: value } })),
    onChange: value => onChange({ [field]: value }),
    style: styles.slider
  })

  return (
    <ScrollView style={styles.scroller} contentContainerStyle={styles.panel}>
      <View role='radiogroup' aria-label='Caption style' style={[styles.inset, styles.tiles]}>
        {CAPTION_STYLES.map(({ id, label }) =>
          <StyleTile key={id} id={id} label={label} colour={track.colour} isChosen={id === track.style} onPress={() => onChange({ style: id })} />)}
      </View>
      <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerStyle={styles.inset}>
        <Choice label='Font' options={FONT_OPTIONS} value={track.font} onChange={font => onChange({ font })} style={styles.fonts} />
      </ScrollView>
      <View style={styles.inset}>
        <Swatches value={track.colour} onChange={colour => onChange({ colour })} />
      </View>
      <View style={[styles.inset, styles.sliders]}>
        <Slider label='Size' {...CAPTION_SIZE_PT} format={size => `${size} pt`} {...sliding('sizePt')} />
        <Slider label='Position' {...CAPTION_POSITION_PCT} format={percent => `${percent} %`} {...sliding('positionPct')} />
      </View>
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  scroller: { flex: 1 },
  panel: { paddingTop: space.s, gap: space.s },
  inset: { paddingHorizontal: space.l },
  tiles: { flexDirection: 'row', gap: 6 },
  fonts: { flexWrap: 'nowrap' },
  sliders: { flexDirection: 'row', gap: space.xl },
  slider: { flex: 1 }
})

import { StyleSheet, View } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import { Control } from '@components/control'
import { IconButton } from '@components/icon-button'
import { Label } from '@components/label'
import { cameraActions, getLenses, getLiveMode } from '@core/camera'
import { clamp } from '@core/reel/numbers'
import { TARGET, dark, radius, space } from '@styles'

import { ExposureSlider } from './exposure-slider'

/** A tap goes from the normal view to 2×, and from anywhere else back to normal. */
function ZoomButton ({ zoom, abilities: { minZoom, maxZoom }, onChange }) {
  const factor = Number(clamp(zoom, minZoom, maxZoom).toFixed(1))
  return (
    <Control label={`Zoom: ${factor}×`} reason={minZoom === maxZoom && 'This camera has no zoom'} onPress={() => onChange(factor === 1 ? 2 : 1)} style={styles.round}>
      <Label kind='control' colour={factor === 1 ? 'text' : 'warning'} allowFontScaling={false}>{factor}×</Label>
    </Control>
  )
}

/** Zoom and exposure for the chosen lens, and the swap in Dual. They rise over the footage from the row that they are in. */
export function LensControls ({ lensChoice: { lens, isExposureOpen, setExposureOpen } }) {
  const dispatch = useDispatch()
  const { zoom, exposure, abilities } = useSelector(state => getLenses(state)[lens])
  const isDual = useSelector(getLiveMode) === 'dual'
  const adjust = change => dispatch(cameraActions.adjust(lens, change))
  const showsSlider = isExposureOpen && abilities.exposure
  return (
    <View style={styles.anchor}>
      <View style={styles.controls}>
        <View style={styles.column}>
          {isDual && <IconButton icon='flip-camera-android' size={22} label='Swap cameras' onPress={() => dispatch(cameraActions.swap())} style={styles.round} />}
          <ZoomButton zoom={zoom} abilities={abilities} onChange={zoom => adjust({ zoom })} />
        </View>
        <View style={styles.column}>
          {showsSlider && <ExposureSlider value={exposure} onChange={exposure => adjust({ exposure })} />}
          <IconButton
            icon='wb-sunny'
            size={20}
            label='Adjust exposure'
            colour={exposure === 0 ? 'text' : 'warning'}
            aria-expanded={showsSlider}
            reason={!abilities.exposure && 'This camera has no exposure control'}
            onPress={() => setExposureOpen(!isExposureOpen)}
            style={styles.round}
          />
        </View>
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  anchor: { pointerEvents: 'box-none', width: 2 * TARGET + space.xs, height: TARGET },
  controls: { pointerEvents: 'box-none', position: 'absolute', right: 0, bottom: 0, flexDirection: 'row', alignItems: 'flex-end', gap: space.xs },
  column: { gap: space.xs },
  round: { width: TARGET, height: TARGET, alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill, backgroundColor: dark.scrim }
})

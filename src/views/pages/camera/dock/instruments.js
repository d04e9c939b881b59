import { StyleSheet, View } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import { Control } from '@components/control'
import { IconButton } from '@components/icon-button'
import { Label } from '@components/label'
import { cameraActions, getLenses, getLiveMode } from '@core/camera'
import { clamp } from '@core/reel/numbers'
import { TARGET, dark, radius, space } from '@styles'

import { getChosenLens } from '../use-lens-choice'
import { ExposureSlider } from './exposure-slider'
import { Meter } from './meter'
import { PalmHint } from './palm-hint'

/** A tap goes from the normal view to 2×, and from anywhere else back to normal. */
function ZoomButton ({ zoom, abilities: { minZoom, maxZoom }, onChange }) {
  const factor = Number(clamp(zoom, minZoom, maxZoom).toFixed(1))
  return (
    <Control label={`Zoom: ${factor}×`} reason={minZoom === maxZoom && 'This camera has no zoom'} onPress={() => onChange(factor === 1 ? 2 : 1)} style={styles.round}>
      <Label kind='control' colour={factor === 1 ? 'text' : 'warning'} allowFontScaling={false}>{factor}×</Label>
    </Control>
  )
}

/** What lies over the foot of the footage: exposure and zoom for the chosen lens, the swap in Dual, and the meter. */
export function Instruments ({ lensChoice: { touched, isExposureOpen, setExposureOpen } }) {
  const dispatch = useDispatch()
  const lens = useSelector(state => getChosenLens(state, touched))
  const { zoom, exposure, abilities } = useSelector(state => getLenses(state)[lens])
  const isDual = useSelector(getLiveMode) === 'dual'
  const adjust = change => dispatch(cameraActions.adjust(lens, change))
  const showsSlider = isExposureOpen && abilities.exposure
  return (
    <View style={styles.instruments}>
      <View style={styles.side}>
        {showsSlider && <ExposureSlider value={exposure} onChange={exposure => adjust({ exposure })} />}
        <View style={styles.pair}>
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
          <ZoomButton zoom={zoom} abilities={abilities} onChange={zoom => adjust({ zoom })} />
        </View>
      </View>
      <PalmHint />
      <View style={[styles.side, styles.right]}>
        {isDual && <IconButton icon='flip-camera-android' size={22} label='Swap cameras' onPress={() => dispatch(cameraActions.swap())} style={styles.round} />}
        <Meter />
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  instruments: { pointerEvents: 'box-none', position: 'absolute', left: space.s, right: space.s, bottom: space.s, flexDirection: 'row', alignItems: 'flex-end' },
  side: { pointerEvents: 'box-none', width: 2 * TARGET + space.xs, gap: space.xs },
  right: { alignItems: 'flex-end' },
  pair: { flexDirection: 'row', gap: space.xs },
  round: { width: TARGET, height: TARGET, alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill, backgroundColor: dark.scrim }
})

import { StyleSheet, View } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import { Control } from '@components/control'
import { Label } from '@components/label'
import { NO_DUAL, cameraActions, getLayout, getWantedMode } from '@core/camera'
import { LAYOUTS } from '@core/reel/geometry'
import { TARGET, dark, radius, space } from '@styles'

import { getLacksDual } from '../selectors'
import { LayoutGlyph } from './layout-glyph'
import { TOOLS_HEIGHT } from './tool'

const getLayoutName = state => getLayout(state).layout

function whyNoLayouts (state) {
  if (getWantedMode(state) === 'dual') return null
  return getLacksDual(state) ? NO_DUAL : 'Layouts are for Dual'
}

function Tile ({ layout, isLit, ...props }) {
  return (
    <Control {...props} style={[styles.tile, isLit && styles.lit]}>
      <LayoutGlyph layout={layout} colour={isLit ? 'onSelected' : 'text'} />
    </Control>
  )
}

export function LayoutButton ({ isOpen, onPress }) {
  return <Tile label='Layout' layout={useSelector(getLayoutName)} isLit={isOpen} aria-expanded={isOpen} reason={useSelector(whyNoLayouts)} onPress={onPress} />
}

export function LayoutTray () {
  const dispatch = useDispatch()
  const chosen = useSelector(getLayoutName)
  const { name: chosenName, inset } = LAYOUTS[chosen]
  // The way back for an inset that was left out of reach, under the controls.
  const choose = layout => dispatch(cameraActions.changeLayout(layout === chosen && inset ? { bubbleRect: null } : { layout }))
  return (
    <View style={styles.tray}>
      <View role='radiogroup' aria-label='Layout' style={styles.tiles}>
        {Object.entries(LAYOUTS).map(([layout, { name }]) => (
          <Tile key={layout} role='radio' label={name} layout={layout} isLit={layout === chosen} aria-checked={layout === chosen} onPress={() => choose(layout)} />
        ))}
      </View>
      <Label aria-hidden kind='caption' maxFontSizeMultiplier={1.2}>{inset ? `${chosenName} · tap again to reset` : chosenName}</Label>
    </View>
  )
}

const styles = StyleSheet.create({
  tray: { minHeight: TOOLS_HEIGHT, alignItems: 'center', justifyContent: 'flex-end' },
  tiles: { alignSelf: 'stretch', flexDirection: 'row', justifyContent: 'space-between', paddingHorizontal: space.s },
  tile: { width: TARGET, height: TARGET, alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
  lit: { backgroundColor: dark.selected }
})

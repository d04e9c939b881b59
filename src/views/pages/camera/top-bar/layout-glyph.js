import { StyleSheet, View } from 'react-native'

import { FIRST_LAYOUT, LAYOUTS, fitInset, placeCameras } from '@core/reel/geometry'
import { dark, radius } from '@styles'

import { boxOf } from '../stage/touches'

const FRAME = { width: 15, height: 26 }
const EDGE = 1.5

/** A layout in small, drawn from its real geometry, with the second camera filled in. */
export function LayoutGlyph ({ layout, colour = 'text' }) {
  const [, second] = placeCameras({ ...FIRST_LAYOUT, layout, bubbleRect: LAYOUTS[layout].inset && fitInset(layout) }, 'dual')
  return (
    <View style={[styles.frame, { borderColor: dark[colour] }]}>
      {second && <View style={[styles.second, boxOf(second, FRAME), { backgroundColor: dark[colour] }]} />}
    </View>
  )
}

const styles = StyleSheet.create({
  frame: { width: FRAME.width + 2 * EDGE, height: FRAME.height + 2 * EDGE, borderWidth: EDGE, borderRadius: radius.s },
  second: { position: 'absolute' }
})

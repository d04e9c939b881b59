// The stage's own gesture drags these. They mark what can be dragged, and serve keys and screen readers.
import { StyleSheet, View } from 'react-native'
import { useDispatch } from 'react-redux'

import { adjustable } from '@components/slider'
import { cameraActions } from '@core/camera'
import { DIVIDER_RANGE, LAYOUTS } from '@core/reel/geometry'
import { dark, radius } from '@styles'

import { DIVIDER_REACH, resized } from './touches'

const RESIZE_STEP = 1.1
const DIVIDER_STEP_PCT = 5

export function InsetHandle ({ layout, box }) {
  const dispatch = useDispatch()
  const value = layout.bubbleRect.width * 100
  const onStep = sign => dispatch(cameraActions.changeLayout(resized(layout, RESIZE_STEP ** sign)))
  return <View {...adjustable({ label: 'Inset size', value, min: 0, max: 100, text: `${Math.round(value)} % of the width`, onStep })} style={[styles.inset, box]} />
}

export function DividerHandle ({ layout: { layout, dividerPct } }) {
  const dispatch = useDispatch()
  const [min, max] = DIVIDER_RANGE
  const isUpright = LAYOUTS[layout].divider === 'x'
  const onStep = sign => dispatch(cameraActions.changeLayout({ dividerPct: dividerPct + sign * DIVIDER_STEP_PCT }))
  return (
    <View
      {...adjustable({ label: 'Divider', value: dividerPct, min, max, text: `${Math.round(dividerPct)} %`, onStep })}
      style={[styles.divider, isUpright ? [styles.upright, { left: `${dividerPct}%` }] : [styles.level, { top: `${dividerPct}%` }]]}
    >
      <View style={[styles.grip, isUpright && styles.turned]} />
    </View>
  )
}

const styles = StyleSheet.create({
  inset: { position: 'absolute', borderWidth: 2, borderColor: dark.selected },
  divider: { position: 'absolute', alignItems: 'center', justifyContent: 'center' },
  level: { left: 0, right: 0, height: 2 * DIVIDER_REACH, marginTop: -DIVIDER_REACH },
  upright: { top: 0, bottom: 0, width: 2 * DIVIDER_REACH, marginLeft: -DIVIDER_REACH },
  grip: { width: 2 * DIVIDER_REACH, height: 8, borderWidth: 1, borderRadius: radius.pill, borderColor: dark.scrim, backgroundColor: dark.selected },
  turned: { transform: [{ rotate: '90deg' }] }
})

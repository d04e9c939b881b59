import { StyleSheet, View } from 'react-native'

import { Scrim } from '@components/scrim'
import { dark, space } from '@styles'

const FADE = space.xxl
const CLEAR = 'rgba(0, 0, 0, 0)'

/** Keeps white text readable over any footage, and fades out away from the screen's `edge`. Touches pass through. */
export function Shaded ({ edge, style, children }) {
  const isTop = edge === 'top'
  return (
    <View style={[styles.shaded, style]}>
      <View style={styles.shade} />
      <Scrim colours={isTop ? [dark.scrim, CLEAR] : [CLEAR, dark.scrim]} style={[styles.fade, isTop ? styles.below : styles.above]} />
      {children}
    </View>
  )
}

const styles = StyleSheet.create({
  shaded: { pointerEvents: 'box-none' },
  shade: { position: 'absolute', inset: 0, pointerEvents: 'none', backgroundColor: dark.scrim },
  fade: { position: 'absolute', left: 0, right: 0, height: FADE },
  below: { bottom: -FADE },
  above: { top: -FADE }
})

import { StyleSheet, View } from 'react-native'

import { Scrim } from '@components/scrim'
import { dark } from '@styles'

const FADE = 56
// The page's own colour, so that it shows only on footage, at opacities that ease out without an edge.
const FADING = ['99', '90', '7A', '5C', '3D', '1F', '09', '00'].map(alpha => dark.ground + alpha)
const RISING = [...FADING].reverse()

/** Keeps white text readable over any footage, and fades out away from the screen's `edge`. Touches pass through. */
export function Shaded ({ edge, style, children }) {
  const isTop = edge === 'top'
  return (
    <View style={[styles.shaded, style]}>
      <View style={[styles.shades, isTop ? styles.fromTop : styles.fromBottom]}>
        <View style={styles.shade} />
        <Scrim colours={isTop ? FADING : RISING} style={styles.fade} />
      </View>
      {children}
    </View>
  )
}

const styles = StyleSheet.create({
  shaded: { pointerEvents: 'box-none' },
  shades: { position: 'absolute', left: 0, right: 0, pointerEvents: 'none' },
  fromTop: { top: 0, bottom: -0.75 * FADE },
  fromBottom: { top: -0.5 * FADE, bottom: 0, flexDirection: 'column-reverse' },
  shade: { flex: 1, backgroundColor: FADING[0] },
  fade: { height: FADE }
})

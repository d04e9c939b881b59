import { useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { Icon } from '@components/icon'
import { Label } from '@components/label'
import { FRAME_ASPECT } from '@core/reel/geometry'
import { dark, radius, space } from '@styles'

export function PreviewFrame ({ picture, error, style, children }) {
  const [width, setWidth] = useState(0)

  function fit ({ nativeEvent: { layout } }) {
    // A covered page measures as nothing in the browser.
    if (layout.width > 0) setWidth(Math.floor(Math.min(layout.width, layout.height * FRAME_ASPECT)))
  }

  return (
    <View style={[styles.room, style]}>
      <View style={styles.centre} onLayout={fit}>
        <View style={{ width, height: width / FRAME_ASPECT }}>
          <View accessible role='img' aria-label='Reel preview' style={styles.picture}>{picture}</View>
          {children}
          {error && (
            <View role='alert' style={[styles.picture, styles.failure]}>
              <Icon name='error-outline' size={28} colour='muted' />
              <Label style={styles.reason}>{error}</Label>
            </View>
          )}
        </View>
      </View>
    </View>
  )
}

const cover = { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0 }

const styles = StyleSheet.create({
  room: { flex: 1 },
  centre: { flex: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  picture: { ...cover, overflow: 'hidden', borderRadius: radius.m, backgroundColor: dark.raised },
  failure: { alignItems: 'center', justifyContent: 'center', gap: space.s, padding: space.s },
  reason: { textAlign: 'center', fontSize: 13, lineHeight: 17 }
})

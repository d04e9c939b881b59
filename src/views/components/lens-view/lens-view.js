import { useEffect, useRef } from 'react'
import { StyleSheet, View } from 'react-native'

import { screenOf } from '@core/camera/browser/screen'

/** One camera's live picture, cropped to fill. The service owns the picture, so a switch waits for no render. */
export function LensView ({ lens, style }) {
  const frame = useRef(null)
  useEffect(() => screenOf(lens).mount(frame.current), [lens])
  return <View ref={frame} aria-hidden style={[styles.frame, style]} />
}

LensView.holdsLastFrame = true

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', pointerEvents: 'none' }
})

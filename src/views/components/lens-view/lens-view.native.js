import { memo, useSyncExternalStore } from 'react'
import { StyleSheet, View } from 'react-native'
import { callback } from 'react-native-nitro-modules'
import { NativePreviewView } from 'react-native-vision-camera'

import { previews } from '@core/camera/phone/previews'

// Memoised, because each `callback()` is a new native prop, and a drag renders the parent on every frame.
const Preview = memo(({ preview }) => (
  <NativePreviewView
    style={StyleSheet.absoluteFill}
    previewOutput={preview.output}
    resizeMode='cover'
    // Android's default surface can be neither clipped to a bubble nor laid over another.
    implementationMode='compatible'
    hybridRef={callback(preview.onAttached)}
    onPreviewStarted={callback(preview.onStarted)}
    onPreviewStopped={callback(preview.onStopped)}
  />
))

/** One camera's live picture, cropped to fill. The contract is in docs/device-services.md. */
export function LensView ({ lens, style }) {
  const preview = useSyncExternalStore(previews.subscribe, () => previews.of(lens))
  return (
    <View style={[styles.frame, style]} onLayout={({ nativeEvent }) => previews.sizes.set(lens, nativeEvent.layout)}>
      {preview && <Preview key={preview.id} preview={preview} />}
    </View>
  )
}

// VisionCamera cannot take a snapshot on iOS.
LensView.holdsLastFrame = false

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', pointerEvents: 'none' }
})

import { useState } from 'react'
import { usePinchGesture } from 'react-native-gesture-handler'

import { clamp } from '@core/reel/numbers'

// Points per millisecond: at the usual scale a second is a thumb wide.
const SCALE = { least: 0.004, usual: 0.06, most: 0.2 }

export function useZoom () {
  const [scale, setScale] = useState(SCALE.usual)
  const gesture = usePinchGesture({
    disableReanimated: true,
    onUpdate: ({ scaleChange }) => setScale(before => clamp(before * scaleChange, SCALE.least, SCALE.most))
  })
  return { gesture, scale }
}

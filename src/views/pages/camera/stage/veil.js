import { StyleSheet } from 'react-native'
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated'
import { useSelector } from 'react-redux'

import { Icon, MODE_ICONS } from '@components/icon'
import { Label } from '@components/label'
import { LensView } from '@components/lens-view'
import { MODE_NAMES, getCameraError, getIsSwitching, getLiveMode, getWantedMode } from '@core/camera'
import { dark, space } from '@styles'

const getIsVeiled = state => getLiveMode(state) ? getIsSwitching(state) && !LensView.holdsLastFrame : !getCameraError(state)

/** Names the mode that is coming while there is no picture to show. It drops faster than a camera can close. */
export function Veil () {
  const isVeiled = useSelector(getIsVeiled)
  const mode = useSelector(getWantedMode)
  const fade = useAnimatedStyle(() => ({ opacity: withTiming(isVeiled ? 1 : 0, { duration: isVeiled ? 60 : 160 }) }))
  return (
    <Animated.View testID='veil' aria-hidden style={[styles.veil, fade]}>
      {isVeiled && (
        <>
          <Icon name={MODE_ICONS[mode]} size={48} />
          <Label kind='title'>{MODE_NAMES[mode]}</Label>
        </>
      )}
    </Animated.View>
  )
}

const styles = StyleSheet.create({
  veil: { position: 'absolute', inset: 0, pointerEvents: 'none', alignItems: 'center', justifyContent: 'center', gap: space.s, backgroundColor: dark.outline }
})

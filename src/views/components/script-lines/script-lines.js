import { StyleSheet, View } from 'react-native'
import Animated, { useAnimatedStyle } from 'react-native-reanimated'

import { STRIP } from '@core/prompter'
import { dark } from '@styles'

import { useScrolling } from './use-scrolling'

const SPARE_LINES = 3

/** Fades as it crosses either edge of the rows. */
function Line ({ text, index, exact, rows, fontSize, lineHeight }) {
  const fade = useAnimatedStyle(() => {
    const row = index - exact.value
    return { opacity: Math.max(0, Math.min(1, row + 1, rows - row)) }
  })
  return (
    <Animated.Text numberOfLines={1} allowFontScaling={false} style={[styles.line, { top: index * lineHeight, lineHeight, fontSize }, fade]}>
      {`${text} `}
    </Animated.Text>
  )
}

/**
 * The rows of a teleprompter `width` wide. It scrolls from `rollingSince`, a `Date.now()`, and rests while that is null.
 * Only the lines near the rows are drawn: 10,000 characters are too tall for one text view on a phone.
 */
export function ScriptLines ({ scroll, fontSize, width, rollingSince }) {
  const { lines, rows } = scroll
  const size = fontSize * width / STRIP.frameWidth
  const lineHeight = Math.round(size * STRIP.lineSpacing)
  const { exact, whole } = useScrolling(scroll, rollingSince)
  const rise = useAnimatedStyle(() => ({ transform: [{ translateY: -exact.value * lineHeight }] }))
  const first = Math.max(0, whole - SPARE_LINES)

  return (
    <View testID='script-lines' style={[styles.window, { height: Math.min(rows, lines.length) * lineHeight }]}>
      <Animated.View style={[{ height: lines.length * lineHeight }, rise]}>
        {width > 0 && lines.slice(first, whole + rows + SPARE_LINES).map(({ at, text, shrink }, index) => (
          <Line key={at} index={first + index} fontSize={size * shrink} {...{ text, exact, rows, lineHeight }} />
        ))}
      </Animated.View>
    </View>
  )
}

const styles = StyleSheet.create({
  window: { pointerEvents: 'none', overflow: 'hidden' },
  // Wider than the strip, so that a line a little longer than reckoned is never cut short.
  line: { position: 'absolute', left: '-25%', width: '150%', maxWidth: '150%', textAlign: 'center', fontWeight: '700', color: dark.text }
})

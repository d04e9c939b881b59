import { Platform, Pressable } from 'react-native'
import { useDispatch } from 'react-redux'

import { noticeActions } from '@core/notices'

const DIMMED = { opacity: 0.4 }
const PRESSED = { opacity: 0.6 }

// Android leaves a view disabled until it is told otherwise, and a disabled view takes no touch.
const ENABLED = Platform.OS === 'android' && { 'aria-disabled': false }

/**
 * Anything that is pressed. Given a `reason`, it is disabled, and a tap on it says that reason.
 * Other props (`role`, `aria-checked`, `onLongPress`) go to the Pressable.
 */
export function Control ({ label, reason, onPress, style, ...props }) {
  const dispatch = useDispatch()
  const explain = () => dispatch(noticeActions.show(reason))
  // The chosen one of a locked set still has to be read.
  const isChosen = props.role === 'radio' && props['aria-checked']
  // A browser sends a disabled button no click, but it does send pointer events.
  const disabled = Platform.select({
    web: { disabled: true, onPointerUp: explain },
    default: { 'aria-disabled': true, accessibilityHint: reason, onPress: explain }
  })
  return (
    <Pressable
      role='button'
      aria-label={label}
      {...props}
      {...(reason ? disabled : { ...ENABLED, onPress })}
      style={({ pressed }) => [style, reason ? !isChosen && DIMMED : pressed && PRESSED]}
    />
  )
}

const STEPS = { ArrowRight: 1, ArrowUp: 1, increment: 1, ArrowLeft: -1, ArrowDown: -1, decrement: -1 }
const ACTIONS = [{ name: 'increment' }, { name: 'decrement' }]

/** Props that let arrow keys and a screen reader's swipes move a dragged control. `onStep` gets 1 or -1. */
export const adjustable = ({ label, value, min, max, text, onStep }) => ({
  accessible: true,
  role: 'slider',
  tabIndex: 0,
  'aria-label': label,
  // Android reads these as integers.
  'aria-valuemin': Math.round(min),
  'aria-valuemax': Math.round(max),
  'aria-valuenow': Math.round(value),
  'aria-valuetext': text,
  accessibilityActions: ACTIONS,
  onAccessibilityAction: ({ nativeEvent }) => onStep(STEPS[nativeEvent.actionName]),
  onKeyDown (event) {
    if (!(event.key in STEPS)) return
    event.preventDefault()
    onStep(STEPS[event.key])
  }
})

import { useCallback, useState } from 'react'

import { EngineSurface } from './engine-surface'

/**
 * One instance of the engine, started afresh if it dies. With `onReport` it is a player and shows its canvas.
 * `onLink(link)` is called for each start, and returns what to do when that link ends. Keep both functions stable.
 */
export function EngineView (props) {
  const [starts, setStarts] = useState(0)
  const restart = useCallback(() => setStarts(count => count + 1), [])
  return <EngineSurface key={starts} {...props} onFailed={restart} />
}

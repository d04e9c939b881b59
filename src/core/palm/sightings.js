// Carries what the watcher of either host sees to the saga, whichever camera is open.
const listeners = new Set()

/**
 * A report is `{ at, palms, isClear }`, where `at` is the frame's `Date.now()` and the rest is what `endLook`
 * gave, or `{ error }` with a message once the watcher has given up.
 */
export function report (sighting) {
  for (const listener of listeners) listener(sighting)
}

export function subscribe (listener) {
  listeners.add(listener)
  return () => listeners.delete(listener)
}

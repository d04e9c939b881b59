// Carries what the watcher of either host sees to the saga, whichever camera is open.
export const RETRY_MS = 3000

const listeners = new Set()

/**
 * A report is `{ at, palms, isClear }`, where `at` is the frame's `Date.now()` and the rest is what `endLook`
 * gave, or `{ error }` with a message, after which the watcher tries again in RETRY_MS.
 */
export function report (sighting) {
  for (const listener of listeners) listener(sighting)
}

export function subscribe (listener) {
  listeners.add(listener)
  return () => listeners.delete(listener)
}

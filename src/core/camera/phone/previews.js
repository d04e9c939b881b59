// Where the service and each LensView meet: the service puts a preview here, and the view reports on it.
const listeners = new Set()
let shown = {}
let count = 0

/** One native view's life. A new `id` makes the LensView mount a new one, so an old view's late events reach only the old record. */
export function createPreview (output) {
  const preview = {
    id: ++count,
    output,
    view: null,
    isShowing: false,
    onAttached: view => { preview.view = view },
    onStarted: () => { preview.isShowing = true },
    onStopped: () => { preview.isShowing = false }
  }
  return preview
}

export const previews = {
  /** Each lens's view, as `{ width, height }` in points. */
  sizes: new Map(),

  of: lens => shown[lens] ?? null,

  /** Replaces them all: `{ front, back }`, leaving out a lens that is off. */
  show (byLens) {
    shown = byLens
    listeners.forEach(listener => listener())
  },

  subscribe (listener) {
    listeners.add(listener)
    return () => listeners.delete(listener)
  }
}

// A drag reports more often than any camera films.
const SLOT_MS = 16

/** `events` with `layout` taking effect at `tMs`. Changes within one slot share an event. */
export function withLayoutEvent (events, layout, tMs) {
  const last = events[events.length - 1]
  const isSameSlot = tMs - last.tMs < SLOT_MS
  return isSameSlot ? [...events.slice(0, -1), { tMs: last.tMs, ...layout }] : [...events, { tMs, ...layout }]
}

// When a palm counts. People talk with their hands, so it has to stay open and nearly still.
import { distance } from '@core/vision/regions'

const HOLD_MS = 800

// Two sightings far apart say nothing of what the hand did between them.
const MIN_SIGHTINGS = 3
const MAX_GAP_MS = 2000

// In palm lengths: about 5 cm from where the hold began, and how far the same hand can go between two looks.
const MAX_DRIFT = 0.5
const MAX_JUMP = 3

// The longest that a hand is taken to be on its way up, before it holds still.
const MAX_RISE_MS = 1000

const startHold = (palm, at, raisedAt) =>
  ({ palm, since: at, seenAt: at, sightings: 1, wasMissed: false, raisedAt: Math.max(raisedAt, at - MAX_RISE_MS) })

const isStill = (from, to) => distance(from, to) + Math.abs(from.size - to.size) <= MAX_DRIFT * from.size

/**
 * The holds after one more look, one for each palm. `absentAt` is the last time that a new palm was surely
 * not yet there. A hold survives a single look that misses it.
 */
export function followHolds (holds, { at, palms }, absentAt) {
  const unseen = new Set(holds.filter(hold => at - hold.seenAt <= MAX_GAP_MS))

  const seen = palms.map(palm => {
    const [hold] = [...unseen]
      .filter(known => distance(known.palm, palm) < MAX_JUMP * palm.size)
      .sort((a, b) => distance(a.palm, palm) - distance(b.palm, palm))
    unseen.delete(hold)
    return hold && isStill(hold.palm, palm)
      ? { ...hold, seenAt: at, sightings: hold.sightings + 1, wasMissed: false }
      : startHold(palm, at, hold?.raisedAt ?? absentAt)
  })

  return [...seen, ...[...unseen].filter(hold => !hold.wasMissed).map(hold => ({ ...hold, wasMissed: true }))]
}

/** From 0 to 1, where 1 is a palm that counts. */
export const progressOf = hold => Math.min(1, (hold.seenAt - hold.since) / HOLD_MS, (hold.sightings - 1) / (MIN_SIGHTINGS - 1))

export const finishedHold = holds => holds.find(hold => progressOf(hold) === 1)

import { LIMITS } from '@core/projects'
import { clamp } from '@core/reel/numbers'

export const USUAL_LENGTH_MS = 3000

const SHORTEST_MS = 300

// Keeps an overlay's centre far enough inside the frame to be dragged back.
const MARGIN = 0.05

// Where new texts go, the best first: above the face, then under the captions.
const PLACES_Y = [0.2, 0.32, 0.78, 0.44]
const CLEARANCE_Y = 0.1

export const keepInFrame = fraction => clamp(fraction, MARGIN, 1 - MARGIN)

/** A height for a new text that does not cover any of `others` that show during its span. */
export function freePlace (span, others) {
  const shown = others.filter(({ startMs, endMs }) => startMs < span.endMs && endMs > span.startMs)
  return PLACES_Y.find(y => shown.every(other => Math.abs(other.y - y) >= CLEARANCE_Y)) ?? PLACES_Y[0]
}

/** Typed or pasted text as it is drawn: single spaces, and no empty rows. */
export const tidyText = text => text.split(/[\r\n\v\f\u0085\u2028\u2029]/)
  .map(row => row.replace(/[\u00AD\u200B\u2060\uFEFF]/g, '').replace(/[\s\p{Cc}]+/gu, ' ').trim())
  .filter(Boolean)
  .join('\n')

/** What is wrong with an overlay's text, or null. */
export function textFault (text) {
  const { length } = tidyText(text)
  if (length === 0) return 'Type the text to show.'
  return length > LIMITS.overlayLength ? `Text can be at most ${LIMITS.overlayLength} characters long.` : null
}

/** Why the plan can take no more overlays, or null. */
export function addRefusal ({ clips, overlays }) {
  if (clips.length === 0) return 'Record a take before adding text.'
  return overlays.length >= LIMITS.overlays ? `A reel holds at most ${LIMITS.overlays} texts.` : null
}

/** A span with one edge put at a reel time. If that passes the other edge, the span keeps its length and moves whole. */
export function withEdge ({ startMs, endMs }, edge, reelMs, durationMs) {
  const lengthMs = Math.max(endMs - startMs, SHORTEST_MS)
  if (edge === 'start') {
    const start = Math.max(0, Math.min(reelMs, durationMs - SHORTEST_MS))
    return { startMs: start, endMs: Math.min(durationMs, endMs - start >= SHORTEST_MS ? endMs : start + lengthMs) }
  }
  const end = Math.min(durationMs, Math.max(reelMs, SHORTEST_MS))
  return { startMs: Math.max(0, end - startMs >= SHORTEST_MS ? startMs : end - lengthMs), endMs: end }
}

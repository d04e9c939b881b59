import { LIMITS } from '@core/projects'
import { clamp } from '@core/reel/numbers'

export const USUAL_LENGTH_MS = 3000

const SHORTEST_MS = 300

// Keeps an overlay's centre far enough inside the frame to be dragged back.
const MARGIN = 0.05

export function keepInFrame (fraction) {
  'worklet'
  return clamp(fraction, MARGIN, 1 - MARGIN)
}

/** What is wrong with an overlay's text, or null. */
export function textFault (text) {
  if (!text.trim()) return 'Type the text to show.'
  return text.trim().length > LIMITS.overlayLength ? `Text can be at most ${LIMITS.overlayLength} characters long.` : null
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

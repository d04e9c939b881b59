// The rules of editing clips. An edit that a rule refuses gives the clips back unchanged.
import { LIMITS } from '@core/projects'
import { clamp } from '@core/reel/numbers'
import { clipAt, makeTimeline, toSourceTime } from '@core/reel/timeline'

export const SPEEDS = [0.5, 1, 1.5, 2]
export const MOST_VOLUME_PCT = 200
export const TOO_MANY_CLIPS = `A reel holds at most ${LIMITS.clips} clips.`

const SHORTEST_CLIP_MS = 100

/**
 * How far each edge of a clip can go, as `[low, high]` in source time. It stops at footage that another clip
 * uses, so that every word and anchor has one place in the reel.
 */
export function trimRanges ({ takes, clips }, clip) {
  const siblings = [...clips].filter(({ id, takeId }) => takeId === clip.takeId && id !== clip.id)
  const { durationMs } = takes.find(take => take.id === clip.takeId)
  const earliest = Math.max(0, ...siblings.map(({ outMs }) => outMs).filter(outMs => outMs <= clip.inMs))
  const latest = Math.min(durationMs, ...siblings.map(({ inMs }) => inMs).filter(inMs => inMs >= clip.outMs))
  const shortestMs = Math.min(SHORTEST_CLIP_MS, clip.outMs - clip.inMs)
  return { inMs: [earliest, clip.outMs - shortestMs], outMs: [clip.inMs + shortestMs, latest] }
}

export const trimClip = (project, clip, edge, sourceMs) => clip.set(edge, clamp(Math.round(sourceMs), ...trimRanges(project, clip)[edge]))

/** Why there can be no split at a reel time, or null. */
export function splitRefusal ({ clips }, reelMs) {
  if (clips.length >= LIMITS.clips) return TOO_MANY_CLIPS
  const clip = clipAt(clips, reelMs)
  const sourceMs = clip && toSourceTime(clip, reelMs)
  const isInside = clip && Math.min(sourceMs - clip.inMs, clip.outMs - sourceMs) >= SHORTEST_CLIP_MS
  return isInside ? null : 'Move the playhead inside a clip to split it.'
}

export function splitClips ({ takes, clips }, reelMs, newId) {
  const timeline = makeTimeline(takes, clips)
  if (splitRefusal(timeline, reelMs)) return clips
  const placed = clipAt(timeline.clips, reelMs)
  const sourceMs = Math.round(toSourceTime(placed, reelMs))
  const [index, clip] = clips.findEntry(({ id }) => id === placed.id)
  return clips.splice(index, 1, clip.set('outMs', sourceMs), clip.merge({ id: newId, inMs: sourceMs }))
}

export const removeRefusal = ({ clips }) => clips.length > 1 ? null : 'A reel needs at least one clip.'

export const removeClip = ({ takes, clips }, id) =>
  removeRefusal(makeTimeline(takes, clips)) ? clips : clips.filter(clip => clip.id !== id)

export function moveClip (clips, id, ontoId) {
  const [from, to] = [id, ontoId].map(wanted => clips.findIndex(clip => clip.id === wanted))
  return from < 0 || to < 0 || from === to ? clips : clips.delete(from).insert(to, clips.get(from))
}

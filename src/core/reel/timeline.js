// Source time is a time in a take; reel time is a time in the finished reel. Both are in milliseconds.
import { clamp, firstPast, groupBy } from './numbers'

const clipLengthMs = ({ inMs, outMs, speed }) => (outMs - inMs) / speed

/** Lays the clips end to end, leaving out those whose footage is missing. */
export function makeTimeline (takes, projectClips) {
  const takeIds = [...takes].filter(take => !take.missing).map(take => take.id)
  const playable = new Set(takeIds)
  let durationMs = 0
  const clips = [...projectClips].filter(clip => playable.has(clip.takeId)).map(clip => {
    const { id, takeId, inMs, outMs, speed, volumePct } = clip
    const startMs = durationMs
    durationMs += clipLengthMs(clip)
    return { id, takeId, inMs, outMs, speed, gain: volumePct / 100, startMs, endMs: durationMs }
  })
  return { clips, durationMs, takeIds, clipsByTake: groupBy(clips, clip => clip.takeId) }
}

/** The placed clip that plays at a reel time; the last one at or past the end. */
export const clipAt = (clips, timeMs) => clips[firstPast(clips, clip => clip.endMs > timeMs)] ?? clips[clips.length - 1]

export const toSourceTime = (clip, timeMs) => clamp(clip.inMs + (timeMs - clip.startMs) * clip.speed, clip.inMs, clip.outMs)

export const toReelTime = (clip, sourceMs) => clamp(clip.startMs + (sourceMs - clip.inMs) / clip.speed, clip.startMs, clip.endMs)

// At a cut, a start belongs to the clip after it and an end to the clip before it.
const LEAN_MS = { start: 0.01, end: -0.01 }

/** Pins a reel time to the footage shown then, as `{ takeId, atMs }`, so that it follows later edits. */
export function anchorAt ({ clips }, timeMs, edge = 'start') {
  const clip = clipAt(clips, timeMs + LEAN_MS[edge])
  return { takeId: clip.takeId, atMs: toSourceTime(clip, timeMs) }
}

/** An anchor's reel time: that of the nearest kept frame, or where the next kept take begins. */
export function anchorTime ({ clipsByTake, takeIds, durationMs }, { takeId, atMs }, edge = 'start') {
  if (!clipsByTake.has(takeId)) {
    const place = takeIds.indexOf(takeId)
    const nextId = place < 0 ? undefined : takeIds.slice(place).find(id => clipsByTake.has(id))
    return nextId ? clipsByTake.get(nextId)[0].startMs : durationMs
  }
  const leaning = atMs + LEAN_MS[edge]
  const distance = clip => Math.abs(clamp(leaning, clip.inMs, clip.outMs) - leaning)
  const nearest = clipsByTake.get(takeId).reduce((best, clip) => distance(clip) < distance(best) ? clip : best)
  return toReelTime(nearest, atMs)
}

/** The reel times between two anchors. If edits left nothing between them, it keeps its length, within its first clip. */
export function anchorSpan (timeline, start, end) {
  const startMs = anchorTime(timeline, start)
  const endMs = anchorTime(timeline, end, 'end')
  if (endMs > startMs) return { startMs, endMs }
  const clip = clipAt(timeline.clips, startMs)
  const lengthMs = start.takeId === end.takeId && end.atMs > start.atMs ? (end.atMs - start.atMs) / clip.speed : Infinity
  return startMs < clip.endMs
    ? { startMs, endMs: Math.min(startMs + lengthMs, clip.endMs) }
    : { startMs: Math.max(clip.endMs - lengthMs, clip.startMs), endMs: clip.endMs }
}

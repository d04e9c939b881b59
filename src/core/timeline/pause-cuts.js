// Takes the pauses that the engine found out of a project's clips.
import { LIMITS } from '@core/projects'
import { clamp, groupBy } from '@core/reel/numbers'
import { makeTimeline, toReelTime } from '@core/reel/timeline'
import { placeLines } from '@core/reel/words'

// Less than the least padding around a pause, so a piece this short is silent, and would show for one frame at most.
const SLIVER_MS = 40

const cutsByTake = found => new Map(found.map(({ id, cuts }) => [id, cuts]))

/** The cuts that fall in a clip, kept within it. */
function cutsIn ({ takeId, inMs, outMs }, cuts) {
  return (cuts.get(takeId) ?? [])
    .filter(({ startMs, endMs }) => Math.min(endMs, outMs) - Math.max(startMs, inMs) >= SLIVER_MS)
    .map(({ startMs, endMs }) => ({
      startMs: startMs - inMs < SLIVER_MS ? inMs : startMs,
      endMs: outMs - endMs < SLIVER_MS ? outMs : endMs
    }))
}

function keptPieces (clip, cuts) {
  const inside = cutsIn(clip, cuts)
  return [clip.inMs, ...inside.map(cut => cut.endMs)]
    .map((inMs, index) => ({ inMs, outMs: inside[index]?.startMs ?? clip.outMs }))
    .filter(({ inMs, outMs }) => outMs > inMs)
}

/** What Apply would do: the ranges that go, in reel time, and how many clips are left. */
export function previewCuts ({ clips }, found) {
  const cuts = cutsByTake(found)
  const ranges = clips.flatMap(clip => cutsIn(clip, cuts)
    .map(({ startMs, endMs }) => ({ startMs: toReelTime(clip, startMs), endMs: toReelTime(clip, endMs) })))
  return {
    ranges,
    removedMs: ranges.reduce((sum, { startMs, endMs }) => sum + endMs - startMs, 0),
    clipCount: clips.reduce((sum, clip) => sum + keptPieces(clip, cuts).length, 0)
  }
}

const wordKey = (line, index) => `${line.id}/${index}`

function shownWords ({ takes, clips, captionLines }) {
  const singles = [...captionLines].flatMap(line =>
    line.words.map((word, index) => ({ id: wordKey(line, index), takeId: line.takeId, words: [word] })))
  return new Set(placeLines(makeTimeline(takes, clips), singles).map(({ id }) => id))
}

function moveOntoFootage (word, clips) {
  const middleMs = (word.startMs + word.endMs) / 2
  const distance = ({ inMs, outMs }) => Math.abs(clamp(middleMs, inMs, outMs) - middleMs)
  const { inMs, outMs } = clips.reduce((best, clip) => distance(clip) < distance(best) ? clip : best)
  const startMs = Math.max(inMs, Math.min(Math.round(middleMs), outMs - SLIVER_MS))
  return { ...word, startMs, endMs: Math.min(startMs + SLIVER_MS, outMs) }
}

/** A word timed inside a pause was timed wrongly, since nothing is said there. It moves to the pause's edge rather than go with it. */
function keepWords (before, after) {
  const [wasShown, isShown] = [shownWords(before), shownWords(after)]
  const clipsByTake = groupBy(after.clips, clip => clip.takeId)
  return after.captionLines.map(line => {
    const isLost = (_, index) => wasShown.has(wordKey(line, index)) && !isShown.has(wordKey(line, index))
    if (!clipsByTake.has(line.takeId) || !line.words.some(isLost)) return line
    return line.set('words', line.words.map((word, index) => isLost(word, index) ? moveOntoFootage(word, clipsByTake.get(line.takeId)) : word))
  })
}

export function cutPauses (project, { strength, takes: found, newId }) {
  const cuts = cutsByTake(found)
  const clips = project.clips.flatMap((clip, clipIndex) => keptPieces(clip, cuts)
    .map((piece, index) => clip.merge({ ...piece, id: index === 0 ? clip.id : `${newId}-${clipIndex}-${index}` })))
  if (clips.isEmpty() || clips.size > LIMITS.clips || clips.equals(project.clips)) return project
  const cut = project.set('clips', clips).setIn(['audio', 'pauseCut'], strength)
  return cut.set('captionLines', keepWords(project, cut))
}

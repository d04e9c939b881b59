// Caption words are stored in their take's time. This finds where the edits have put them in the reel.
import { firstPast, groupBy } from './numbers'
import { toReelTime } from './timeline'

// A word shows if this much of it is kept, or half of it when it is short.
const AUDIBLE_MS = 100

/** Groups clips that play forward through one take, so that a line carries on across a cut pause. */
function findRuns (clips) {
  const runs = []
  clips.forEach((clip, index) => {
    const before = clips[index - 1]
    if (before?.takeId === clip.takeId && before.outMs <= clip.inMs) runs[runs.length - 1].push(clip)
    else runs.push([clip])
  })
  return runs
}

function placeWord (run, { w, startMs, endMs }) {
  const heard = run.slice(firstPast(run, clip => clip.outMs > startMs), firstPast(run, clip => clip.inMs >= endMs))
  const keptMs = heard.reduce((sum, clip) => sum + Math.min(endMs, clip.outMs) - Math.max(startMs, clip.inMs), 0)
  if (heard.length === 0 || keptMs < Math.min(AUDIBLE_MS, (endMs - startMs) / 2)) return []
  return [{ w, startMs: toReelTime(heard[0], startMs), endMs: toReelTime(heard[heard.length - 1], endMs) }]
}

/**
 * Caption lines in reel time and order: `[{ id, startMs, endMs, words }]`. Cut words are left out.
 * A line whose words were moved apart appears once for each part, under the same id.
 */
export function placeLines ({ clips }, lines) {
  const linesByTake = groupBy(lines, line => line.takeId)
  return findRuns(clips)
    .flatMap(run => (linesByTake.get(run[0].takeId) ?? [])
      .filter(({ words }) => words[0]?.startMs < run[run.length - 1].outMs && words[words.length - 1].endMs > run[0].inMs)
      .map(line => ({ id: line.id, words: line.words.flatMap(word => placeWord(run, word)) })))
    .filter(({ words }) => words.length > 0)
    .map(({ id, words }) => ({ id, startMs: words[0].startMs, endMs: words[words.length - 1].endMs, words }))
    .sort((a, b) => a.startMs - b.startMs)
}

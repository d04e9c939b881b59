import fc from 'fast-check'

import { historyActions } from '@core/history'
import { overlayActions } from '@core/overlays'
import { fromDocument, toDocument } from '@core/projects/document'

import { makeLine, makeProject, openProject } from '../../../test/support/editing'
import { SPEEDS, timelineActions } from '.'

const LENGTHS = { a: 6000, b: 4000, c: 8000 }
const NEAR_MS = 0.001

// Every take says two words in each two seconds, and then pauses.
const spoken = Object.entries(LENGTHS).flatMap(([takeId, lengthMs]) => Array.from({ length: lengthMs / 2000 }, (_, index) => {
  const at = index * 2000
  return makeLine(takeId, [`${takeId}${at}x`, at + 100, at + 500], [`${takeId}${at}y`, at + 500, at + 1000])
}))
const WORDS = spoken.flatMap(({ takeId, words }) => words.map(word => ({ ...word, takeId })))

const pauses = paddingMs => Object.keys(LENGTHS).map(id => ({
  id,
  cuts: spoken.filter(({ takeId }) => takeId === id).map(({ words }) => ({ startMs: words[1].endMs + paddingMs, endMs: words[1].endMs + 1000 - paddingMs }))
}))

// Each takes the plan and two numbers from 0 to 1.
const pick = (items, chance) => items[Math.floor(chance * items.length)]
const EDITS = {
  trimStart: ({ clips }, p, q) => timelineActions.trim(pick(clips, p).id, 'inMs', q * 9000 - 500),
  trimEnd: ({ clips }, p, q) => timelineActions.trim(pick(clips, p).id, 'outMs', q * 9000 - 500),
  split: ({ durationMs }, p) => timelineActions.split(p * durationMs),
  remove: ({ clips }, p) => timelineActions.remove(pick(clips, p).id),
  move: ({ clips }, p, q) => timelineActions.move(pick(clips, p).id, pick(clips, q).id),
  speed: ({ clips }, p, q) => timelineActions.setSpeed(pick(clips, p).id, pick(SPEEDS, q)),
  volume: ({ clips }, p, q) => timelineActions.setVolume(pick(clips, p).id, q * 200),
  pauses: (_, p) => timelineActions.cutPauses('tight', pauses(pick([50, 120, 250], p))),
  cleanup: (_, p) => timelineActions.setCleanup(p < 0.5),
  addText: ({ durationMs }, p) => overlayActions.added(overlayActions.add('Hi', p * durationMs).payload),
  timeText: ({ overlays, durationMs }, p, q) => overlayActions.time(pick(overlays, p)?.id, p < 0.5 ? 'start' : 'end', q * durationMs),
  removeText: ({ overlays }, p) => overlayActions.remove(pick(overlays, p)?.id),
  undo: historyActions.undo,
  redo: historyActions.redo
}

/** What plays at a reel time, worked out from the stored clips alone. */
function soundAt (clips, reelMs) {
  let leftMs = reelMs
  for (const { takeId, inMs, outMs, speed } of clips) {
    if (leftMs * speed < outMs - inMs) return { takeId, atMs: inMs + leftMs * speed }
    leftMs -= (outMs - inMs) / speed
  }
}

function faultsOf (project, { durationMs, captions, overlays }) {
  const shown = captions.lines.flatMap(({ words }) => words)
  const isOnItsSound = ({ w, startMs, endMs }) => [startMs + NEAR_MS, endMs - NEAR_MS].every(reelMs => {
    const [word, sound] = [WORDS.find(word => word.w === w), soundAt(project.clips, reelMs)]
    return sound.takeId === word.takeId && sound.atMs >= word.startMs && sound.atMs <= word.endMs
  })
  const isHeardWhole = word => project.clips.some(clip => clip.takeId === word.takeId && clip.inMs <= word.startMs && clip.outMs >= word.endMs)
  const sumMs = project.clips.reduce((sum, { inMs, outMs, speed }) => sum + (outMs - inMs) / speed, 0)
  return {
    wrongLength: Math.abs(durationMs - sumMs) > NEAR_MS,
    clipsOutsideTakes: project.clips.toArray().filter(({ takeId, inMs, outMs }) => inMs < 0 || outMs <= inMs || outMs > LENGTHS[takeId]),
    wordsOffTheirSound: shown.filter(word => !isOnItsSound(word)),
    wordsNotShownOnce: WORDS.filter(word => isHeardWhole(word) && shown.filter(({ w }) => w === word.w).length !== 1),
    textsOutsideReel: overlays.filter(({ startMs, endMs }) => startMs < 0 || endMs <= startMs || endMs > durationMs + NEAR_MS)
  }
}

const NO_FAULTS = { wrongLength: false, clipsOutsideTakes: [], wordsOffTheirSound: [], wordsNotShownOnce: [], textsOutsideReel: [] }

test('through random edits the reel adds up, words stay on their sound, and undoing everything restores the start', () => {
  const chance = fc.nat(999).map(number => number / 1000)
  const edits = fc.array(fc.tuple(fc.constantFrom(...Object.keys(EDITS)), chance, chance), { maxLength: 45, size: 'max' })

  fc.assert(fc.property(edits, steps => {
    const start = makeProject(LENGTHS, spoken)
    const reel = openProject(start)
    const repeat = action => reel.run(...steps.map(action))
    for (const [name, p, q] of steps) {
      reel.run(EDITS[name](reel.plan(), p, q))
      expect(faultsOf(reel.project(), reel.plan())).toEqual(NO_FAULTS)
    }
    repeat(historyActions.redo)
    const end = reel.project()
    expect(fromDocument(JSON.parse(JSON.stringify(toDocument(end)))).toJS()).toEqual(end.toJS())

    repeat(historyActions.undo)
    expect(reel.project().toJS()).toEqual(start.toJS())
    repeat(historyActions.redo)
    expect(reel.project().toJS()).toEqual(end.toJS())
  }), { seed: 1916, numRuns: 80 })
})

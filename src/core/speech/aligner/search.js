// Finds the likeliest path through the graph: a Viterbi search with explicit lengths. Only the states near the
// best are kept, so time grows with the recording's length and not with its product with the text's.
import { percentile } from '../../reel/levels'

const BEAM = 70
// At first every word is a candidate. Once some speech has been heard, few are.
const MOST_STATES = { opening: 12000, later: 400 }
const OPENING_FRAMES = 100
const CHANGE_WEIGHT = 0.6
// A path this far behind an older one in the same state will not catch up by having a better length.
const HOPELESS = 8

function runningTotals (scores) {
  const totals = new Float64Array(scores.length + 1)
  for (let frame = 0; frame < scores.length; frame++) totals[frame + 1] = totals[frame] + scores[frame]
  return totals
}

/**
 * A slot holds the paths that are in one state, as a list from the `newest` through each one's `older`. A path is
 * `{ state, start, base, before, older }`, and its score at a frame is `base` plus the running total of the state's sound.
 */
const createSlot = (state, totals) =>
  ({ state, totals, newest: null, isActive: false, score: -Infinity, exit: -Infinity, leaver: null, offer: -Infinity, offerFrom: null })

/** Finds the best path to leave the state now. An older path that is already worse can only get worse, and is dropped. */
function review (slot, frame) {
  const { lengthCosts } = slot.state
  let exit = -Infinity
  let score = -Infinity
  let kept = null
  for (let path = slot.newest; path !== null; path = path.older) {
    if (lengthCosts !== null && frame - path.start >= lengthCosts.length) break
    const leaving = lengthCosts === null ? path.base : path.base - lengthCosts[frame - path.start]
    if (leaving <= exit) continue
    exit = leaving
    if (path.base > score) score = path.base
    if (kept !== null) kept.older = path
    kept = path
  }
  if (kept === null) slot.newest = null
  else kept.older = null
  slot.leaver = kept
  slot.exit = exit + slot.totals[frame]
  slot.score = score + slot.totals[frame]
}

function traceBack (path, count) {
  const steps = []
  for (let end = count; path; end = path.start, path = path.before) steps.push({ state: path.state, start: path.start, end })
  return steps.reverse()
}

function findFloor (active, most) {
  let best = -Infinity
  for (let at = 0; at < active.length; at++) if (active[at].score > best) best = active[at].score
  if (active.length <= most) return best - BEAM
  const sample = Array.from({ length: 100 }, (_, at) => active[Math.floor(at * active.length / 100)].score - best)
  return best + Math.max(-BEAM, percentile(sample, 1 - most / active.length))
}

/**
 * Gives the path as `[{ state, start, end }]`, in frames. `route` says where it may start, leap and stop:
 * `starts` and `leaps(frame, state)` are lists of `{ to, cost }`, and `endCost(state)` is a number.
 */
export function search ({ states }, scores, { change, isHeard }, route) {
  const totals = scores.map(runningTotals)
  const slots = states.map(state => createSlot(state, totals[state.sound]))
  const active = []

  function follow (links, score, from, floor) {
    for (let at = 0; at < links.length; at++) {
      const slot = slots[links[at].to.id]
      const offer = score - links[at].cost
      if (offer < floor || offer <= slot.offer) continue
      slot.offer = offer
      slot.offerFrom = from
      if (!slot.isActive) slot.isActive = active.push(slot) > 0
    }
  }

  function spread (frame, floor) {
    const boundary = CHANGE_WEIGHT * (change[frame] - 1)
    let waiting = null
    for (let at = active.length - 1; at >= 0; at--) {
      const slot = active[at]
      follow(slot.state.next, slot.exit + boundary, slot.leaver, floor)
      if (slot.state.word < 0 && (waiting === null || slot.exit > waiting.exit)) waiting = slot
    }
    if (waiting) follow(route.leaps(frame, waiting.state), waiting.exit, waiting.leaver, -Infinity)
  }

  function advance (frame, floor) {
    let kept = 0
    for (let at = 0; at < active.length; at++) {
      const slot = active[at]
      if (slot.score < floor) slot.newest = null
      if (slot.offer > (slot.newest === null ? -Infinity : slot.exit - HOPELESS)) {
        slot.newest = { state: slot.state, start: frame, base: slot.offer - slot.totals[frame], before: slot.offerFrom, older: slot.newest }
      }
      slot.offer = -Infinity
      review(slot, frame + 1)
      slot.isActive = slot.newest !== null
      if (slot.isActive) active[kept++] = slot
      else slot.offerFrom = null
    }
    active.length = kept
  }

  follow(route.starts, 0, null, -Infinity)
  advance(0, -Infinity)
  for (let frame = 1, heard = 0; frame < change.length; heard += isHeard[frame++]) {
    const floor = findFloor(active, MOST_STATES.later + MOST_STATES.opening * Math.exp(-heard / OPENING_FRAMES))
    spread(frame, floor)
    advance(frame, floor)
  }

  const finalScore = slot => slot.exit - route.endCost(slot.state)
  return traceBack(active.reduce((best, slot) => finalScore(slot) > finalScore(best) ? slot : best).leaver, change.length)
}

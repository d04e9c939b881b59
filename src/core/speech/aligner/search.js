// Finds the likeliest path through the graph: a Viterbi search with explicit lengths. Only paths near the
// best are kept, so time grows with the recording's length and not with its product with the text's.
import { percentile } from '../../reel/levels'

const MOST_PATHS = 30000
const CHANGE_WEIGHT = 1

function runningTotals (scores) {
  const totals = new Float64Array(scores.length + 1)
  for (let frame = 0; frame < scores.length; frame++) totals[frame + 1] = totals[frame] + scores[frame]
  return totals
}

function traceBack (path, count) {
  const steps = []
  for (let end = count; path; end = path.start, path = path.before) steps.push({ state: path.state, start: path.start, end })
  return steps.reverse()
}

/**
 * Gives the path as `[{ state, start, end }]`, in frames. `route` says where it may start, leap and stop:
 * `starts` and `leaps(frame, state)` are lists of `{ to, cost }`, and `endCost(state)` is a number.
 */
export function search ({ states }, scores, change, route, beam) {
  const count = change.length
  const totals = scores.map(runningTotals)
  // The best way into each state at this frame.
  const offerScore = new Float64Array(states.length).fill(-Infinity)
  const offerFrom = states.map(() => null)
  const offered = []

  function offer (state, score, from) {
    if (score <= offerScore[state.id]) return
    if (offerScore[state.id] === -Infinity) offered.push(state)
    offerScore[state.id] = score
    offerFrom[state.id] = from
  }

  // A path is its last state and the frame at which it entered. `base` plus the running total is its score so far.
  const paths = []
  const scoreAt = (path, frame) => path.base + path.totals[frame]
  const exitScore = (path, frame) => scoreAt(path, frame) - (path.state.lengthCosts?.[frame - path.start] ?? 0)
  for (const { to, cost } of route.starts) offer(to, -cost, null)

  let floor = -Infinity
  for (let frame = 0; frame < count; frame++) {
    const boundary = CHANGE_WEIGHT * (change[frame] - 1)
    let kept = 0
    let best = -Infinity
    let bestWaiting = null
    for (let at = 0; at < paths.length; at++) {
      const path = paths[at]
      const { state } = path
      const score = scoreAt(path, frame)
      if (score < floor) continue
      const exit = exitScore(path, frame) + boundary
      if (exit > floor) for (let link = 0; link < state.next.length; link++) offer(state.next[link].to, exit - state.next[link].cost, path)
      if (state.lengthCosts === null) {
        offer(state, score, path)
        if (bestWaiting === null || score > scoreAt(bestWaiting, frame)) bestWaiting = path
      } else if (frame - path.start + 1 < state.lengthCosts.length) {
        paths[kept++] = path
      }
    }
    paths.length = kept
    if (bestWaiting) for (const { to, cost } of route.leaps(frame, bestWaiting.state)) offer(to, scoreAt(bestWaiting, frame) - cost, bestWaiting)

    while (offered.length > 0) {
      const state = offered.pop()
      const before = offerFrom[state.id]
      const own = totals[state.sound]
      paths.push(before?.state === state && scoreAt(before, frame) === offerScore[state.id] ? before : { state, start: frame, totals: own, base: offerScore[state.id] - own[frame], before })
      offerScore[state.id] = -Infinity
      offerFrom[state.id] = null
    }
    for (let at = 0; at < paths.length; at++) best = Math.max(best, scoreAt(paths[at], frame + 1))
    floor = best - beam
    if (paths.length > MOST_PATHS) floor = Math.max(floor, percentile(paths.filter((_, at) => at % 50 === 0).map(path => scoreAt(path, frame + 1)), 1 - MOST_PATHS / paths.length))
  }

  const finalScore = path => exitScore(path, count) - route.endCost(path.state)
  return traceBack(paths.reduce((best, path) => finalScore(path) > finalScore(best) ? path : best), count)
}

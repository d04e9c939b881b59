// Where a path may start, leap over text and stop. Costs are in the units of the scores.
const START_COST = { atClause: 8, inClause: 16 }
const END_COST = { atClause: 4, inClause: 8 }
const LEAP_COST = { forward: 17, back: 25 }
const UNSAID_WORD_COST = 15
// One or two words that seem to be missing were more likely mumbled. A few may be dropped anywhere, but
// a longer leap only goes to the start of a clause.
const LEAP_WORDS = { fewest: 3, near: 8 }
const QUIET_FRAMES = 15
const LEAD_FRAMES = 8

/** The frames just before speech resumes after a pause: the only places where a speaker goes to another part of the text. */
function findResumptions (isHeard) {
  const frames = new Set()
  let quiet = 0
  isHeard.forEach((heard, frame) => {
    if (heard && quiet >= QUIET_FRAMES) frames.add(frame - LEAD_FRAMES)
    quiet = heard ? 0 : quiet + 1
  })
  return frames
}

const NOWHERE = []

/** Going back is for a retake, and for finding the place again after a long ad-lib was taken for later words. */
function leapCost (words, opensClause) {
  if (words >= 0 && words < LEAP_WORDS.fewest) return Infinity
  if (!opensClause && Math.abs(words) > LEAP_WORDS.near) return Infinity
  return (words > 0 ? LEAP_COST.forward : LEAP_COST.back) + Math.log(Math.abs(words))
}

const isMidWord = state => state.word >= 0 && state.next[0].to.word === state.word

/** Every word was said, in order. */
export const wholeRoute = ({ gaps }) => ({
  starts: [{ to: gaps[0].pause, cost: 0 }, ...gaps[0].pause.next],
  leaps: () => NOWHERE,
  endCost: state => (gaps.length - 1 - state.gap) * UNSAID_WORD_COST
})

/** Any part of the text was said, perhaps with stretches left out or said twice. */
export function freeRoute ({ gaps }, { isHeard }) {
  const resumptions = findResumptions(isHeard)
  const costAt = (index, costs, freeIndex) => index === freeIndex ? 0 : gaps[index].opensClause ? costs.atClause : costs.inClause
  const starts = gaps.slice(0, -1).map(({ pause }, index) => ({ to: pause, cost: costAt(index, START_COST, 0) }))

  function leaps (frame, state) {
    if (!resumptions.has(frame)) return NOWHERE
    if (state.gap === 0) return starts
    return starts
      .map(({ to }, index) => ({ to, cost: leapCost(index - state.gap, gaps[index].opensClause) }))
      .filter(({ cost }) => cost < Infinity)
  }

  return {
    starts: starts.flatMap(start => [start, ...start.to.next.map(({ to, cost }) => ({ to, cost: start.cost + cost }))]),
    leaps,
    endCost: state => costAt(state.gap, END_COST, gaps.length - 1) + (isMidWord(state) ? END_COST.inClause : 0)
  }
}

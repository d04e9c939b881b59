// Where a path may start, leap over text and stop. Costs are in the units of the scores.
const START_COST = { atClause: 6, inClause: 10 }
const END_COST = { atClause: 3, inClause: 6 }
const LEAP_COST = 20
const UNSAID_WORD_COST = 15
// A speaker may drop a few words anywhere, but further than that only goes to the start of a clause.
const NEAR_WORDS = 8
const QUIET = 2.5
const QUIET_FRAMES = 15
const LEAD_FRAMES = 8

/** The frames just before speech resumes after a pause: the only places where a speaker goes to another part of the text. */
function findResumptions (presence) {
  const frames = new Set()
  let quiet = 0
  presence.forEach((value, frame) => {
    if (value > 2 * QUIET && quiet >= QUIET_FRAMES) frames.add(frame - LEAD_FRAMES)
    quiet = value > 2 * QUIET ? 0 : quiet + (value < QUIET ? 1 : 0)
  })
  return frames
}

const NOWHERE = []

/** Every word was said, in order. */
export const wholeRoute = ({ gaps }) => ({
  starts: [{ to: gaps[0].pause, cost: 0 }, ...gaps[0].pause.next],
  leaps: () => NOWHERE,
  endCost: state => (gaps.length - 1 - state.gap) * UNSAID_WORD_COST
})

/** Any part of the text was said, perhaps with stretches left out. */
export function freeRoute ({ gaps }, { presence }) {
  const resumptions = findResumptions(presence)
  const costAt = (index, costs, freeIndex) => index === freeIndex ? 0 : gaps[index].opensClause ? costs.atClause : costs.inClause
  const starts = gaps.slice(0, -1).map(({ pause }, index) => ({ to: pause, cost: costAt(index, START_COST, 0) }))

  function leaps (frame, state) {
    if (!resumptions.has(frame)) return NOWHERE
    if (state.gap === 0) return starts
    return gaps.slice(state.gap + 1, -1).filter((gap, ahead) => gap.opensClause || ahead < NEAR_WORDS).map(({ pause }) => ({ to: pause, cost: LEAP_COST }))
  }

  return {
    starts: starts.flatMap(start => [start, ...start.to.next.map(({ to, cost }) => ({ to, cost: start.cost + cost }))]),
    leaps,
    endCost: state => costAt(state.gap, END_COST, gaps.length - 1) + (state.word >= 0 && !state.next.some(({ to }) => to.word < 0) ? END_COST.inClause : 0)
  }
}

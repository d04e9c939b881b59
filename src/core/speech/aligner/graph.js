// The text as a chain of states: each word's sounds in order, and between words an optional pause or ad-lib.
// A state has a `sound`, its `next` states with the cost of going there, and the `gap` that it is in or leads to.
// Inside a word it also has that `word` (else -1) and `lengthCosts`, by the number of frames spent in it.
import { LEVEL_MS } from '../../reel/levels'
import { AD_LIB, isVowel, SILENCE, soundIndex, SOUNDS } from './sounds'

const PAUSE_COST = { betweenClauses: 0, inClause: 3 }
const AD_LIB_COST = { betweenClauses: 14, inClause: 35 }
// The search counts one placing of each sound, though many close ones are as likely. Without this, it would rather leave words out.
const SOUND_BONUS = 0.8
// Lengths are log-normal around the usual one, with a heavier tail for words that are drawn out.
const LENGTH_SPREAD = 0.4
const LENGTH_TAIL = 1.5
const STRETCH = { paired: 0.85, clauseEnd: 1.4 }
const MOST_FRAMES = { vowel: 80, consonant: 30 }
const CLAUSE_END = /[.,!?;:…।—–]\P{L}*$/u

function lengthCosts (usualMs, longest) {
  return Float32Array.from({ length: longest + 1 }, (_, frames) => {
    const z = Math.abs(Math.log(frames * LEVEL_MS / usualMs)) / LENGTH_SPREAD
    const isDrawnOut = z > LENGTH_TAIL && frames * LEVEL_MS > usualMs
    return (isDrawnOut ? LENGTH_TAIL * (z - LENGTH_TAIL / 2) : z * z / 2) - SOUND_BONUS
  })
}

/** A word's sounds with their usual lengths. Clusters and the halves of a diphthong are short; a clause's last syllable is long. */
function timeSounds (spelling, endsClause) {
  const kinds = [...spelling]
  const lastVowel = kinds.map(isVowel).lastIndexOf(true)
  return kinds.map((kind, at) => {
    const isPaired = [kinds[at - 1], kinds[at + 1]].some(other => other && isVowel(other) === isVowel(kind))
    const stretch = (isPaired ? STRETCH.paired : 1) * (endsClause && at >= lastVowel ? STRETCH.clauseEnd : 1)
    return { sound: soundIndex(kind), usualMs: SOUNDS[soundIndex(kind)].ms * stretch, longest: isVowel(kind) ? MOST_FRAMES.vowel : MOST_FRAMES.consonant }
  })
}

/**
 * `words` are `[{ w, sounds }]`, and `pace` scales every length.
 * `gaps[n]` is the pause before word n, and there is one more after the last word.
 */
export function buildGraph (words, pace) {
  const states = []
  const costTables = new Map()
  const link = (from, to, cost = 0) => from.next.push({ to, cost })

  function add ({ sound, gap, word = -1, usualMs = 0, costs = null }) {
    const state = { id: states.length, sound, gap, word, usualMs, lengthCosts: costs, next: [] }
    states.push(state)
    return state
  }

  function addGap (index) {
    const [pause, adLib] = [SILENCE, AD_LIB].map(sound => add({ sound, gap: index }))
    const opensClause = index === 0 || index === words.length || CLAUSE_END.test(words[index - 1].w)
    link(pause, adLib, opensClause ? AD_LIB_COST.betweenClauses : AD_LIB_COST.inClause)
    link(adLib, pause)
    return { pause, opensClause }
  }

  const gaps = Array.from({ length: words.length + 1 }, (_, index) => addGap(index))
  let last = null
  words.forEach(({ sounds }, word) => {
    const after = gaps[word + 1]
    timeSounds(sounds, after.opensClause).forEach(({ sound, usualMs, longest }, at) => {
      const key = `${usualMs} ${longest}`
      if (!costTables.has(key)) costTables.set(key, lengthCosts(usualMs * pace, longest))
      const state = add({ sound, gap: word + 1, word, usualMs, costs: costTables.get(key) })
      if (at === 0) link(gaps[word].pause, state)
      if (last) link(last, state)
      last = state
    })
    link(last, after.pause, after.opensClause ? PAUSE_COST.betweenClauses : PAUSE_COST.inClause)
  })
  return { states, gaps }
}

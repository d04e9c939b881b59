// The text as a chain of states: each word's sounds in order, and between words an optional pause or ad-lib.
// A state has a `sound`, `next` states with the cost of going there, and, inside a word, its `word` and `lengthCosts`.
import { LEVEL_MS } from '../../reel/levels'
import { AD_LIB, isVowel, SILENCE, soundIndex, SOUNDS } from './sounds'

const PAUSE_COST = { betweenClauses: 0, inClause: 3 }
const AD_LIB_COST = 12
const SOUND_COST = 0.5
// Lengths are log-normal around the usual one, with a heavier tail for words that are drawn out.
const LENGTH_SPREAD = 0.35
const LENGTH_TAIL = 2
const LONGEST = { vowel: 60, consonant: 30 }
const CLAUSE_END = /[.,!?;:…।—–]\P{L}*$/u

function lengthCosts (usualMs, longest) {
  return Float32Array.from({ length: longest + 1 }, (_, frames) => {
    const z = Math.abs(Math.log(frames * LEVEL_MS / usualMs)) / LENGTH_SPREAD
    return SOUND_COST + (z > LENGTH_TAIL && frames * LEVEL_MS > usualMs ? LENGTH_TAIL * (z - LENGTH_TAIL / 2) : z * z / 2)
  })
}

/** A word's sounds with their usual lengths. Clusters and the halves of a diphthong are short; a clause's last syllable is long. */
function timeSounds (spelling, endsClause) {
  // A stop that opens into a vowel is a silence and then a puff of air.
  const kinds = [...spelling.replace(/(?<!s)t(?=[aAeIiou@Rrlwy])/g, 'tx')]
  const lastVowel = kinds.map(isVowel).lastIndexOf(true)
  return kinds.map((kind, at) => {
    const isPaired = [kinds[at - 1], kinds[at + 1]].some(other => other && isVowel(other) === isVowel(kind))
    const stretch = (isPaired ? 0.85 : 1) * (endsClause && at >= lastVowel ? 1.4 : 1)
    return { sound: soundIndex(kind), usualMs: SOUNDS[soundIndex(kind)].ms * stretch, longest: isVowel(kind) ? LONGEST.vowel : LONGEST.consonant }
  })
}

/**
 * `words` are `[{ w, sounds }]`, and `pace` scales every length.
 * `gaps[n]` is the pause before word n, and there is one more after the last word.
 */
export function buildGraph (words, pace) {
  const states = []
  const costTables = new Map()
  const add = (sound, gap, word, costs, usualMs) => states[states.push({ id: states.length, sound, gap, word, usualMs, lengthCosts: costs, next: [] }) - 1]
  const link = (from, to, cost = 0) => from.next.push({ to, cost })

  function addGap (index) {
    const [pause, adLib] = [add(SILENCE, index, -1, null, 0), add(AD_LIB, index, -1, null, 0)]
    link(pause, adLib, AD_LIB_COST)
    link(adLib, pause)
    return { pause, adLib, opensClause: index === 0 || index === words.length || CLAUSE_END.test(words[index - 1].w) }
  }

  const gaps = Array.from({ length: words.length + 1 }, (_, index) => addGap(index))
  let last = null
  words.forEach(({ sounds }, word) => {
    const after = gaps[word + 1]
    timeSounds(sounds, after.opensClause).forEach(({ sound, usualMs, longest }, at) => {
      const key = `${usualMs} ${longest}`
      if (!costTables.has(key)) costTables.set(key, lengthCosts(usualMs * pace, longest))
      const state = add(sound, word + 1, word, costTables.get(key), usualMs)
      if (at === 0) link(gaps[word].pause, state)
      if (last) link(last, state)
      last = state
    })
    link(last, after.pause, after.opensClause ? PAUSE_COST.betweenClauses : PAUSE_COST.inClause)
  })
  return { states, gaps }
}

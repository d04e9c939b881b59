import { getProject } from '@core/projects'
import { getSettings } from '@core/settings'
import { createLatestSelector } from '@core/utils'

import { readingMs } from './pace'
import { planScroll } from './scroll'
import { hasCues, readShots, shotIndexAt, spokenText } from './shots'

const REHEARSED_WORDS = 150

export const getScript = state => getProject(state).script

export const getIsPrompterOn = state => getSettings(state).prompterEnabled

export const getRollingSince = state => state.prompter.rollingSince

const getText = state => getScript(state).text

export const getShots = createLatestSelector([getText], readShots)

const getWords = createLatestSelector([getShots], shots => shots.flatMap(shot => shot.words))

/** Every word of the script, without its cues. */
export const getSpokenScript = state => spokenText(getWords(state))

/** `mode` is null where the shot leaves the camera as it is. `count` is 0 in a script without cues. */
export const getShot = createLatestSelector([getShots, getScript], (shots, { at, finished, overrides }) => {
  const index = shotIndexAt(shots, at)
  const shot = shots[index]
  const count = hasCues(shots) ? shots.length : 0
  const override = overrides.find(({ at, cue }) => cue === shot.cue && shotIndexAt(shots, at) === index)
  return { ...shot, index, count, finished, mode: count ? override?.mode ?? shot.cue : null }
})

/** Whether the teleprompter is on and has something to show. */
export const getIsScriptShown = state => getIsPrompterOn(state) && (getShot(state).count > 0 || getShot(state).words.length > 0)

/** Whether cues drive the camera just now. */
export const getIsCued = state => getIsPrompterOn(state) && getShot(state).count > 0 && !getShot(state).finished

export const getScroll = createLatestSelector([getShot, getScript], planScroll)

/** The opening of the script, whatever has been recorded. It is worked out again at each keystroke, so it is kept short. */
export const getRehearsal = createLatestSelector([getWords, getScript], (words, { speed, fontSize }) =>
  planScroll({ words: words.slice(0, REHEARSED_WORDS) }, { at: 0, speed, fontSize }))

export const getScriptFacts = createLatestSelector([getShots, getWords, getScript], (shots, words, { speed }) => ({
  wordCount: words.length,
  shotCount: hasCues(shots) ? shots.length : 0,
  readingMs: readingMs(words, speed)
}))

/**
 * What a take that starts now is recorded with: the words that may be spoken in it, without cues,
 * and the place that deleting it returns to.
 */
export function getTakeScript (state) {
  const { at, finished } = getScript(state)
  return {
    scriptText: getIsCued(state) ? spokenText(getShot(state).words) : getSpokenScript(state),
    shot: getIsPrompterOn(state) ? { at, finished } : null
  }
}

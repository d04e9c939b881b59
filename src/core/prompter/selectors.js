import { createSelector } from 'reselect'

import { getProject } from '@core/projects'
import { getSettings } from '@core/settings'

import { readingMs } from './pace'
import { planScroll } from './scroll'
import { hasCues, readShots, shotIndexAt, spokenText } from './shots'

export const getScript = state => getProject(state).script

export const getIsPrompterOn = state => getSettings(state).prompterEnabled

export const getRollingSince = state => state.prompter.rollingSince

const getText = state => getScript(state).text

export const getShots = createSelector([getText], readShots)

const getWords = createSelector([getShots], shots => shots.flatMap(shot => shot.words))

/** Every word of the script, without its cues. */
export const getSpokenScript = state => spokenText(getWords(state))

/** `mode` is null where the shot leaves the camera as it is. `count` is 0 in a script without cues. */
export const getShot = createSelector([getShots, getScript], (shots, { at, finished, overrides }) => {
  const index = shotIndexAt(shots, at)
  const shot = shots[index]
  const count = hasCues(shots) ? shots.length : 0
  const override = overrides.find(({ at, cue }) => cue === shot.cue && shotIndexAt(shots, at) === index)
  return { ...shot, index, count, finished, mode: count ? override?.mode ?? shot.cue : null }
})

/** Whether cues drive the camera just now. */
export const getIsCued = state => getIsPrompterOn(state) && getShot(state).count > 0 && !getShot(state).finished

export const getScroll = createSelector([getShot, getScript], planScroll)

/** The whole script from its start, whatever has been recorded. */
export const getRehearsal = createSelector([getWords, getScript], (words, { speed, fontSize }) => planScroll({ words }, { at: 0, speed, fontSize }))

export const getScriptFacts = createSelector([getShots, getWords, getScript], (shots, words, { speed }) => ({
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

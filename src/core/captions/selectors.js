import { createSelector, lruMemoize } from 'reselect'

import { getProject, getTimeline } from '@core/projects'
import { getSpokenScript } from '@core/prompter'
import { placeLines } from '@core/reel/words'
import { textOf } from '@core/speech/word-times'

import { nudgeRow } from './line-edits'

export const getCaptioning = state => state.captions

export const getCaptionTrack = state => getProject(state).captionTrack

const getLines = state => getProject(state).captionLines

/** The lines as the reel shows them, in order: `[{ id, part, text, startMs, endMs }]`. */
export const getCaptionRows = createSelector([getTimeline, getLines], (timeline, lines) => {
  const parts = new Map()
  return placeLines(timeline, lines).map(({ id, startMs, endMs, words }) => {
    parts.set(id, (parts.get(id) ?? -1) + 1)
    return { id, part: parts.get(id), text: textOf(words), startMs, endMs }
  })
}, { memoize: lruMemoize, argsMemoize: lruMemoize })

/** Why lines cannot be corrected now, or null. The work under way would write over the correction. */
export const getEditRefusal = state => getCaptioning(state).stage ? 'Wait for the captions to finish, or cancel' : null

export const getNudgeRefusal = (state, row, direction) =>
  getEditRefusal(state) ?? (nudgeRow(getProject(state), row, direction) === getProject(state) ? 'This line is at the edge of its clip' : null)

const getTakesInReel = state => getProject(state).takes.filter(({ id }) => getTimeline(state).clipsByTake.has(id)).toArray()

const getCaptionedIds = createSelector([getLines], lines => new Set(lines.map(({ takeId }) => takeId)))

/** The takes that have a script, as `scriptText`. A script that was written after recording counts for all of them. */
function getScriptedTakes (state) {
  const takes = getTakesInReel(state)
  const scripted = takes.some(take => take.scriptText) ? takes : takes.map(take => take.set('scriptText', getSpokenScript(state)))
  return scripted.filter(take => take.scriptText)
}

/** Why captions cannot be made by this method, or null. */
export function getCaptionRefusal (state, method) {
  if (getTimeline(state).clips.length === 0) return 'Record a take first'
  return method === 'script' && getScriptedTakes(state).length === 0 ? 'This reel has no script. Add one from the Camera.' : null
}

/**
 * The takes that a method would caption now: those that still need it, so that a pick-up take costs
 * no corrections, or else all of them again. `captionedBy` also remembers the takes in which it found no words.
 */
export function getTakesToCaption (state, method) {
  const { captionedBy } = getProject(state)
  const takes = method === 'script' ? getScriptedTakes(state) : getTakesInReel(state)
  const isOtherLanguage = by => Boolean(by) && by !== method && ![by, method].includes('script')
  const waiting = takes.filter(({ id }) => getCaptionedIds(state).has(id) ? isOtherLanguage(captionedBy[id]) : captionedBy[id] !== method)
  return waiting.length > 0 ? waiting : takes
}

/** How many takes have been added to a captioned reel and have no captions yet. */
export function getNewTakeCount (state) {
  const captioned = getCaptionedIds(state)
  return captioned.size === 0 ? 0 : getTakesInReel(state).filter(({ id }) => !captioned.has(id) && !getProject(state).captionedBy[id]).length
}

export const getHasEstimatedLines = state =>
  getLines(state).some(({ takeId, estimated }) => estimated && getTimeline(state).clipsByTake.has(takeId))

export const getShowsScript = state => [...getCaptionedIds(state)].some(id => getProject(state).captionedBy[id] === 'script')

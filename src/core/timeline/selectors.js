import { createSelector } from 'reselect'

import { getPlayheadMs } from '@core/preview'
import { LIMITS, getTimeline } from '@core/projects'

import { TOO_MANY_CLIPS, removeRefusal, splitRefusal } from './clips'
import { previewCuts } from './pause-cuts'

const NO_CUTS = { ranges: [], removedMs: 0, refusal: null }

export const getPauseSearch = state => state.pauseSearch

function cutRefusal (takes, { ranges, clipCount }) {
  if (clipCount > LIMITS.clips) return `That would make ${clipCount} clips. ${TOO_MANY_CLIPS} Try a gentler strength.`
  if (clipCount === 0) return 'The whole reel is one pause, so nothing would be left.'
  if (ranges.length > 0) return null
  if (takes.every(({ reason }) => reason === 'silent')) return 'No speech was heard, so there are no pauses to cut.'
  if (takes.some(({ reason }) => reason === 'noisy')) return 'No pauses found: the background noise is too loud to tell them from speech.'
  return 'No pause is long enough to cut at this strength.'
}

/** The reel ranges that Apply would remove, their total, and why it cannot if it cannot. */
export const getPauseCuts = createSelector([getTimeline, getPauseSearch], (timeline, { takes, error }) => {
  if (!takes) return { ...NO_CUTS, refusal: error }
  const cuts = previewCuts(timeline, takes)
  const refusal = cutRefusal(takes, cuts)
  return refusal ? { ...NO_CUTS, refusal } : { ...cuts, refusal }
})

export const getSplitRefusal = state => splitRefusal(getTimeline(state), getPlayheadMs(state))

export const getRemoveRefusal = state => removeRefusal(getTimeline(state))

import { createSelector } from 'reselect'

import { makePlan } from '@core/reel/plan'
import { makeTimeline } from '@core/reel/timeline'
import { createLatestSelector } from '@core/utils'

import { Project } from './entities'

const NO_PROJECT = Project()

/** The open project. With none open it is an empty one, whose id is null. */
export const getProject = state => state.project ?? NO_PROJECT

const part = name => state => getProject(state)[name]

export const getTimeline = createLatestSelector([part('takes'), part('clips')], makeTimeline)

const PLANNED = ['takes', 'mirrorFront', 'captionTrack', 'captionLines', 'overlays', 'look', 'audio']

export const getPlan = createLatestSelector(
  [getTimeline, ...PLANNED.map(part)],
  (timeline, ...parts) => makePlan(Object.fromEntries(PLANNED.map((name, index) => [name, parts[index]])), timeline)
)

const getSummaries = state => state.summaries

/** Newest first, or null while they are being read. */
export const getReelList = createSelector([getSummaries], summaries => summaries && [...summaries.values()]
  .filter(summary => !summary.blank)
  .sort((a, b) => Date.parse(b.updatedAt ?? 0) - Date.parse(a.updatedAt ?? 0)))

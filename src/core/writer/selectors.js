import { createSelector } from 'reselect'

import { getCaptionRows } from '@core/captions'
import { getProject } from '@core/projects'

export const getWriter = state => state.writer

export const getDraft = state => getProject(state).draft

/** What is said in the reel as it is cut now. */
export const getTranscript = createSelector([getCaptionRows], rows => rows.map(row => row.text).join(' '))

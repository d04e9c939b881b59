import { AiDraft } from '@core/projects'

import { writerActions } from './actions'

export const writerEdits = (project, { type, payload }) =>
  type === writerActions.DRAFT_WRITTEN ? project.set('draft', AiDraft(payload.draft)) : project

import { combineReducers } from 'redux'

import { historyReducer, trackHistory } from './history'
import { lifecycleReducer } from './lifecycle'
import { faceProgressReducer, lookEdits } from './look'
import { screenReducer } from './navigation'
import { noticesReducer } from './notices'
import { overlayEdits } from './overlays'
import { previewReducer } from './preview'
import { createProjectReducer, summariesReducer } from './projects'
import { settingsReducer } from './settings'

const projectEdits = [
  lookEdits,
  overlayEdits
]

export const rootReducer = trackHistory(combineReducers({
  faceProgress: faceProgressReducer,
  history: historyReducer,
  lifecycle: lifecycleReducer,
  notices: noticesReducer,
  preview: previewReducer,
  project: createProjectReducer(projectEdits),
  screen: screenReducer,
  settings: settingsReducer,
  summaries: summariesReducer
}))

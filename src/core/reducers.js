import { combineReducers } from 'redux'

import { lifecycleReducer } from './lifecycle'
import { screenReducer } from './navigation'
import { noticesReducer } from './notices'
import { createProjectReducer, summariesReducer } from './projects'
import { settingsReducer } from './settings'

const projectEdits = [
]

export const rootReducer = combineReducers({
  lifecycle: lifecycleReducer,
  notices: noticesReducer,
  project: createProjectReducer(projectEdits),
  screen: screenReducer,
  settings: settingsReducer,
  summaries: summariesReducer
})

import { combineReducers } from 'redux'

import { cameraReducer } from './camera'
import { captionEdits, captionsReducer } from './captions'
import { exportEdits, exportReducer } from './exports'
import { historyReducer, trackHistory } from './history'
import { keysReducer } from './keys'
import { lifecycleReducer } from './lifecycle'
import { faceProgressReducer, lookEdits } from './look'
import { microphoneReducer } from './microphone'
import { screenReducer } from './navigation'
import { noticesReducer } from './notices'
import { overlayEdits } from './overlays'
import { palmReducer } from './palm'
import { previewReducer } from './preview'
import { createProjectReducer, summariesReducer } from './projects'
import { prompterEdits, prompterReducer } from './prompter'
import { settingsReducer } from './settings'
import { takeEdits, takesReducer } from './takes'
import { pauseSearchReducer, timelineEdits } from './timeline'
import { voiceoverEdits, voiceoverPhaseReducer } from './voiceover'
import { writerEdits, writerReducer } from './writer'

const projectEdits = [
  captionEdits,
  exportEdits,
  lookEdits,
  overlayEdits,
  prompterEdits,
  takeEdits,
  timelineEdits,
  voiceoverEdits,
  writerEdits
]

export const rootReducer = trackHistory(combineReducers({
  camera: cameraReducer,
  captions: captionsReducer,
  export: exportReducer,
  faceProgress: faceProgressReducer,
  history: historyReducer,
  keys: keysReducer,
  lifecycle: lifecycleReducer,
  microphone: microphoneReducer,
  notices: noticesReducer,
  pauseSearch: pauseSearchReducer,
  palm: palmReducer,
  preview: previewReducer,
  project: createProjectReducer(projectEdits),
  prompter: prompterReducer,
  screen: screenReducer,
  settings: settingsReducer,
  summaries: summariesReducer,
  takes: takesReducer,
  voiceoverPhase: voiceoverPhaseReducer,
  writer: writerReducer
}))

import { all, call, delay, put } from 'redux-saga/effects'

import { cameraSagas } from './camera'
import { captionSagas } from './captions'
import { chimeSagas } from './chimes'
import { clipboardSagas } from './clipboard'
import { exportSagas } from './exports'
import { historySagas } from './history'
import { keySagas } from './keys'
import { lifecycleSagas } from './lifecycle'
import { lookSagas } from './look'
import { microphoneSagas } from './microphone'
import { navigationSagas } from './navigation'
import { noticeActions } from './notices'
import { overlaySagas } from './overlays'
import { palmSagas } from './palm'
import { previewSagas } from './preview'
import { projectSagas } from './projects'
import { prompterSagas } from './prompter'
import { settingsSagas } from './settings'
import { takeSagas } from './takes'
import { timelineSagas } from './timeline'
import { voiceoverSagas } from './voiceover'
import { writerSagas } from './writer'

const RESTART_MS = 1000

const sagas = [
  ...cameraSagas,
  ...captionSagas,
  ...chimeSagas,
  ...clipboardSagas,
  ...exportSagas,
  ...historySagas,
  ...keySagas,
  ...lifecycleSagas,
  ...lookSagas,
  ...microphoneSagas,
  ...navigationSagas,
  ...overlaySagas,
  ...palmSagas,
  ...previewSagas,
  ...projectSagas,
  ...prompterSagas,
  ...settingsSagas,
  ...takeSagas,
  ...timelineSagas,
  ...voiceoverSagas,
  ...writerSagas
]

// An uncaught error would otherwise end every saga, and with them recording and saving.
function * keepRunning (forked) {
  while (true) {
    try {
      return yield call(function * () { yield forked })
    } catch (error) {
      console.error(error)
      yield put(noticeActions.show(`Something went wrong. ${error.message}`))
      yield delay(RESTART_MS)
    }
  }
}

export function * rootSaga () {
  yield all(sagas.map(forked => call(keepRunning, forked)))
}

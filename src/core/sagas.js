import { all, call, delay, put } from 'redux-saga/effects'

import { cameraSagas } from './camera'
import { chimeSagas } from './chimes'
import { exportSagas } from './exports'
import { historySagas } from './history'
import { lifecycleSagas } from './lifecycle'
import { lookSagas } from './look'
import { microphoneSagas } from './microphone'
import { navigationSagas } from './navigation'
import { noticeActions } from './notices'
import { overlaySagas } from './overlays'
import { previewSagas } from './preview'
import { projectSagas } from './projects'
import { prompterSagas } from './prompter'
import { settingsSagas } from './settings'
import { takeSagas } from './takes'
import { timelineSagas } from './timeline'
import { voiceoverSagas } from './voiceover'

const RESTART_MS = 1000

const sagas = [
  ...cameraSagas,
  ...chimeSagas,
  ...exportSagas,
  ...historySagas,
  ...lifecycleSagas,
  ...lookSagas,
  ...microphoneSagas,
  ...navigationSagas,
  ...overlaySagas,
  ...previewSagas,
  ...projectSagas,
  ...prompterSagas,
  ...settingsSagas,
  ...takeSagas,
  ...timelineSagas,
  ...voiceoverSagas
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

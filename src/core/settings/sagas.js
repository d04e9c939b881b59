import { call, fork, put, select, takeEvery } from 'redux-saga/effects'

import { noticeActions, reporting } from '@core/notices'
import { records } from '@core/records'

import { settingsActions } from './actions'
import { getSettings } from './selectors'

const KEY = 'settings'

export function * loadSettings () {
  try {
    yield put(settingsActions.loaded((yield call(records.read, KEY)) ?? {}))
  } catch {
    yield put(noticeActions.show('Your settings could not be read, so the usual ones are in use.'))
  }
}

function * saveSettings () {
  yield call(reporting, 'Your settings were not saved.', records.write, KEY, yield select(getSettings))
}

function * watchSettings () {
  yield takeEvery(settingsActions.SETTINGS_CHANGED, saveSettings)
}

export const settingsSagas = [fork(watchSettings)]

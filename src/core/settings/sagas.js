import { call, fork, put, select, takeEvery } from 'redux-saga/effects'

import { noticeActions } from '@core/notices'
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
  try {
    yield call(records.write, KEY, yield select(getSettings))
  } catch (error) {
    yield put(noticeActions.show(`Your settings were not saved. ${error.message}`))
  }
}

function * watchSettings () {
  yield takeEvery(settingsActions.SETTINGS_CHANGED, saveSettings)
}

export const settingsSagas = [fork(watchSettings)]

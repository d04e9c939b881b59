import { call, put, select } from 'redux-saga/effects'

import { exportActions } from './actions'
import { getExport } from './selectors'
import { exportService } from './service'

function * save (reel) {
  const assetId = yield call(exportService.saveToPhotos, reel)
  yield put(exportActions.saved(assetId))
}

/** Saves unless that is done. Where Photos is denied the reel can still be shared, so that is no failure. */
function * saveIfAllowed (reel) {
  try {
    if (!(yield select(getExport)).isSaved) yield call(save, reel)
  } catch (error) {
    if (error.code !== 'denied') throw error
  }
}

const SENDERS = {
  * photos (reel) {
    yield call(save, reel)
    return { text: exportService.savedText }
  },

  * instagram (reel) {
    if (exportService.savesForInstagram) yield call(saveIfAllowed, reel)
    yield call(exportService.openInstagram, reel, (yield select(getExport)).assetId)
  },

  * youtube (reel) {
    yield call(saveIfAllowed, reel)
    yield call(exportService.openShareSheet, reel)
  },

  * sheet (reel) {
    yield call(exportService.openShareSheet, reel)
  }
}

export function * sendReel ({ payload: { target } }) {
  const { reel } = yield select(getExport)
  try {
    yield put(exportActions.sendEnded((yield call(SENDERS[target], reel)) ?? null))
  } catch (error) {
    const { isSaved } = yield select(getExport)
    const text = isSaved && target !== 'photos' ? `${exportService.savedText} ${error.message}` : error.message
    yield put(exportActions.sendEnded({ text, offersSheet: error.code === 'denied' || error.code === 'not-installed' }))
  }
}

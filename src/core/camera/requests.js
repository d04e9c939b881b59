// What the creator asks for passes through here, and is refused with a reason or handed to the store.
import { call, put, select } from 'redux-saga/effects'

import { microphoneActions } from '@core/microphone/actions'
import { noticeActions } from '@core/notices'
import { getIsLockedByTake } from '@core/takes/phase'

import { cameraActions } from './actions'
import { LOCKED_BY_TAKE } from './messages'
import { MODE_NAMES, whyUnsupported } from './modes'
import { getCamera } from './selectors'
import { cameraService } from './service'

function * unlessLocked (action) {
  yield put((yield select(getIsLockedByTake)) ? noticeActions.show(`${LOCKED_BY_TAKE}.`) : action)
}

function * chooseMode ({ payload: { mode, by } }) {
  const { hardware, wantedMode } = yield select(getCamera)
  const unsupported = whyUnsupported(mode, hardware)
  if (!unsupported) return yield call(unlessLocked, cameraActions.modeWanted(mode, by))
  yield put(noticeActions.show(by === 'cue' ? `${unsupported}. This shot uses ${MODE_NAMES[wantedMode]}.` : unsupported))
}

function * chooseQuality ({ payload: { change } }) {
  const { wantedQuality } = yield select(getCamera)
  yield call(unlessLocked, cameraActions.setupWanted({ wantedQuality: { ...wantedQuality, ...change } }))
}

function * openSettings () {
  try {
    yield call(() => cameraService.openSettings())
  } catch (error) {
    yield put(noticeActions.show(error.message))
  }
}

export const REQUESTS = {
  [cameraActions.MODE_CHOSEN]: chooseMode,
  [cameraActions.QUALITY_CHOSEN]: chooseQuality,
  [cameraActions.SAMPLES_CHOSEN]: ({ payload }) => unlessLocked(cameraActions.setupWanted(payload)),
  [cameraActions.SAMPLE_PALM_ASKED]: () => cameraService.raiseSamplePalm(),
  [cameraActions.RETRY_ASKED]: () => unlessLocked(cameraActions.retrying()),
  [cameraActions.SETTINGS_ASKED]: openSettings,
  [microphoneActions.INPUT_CHOSEN]: ({ payload }) => unlessLocked(microphoneActions.inputWanted(payload.inputId))
}

import { call, fork, put, select, take, takeEvery } from 'redux-saga/effects'

import { cameraActions } from '@core/camera/actions'
import { getLiveMode } from '@core/camera/selectors'
import { getScreen, navigationActions } from '@core/navigation'
import { projectActions } from '@core/projects'
import { clamp } from '@core/reel/numbers'
import { settingsActions } from '@core/settings'
import { takeActions } from '@core/takes/actions'
import { getIsTakeRunning } from '@core/takes/phase'

import { prompterActions } from './actions'
import { placeAfterTake, placeOfLine } from './progress'
import { getIsCued, getIsPrompterOn, getScript, getScroll, getShot, getShots } from './selectors'

function * followCue () {
  const { mode } = yield select(getShot)
  if (mode && (yield select(getIsCued)) && (yield select(getScreen)) === 'Camera') yield put(cameraActions.chooseMode(mode, { by: 'cue' }))
}

function * goTo (place) {
  yield put(prompterActions.moved(place))
  yield call(followCue)
}

function * chooseShot ({ payload: { index } }) {
  const shots = yield select(getShots)
  yield call(goTo, { at: shots[clamp(index, 0, shots.length - 1)].home })
}

function * chooseLine ({ payload: { index } }) {
  const scroll = yield select(getScroll)
  yield put(prompterActions.moved({ at: placeOfLine(yield select(getShot), scroll, clamp(index, 0, scroll.lastTop)) }))
}

function * noteOverride ({ payload: { mode, by } }) {
  if (by !== 'cue' && (yield select(getIsCued))) yield put(prompterActions.cueOverridden(mode))
}

/** Scrolls through a take and moves on as it stops. If no take comes of it, the move is taken back. */
function * followTake ({ payload: { startedAt } }) {
  const before = yield select(getScript)
  if (!(yield select(getIsPrompterOn)) || before.finished) return
  const shot = yield select(getShot)
  const setting = { shot, next: (yield select(getShots))[shot.index + 1], scroll: yield select(getScroll), mode: yield select(getLiveMode) }

  yield put(prompterActions.rollingChanged(startedAt))
  const { payload: { endedBy } } = yield take(takeActions.STOPPING)
  const place = placeAfterTake(setting, { endedBy, elapsedMs: Date.now() - startedAt })
  // Forked, so that this is listening again before the take can settle.
  yield fork(function * () {
    yield put(prompterActions.moved(place))
    yield put(prompterActions.rollingChanged(null))
    if ((yield select(getShot)).index !== shot.index) yield call(followCue)
  })

  // Another reel may be opened while this one's take is being saved.
  const { type } = yield take([takeActions.TAKE_ADDED, takeActions.SETTLED, projectActions.PROJECT_OPENED])
  if (type === takeActions.SETTLED) yield call(goTo, before)
}

/** Deleting a take returns to where it began, and undoing that returns to where the prompter was. */
function * followDeletions () {
  const placesLeft = new Map()
  while (true) {
    const { type, payload } = yield take([takeActions.TAKE_DELETED, takeActions.TAKE_RESTORED])
    const { id, shot, mode } = payload.take
    if (!shot || (yield select(getIsTakeRunning))) continue
    if (type === takeActions.TAKE_RESTORED) {
      yield call(goTo, placesLeft.get(id))
      continue
    }
    placesLeft.set(id, yield select(getScript))
    yield put(prompterActions.moved(shot))
    if (yield select(getIsCued)) yield put(prompterActions.cueOverridden(mode))
    yield call(followCue)
  }
}

const turnsPrompterOn = ({ type, payload }) => type === settingsActions.SETTINGS_CHANGED && payload.prompterEnabled

function * watchPrompter () {
  yield takeEvery(prompterActions.SHOT_CHOSEN, chooseShot)
  yield takeEvery(prompterActions.LINE_CHOSEN, chooseLine)
  yield takeEvery(cameraActions.MODE_WANTED, noteOverride)
  yield takeEvery(takeActions.STARTED, followTake)
  yield takeEvery([navigationActions.SCREEN_SHOWN, turnsPrompterOn], followCue)
}

export const prompterSagas = [fork(watchPrompter), fork(followDeletions)]

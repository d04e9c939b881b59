import { call, fork, put, race, select, take, takeEvery, takeLeading } from 'redux-saga/effects'

import { describeFailure } from '@core/ai'
import { files } from '@core/files'
import { requireAccount } from '@core/keys'
import { lifecycleActions } from '@core/lifecycle'
import { getScreen } from '@core/navigation'
import { noticeActions } from '@core/notices'
import { getProject, projectActions } from '@core/projects'
import { failure } from '@core/utils'

import { captionActions } from './actions'
import { UPLOADS_FOLDER, captionFromSpeech } from './from-speech'
import { captionFromScript, syncToVoice } from './from-voice'
import { getTakesToCaption } from './selectors'

function * makeCaptions ({ type, payload: { method } }) {
  const usesService = method !== 'script'
  const account = usesService && (yield call(requireAccount, 'speech'))
  if (usesService && !account) return

  const takes = yield select(getTakesToCaption, method)
  const takeIds = takes.map(({ id }) => id)
  const { captionLines, captionedBy } = yield select(getProject)
  const editedCount = captionLines.count(line => line.edited && takeIds.includes(line.takeId))
  if (editedCount > 0 && type !== captionActions.REPLACEMENT_CONFIRMED) return yield put(captionActions.askReplacement(method, editedCount))

  const { source, lines, remark } = yield usesService ? call(captionFromSpeech, takes, method, account) : call(captionFromScript, takes)
  yield put(captionActions.made({ method, source, takeIds, lines }))
  if (lines.length > 0) return remark && (yield put(noticeActions.show(remark)))

  // Takes that the other method had found silent too, such as B-roll, were not what the creator asked about.
  const hasOthers = (yield select(getTakesToCaption, method)).some(({ id }) => !takeIds.includes(id))
  const wereSilent = takeIds.every(id => captionedBy[id] && !captionLines.some(line => line.takeId === id))
  if (hasOthers && wereSilent) return yield call(makeCaptions, captionActions.make(method))
  throw failure('no-speech', 'No speech was heard, so no captions were added.')
}

function * syncCaptions () {
  const lines = yield call(syncToVoice, yield select(getProject))
  if (lines.length === 0) throw failure('no-speech', 'No voice was found under these lines.')
  yield put(captionActions.synced(lines))
  yield put(noticeActions.show('Synced to your voice'))
}

const WORK = {
  [captionActions.CAPTIONS_ASKED]: makeCaptions,
  [captionActions.REPLACEMENT_CONFIRMED]: makeCaptions,
  [captionActions.CAPTION_SYNC_ASKED]: syncCaptions
}

// The work carries on when the creator leaves the screen, but not into another reel.
const STOPS = [captionActions.CAPTIONING_CANCELLED, projectActions.PROJECT_OPENED]

function * work (action) {
  try {
    yield race([call(WORK[action.type], action), take(STOPS)])
    yield put(captionActions.ended())
  } catch (error) {
    yield put(captionActions.ended(describeFailure(error, 'speech')))
    if ((yield select(getScreen)) !== 'Captions') yield put(noticeActions.show(error.message))
  }
}

function * watchCaptions () {
  yield takeEvery(lifecycleActions.STARTED, () => files.remove(UPLOADS_FOLDER))
  yield takeLeading(Object.keys(WORK), work)
}

export const captionSagas = [fork(watchCaptions)]

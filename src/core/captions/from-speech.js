import { call, put } from 'redux-saga/effects'

import { callService, speechService, timingService } from '@core/ai'
import { runJob } from '@core/engine'
import { files } from '@core/files'
import { readAccount } from '@core/keys'
import { matchWords } from '@core/speech/match'
import { placeInTakes } from '@core/speech/placement'
import { textOf, wordsOf } from '@core/speech/word-times'
import { newId, relaying } from '@core/utils'

import { captionActions } from './actions'
import { linesOf, requireLatin, soundOf } from './take-lines'

const MOST_PER_UPLOAD_MS = 10 * 60000
const OTHER_SCRIPT = 'The service wrote this in a script that captions cannot show. They work for English and Hinglish speech.'

export const UPLOADS_FOLDER = 'uploads'

function splitIntoUploads (takes) {
  const uploads = []
  let roomMs = 0
  for (const take of takes) {
    if (take.durationMs > roomMs) {
      uploads.push([])
      roomMs = MOST_PER_UPLOAD_MS
    }
    uploads[uploads.length - 1].push(take)
    roomMs -= take.durationMs
  }
  return uploads
}

const uploadReport = share => share < 1 ? captionActions.advanced('uploading', share) : captionActions.advanced('transcribing')

/** The transcription, with the best word times to be had. `timed` says whether they are the timing service's. */
function * transcribeWav (path, language, { speech, timing }) {
  yield put(uploadReport(0))
  const { lines } = yield call(relaying, report =>
    call(callService, speechService(speech).transcribe, [path, language], { onUpload: share => report(uploadReport(share)) }))
  const text = lines.map(line => line.text).join(' ')

  if (text && timing) {
    yield put(captionActions.advanced('timing'))
    const words = yield call(callService, timingService(timing).alignWords, [path, text], { language })
    if (words.length > 0) return { lines: [{ text, words }], timed: true }
  }
  if (lines.every(line => line.startMs !== null)) return { lines, timed: false }

  yield put(captionActions.advanced('aligning'))
  const heard = yield call(runJob, 'alignText', { wavPath: path, text, whole: true })
  return { lines: heard.length > 0 ? [{ text, words: matchWords(wordsOf(text), heard) }] : [], timed: false }
}

function * captionUpload (takes, language, accounts) {
  const path = `${UPLOADS_FOLDER}/${newId()}.wav`
  try {
    yield put(captionActions.advanced('preparing', 0))
    const wav = yield call(relaying, report =>
      call(runJob, 'speechWav', { takes: takes.map(soundOf), path }, share => report(captionActions.advanced('preparing', share))))
    if (wav.takes.length === 0) return { lines: [], timed: false }

    const { lines, timed } = yield call(transcribeWav, path, language, accounts)
    const estimated = lines.some(line => !line.words)
    const placed = placeInTakes(lines, wav.takes)
    requireLatin(textOf(placed.flatMap(({ words }) => words)), OTHER_SCRIPT)
    return { lines: placed.flatMap(({ takeId, words }) => linesOf(takeId, words, estimated)), timed }
  } finally {
    // What cannot be removed now goes at the next launch.
    yield files.remove(path).catch(() => {})
  }
}

/** Captions `takes` through the speech service, and the timing service if it has a key. Returns `{ source, lines, remark }`. */
export function * captionFromSpeech (takes, language, speech) {
  const timing = yield call(readAccount, 'timing')
  const results = []
  for (const upload of splitIntoUploads(takes)) results.push(yield call(captionUpload, upload, language, { speech, timing }))

  const timed = results.some(result => result.timed)
  return {
    source: timed ? 'speech+timing' : 'speech',
    lines: results.flatMap(({ lines }) => lines),
    remark: timing && !timed ? 'The timing service gave no word times, so it was not used.' : null
  }
}

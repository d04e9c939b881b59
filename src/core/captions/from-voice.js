// Timing text by listening to the voice on the device. Nothing here uses the network.
import { call, put } from 'redux-saga/effects'

import { runJob } from '@core/engine'
import { splitWords } from '@core/speech/lines'
import { matchWords } from '@core/speech/match'
import { romanize } from '@core/speech/romanize'
import { extentOf, textOf, tidyTimes, wordsOf } from '@core/speech/word-times'

import { captionActions } from './actions'
import { linesOf, requireLatin, soundOf } from './take-lines'

const OTHER_SCRIPT = 'Your script has letters that captions cannot show. Write it in Roman or Devanagari letters.'
// How far outside their estimated time a run of lines is listened for.
const REACH_MS = 1000

/** Times the script of each take to its voice. Returns `{ source, lines }`. */
export function * captionFromScript (takes) {
  const texts = takes.map(take => wordsOf(romanize(take.scriptText)).join(' '))
  requireLatin(texts.join(' '), OTHER_SCRIPT)

  const lines = []
  for (const [at, take] of takes.entries()) {
    yield put(captionActions.advanced('aligning', at / takes.length))
    const spoken = yield call(runJob, 'alignText', { ...soundOf(take), text: texts[at] })
    lines.push(...linesOf(take.id, tidyTimes(spoken, { startMs: 0, endMs: take.durationMs }), false))
  }
  return { source: 'script', lines }
}

/** Runs of estimated lines, each with the stretch of its take that no well-timed line has claimed. */
function findEstimatedRuns (take, allLines) {
  const lines = allLines.filter(line => line.takeId === take.id).sort((a, b) => a.words[0].startMs - b.words[0].startMs)
  const runs = splitWords(lines, (line, next) => line.estimated !== next.estimated).map(run => {
    const words = run.flatMap(line => line.words)
    return { take, lines: run, words, ...extentOf(words) }
  })
  return runs.map((run, at) => ({
    ...run,
    startMs: Math.min(run.startMs, Math.max(run.startMs - REACH_MS, runs[at - 1]?.endMs ?? 0)),
    endMs: Math.max(run.endMs, Math.min(run.endMs + REACH_MS, runs[at + 1]?.startMs ?? take.durationMs))
  })).filter(run => run.lines[0].estimated)
}

function * syncRun ({ take, lines, words, startMs, endMs }) {
  const heard = yield call(runJob, 'alignText', { ...soundOf(take), text: textOf(words), fromMs: startMs, toMs: endMs, whole: true })
  if (heard.length === 0) return []
  const timed = tidyTimes(matchWords(words.map(({ w }) => w), heard), { startMs, endMs })
  return lines.map(line => ({ id: line.id, words: timed.splice(0, line.words.length) }))
}

/** New times for the lines whose times were estimated: `[{ id, words }]`. */
export function * syncToVoice ({ takes, captionLines }) {
  const runs = takes.toArray().filter(take => !take.missing).flatMap(take => findEstimatedRuns(take, captionLines.toArray()))
  const synced = []
  for (const [at, run] of runs.entries()) {
    yield put(captionActions.advanced('aligning', at / runs.length))
    synced.push(...yield call(syncRun, run))
  }
  return synced
}

import { files } from '@core/files'
import { meter } from '@core/microphone/phone/meter'
import { failure } from '@core/utils'

import { faultOf } from './faults'

const START_MS = 5000
const CLOSE_MS = 8000
const SAMPLE_MS = 100

const timedOut = () => failure('timeout', 'The camera did not respond.')

/** Starts one file. `started` gives null or an error; `ended` gives `{ atLimit, error }`. Neither rejects. */
function startFile (recorder) {
  let state = 'recording'
  let settle
  let giveUp
  const ended = new Promise(resolve => { settle = resolve })

  function end (error, atLimit = false) {
    state = 'ended'
    clearTimeout(giveUp)
    settle({ error, atLimit })
  }

  function stop () {
    // On iOS a recorder that has ended would stop the next take.
    if (state !== 'recording') return
    state = 'stopping'
    giveUp = setTimeout(() => end(timedOut()), CLOSE_MS)
    // Android rejects when the file has just ended by itself. Its callback is on the way.
    recorder.stopRecording().catch(() => {})
  }

  function onFinished (path, reason) {
    // Android reports an interruption as an ordinary stop.
    const wasCut = reason === 'stopped' && state === 'recording'
    end(wasCut ? failure('interrupted', 'The camera was interrupted.') : null, reason === 'max-duration-reached')
  }

  const onError = error => end(faultOf(error, 'interrupted'))

  // Android never settles the start of a file that ends first.
  const started = new Promise(resolve => {
    const timer = setTimeout(() => resolve(timedOut()), START_MS)
    const cutShort = ended.then(({ error }) => error ?? timedOut())
    const begun = recorder.startRecording(onFinished, onError).then(() => null, error => {
      onError(error)
      return cutShort
    })
    Promise.race([begun, cutShort]).then(resolve).finally(() => clearTimeout(timer))
  })

  return { started, ended, stop }
}

/** The recorders have no joint start and no timestamps, so the offset is the median gap between their clocks. */
function watchOffset ([first, second]) {
  const gaps = []
  const timer = second && setInterval(() => {
    const [ahead, behind] = [first.recordedDuration, second.recordedDuration]
    if (ahead > 0 && behind > 0) gaps.push((ahead - behind) * 1000)
  }, SAMPLE_MS)

  return () => {
    clearInterval(timer)
    return Math.round(gaps.sort((a, b) => a - b)[gaps.length >> 1] ?? 0)
  }
}

async function startAll (targets, limitMs) {
  const recorders = await Promise.all(targets.map(async ({ video, path }) => {
    await files.makeParent(path)
    return video.createRecorder({ filePath: files.absolute(path), maxDuration: limitMs / 1000 })
  }))
  const parts = recorders.map(startFile)
  const stopAll = () => parts.forEach(part => part.stop())
  const allEnded = Promise.all(parts.map(part => part.ended))

  const refusal = (await Promise.all(parts.map(part => part.started))).find(Boolean)
  if (refusal) {
    stopAll()
    throw refusal
  }

  const readOffset = watchOffset(recorders)
  // The first file is the take's clock: the other may reach the limit a moment sooner without cutting it short.
  parts.forEach((part, index) => part.ended.then(({ atLimit }) => (index === 0 || !atLimit) && stopAll()))

  return {
    stop: stopAll,
    finished: allEnded.then(outcomes => ({ offsetMs: readOffset(), error: outcomes.find(({ error }) => error)?.error ?? null }))
  }
}

/** Records each `{ video, path }` as one take; the first has the sound. The contract is in docs/device-services.md. */
export async function startRecording (targets, limitMs) {
  // The meter is a second client of the microphone, which Android may serve in place of the camera.
  await meter.pause()
  try {
    const recording = await startAll(targets, limitMs)
    recording.finished.then(meter.resume)
    return recording
  } catch (error) {
    meter.resume()
    throw error.code ? error : faultOf(error)
  }
}

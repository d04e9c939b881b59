import { files } from '@core/files'
import { failure } from '@core/utils'

// H.264 keeps its frame rate where VP8 drops most of them, and a fragmented MP4 plays up to wherever it was cut off.
const VIDEO_TYPES = ['video/mp4;codecs=avc1,opus', 'video/mp4', 'video/webm']
const SOUND_TYPES = ['audio/webm;codecs=opus', 'audio/mp4']

const CHUNK_MS = 500

function formatAmong (types) {
  const mimeType = types.find(type => MediaRecorder.isTypeSupported(type))
  if (!mimeType) throw failure('no-recorder', 'This browser cannot record. Try a recent Chrome, Edge or Safari.')
  return { mimeType, extension: mimeType.match(/\/(\w+)/)[1] }
}

export const videoFormat = () => formatAmong(VIDEO_TYPES)
export const soundFormat = () => formatAmong(SOUND_TYPES)

/**
 * Records `tracks`, writing each chunk as it comes, so that a killed page leaves a file that plays.
 * `finished` resolves with the error that ended it, or null, once the last chunk is written.
 */
export function recordToFile (tracks, path, options) {
  const recorder = new MediaRecorder(new MediaStream(tracks), { audioBitsPerSecond: 128000, videoKeyFrameIntervalDuration: CHUNK_MS, ...options })
  let error = null
  let size = 0
  let writing = Promise.resolve()

  function stop () {
    if (recorder.state !== 'inactive') recorder.stop()
  }

  async function append (chunk) {
    await files.writeBytes(path, chunk, size)
    size += chunk.size
  }

  // After a failed write the rest is dropped: a file with a hole would not play as far as one that just ends.
  recorder.ondataavailable = ({ data }) => {
    if (data.size > 0) writing = writing.then(() => append(data))
    writing.catch(stop)
  }
  recorder.onerror = event => { error = failure('recorder', `The recorder stopped: ${event.error.message}`) }
  const finished = new Promise(resolve => { recorder.onstop = () => resolve(writing.then(() => error, failed => failed)) })

  recorder.start(CHUNK_MS)
  return { startedAt: performance.now(), stop, finished }
}

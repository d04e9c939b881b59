// The browser's watcher. The page only hands frames over; the models run in a worker.
/* global VideoFrame */
import { assets } from '@core/assets'
import { restAfter } from '@core/vision/palm-search'

import { RETRY_MS, report } from './sightings'

let worker = null
let onWorkerError = null
let watches = 0

function startWorker () {
  const started = new Worker(new URL('./watcher.worker.js', import.meta.url))
  started.onerror = event => {
    worker = null
    onWorkerError(new Error(event.message ?? 'The hand watcher did not load.'))
  }
  return started
}

async function look (video, watchId) {
  const assetsUrl = await assets.locate('')
  await video.play()
  const at = Date.now()
  const frame = new VideoFrame(video)
  const { port1: reply, port2 } = new MessageChannel()
  worker ??= startWorker()
  worker.postMessage({ frame, watchId, assetsUrl }, [frame, port2])
  return new Promise((resolve, reject) => {
    onWorkerError = reject
    reply.onmessage = ({ data }) => data.error ? reject(new Error(data.error)) : resolve({ at, ...data })
  }).finally(() => reply.close())
}

/** Reports the palms on a camera's track until the returned function is called. The track is left running. */
export function watchHands (track) {
  const watchId = ++watches
  const video = Object.assign(document.createElement('video'), { muted: true, playsInline: true, srcObject: new MediaStream([track]) })

  // A camera that was closed or unplugged in mid-look is not the watcher's to report.
  const isWatching = () => Boolean(video.srcObject?.active)

  async function watch () {
    while (isWatching()) {
      const sighting = await look(video, watchId).catch(error => ({ error: error.message }))
      if (isWatching()) report(sighting)
      await new Promise(resolve => setTimeout(resolve, sighting.error ? RETRY_MS : restAfter(Date.now() - sighting.at)))
    }
  }

  watch()
  return () => { video.srcObject = null }
}

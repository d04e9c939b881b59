// The browser's watcher. The page only hands frames over; the models run in a worker.
/* global VideoFrame */
import { assets } from '@core/assets'
import { restAfter } from '@core/vision/palm-search'

import { report } from './sightings'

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
  const frame = new VideoFrame(video)
  const { port1: reply, port2 } = new MessageChannel()
  worker ??= startWorker()
  worker.postMessage({ frame, watchId, assetsUrl }, [frame, port2])
  return new Promise((resolve, reject) => {
    onWorkerError = reject
    reply.onmessage = ({ data }) => data.error ? reject(new Error(data.error)) : resolve(data)
  }).finally(() => reply.close())
}

/** Reports the palms on a camera's track until the returned function is called. The track is left running. */
export function watchHands (track) {
  const watchId = ++watches
  const video = Object.assign(document.createElement('video'), { muted: true, playsInline: true, srcObject: new MediaStream([track]) })
  let isWatching = true

  async function watch () {
    await video.play()
    while (video.srcObject?.active) {
      const at = Date.now()
      const seen = await look(video, watchId)
      if (isWatching) report({ at, ...seen })
      await new Promise(resolve => setTimeout(resolve, restAfter(Date.now() - at)))
    }
  }

  // A camera that was unplugged in mid-look is the camera service's to report.
  watch().catch(error => isWatching && track.readyState === 'live' && report({ error: error.message }))

  return () => {
    isWatching = false
    video.srcObject = null
  }
}

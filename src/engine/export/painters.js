// A painter turns a scene into a finished VideoFrame.
import { createChannel } from '@core/reel/channel'

import { createArtist, createSurface } from '../picture/artist'
import { closeScene, imagesOf } from '../picture/scenes'
import { createPlanePainter, passableColours } from './plane-painter'

const MOST_WORKERS = 3

function createCanvasPainter (artist, size) {
  const ctx = createSurface(size)
  return async (scene, timing) => {
    await artist.drawFrame(ctx, scene)
    return new VideoFrame(ctx.canvas, { alpha: 'discard', ...timing })
  }
}

export async function createPainter (host, { plan, size, colorSpace }) {
  const artist = await createArtist(host, plan)
  const paint = colorSpace ? createPlanePainter(artist, plan, size, colorSpace) : createCanvasPainter(artist, size)
  let last = Promise.resolve()

  return scene => {
    const timing = { timestamp: Math.round(scene.frame * 1e6 / plan.fps), duration: Math.round(1e6 / plan.fps) }
    // There is one canvas, so scenes take turns, and after one fails so do the rest.
    return (last = last.then(() => paint(scene, timing)))
  }
}

function startWorker (host) {
  const script = URL.createObjectURL(new Blob([`importScripts(${JSON.stringify(host.engineUrl)}); ReelEngine.servePainter()`], { type: 'text/javascript' }))
  const worker = new Worker(script)
  const channel = createChannel(
    message => worker.postMessage(message, message.name === 'paint' ? imagesOf(message.args) : []),
    { host: ([name, ...args]) => host[name](...args) }
  )
  worker.onmessage = ({ data }) => channel.receive(data)
  worker.onerror = ({ message }) => channel.close(new Error(message))

  return {
    call: channel.call,
    stop () {
      channel.close()
      worker.terminate()
      URL.revokeObjectURL(script)
    }
  }
}

/**
 * `{ paint, capacity, stop }`, where `paint` closes its scene, and `capacity` scenes may be in hand at once.
 * A desktop's software codecs leave drawing as the slowest step, so there it is shared among workers.
 * A phone draws on its GPU and has no memory to spare, so its host offers none.
 */
export function hirePainters (host, plan, size) {
  const count = host.engineUrl ? Math.min(MOST_WORKERS, navigator.hardwareConcurrency - 1) : 0
  const workers = Array.from({ length: count < 2 ? 0 : count }, () => startWorker(host))
  const hire = brief => Promise.all(workers.length > 0
    ? workers.map(worker => worker.call('prepare', brief).then(() => scene => worker.call('paint', scene)))
    : [createPainter(host, brief)])
  let hiring

  return {
    paint (scene) {
      // The first scene decides how the whole reel is painted.
      hiring ??= hire({ plan, size, colorSpace: passableColours(plan, scene, size) })
      return hiring.then(painters => painters[scene.frame % painters.length](scene)).finally(() => closeScene(scene))
    },
    capacity: Math.max(1, 2 * workers.length),
    stop: () => workers.forEach(worker => worker.stop())
  }
}

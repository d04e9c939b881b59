// A painter turns a scene into a finished VideoFrame.
import { createChannel } from '@core/reel/channel'

import { held } from '../errors'
import { createArtist, createSurface } from '../picture/artist'
import { closeScene, imagesOf } from '../picture/scenes'

const MOST_WORKERS = 3

export async function createPainter (host, plan, size) {
  const artist = await createArtist(host, plan)
  const ctx = createSurface(size)
  let last = Promise.resolve()

  async function paint (scene) {
    await artist.drawFrame(ctx, scene)
    return new VideoFrame(ctx.canvas, { timestamp: 0, alpha: 'discard' })
  }

  // There is one canvas, so scenes take turns.
  return scene => (last = last.then(() => paint(scene), () => paint(scene)))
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
  const hiring = held(Promise.all(workers.length > 0
    ? workers.map(worker => worker.call('prepare', { plan, size }).then(() => scene => worker.call('paint', scene)))
    : [createPainter(host, plan, size)]))

  return {
    paint: scene => hiring.then(painters => painters[scene.frame % painters.length](scene)).finally(() => closeScene(scene)),
    capacity: Math.max(1, 2 * workers.length),
    stop: () => workers.forEach(worker => worker.stop())
  }
}

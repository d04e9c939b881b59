/** The services as flat calls that take and give plain JSON, so that the suite can drive them in Jest or across to a page. */
function createKit ({ cameraService, microphoneService }) {
  const losses = []
  const recordings = []
  const unsubscribe = cameraService.subscribe(({ code }) => losses.push(code))
  const orCode = promise => promise.catch(({ code }) => ({ code }))
  const open = (request, signal) => orCode(cameraService.open({ quality: { resolution: '720p', fps: 30, hdr: false }, palmLens: null, ...request }, signal))

  return {
    async describe () {
      await microphoneService.open(null)
      return cameraService.describe()
    },
    open: request => open(request, new AbortController().signal),
    /** Opens, and stops waiting after `afterMs`, as core does at its timeout. */
    async abandon (request, afterMs) {
      const controller = new AbortController()
      open(request, controller.signal)
      await new Promise(resolve => setTimeout(resolve, afterMs))
      controller.abort()
    },
    close: () => cameraService.close(),
    adjust: (lens, settings) => cameraService.adjust(lens, settings),
    /** Gives `{ id, paths }`. */
    async record (lenses, limitMs = 60000) {
      const paths = Object.fromEntries(lenses.map(lens => [lens, `takes/${recordings.length}-${lens}.${cameraService.fileFormat.extension}`]))
      return { id: recordings.push(await cameraService.record({ paths, limitMs })) - 1, paths }
    },
    stop: id => recordings[id].stop(),
    finished: id => recordings[id].finished.then(({ offsetMs, error }) => ({ offsetMs, code: error?.code ?? null })),
    losses: () => losses,
    async end () {
      unsubscribe()
      await cameraService.close()
      await microphoneService.close()
    }
  }
}

module.exports = { createKit }

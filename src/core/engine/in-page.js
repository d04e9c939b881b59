// The browser's link to an engine, which runs in the page itself.
import { assets } from '@core/assets'
import { files } from '@core/files'
import { createChannel } from '@core/reel/channel'

import { engineFailure } from './failures'

let loading = null

const loadScript = src => new Promise((resolve, reject) => {
  const onerror = () => {
    loading = null
    reject(engineFailure('engine-missing'))
  }
  document.head.append(Object.assign(document.createElement('script'), { src, onload: resolve, onerror }))
})

async function loadHost () {
  if (!window.VideoDecoder) throw engineFailure('engine-too-old')
  const engineUrl = await assets.locate('engine.js')
  await (loading ??= loadScript(engineUrl))
  const { size, exists, remove, move, readBytes: read, writeBytes: write } = files
  return { size, exists, remove, move, read, write, asset: assets.readBytes, engineUrl }
}

/** With a `canvas` the engine is a player. The bundle is loaded at the first call. `onFailed` asks for a new link. */
export function linkInPage ({ canvas, onReport, onFailed }) {
  let starting = null
  let instance = null
  let isClosed = false
  const channel = createChannel(message => instance.receive(message), { report: onReport })

  async function start () {
    const host = await loadHost()
    if (!isClosed) instance = window.ReelEngine.createEngine({ host, canvas, post: channel.receive })
  }

  function close (error) {
    isClosed = true
    channel.close(error)
    instance?.close()
  }

  function fail (error) {
    close(error)
    onFailed(error)
  }

  return {
    async call (...args) {
      await (starting ??= start().catch(error => {
        starting = null
        throw error
      }))
      return channel.call(...args)
    },
    fail,
    close: () => close()
  }
}

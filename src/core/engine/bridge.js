// The phone's link to an engine in a WebView. Bytes stay base64 all the way from the disk, so Hermes never loops over them.
import { createChannel } from '@core/reel/channel'

import { engineFailure } from './failures'
import { BROKEN, READY, TOO_OLD, WANTS_ENGINE } from './page'

const spreading = calls => Object.fromEntries(Object.entries(calls).map(([name, call]) => [name, args => call(...args)]))

/**
 * `post(text)` sends to the page, and `receive(text)` takes what the page sends. `files` and `assets` are the phone's
 * services. `onFailed` asks for a new WebView with a new link.
 */
export function linkWebView ({ post, files, assets, onReport, onFailed }) {
  const { size, exists, remove, move, readBase64: read, writeBase64: write } = files
  const channel = createChannel(message => post(JSON.stringify(message)), {
    ...spreading({ size, exists, remove, move, read, write, asset: assets.readBase64 }),
    report: onReport
  })
  let isClosed = false
  let hasAskedForEngine = false
  let onSettled
  const settled = new Promise(resolve => { onSettled = resolve })

  function close (error) {
    isClosed = true
    channel.close(error)
    onSettled()
  }

  function fail (error) {
    close(error)
    onFailed(error)
  }

  async function sendEngine () {
    // Asked twice, the page has reloaded and forgotten its work.
    if (hasAskedForEngine) return fail(engineFailure('engine-died'))
    hasAskedForEngine = true
    const bundle = await assets.readBase64('engine.js').catch(() => close(engineFailure('engine-missing')))
    if (!isClosed) post(bundle)
  }

  // A new WebView would do no better than one that could not start, so those failures only close the link.
  const startUp = new Map([
    [WANTS_ENGINE, sendEngine],
    [READY, onSettled],
    [TOO_OLD, () => close(engineFailure('engine-too-old'))],
    [BROKEN, () => close(engineFailure('engine-missing'))]
  ])

  return {
    receive (text) {
      if (text.startsWith('{')) channel.receive(JSON.parse(text))
      else if (!isClosed) startUp.get(text)()
    },
    async call (...args) {
      await settled
      return channel.call(...args)
    },
    fail,
    close: () => close()
  }
}

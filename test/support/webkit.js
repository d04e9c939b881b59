// Debian's WebKitGTK as the phone's WebView: the nearest thing to an iPhone's that runs without Apple's tools.
// Its MiniBrowser has no remote control, so a loopback page frames the engine's page and relays the bridge's strings.
const { spawn } = require('node:child_process')
const { once } = require('node:events')
const { existsSync } = require('node:fs')
const { createServer } = require('node:http')
const { json } = require('node:stream/consumers')

const { findProgram } = require('../../scripts/lib/programs')
const { assets, deliver, READ_CANVAS } = require('./engine')
const { linkWebView } = require('../../src/core/engine/bridge')
const { engineFailure } = require('../../src/core/engine/failures')
const { enginePage } = require('../../src/core/engine/page')

const miniBrowser = ['x86_64', 'aarch64']
  .flatMap(machine => ['4.1', '4.0'].map(version => `/usr/lib/${machine}-linux-gnu/webkit2gtk-${version}/MiniBrowser`))
  .find(existsSync)

const hasWebKit = Boolean(miniBrowser && findProgram('xvfb-run'))
const NO_WEBKIT = 'needs: apt install webkit2gtk-driver xvfb xauth gstreamer1.0-libav gstreamer1.0-plugins-{good,bad,ugly}'

// The engine's policy forbids eval, so the frame is reached from outside, under the names that the scripts use.
const relayPage = html => `<!doctype html><iframe style="width: 540px; height: 960px; border: 0"></iframe><script>
const frame = document.querySelector('iframe')
let sending = Promise.resolve()
window.send = message => { sending = sending.then(() => fetch('/', { method: 'POST', body: JSON.stringify(message) })) }
const scripts = new EventSource('/scripts')
scripts.onmessage = ({ data }) => new Function('window', 'document', JSON.parse(data))(frame.contentWindow, frame.contentDocument)
scripts.onopen = () => { frame.srcdoc = ${JSON.stringify(html).replaceAll('</', '<\\/')} }
</script>`

const BRIDGE = '<script>window.ReactNativeWebView = { postMessage: text => parent.send({ text }) }</script>'

/** The same WebView as engine.js's openWebView gives. */
async function openWebKit (storage, { onReport } = {}) {
  let scripts, onPicture
  const evaluate = script => scripts.write(`data: ${JSON.stringify(script)}\n\n`)
  const link = linkWebView({ post: text => evaluate(deliver('ios', text)), files: storage.files, assets, onReport, onFailed () {} })

  const server = createServer(async (request, response) => {
    if (request.url === '/scripts') {
      scripts = response.writeHead(200, { 'content-type': 'text/event-stream' })
      scripts.write(':\n\n')
      scripts.on('close', () => link.fail(engineFailure('engine-died')))
    } else if (request.method === 'POST') {
      const { text, picture } = await json(request).catch(() => ({}))
      response.end()
      if (text) link.receive(text)
      if (picture) onPicture(picture)
    } else {
      response.writeHead(200, { 'content-type': 'text/html; charset=utf-8' }).end(relayPage(enginePage({ hasCanvas: Boolean(onReport) }).html + BRIDGE))
    }
  })
  await once(server.listen(0, '127.0.0.1'), 'listening')

  const address = `http://127.0.0.1:${server.address().port}/`
  const browser = spawn('xvfb-run', ['-a', '-s', '-screen 0 800x1200x24', miniBrowser, '--autoplay-policy=allow', '--geometry=800x1200', address], {
    detached: true,
    stdio: 'ignore',
    // With no sound card, this output plays into nothing at the proper pace.
    env: { ...process.env, GST_PLUGIN_FEATURE_RANK: 'fakeaudiosink:MAX' }
  })
  let isKilled = false
  function kill () {
    if (!isKilled) process.kill(-browser.pid)
    isKilled = true
  }

  return {
    run: (...args) => link.call(...args).catch(error => {
      throw Object.assign(error, { stack: error.detail ?? error.stack })
    }),
    readCanvas: () => new Promise(resolve => {
      onPicture = resolve
      evaluate(`send({ picture: ${READ_CANVAS} })`)
    }).then(storage.putPicture),
    kill,
    close () {
      link.close()
      kill()
      server.close()
      server.closeAllConnections()
    }
  }
}

module.exports = { hasWebKit, NO_WEBKIT, openWebKit }

// react-native-webview with a real page behind it, so that the built engine does its real work in a Jest test.
const { fork } = require('node:child_process')
const { once } = require('node:events')
const path = require('node:path')
const { useEffect, useId, useImperativeHandle, useRef } = require('react')
const { Platform } = require('react-native')

let host = null

// Playwright refuses to load where it finds Jest's variable.
const startHost = () => fork(path.join(__dirname, 'chromium-host.js'), { env: { ...process.env, JEST_WORKER_ID: undefined }, execArgv: [] })

function WebView ({ ref, source, onMessage }) {
  const id = useId()
  const listener = useRef()
  listener.current = onMessage

  useImperativeHandle(ref, () => ({ postMessage: text => host.send({ id, platform: Platform.OS, text }) }), [id])
  useEffect(() => {
    const hear = message => message.id === id && listener.current({ nativeEvent: { data: message.data } })
    host ??= startHost()
    host.on('message', hear).send({ id, source })
    return () => { host.off('message', hear).send({ id }) }
  }, [id, source])
  return null
}

async function closeChromium () {
  if (!host) return
  host.disconnect()
  await once(host, 'exit')
}

module.exports = { __esModule: true, default: WebView, WebView, closeChromium }

// The page that a phone's WebView loads. It asks the app for the engine, since a large page is slow to load on Android.

// Nothing in the page can reach the network.
const POLICY = "default-src 'none'; script-src 'unsafe-inline' 'wasm-unsafe-eval' blob:; worker-src blob:; connect-src blob: data:; style-src 'unsafe-inline'"

// What the page says before the engine runs. All later messages are JSON.
export const WANTS_ENGINE = 'wants-engine'
export const READY = 'ready'
export const TOO_OLD = 'too-old'
export const BROKEN = 'broken'

// A string, because Hermes keeps no function's source. Messages arrive on `window` on iOS and on `document` on Android.
const START = `
const post = text => window.ReactNativeWebView.postMessage(text)
let receive = base64 => {
  const binary = atob(base64)
  const bytes = new Uint8Array(binary.length)
  for (let at = 0; at < bytes.length; at++) bytes[at] = binary.charCodeAt(at)
  const script = document.createElement('script')
  script.src = URL.createObjectURL(new Blob([bytes], { type: 'text/javascript;charset=utf-8' }))
  script.onload = script.onerror = () => {
    URL.revokeObjectURL(script.src)
    if (!window.ReelEngine) return post('${BROKEN}')
    receive = ReelEngine.serveWebView(post)
    post('${READY}')
  }
  document.head.append(script)
}
for (const target of [window, document]) target.addEventListener('message', event => receive(event.data))
const isRecent = window.VideoDecoder && window.OffscreenCanvas && CanvasRenderingContext2D.prototype.roundRect && AbortSignal.prototype.throwIfAborted
addEventListener('load', () => post(isRecent ? '${WANTS_ENGINE}' : '${TOO_OLD}'))
`

/** The WebView's `source`. WebCodecs needs a secure origin, which a file address is not; nothing is fetched from this one. */
export const enginePage = ({ hasCanvas }) => ({
  baseUrl: 'https://localhost/',
  html: `<!doctype html>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta http-equiv="Content-Security-Policy" content="${POLICY}">
<style>html, body, canvas { display: block; width: 100%; height: 100%; margin: 0; overflow: hidden; background: #000 }</style>
${hasCanvas ? '<canvas></canvas>' : ''}
<script>${START}</script>`
})

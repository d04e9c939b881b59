// The WebView's side of the phone's bridge. Only strings cross it: messages as JSON, and bytes as base64.
import { createEngine } from './engine'
import { countSpentMessage } from './spent-messages'

const PIECE_BYTES = 1 << 20
// How many characters String.fromCharCode takes at once without overflowing the stack.
const RUN = 0x2000

// Both directions are built in from iOS 18.2 and Android WebView 140, and are far faster there.
function toBase64 (bytes) {
  if (bytes.toBase64) return bytes.toBase64()
  let binary = ''
  for (let at = 0; at < bytes.length; at += RUN) binary += String.fromCharCode.apply(null, bytes.subarray(at, at + RUN))
  return btoa(binary)
}

function fromBase64 (text) {
  if (Uint8Array.fromBase64) return Uint8Array.fromBase64(text)
  const binary = atob(text)
  const bytes = new Uint8Array(binary.length)
  for (let at = 0; at < bytes.length; at++) bytes[at] = binary.charCodeAt(at)
  return bytes
}

const createHost = ask => ({
  size: path => ask('size', path),
  exists: path => ask('exists', path),
  remove: path => ask('remove', path),
  move: (from, to) => ask('move', from, to),
  asset: async name => fromBase64(await ask('asset', name)),
  read: async (path, position, length) => fromBase64(await ask('read', path, position, length)),
  async write (path, bytes, position = 0) {
    let at = 0
    do {
      await ask('write', path, toBase64(bytes.subarray(at, at + PIECE_BYTES)), position + at)
      at += PIECE_BYTES
    } while (at < bytes.length)
  }
})

/** Starts the engine in the page that core/engine/page.js makes. Returns the function that takes the app's messages. */
export function serveWebView (post) {
  const engine = createEngine({
    // JSON would turn an argument that was left out into null.
    host: createHost((name, ...args) => engine.call(name, args.filter(value => value !== undefined))),
    post: message => post(JSON.stringify(message)),
    canvas: document.querySelector('canvas')
  })
  return text => {
    engine.receive(JSON.parse(text))
    countSpentMessage(text)
  }
}

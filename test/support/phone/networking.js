// React Native's own XMLHttpRequest and FormData, over a native side that talks to loopback servers with Node's http.
const { readFileSync } = require('node:fs')
const http = require('node:http')
const { fileURLToPath } = require('node:url')

const { isIos } = require('./platform')

const BOUNDARY = 'phone-form-boundary'
const NETWORK = 'react-native/Libraries/Network'

const network = { isOffline: false }
const running = new Map()
let lastId = 0

const asEntries = headers => Array.isArray(headers) ? headers : Object.entries(headers)

function encodePart ({ string, uri, headers }) {
  const entries = asEntries(headers)
  if (uri && !isIos() && !entries.some(([name]) => name === 'content-type')) throw new Error('Binary FormData part needs a content-type header.')
  const head = entries.map(([name, value]) => `${name}: ${value}\r\n`).join('')
  return [`--${BOUNDARY}\r\n${head}\r\n`, uri ? readFileSync(fileURLToPath(uri)) : string, '\r\n']
}

function encode ({ formData, string = '' }) {
  if (!formData) return { body: Buffer.from(string), headers: {} }
  const pieces = [...formData.flatMap(encodePart), `--${BOUNDARY}--\r\n`]
  return { body: Buffer.concat(pieces.map(piece => Buffer.from(piece))), headers: { 'content-type': `multipart/form-data; boundary=${BOUNDARY}` } }
}

async function exchange (url, { method, headers, body, signal }, emit) {
  const response = await new Promise((resolve, reject) => {
    http.request(url, { method, headers, signal, agent: false }, resolve).on('error', reject)
      .end(body, () => body.length > 0 && emit('didSendNetworkData', body.length, body.length))
  })
  if (!response.headers.location) return { url, response }

  // iOS drops every header on a redirect; Android drops the credentials when the host, port or scheme changes.
  response.resume()
  const next = new URL(response.headers.location, url)
  const { authorization, ...harmless } = headers
  const kept = isIos() ? {} : next.origin === new URL(url).origin ? headers : harmless
  const resent = response.statusCode >= 307 ? { method, body } : { method: 'GET', body: '' }
  return exchange(next.href, { ...resent, headers: kept, signal }, emit)
}

async function send (id, { method, url, headers, data }) {
  const events = require('react-native').DeviceEventEmitter
  const emit = (name, ...args) => events.emit(name, [id, ...args])
  const controller = new AbortController()
  running.set(id, controller)
  try {
    await Promise.resolve()
    if (network.isOffline || new URL(url).hostname !== '127.0.0.1') throw new Error('The Internet connection appears to be offline.')
    const encoded = encode(data)
    const request = { method, body: encoded.body, headers: { ...Object.fromEntries(asEntries(headers)), ...encoded.headers }, signal: controller.signal }
    const { url: finalUrl, response } = await exchange(url, request, emit)
    emit('didReceiveNetworkResponse', response.statusCode, response.headers, finalUrl)
    emit('didReceiveNetworkData', Buffer.concat(await response.toArray()).toString())
    emit('didCompleteNetworkResponse', null, false)
  } catch (error) {
    if (!controller.signal.aborted) emit('didCompleteNetworkResponse', error.message, false)
  } finally {
    running.delete(id)
  }
}

const nativeModule = sendRequest => () => ({
  __esModule: true,
  default: { sendRequest, abortRequest: id => running.get(id)?.abort(), addListener () {}, removeListeners () {} }
})

function installNetworking () {
  jest.doMock(`${NETWORK}/NativeNetworkingIOS`, nativeModule((request, onCreated) => {
    onCreated(++lastId)
    send(lastId, request)
  }))
  jest.doMock(`${NETWORK}/NativeNetworkingAndroid`, nativeModule((method, url, id, headers, data) => send(id, { method, url, headers, data })))
  // Looked up at each use, since a test may relaunch the app with fresh modules.
  for (const name of ['XMLHttpRequest', 'FormData']) {
    Object.defineProperty(global, name, { configurable: true, get: () => require(`${NETWORK}/${name}`).default })
  }
}

module.exports = { installNetworking, network }

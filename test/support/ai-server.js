// An AI service on loopback that speaks the OpenAI-style protocol and checks what it is sent.
const http = require('node:http')

const KEY = 'sk-test-5f2c9d41e7b8'
const MODELS = ['tts-1', 'text-embedding-3-small', 'whisper-large-v3', 'llama-3.3-70b-versatile']
const DRAFT = {
  hooks: ['Stop scrolling for ten seconds', 'Nobody tells you this', 'Ask a better question'],
  caption: 'One question changes how you see it.',
  hashtags: ['#reels', '#speech', '#motivation']
}
const CORS = { 'Access-Control-Allow-Origin': '*', 'Access-Control-Allow-Headers': 'authorization, content-type' }

const json = (status, body) => ({ status, text: JSON.stringify(body), headers: { 'Content-Type': 'application/json' } })
const refusal = (status, message, param = null) => json(status, { error: { message, type: 'invalid_request_error', param } })
const chatReply = content => ({ choices: [{ index: 0, finish_reason: 'stop', message: { role: 'assistant', content } }] })

/** A `verbose_json` body for `[{ w, start, end }]` (seconds), moved later by `offset` seconds. */
const wordsReply = (words, offset = 0) => ({
  text: words.map(({ w }) => w).join(' '),
  segments: null,
  words: words.map(({ w, start, end }) => ({ word: w, start: start + offset, end: end + offset }))
})

function readWav (bytes) {
  const isSpeechWav = bytes.toString('ascii', 0, 4) === 'RIFF' && bytes.toString('ascii', 8, 16) === 'WAVEfmt ' &&
    bytes.readUInt16LE(22) === 1 && bytes.readUInt32LE(24) === 16000 && bytes.readUInt16LE(34) === 16 &&
    bytes.readUInt32LE(40) === bytes.length - 44
  if (!isSpeechWav) return null
  const samples = Float32Array.from({ length: (bytes.length - 44) / 2 }, (_, at) => bytes.readInt16LE(44 + 2 * at) / 32768)
  return { wav: bytes, samples, durationMs: samples.length / 16 }
}

function readForm (body, contentType = '') {
  const boundary = contentType.match(/^multipart\/form-data; *boundary=(.+)$/)?.[1]
  const parts = boundary ? body.toString('latin1').split(`--${boundary}`).slice(1, -1) : []
  const fields = {}
  let sound = null
  for (const part of parts) {
    const split = part.indexOf('\r\n\r\n')
    const [head, value] = [part.slice(0, split), part.slice(split + 4, -2)]
    const name = head.match(/ name="([^"]+)"/)[1]
    if (name === 'file') sound = /filename="[^"]+\.wav"/.test(head) && readWav(Buffer.from(value, 'latin1'))
    else fields[name] = name.endsWith('[]') ? [...fields[name] ?? [], value] : value
  }
  return sound && { fields, ...sound }
}

/**
 * Starts the service. `transcribe(upload)` and `chat(request)` return the reply's JSON, and may be replaced at any time.
 * An upload is `{ fields, wav, samples, durationMs }`; all are kept in `uploads`, chats in `chats`, and every request's
 * `{ method, url, headers }` in `requests`. For any other reply, return `raw({ status, text, headers })`, or `raw(response => …)`.
 */
async function startAiServer ({ key = KEY, ...handlers } = {}) {
  const service = {
    key,
    uploads: [],
    chats: [],
    requests: [],
    models: () => ({ object: 'list', data: MODELS.map(id => ({ id, object: 'model' })) }),
    transcribe: () => ({ text: '', segments: [] }),
    chat: () => chatReply(JSON.stringify(DRAFT)),
    ...handlers
  }

  async function answer ({ method, url, headers }, body) {
    if (method === 'OPTIONS') return raw({ status: 204 })
    if (headers.authorization !== `Bearer ${service.key}`) return raw(refusal(401, `Incorrect API key provided: ${headers.authorization}`))
    if (method === 'GET' && url === '/v1/models') return service.models()
    if (method === 'POST' && url === '/v1/chat/completions') {
      service.chats.push(JSON.parse(body))
      return service.chat(service.chats.at(-1))
    }
    if (method !== 'POST' || url !== '/v1/audio/transcriptions') return raw({ status: 404, text: 'Not Found' })
    const upload = readForm(body, headers['content-type'])
    if (!upload) return raw(refusal(400, 'Expected a multipart upload of a mono 16 kHz WAV', 'file'))
    service.uploads.push(upload)
    return service.transcribe(upload)
  }

  const server = http.createServer(async (request, response) => {
    const { method, url, headers } = request
    service.requests.push({ method, url, headers })
    const chunks = await request.toArray().catch(() => null)
    if (!chunks) return
    const result = await answer(request, Buffer.concat(chunks))
    const reply = result[RAW] ?? json(200, result)
    for (const [name, value] of Object.entries({ ...CORS, ...reply.headers })) response.setHeader(name, value)
    if (typeof reply === 'function') reply(response)
    else response.writeHead(reply.status ?? 200).end(reply.text)
  })
  await new Promise(resolve => server.listen(0, '127.0.0.1', resolve))

  const origin = `http://127.0.0.1:${server.address().port}`
  const close = () => new Promise(resolve => server.close(resolve).closeAllConnections())
  return Object.assign(service, { origin, address: `${origin}/v1`, close })
}

const RAW = Symbol('raw reply')
const raw = reply => ({ [RAW]: reply })

module.exports = { DRAFT, chatReply, json, raw, refusal, startAiServer, wordsReply }

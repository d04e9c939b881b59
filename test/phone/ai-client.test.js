// The AI client on React Native's own XMLHttpRequest, against a loopback server.
import { readFileSync } from 'node:fs'

import { speechService, suggestModel, timingService, tryAccount, writerService } from '@core/ai'
import { silentWav } from '@core/ai/silent-wav'
import { files } from '@core/files'

import { DRAFT, chatReply, json, raw, refusal, startAiServer, wordsReply } from '../support/ai-server'
import { network } from '../support/phone/networking'
import { hasSharedData, sharedData } from '../support/shared-data'

const WAV = 'speech.wav'
const OFFLINE = "Can't reach caption service — check connection and try again"
const HELLO = [{ w: 'Hello', start: 0.1, end: 0.4 }, { w: 'there', start: 0.5, end: 0.9 }]

let ai, account
const transcribe = (language = 'en', options) => speechService(account).transcribe(WAV, language, options)

beforeAll(() => files.writeBytes(WAV, silentWav()))

beforeEach(async () => {
  ai = await startAiServer({ transcribe: () => wordsReply(HELLO) })
  account = { address: ai.address, key: ai.key, model: 'whisper-1' }
})

afterEach(() => {
  jest.useRealTimers()
  network.isOffline = false
  return ai.close()
})

test('one POST carries the sound, the model and the language, and no prompt', async () => {
  const onUpload = jest.fn()
  expect((await transcribe('hinglish', { onUpload })).lines).toMatchObject([{ text: 'Hello there', startMs: 100, endMs: 900 }])
  expect(ai.requests).toHaveLength(1)
  expect(ai.uploads[0].durationMs).toBe(1000)
  expect(ai.uploads[0].fields).toEqual({ model: 'whisper-1', language: 'hi', response_format: 'verbose_json', 'timestamp_granularities[]': ['word', 'segment'] })
  expect(onUpload).toHaveBeenLastCalledWith(1)
})

test.each([
  ['verbose_json', refusal(400, "response_format 'verbose_json' is not compatible with this model", 'response_format'), ['model', 'language']],
  ['a language with timestamps', json(400, { message: 'timestamp_granularities cannot be used with language' }), ['model', 'response_format', 'timestamp_granularities[]']],
  ['word times', json(422, { detail: [{ loc: ['body', 'timestamp_granularities'] }] }), ['model', 'language', 'response_format']]
])('a server that refuses %s is asked once more without', async (what, refused, fields) => {
  ai.transcribe = () => ai.uploads.length === 1 ? raw(refused) : { text: 'Hello' }
  expect((await transcribe()).lines[0].text).toBe('Hello')
  expect(Object.keys(ai.uploads[1].fields)).toEqual(fields)
})

test('it is not asked a third time', async () => {
  ai.transcribe = () => raw(refusal(400, 'bad language', 'language'))
  await expect(transcribe()).rejects.toMatchObject({ code: 'refused' })
  expect(ai.uploads).toHaveLength(2)
})

test.each([
  ['a 403 for the key', json(403, { detail: 'Forbidden' }), 'Key rejected'],
  ['a 400 for the key, in an array', json(400, [{ error: { code: 400, message: 'API key not valid.' } }]), 'Key rejected'],
  ['a 429', refusal(429, 'Slow down'), 'Rate limited, try later'],
  ['a 413 that is a rate limit', json(413, { error: { code: 'rate_limit_exceeded' } }), 'Rate limited, try later'],
  ['a plain 413', { status: 413, text: 'Too large' }, /too long for this service/],
  ['a 404', refusal(404, 'No such model'), /address or model/],
  ['a 500', refusal(500, 'Oops'), OFFLINE],
  ['an error sent as a 200', json(200, { error: 'failed to read audio data' }), OFFLINE],
  ['a sign-in page', { text: '<html>Join our Wi-Fi</html>' }, OFFLINE],
  ["a firewall's page", { status: 403, text: '<html>Blocked</html>' }, OFFLINE],
  ['other JSON', json(200, { ok: true }), OFFLINE],
  ['half of the JSON', { text: '{"text": "Hello th' }, OFFLINE],
  ['a connection cut in mid-reply', response => response.writeHead(200, { 'Content-Length': 99 }).write('{"text": ""}', () => response.destroy()), OFFLINE]
])('%s gets its message', async (what, reply, message) => {
  ai.transcribe = () => raw(reply)
  await expect(transcribe()).rejects.toThrow(message)
})

const testRecorded = hasSharedData ? test : test.skip

testRecorded.each(['error-400-gemini-bad-key', 'error-401-mistral', 'error-401-openai'])('the recorded %s is a rejected key', async name => {
  ai.transcribe = () => raw({ status: Number(name.split('-')[1]), text: readFileSync(sharedData('replies', `${name}.json`)) })
  await expect(transcribe()).rejects.toThrow('Key rejected')
})

testRecorded('a recorded chat reply that is not a draft is malformed', async () => {
  ai.chat = () => raw({ text: readFileSync(sharedData('replies', 'groq-chat-json-mode.json')) })
  await expect(writerService(account).writeDraft('Hello')).rejects.toMatchObject({ code: 'malformed' })
})

test('a 401 that repeats the key leaves no trace of it in the error', async () => {
  account.key = 'sk-wrong-0000'
  const error = await transcribe().catch(error => error)
  expect(error.message).toBe('Key rejected')
  expect(JSON.stringify(error, Object.getOwnPropertyNames(error))).not.toContain(account.key)
})

test('offline', async () => {
  network.isOffline = true
  await expect(transcribe()).rejects.toThrow(OFFLINE)
})

/** Makes the server hang. `reached` settles when it has the upload, and `dropped` when the app hangs up. */
function hang () {
  const reached = new Promise(resolve => { ai.transcribe = () => raw(resolve) })
  return { reached, dropped: reached.then(response => new Promise(resolve => response.on('close', resolve))) }
}

test('a service that hangs is given 60 s', async () => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] })
  const { reached, dropped } = hang()
  const failed = jest.fn()
  transcribe().catch(failed)
  await reached
  await jest.advanceTimersByTimeAsync(59999)
  expect(failed).not.toHaveBeenCalled()
  await jest.advanceTimersByTimeAsync(1)
  expect(failed).toHaveBeenCalledWith(expect.objectContaining({ message: OFFLINE }))
  await dropped
})

test('cancelling ends the request', async () => {
  const { reached, dropped } = hang()
  const controller = new AbortController()
  const call = transcribe('en', { signal: controller.signal })
  await reached
  controller.abort()
  await expect(call).rejects.toThrow()
  await dropped
})

test('a reply from another host, after a redirect, is refused', async () => {
  const other = await startAiServer()
  ai.transcribe = () => raw({ status: 307, headers: { Location: `${other.address}/audio/transcriptions` } })
  await expect(transcribe().finally(other.close)).rejects.toMatchObject({ code: 'redirected' })
  expect(other.requests).toHaveLength(1)
})

test("the timing service's times go onto the speech service's text", async () => {
  expect(await timingService(account).alignWords(WAV, 'Hullo, there!'))
    .toEqual([{ w: 'Hullo,', startMs: 100, endMs: 400 }, { w: 'there!', startMs: 500, endMs: 900 }])
  ai.transcribe = () => ({ text: 'Hello there' })
  expect(await timingService(account).alignWords(WAV, 'Hello there')).toEqual([])
})

test('the writer asks in JSON mode, and without it if that is refused', async () => {
  ai.chat = request => request.response_format ? raw(refusal(400, 'response_format is unsupported')) : chatReply([{ type: 'text', text: JSON.stringify(DRAFT) }])
  expect(await writerService(account).writeDraft('Hello there')).toEqual(DRAFT)
  expect(ai.chats.map(chat => Object.keys(chat))).toEqual([['model', 'messages', 'response_format'], ['model', 'messages']])
})

test('without a model, one comes from the list; a server with no list is sent none', async () => {
  account.model = ''
  expect(await suggestModel(account, 'writer')).toBe('llama-3.3-70b-versatile')
  await transcribe()
  ai.models = () => raw({ status: 404, text: 'File Not Found (/v1/models)' })
  await transcribe()
  expect(ai.uploads.map(({ fields }) => fields.model)).toEqual(['whisper-large-v3', undefined])
})

test('a trial makes a real call and leaves no file', async () => {
  await tryAccount(account, 'speech', {})
  expect(ai.uploads).toHaveLength(1)
  expect(await files.list('')).toEqual([WAV])
})

// Captions from request to project: the real store, the engine's own sound jobs and the HTTP client, against loopback services.
import * as aiServices from '@core/ai/service'
import { engine } from '@core/engine'
import { files } from '@core/files'
import { historyActions } from '@core/history'
import { keyService } from '@core/keys/service'
import { navigationService } from '@core/navigation'
import { getNotices } from '@core/notices'
import { soundPath } from '@core/reel/paths'
import { createAppStore } from '@core/store'

import { raw, refusal, startAiServer, wordsReply } from '../../../test/support/ai-server'
import { services, standIns } from '../../../test/support/ai-stand-ins'
import { makeLine, makeProject, openProject, until } from '../../../test/support/editing'
import { readSound } from '../../../test/support/media'
import { keychain } from '../../../test/support/phone/keychain'
import { network } from '../../../test/support/phone/networking'
import { evenWords, speech } from '../../../test/support/sample-speech'
import * as jobs from '../../engine/sound/jobs'
import { writeSoundFile } from '../../engine/sound/sound-file'
import { captionActions, getCaptionRows, getCaptioning, getEditRefusal, getHasEstimatedLines, getNewTakeCount, getShowsScript } from '.'

// Jest has no codecs, so each take's sound is stored already decoded.
jest.mock('../../engine/sound/decode', () => ({}))

const TAKE_MS = 2500
const TAKE_IN_UPLOAD_SEC = 3.1
const [SAID] = speech.sentences
const VOICE = readSound(speech.file).subarray(0, TAKE_MS * 48)
const OFFLINE = "Can't reach caption service — check connection and try again"

const host = { ...files, read: files.readBytes, write: files.writeBytes }
const says = (...texts) => wordsReply(texts.flatMap((text, at) =>
  evenWords({ text, start: SAID.start + at * TAKE_IN_UPLOAD_SEC, end: SAID.end + at * TAKE_IN_UPLOAD_SEC })))

let ai, store, reel
const open = project => { reel = openProject(project, store) }
const scripted = (project, scripts) => project.update('takes', takes => takes.map(take => take.set('scriptText', scripts[take.id] ?? '')))
const giveKey = (name, { address, key }) => keyService.write(name, { address, key, model: 'whisper-1' })
const textOfTake = id => reel.project().captionLines.filter(line => line.takeId === id).map(line => line.text).join(' ')
const storedWords = () => reel.project().captionLines.toArray().flatMap(line => line.words)
const shownError = () => reel.select(getCaptioning).error

/** Dispatches a request and waits for its end. Returns the stages that it went through. */
async function request (action) {
  const before = reel.select(getCaptioning)
  const stages = new Set()
  const stop = store.subscribe(() => stages.add(reel.select(getCaptioning).stage))
  reel.run(action)
  await until(() => reel.select(getCaptioning) !== before && !reel.select(getCaptioning).stage)
  stop()
  return [...stages].filter(Boolean)
}
const generate = (method = 'en') => request(captionActions.make(method))

beforeAll(async () => {
  engine.attach({ call: (name, args, { signal, onProgress }) => jobs[name](host, args, { signal, progress: onProgress }) })
  for (const id of ['a', 'b', 'c', 'd']) await writeSoundFile(host, soundPath({ id, projectId: 'reel' }), VOICE)
  await writeSoundFile(host, soundPath({ id: 'silent', projectId: 'reel' }), new Float32Array(VOICE.length))
})

beforeEach(async () => {
  ai = await startAiServer({ transcribe: () => says(SAID.text) })
  await giveKey('speech', ai)
  store = createAppStore()
  open(makeProject({ a: TAKE_MS }))
})

afterEach(() => {
  jest.restoreAllMocks()
  keychain.items.clear()
  network.isOffline = false
  store.close()
  return ai.close()
})

test('one POST carries the voiced takes, and each gets its own words in one undo step', async () => {
  open(makeProject({ a: TAKE_MS, silent: TAKE_MS, b: TAKE_MS }))
  ai.transcribe = () => says('First take here.', 'Second take here.')
  expect(await generate()).toEqual(['preparing', 'uploading', 'transcribing'])

  expect(ai.uploads.map(({ durationMs }) => durationMs)).toEqual([2 * TAKE_MS + 600])
  expect(reel.select(getCaptionRows)).toMatchObject([{ text: 'First take here.', startMs: 510 }, { text: 'Second take here.', startMs: 5510 }])
  expect(await files.list('uploads')).toEqual([])
  reel.run(historyActions.undo())
  expect(reel.select(getCaptionRows)).toEqual([])
})

test('a silent reel is not uploaded', async () => {
  open(makeProject({ silent: TAKE_MS }))
  await generate()
  expect(ai.requests).toEqual([])
  expect(shownError().message).toMatch(/No speech was heard/)
})

test('a pick-up take is sent alone, and corrections stay', async () => {
  const corrected = makeLine('a', ['Corrected', 500, 1900]).set('edited', true)
  open(makeProject({ a: TAKE_MS, b: TAKE_MS }, [corrected]))
  expect(reel.select(getNewTakeCount)).toBe(1)
  await generate()
  expect(ai.uploads.map(({ durationMs }) => durationMs)).toEqual([TAKE_MS])
  expect([textOfTake('a'), textOfTake('b')]).toEqual(['Corrected', SAID.text])
})

test('generating again asks before it replaces an edited line, though a silent take has no lines', async () => {
  open(makeProject({ a: TAKE_MS, silent: TAKE_MS }))
  await generate()
  reel.run(captionActions.rewrite(reel.select(getCaptionRows)[0], 'Mine'))
  await generate()
  expect(reel.select(getCaptioning).replacement).toEqual({ method: 'en', editedCount: 1 })
  expect(ai.uploads).toHaveLength(1)

  await request(captionActions.confirmReplacement('en'))
  expect(textOfTake('a')).toBe(SAID.text)
})

test('after Use my script, one Generate captions the reel though it has a silent take', async () => {
  open(scripted(makeProject({ a: TAKE_MS, silent: TAKE_MS }), { a: SAID.text, silent: SAID.text }))
  await generate('script')
  ai.transcribe = () => says('What was really said.')
  await generate()
  expect([shownError(), textOfTake('a')]).toEqual([null, 'What was really said.'])
})

test('a new silent take does not make Generate redo the others', async () => {
  open(makeProject({ a: TAKE_MS, silent: TAKE_MS }, [makeLine('a', ['Kept', 500, 1900])]))
  await generate()
  expect([shownError().message, textOfTake('a')]).toEqual([expect.stringMatching(/No speech/), 'Kept'])
})

test('lines cannot be corrected while new ones are on their way', async () => {
  let refusal
  ai.transcribe = () => {
    refusal = reel.select(getEditRefusal)
    return says(SAID.text)
  }
  await generate()
  expect([refusal, reel.select(getEditRefusal)]).toEqual([expect.stringMatching(/Wait/), null])
})

test('the upload is split only past ten minutes', async () => {
  open(makeProject({ a: 180000, b: 180000, c: 180000, d: 60000 }))
  await generate()
  expect(ai.uploads).toHaveLength(1)
  open(makeProject({ a: 180000, b: 180000, c: 180000, d: 61000 }))
  await generate()
  expect(ai.uploads.slice(1).map(({ durationMs }) => durationMs)).toEqual([3 * TAKE_MS + 1200, TAKE_MS])
  expect(textOfTake('d')).toBe(SAID.text)
})

test('segment times are split by character length, and Sync to voice then corrects them', async () => {
  ai.transcribe = () => ({ text: SAID.text, segments: [{ text: SAID.text, start: 0.3, end: 2.1 }] })
  await generate()
  expect(storedWords().map(({ startMs }) => startMs)).toEqual([300, 700, 900, 1000, 1600])
  expect(reel.select(getHasEstimatedLines)).toBe(true)

  await request(captionActions.sync())
  expect(textOfTake('a')).toBe(SAID.text)
  expect(storedWords()[0].startMs).toBeCloseTo(510, -2)
  expect(storedWords()[4].endMs).toBeCloseTo(1880, -2)
  expect(reel.select(getHasEstimatedLines)).toBe(false)
})

test('a reply with no times is timed on the device, across its takes', async () => {
  open(makeProject({ a: TAKE_MS, b: TAKE_MS }))
  ai.transcribe = () => ({ text: `${SAID.text} ${SAID.text}` })
  expect(await generate()).toContain('aligning')
  expect([textOfTake('a'), textOfTake('b')]).toEqual([SAID.text, SAID.text])
  expect(storedWords()[5].startMs).toBeCloseTo(510, -2)
})

describe('with a timing key', () => {
  let timing
  beforeEach(async () => {
    timing = await startAiServer({ key: 'timing-key', transcribe: () => says('this is uh simple take') })
    await giveKey('timing', timing)
    ai.transcribe = () => ({ text: SAID.text, segments: [SAID] })
  })
  afterEach(() => timing.close())

  test('the same sound goes to both, each with its own key, and the text takes its times', async () => {
    await generate()
    expect(timing.uploads[0].wav.equals(ai.uploads[0].wav)).toBe(true)
    expect(storedWords().map(({ w, startMs }) => `${w} ${startMs}`)).toEqual(['This 510', 'is 786', 'a 1062', 'sample 1338', 'take. 1614'])
    expect(reel.project().captionTrack.source).toBe('speech+timing')
  })

  test('if it is rejected, the link leads to it', async () => {
    timing.key = 'rotated'
    await generate()
    expect(shownError()).toEqual({ message: 'Key rejected', fixIn: 'timing' })
    expect(storedWords()).toEqual([])
  })

  test('if it times no words, the creator is told', async () => {
    timing.transcribe = ai.transcribe
    await generate()
    expect(reel.project().captionTrack.source).toBe('speech')
    expect(reel.select(getNotices)).toMatchObject([{ text: expect.stringContaining('no word times') }])
  })
})

test.each([
  ['acceptance 11: offline', () => { network.isOffline = true }, { message: OFFLINE, fixIn: null }],
  ['a 401', () => { ai.key = 'rotated' }, { message: 'Key rejected', fixIn: 'speech' }],
  ['a 429', () => { ai.transcribe = () => raw(refusal(429, 'Slow down')) }, { message: 'Rate limited, try later', fixIn: null }],
  ['Urdu script', () => { ai.transcribe = () => says('آج میں آپ کو') }, { message: expect.stringContaining('script that captions cannot show'), fixIn: null }]
])('%s shows its message and leaves the project unchanged', async (what, arrange, error) => {
  open(makeProject({ a: TAKE_MS }, [makeLine('a', ['Kept', 500, 1900])]))
  const before = reel.project()
  arrange()
  await generate()
  expect(shownError()).toEqual(error)
  expect(reel.project()).toBe(before)
  expect(await files.list('uploads')).toEqual([])
})

test.each([
  ['Cancel', () => reel.run(captionActions.cancel())],
  ['opening another reel', () => open(makeProject({ a: TAKE_MS }).set('id', 'other'))]
])('%s hangs up and adds nothing', async (what, stop) => {
  const reached = new Promise(resolve => { ai.transcribe = () => raw(resolve) })
  reel.run(captionActions.make('en'))
  const response = await reached
  stop()
  await new Promise(resolve => response.on('close', resolve))
  expect(reel.select(getCaptioning).toObject()).toMatchObject({ stage: null, error: null })
  expect(storedWords()).toEqual([])
  await until(async () => (await files.list('uploads')).length === 0)
})

test('acceptance 6: without a speech key, Generate opens Keys', async () => {
  const go = jest.spyOn(navigationService, 'go').mockImplementation(() => {})
  keychain.items.clear()
  reel.run(captionActions.make('en'))
  await until(() => go.mock.calls.length > 0)
  expect(go).toHaveBeenCalledWith({ screen: 'Keys', params: { service: 'speech', isNeeded: true } })
})

describe('Use my script', () => {
  test('each take shows the part of its script that was spoken, with no request', async () => {
    open(scripted(makeProject({ a: TAKE_MS, b: TAKE_MS, c: TAKE_MS }), { a: speech.text, b: '\uFEFFThis is\u00A0a\r\nsample take.\r\n' }))
    await generate('script')
    expect(['a', 'b', 'c'].map(textOfTake)).toEqual([SAID.text, SAID.text, ''])
    expect(storedWords()[0].startMs).toBeCloseTo(510, -2)
    expect(reel.select(getShowsScript)).toBe(true)
    expect(ai.requests).toEqual([])
  })

  test('a script written after the take is used, without its cues', async () => {
    open(makeProject({ a: TAKE_MS }).setIn(['script', 'text'], `[selfie]\n${SAID.text}`))
    await generate('script')
    expect(textOfTake('a')).toBe(SAID.text)
  })

  test('Devanagari comes out in Roman letters, and another script is refused', async () => {
    open(scripted(makeProject({ a: TAKE_MS }), { a: 'दिस इज़ अ सैंपल टेक।' }))
    await generate('script')
    expect(textOfTake('a')).toMatch(/^([a-z]+ ){4}[a-z]+\.$/)
    open(scripted(makeProject({ a: TAKE_MS }), { a: 'Это пример' }))
    await generate('script')
    expect(shownError().message).toMatch(/Roman or Devanagari/)
  })
})

test('the local stand-ins serve behind the same interfaces', async () => {
  for (const [name, service] of Object.entries(services)) jest.spyOn(aiServices, name).mockImplementation(service)
  await giveKey('timing', ai)
  await generate('hinglish')
  expect(textOfTake('a')).toBe('Aaj main aapko video editing sikhaunga.')
  expect(storedWords()[2]).toEqual({ w: 'aapko', startMs: 833, endMs: 1250 })

  standIns.failWith = 'rate-limited'
  await generate('hinglish')
  expect(shownError().message).toBe('Rate limited, try later')
  expect(ai.requests).toEqual([])
})

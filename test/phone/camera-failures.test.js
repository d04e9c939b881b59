// Sixteen ways in which other apps' camera switches have broken, each provoked in the real sagas and phone services.
import { cameraActions, getCameraError, getCameraStatus, getLenses, getLiveMode, getPalmLens, getQuality } from '@core/camera'
import { getRecordBlock, getTakePhase, getTakes, takeActions } from '@core/takes'

import { audio } from '../support/phone/audio'
import { isIos } from '../support/phone/platform'
import { VIEW_SIZE, setAppState, until, wait } from '../support/phone/studio'
import { cameras } from '../support/phone/vision-camera'
import { useVisit } from '../support/phone/visit'

jest.mock('@core/palm/watcher', () => require('../support/phone/blind-watcher'))

const TOUR = ['back', 'dual', 'selfie', 'dual', 'back', 'selfie']
const LENSES = { selfie: ['front'], back: ['back'], dual: ['front', 'back'] }

const app = useVisit()

beforeEach(async () => {
  await app.launch()
  await app.ready()
})

test('1: no output is reused in another camera session', async () => {
  for (const mode of TOUR) expect(await app.switchTo(mode)).toBe(mode)
  expect(cameras.crashes).toEqual([])
})

test('2: a teardown does not kill the start that follows it', async () => {
  for (const gapMs of [0, 1, 2, 3, 10, 45]) {
    app.show('Editor')
    await wait(gapMs)
    app.show('Camera')
    await app.ready()
    await wait(200)
    expect([app.get(getCameraStatus), cameras.on(), cameras.watched()]).toEqual(['ready', ['front'], 'front'])
  }
  expect(app.notices()).toEqual([])
})

test('3: Dual binds a pair that the phone lists, on the main lenses where it can', async () => {
  expect(await app.switchTo('dual')).toBe('dual')

  const { connections } = cameras.sessions.find(session => session.isStreaming)
  expect(connections.map(({ input }) => input.id)).toEqual(['front-wide-angle', isIos() ? 'back-wide-angle' : 'back-ultra-wide-angle'])
})

describe('4: a format that is refused after configure has resolved', () => {
  const hasFrames = ({ outputs }) => outputs.some(({ output }) => output.kind === 'frame')
  const isFullHd = ({ outputs }) => outputs.some(({ output }) => output.kind === 'video' && output.currentResolution.height === 1080)

  test('gives way to 720p with the palm', async () => {
    cameras.overloads = connections => connections.length > 1 && connections.some(isFullHd)

    expect(await app.switchTo('dual')).toBe('dual')
    expect([app.get(getQuality).resolution, cameras.watched()]).toEqual(['720p', 'front'])
    expect((await app.take()).take.resolution).toBe('720p')
  })

  test('then to 1080p without it, which is said and sounded', async () => {
    cameras.overloads = connections => connections.length > 1 && connections.some(hasFrames)
    audio.notes = []

    expect(await app.switchTo('dual')).toBe('dual')
    expect([app.get(getQuality).resolution, app.get(getPalmLens), cameras.watched()]).toEqual(['1080p', null, null])
    expect(app.notices()).toEqual([expect.stringContaining('Palm control is off')])
    await until(() => audio.notes.length > 0)
  })

  test('and at last to the previous mode', async () => {
    cameras.overloads = connections => connections.length > 1
    await app.switchTo('back')

    expect(await app.switchTo('dual')).toBe('back')
    expect(cameras.on()).toEqual(['back'])
  })
})

test('5: zoom and focus are not lost when they are rejected just after configure', async () => {
  cameras.settleMs = 300
  await app.switchTo('back')
  app.dispatch(cameraActions.adjust('back', { zoom: 3 }))
  app.dispatch(cameraActions.focus('back', { x: 0.25, y: 0.5, lock: true }))
  await wait(1500)

  expect(cameras.lenses.back).toMatchObject({ zoom: 3, focus: { x: VIEW_SIZE.width / 4, y: VIEW_SIZE.height / 2, isLocked: true } })
})

test('6: zoom and exposure come back with a lens, and its lock does not', async () => {
  await app.switchTo('back')
  app.dispatch(cameraActions.adjust('back', { zoom: 2, exposure: -1 }))
  app.dispatch(cameraActions.focus('back', { x: 0.5, y: 0.5, lock: true }))
  await until(() => cameras.lenses.back.focus?.isLocked)

  for (const mode of ['selfie', 'dual']) await app.switchTo(mode)
  await wait(100)

  // Android counts exposure in steps, twelve to each end of the slider on this phone.
  expect(cameras.lenses.back).toEqual({ zoom: 2, exposure: isIos() ? -1 : -6, focus: null })
  expect(app.get(getLenses).back.focus).toBe(null)
})

test('7: a switch during a take is refused, and one during its closing waits', async () => {
  await app.startTake()
  await wait(500)
  app.dispatch(cameraActions.chooseMode('dual'))
  await wait(1000)
  expect(cameras.on()).toEqual(['front'])

  app.dispatch(takeActions.stop())
  expect(app.get(getTakePhase)).toBe('stopping')
  expect(await app.switchTo('back')).toBe('back')
  expect((await app.lastTake()).front.durationMs).toBeGreaterThanOrEqual(1500)
})

test('8: a stop straight after the start still leaves footage', async () => {
  await app.switchTo('dual')
  const { front, back } = await app.take(0)

  expect(Math.min(front.durationMs, back.durationMs)).toBeGreaterThan(500)
})

describe('9: a recorder that goes quiet', () => {
  beforeEach(() => app.switchTo('dual'))

  test('at the stop does not hold up the take', async () => {
    cameras.neverFinishes.add('back')
    const { take, front, back } = await app.take()

    expect([take.mode, front.lens, back.lens]).toEqual(['dual', 'front', 'back'])
    expect(app.get(getRecordBlock)).toBe(null)
  })

  test('at the start leaves the other file as a single-camera take, and nothing recording', async () => {
    cameras.neverStarts.add('back')
    app.dispatch(takeActions.record())
    await until(() => app.get(getTakePhase) === 'starting')

    expect((await app.lastTake()).take.mode).toBe('selfie')
    expect(app.notices()).toEqual([expect.stringContaining('did not respond')])
    expect(cameras.outputs.filter(({ recording }) => recording)).toEqual([])
  })
})

test('10: going to the background keeps the footage, and the camera returns', async () => {
  await app.switchTo('dual')
  await app.startTake()
  await wait(2000)
  cameras.interrupt('video-device-not-available-in-background')
  setAppState('background')

  const { take, front } = await app.lastTake()
  expect([take.mode, front.hasSound]).toEqual(['dual', true])
  expect(take.durationMs).toBeGreaterThanOrEqual(2000)
  await until(() => cameras.on().length === 0)

  setAppState('active')
  await app.ready()
  expect(app.get(getLiveMode)).toBe('dual')
})

describe('11: a camera that another app holds', () => {
  test('is named as the cause, and Retry gets it once it is free', async () => {
    cameras.busy.add('back')
    expect(await app.switchTo('back')).toBe('selfie')
    expect(app.notices()).toEqual([expect.stringContaining('in use by another app')])

    cameras.busy.clear()
    app.dispatch(cameraActions.retry())
    await app.ready()
    expect(cameras.on()).toEqual(['back'])
  })

  test('leaves every camera off when none can be had', async () => {
    cameras.busy = new Set(['front', 'back'])
    cameras.interrupt('video-device-in-use-by-another-client')
    await until(() => app.get(getCameraStatus) === 'failed')

    expect([app.get(getCameraError).code, cameras.on()]).toEqual(['in-use', []])
  })
})

test('12: the take after a playback has sound', async () => {
  await app.take()
  app.show('Editor')
  await until(() => cameras.on().length === 0 && audio.recorders.size === 0)
  await wait(100)
  expect(audio.isActive).toBe(false)

  // As a WebView's audio does.
  audio.category = 'playback'
  app.show('Camera')
  expect((await app.take()).front.hasSound).toBe(true)
  expect(app.get(getTakes).size).toBe(2)
})

test('13: no picture is stabilised, and the gap between two files is measured', async () => {
  cameras.recorderLagMs = { front: 20, back: 140 }
  expect((await app.take()).front.isStabilised).toBe(false)

  await app.switchTo('dual')
  const { take, front, back } = await app.take()
  expect([front.isStabilised, back.isStabilised, take.backOffsetMs]).toEqual([false, false, 120])
})

test('14: each file is upright, in H.264, and mirrored exactly when its take says so', async () => {
  for (const mode of ['selfie', 'back', 'dual']) {
    await app.switchTo(mode)
    const { take, ...files } = await app.take()

    for (const lens of LENSES[mode]) {
      expect(files[lens]).toMatchObject({ orientation: 'up', codec: 'h264', isMirrored: lens === 'front' })
      expect(take[lens].mirrored).toBe(files[lens].isMirrored)
      expect(take[`${lens}FileUri`]).toMatch(isIos() ? /\.mov$/ : /\.mp4$/)
    }
  }
})

test('15: 200 switches and 10 visits make no new output, listener or recorder', async () => {
  const count = () => {
    const sessions = cameras.sessions.filter(session => !session.isDisposed)
    return {
      outputs: cameras.outputs.length,
      sessions: sessions.length,
      listeners: sessions.reduce((sum, { listeners }) => sum + listeners.size, audio.routeListeners.size),
      recorders: audio.recorders.size,
      contexts: audio.contexts.length
    }
  }
  for (const mode of TOUR) await app.switchTo(mode)
  const before = count()

  for (let index = 0; index < 204; index++) {
    await app.switchTo(TOUR[index % TOUR.length])
    if (index % 20 !== 19) continue
    app.show('Editor')
    await until(() => cameras.on().length === 0)
    app.show('Camera')
  }

  expect(count()).toEqual(before)
  expect((await app.take()).front.hasSound).toBe(true)
})

test('16: Record comes back after every switch, even one that gives no new started event', async () => {
  for (const mode of TOUR) {
    await app.switchTo(mode)
    app.dispatch(cameraActions.chooseQuality({ resolution: app.get(getQuality).resolution === '720p' ? '1080p' : '720p' }))
    await wait(0)
    await app.ready()

    expect([app.get(getRecordBlock), cameras.on()]).toEqual([null, LENSES[mode]])
  }
  expect(app.notices()).toEqual([])
})

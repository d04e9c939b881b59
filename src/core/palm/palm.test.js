// The palm's rules in the whole store, from the watcher's sightings to takes.
const { app } = require('../../../test/support/simulated-app')
const { cameraActions } = require('@core/camera')
const { settingsActions } = require('@core/settings')
const { getTakePhase, takeActions } = require('@core/takes')

const { getPalmProgress, getPalmStatus } = require('.')
const { report } = require('./sightings')

const LOOK_MS = 200
const PALM = { x: 300, y: 400, size: 50 }

const phase = () => app.get(getTakePhase)
const status = () => app.get(getPalmStatus)

/** Looks for `ms`. `palmsAt(look)` gives the palms in view. */
async function watch (ms, palmsAt, isClear = false) {
  for (let look = 0; look < ms / LOOK_MS; look++) {
    await app.pass(LOOK_MS)
    report({ at: Date.now(), palms: palmsAt(look), isClear })
  }
  await app.pass(0)
}

const hold = ms => watch(ms, () => [PALM])
const lower = ms => watch(ms, () => [], true)
const waving = look => ({ ...PALM, x: PALM.x + (look % 2) * PALM.size })

beforeEach(async () => {
  await app.install()
  await app.show('Camera', 100)
})

test('a palm counts once it has been held for 0.8 s, and the ring fills on the way', async () => {
  expect(status()).toBe('loading')
  const ring = []
  for (let look = 0; look < 4; look++) {
    await hold(LOOK_MS)
    ring.push(app.get(getPalmProgress))
  }
  expect(ring).toEqual([0, 0.25, 0.5, 0.75])
  expect([phase(), status()]).toEqual(['idle', 'watching'])

  await hold(LOOK_MS)
  expect([phase(), app.get(getPalmProgress)]).toEqual(['countdown', 0])
})

test('a second palm stops the take, and is trimmed from its clip', async () => {
  await hold(1000)
  await lower(3000 + 4000)
  expect(phase()).toBe('recording')
  await hold(1000)
  await app.pass(100)

  const { takes, clips } = app.project()
  expect(takes.first().durationMs).toBe(5000)
  expect(clips.first().outMs).toBeGreaterThan(3000)
  expect(clips.first().outMs).toBeLessThan(4000)
})

test.each([
  ['waves', look => [waving(look)]],
  ['drifts across', look => [{ ...PALM, x: PALM.x + look * PALM.size / 4 }]],
  ['opens only for moments', look => look % 6 < 4 ? [PALM] : []]
])('a hand that %s never counts', async (_, palmsAt) => {
  await watch(2400, palmsAt)
  expect(phase()).toBe('idle')
})

test.each([
  ['trembles', look => [{ ...PALM, y: PALM.y + (look % 2) * PALM.size / 4 }]],
  ['is missed by one look', look => look === 2 ? [] : [PALM]],
  ['is beside a waving one', look => [{ ...waving(look), y: 480 }, PALM]]
])('a palm that %s still counts', async (_, palmsAt) => {
  await watch(1000, palmsAt)
  expect(phase()).toBe('countdown')
})

test('a hold does not span a break in the frames', async () => {
  await hold(600)
  await app.pass(2500)
  await hold(600)
  expect(phase()).toBe('idle')
})

test.each([['a palm', () => hold(1000)], ['the button', () => app.send(takeActions.record())]])(
  'after %s starts a take, a palm that stays up must drop before it stops it', async (_, start) => {
    await start()
    await hold(6000)
    expect([phase(), status()]).toEqual(['recording', 'lower-hand'])

    await watch(400, () => [])
    await hold(1200)
    expect(phase()).toBe('recording')

    await lower(LOOK_MS)
    await hold(1000)
    expect(app.project().takes.size).toBe(1)
  })

test('the palm pauses for 2 s after a stop', async () => {
  await app.recordTake()
  await lower(LOOK_MS)
  await hold(2400)
  expect(phase()).toBe('idle')
  await hold(LOOK_MS)
  expect(phase()).toBe('countdown')
})

test.each([
  ['a stop', () => app.recordTake()],
  ['a switch', () => app.send(cameraActions.chooseMode('back'), 100)]
])('after %s the palm counts again only once live frames have shown none', async (_, interrupt) => {
  await lower(LOOK_MS)
  await interrupt()
  await hold(4000)
  expect([phase(), status()]).toEqual(['idle', 'lower-hand'])

  await lower(LOOK_MS)
  await hold(1000)
  expect(phase()).toBe('countdown')
})

test.each([
  ['with palm control off', () => app.send(settingsActions.change({ palmEnabled: false }), 100)],
  ['away from the Camera', () => app.show('Script', 100)]
])('a late sighting does nothing %s', async (_, leave) => {
  await leave()
  await lower(LOOK_MS)
  await hold(2000)
  expect([phase(), status(), app.get(getPalmProgress)]).toEqual(['idle', 'off', 0])
})

test('a watcher that fails says so once, and the palm comes back with it', async () => {
  const warn = jest.spyOn(console, 'warn').mockImplementation(() => {})
  report({ error: 'No model' })
  report({ error: 'No model' })
  expect([status(), app.said()]).toEqual(['failed', ['Palm control is not working. Use the Record button.']])
  expect(warn).toHaveBeenCalledTimes(1)
  warn.mockRestore()

  await hold(1000)
  expect(phase()).toBe('countdown')
})

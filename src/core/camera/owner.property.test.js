import { BUILT_IN, app, devices } from '../../../test/support/simulated-app'

import fc from 'fast-check'

import { palmActions } from '@core/palm/actions'
import { settingsActions } from '@core/settings'
import { getRecordBlock, getTakePhase, takeActions } from '@core/takes'
import { journal } from '@core/takes/journal'

import { LENSES_OF, MODES, cameraActions, getCameraStatus, getIsCameraReady, getLiveMode, getWantedMode } from '.'

const CODES = ['in-use', 'unplugged', 'too-hot', 'unsupported', 'denied']

// Longer than the slowest way down every ladder, and than the longest take.
const SETTLE_MS = 150000

const STEPS = {
  choose: mode => app.send(cameraActions.chooseMode(mode)),
  record: () => app.send(takeActions.record()),
  stop: () => app.send(takeActions.stop()),
  palm: () => app.send(palmActions.raised(Date.now() - 800)),
  retry: () => app.send(cameraActions.retry()),
  swap: () => app.send(cameraActions.swap()),
  quality: resolution => app.send(cameraActions.chooseQuality({ resolution })),
  palmEnabled: palmEnabled => app.send(settingsActions.change({ palmEnabled })),
  leave: screen => app.show(screen, 0),
  background: async ms => {
    await app.setForeground(false, ms)
    await app.setForeground(true)
  },
  loseCamera: code => devices.loseCamera(code),
  loseMicrophone: () => devices.changeInputs([{ ...BUILT_IN, id: `${devices.input}+` }])
}

const step = (weight, name, argument = fc.constant()) => ({ weight, arbitrary: fc.tuple(fc.constant(name), argument, fc.constantFrom(0, 0, 20, 300, 1100, 3050, 4000)) })

const steps = fc.array(fc.oneof(
  step(8, 'choose', fc.constantFrom(...MODES)),
  step(8, 'record'),
  step(3, 'stop'),
  step(2, 'palm'),
  step(2, 'retry'),
  step(1, 'swap'),
  step(1, 'quality', fc.constantFrom('720p', '4k')),
  step(1, 'palmEnabled', fc.boolean()),
  step(2, 'leave', fc.constantFrom('Camera', 'Camera', 'Editor')),
  step(2, 'background', fc.constantFrom(0, 50, 2000)),
  step(2, 'loseCamera', fc.constantFrom(...CODES)),
  step(1, 'loseMicrophone')
), { minLength: 15, maxLength: 40 })

const outcomes = fc.array(fc.record({
  ms: fc.constantFrom(0, 0, 30, 300, 1500),
  code: fc.oneof({ weight: 5, arbitrary: fc.constant() }, fc.constantFrom(...CODES, 'hang'))
}), { minLength: 40, maxLength: 80 })

/** Every call may be slow. Those that open a device or start a recorder may also fail. */
function misbehave (planned) {
  const queue = [...planned]
  devices.behave = name => {
    const { ms, code } = queue.shift() ?? {}
    const mayFail = ['open', 'record'].includes(name) || (code !== 'hang' && ['describe', 'openMicrophone'].includes(name))
    return { ms, code: mayFail ? code : undefined }
  }
}

function expectCamerasToMatchScreen (isAtCamera) {
  const status = app.get(getCameraStatus)
  expect(isAtCamera ? ['ready', 'failed'] : ['off']).toContain(status)
  expect(devices.running).toEqual(status === 'ready' ? LENSES_OF[app.get(getWantedMode)] : [])
  expect(app.get(getLiveMode)).toBe(status === 'ready' ? app.get(getWantedMode) : null)
  expect(devices.input !== null).toBe(status === 'ready')
}

test('whatever is tapped, fails or lags, the shown mode is the live one, no take is lost and nothing sticks', async () => {
  let takesSeen = 0

  await fc.assert(fc.asyncProperty(steps, outcomes, async (walk, planned) => {
    await app.install()
    await app.send(settingsActions.change({ defaultLimitSec: 15 }))
    await app.show('Camera')
    misbehave(planned)

    for (const [name, argument, ms] of walk) {
      await STEPS[name](argument)
      await app.pass(ms)
      if (app.get(getIsCameraReady)) expect(devices.running).toEqual(LENSES_OF[app.get(getLiveMode)])
    }
    await app.pass(SETTLE_MS)

    expect(devices.breaches).toEqual([])
    expect(app.get(getTakePhase)).toBe('idle')
    expectCamerasToMatchScreen(app.get(state => state.screen) === 'Camera')
    const kept = (await app.stored()).takes.map(({ frontFileUri, backFileUri }) => [frontFileUri, backFileUri].filter(Boolean))
    expect(kept.toArray()).toEqual(devices.filmed.map(Object.values))
    expect(await journal.list()).toEqual([])
    takesSeen += kept.size

    devices.behave = () => ({})
    await app.show('Camera')
    await app.send(cameraActions.chooseMode('dual'))
    expect([app.get(getLiveMode), app.get(getRecordBlock)]).toEqual(['dual', null])
  }), { seed: 3, numRuns: Number(process.env.PROPERTY_RUNS ?? 40) })

  expect(takesSeen).toBeGreaterThan(20)
}, 600000)

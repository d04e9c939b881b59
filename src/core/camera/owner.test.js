import { app, devices } from '../../../test/support/simulated-app'

import { getRecordBlock, getTakePhase, takeActions } from '@core/takes'

import {
  NO_DUAL, cameraActions, describeQuality, getCameraAnnouncement, getCameraError, getCameraStatus,
  getLiveMode, getModeOptions, getPalmLens, getQuality, getWantedMode
} from '.'

const choose = (mode, ms) => app.send(cameraActions.chooseMode(mode), ms)
const asked = () => devices.callsTo('open').map(({ lenses, quality, palmLens }) => `${lenses.join('+')} ${describeQuality(quality)} ${palmLens ?? 'no palm'}`)
const shown = () => ({ wanted: app.get(getWantedMode), live: app.get(getLiveMode), running: devices.running })

/** Makes the opens that `when` picks go this way. */
function openings (outcome, when = () => true) {
  devices.behave = (name, request) => name === 'open' && when(request) ? outcome : {}
}
const withBack = ({ lenses }) => lenses.includes('back')

async function atCamera () {
  await app.show('Camera', 1000)
  devices.calls.length = devices.chimes.length = 0
}

beforeEach(app.install)

describe('a switch', () => {
  beforeEach(atCamera)

  test('answers at once, and calls the mode live only when its camera is', async () => {
    openings({ ms: 300 })
    await choose('back', 299)
    expect(shown()).toMatchObject({ wanted: 'back', live: 'selfie' })
    expect(app.get(getRecordBlock)).toBe('Waiting for the camera')

    await app.pass(1)
    expect(shown()).toEqual({ wanted: 'back', live: 'back', running: ['back'] })
    expect(app.get(getCameraAnnouncement)).toBe('Back camera ready')
    expect(app.get(getPalmLens)).toBe('back')
    expect(devices.chimes).toEqual(['ready'])
    expect(devices.calls.map(([name]) => name)).toEqual(['open', 'adjust'])
  })

  test('collapses a burst of taps into the last, and shows none between', async () => {
    openings({ ms: 300 })
    for (const mode of ['back', 'dual', 'selfie', 'back', 'dual']) await choose(mode, 50)
    await app.pass(100)
    expect(app.get(getLiveMode)).toBe('selfie')

    await app.pass(300)
    expect(asked()).toEqual(['back 1080p 30 back', 'front+back 1080p 30 front'])
    expect(app.get(getLiveMode)).toBe('dual')
    expect(devices.breaches).toEqual([])
  })

  test('ignores the failure of a request that was overtaken', async () => {
    openings({ ms: 300, code: 'in-use' }, withBack)
    await choose('back', 100)
    await choose('selfie', 1000)
    expect(shown()).toEqual({ wanted: 'selfie', live: 'selfie', running: ['front'] })
    expect(app.said()).toEqual([])
  })

  test('does not make a newer tap wait out a camera that hangs', async () => {
    openings({ code: 'hang' }, withBack)
    await choose('back', 1000)
    await choose('selfie', 500)
    expect(shown()).toEqual({ wanted: 'selfie', live: 'selfie', running: ['front'] })
    expect([app.get(getRecordBlock), app.said(), devices.breaches]).toEqual([null, [], []])
  })

  test.each([['countdown', 1000], ['recording', 4000]])('is refused, with the reason, during the %s', async (phase, ms) => {
    await app.send(takeActions.record(), ms)
    expect(app.get(getTakePhase)).toBe(phase)
    await choose('back')
    expect(app.get(getWantedMode)).toBe('selfie')
    expect(app.said()).toEqual(['Stop the take to change this.'])
    expect(app.get(getModeOptions).map(({ reason }) => reason)).toEqual(Array(3).fill('Stop the take to change this'))
  })

  test('asked for while a take is being saved waits until its files are closed', async () => {
    devices.behave = name => name === 'finish' ? { ms: 500 } : {}
    await app.startTake()
    await app.pass(1000)
    await app.send(takeActions.stop())
    await choose('back', 499)
    expect(shown()).toEqual({ wanted: 'back', live: 'selfie', running: ['front'] })

    await app.pass(10)
    expect(app.get(getLiveMode)).toBe('back')
    expect(app.project().takes.map(({ mode }) => mode).toArray()).toEqual(['selfie'])
    expect(devices.breaches).toEqual([])
  })
})

describe('a switch that fails', () => {
  beforeEach(atCamera)

  test('goes down the whole ladder, then back to the previous mode', async () => {
    await choose('back')
    devices.calls.length = 0
    openings({ code: 'too-hot' }, ({ lenses }) => lenses.length === 2)
    await choose('dual')
    expect(asked()).toEqual([
      'front+back 1080p 30 front', 'front+back 720p 30 front', 'front+back 1080p 30 no palm', 'front+back 720p 30 no palm', 'back 1080p 30 back'
    ])
    expect(shown()).toEqual({ wanted: 'back', live: 'back', running: ['back'] })
    expect(app.said()).toEqual(['The phone is too hot. Let it cool down. Using Back instead of Dual.'])
  })

  test.each([
    ['in-use', 'The camera is in use by another app.'],
    ['unplugged', 'The camera is unplugged or missing.'],
    ['hang', 'The camera did not respond.']
  ])('names the cause (%s), sounds, and offers a Retry that works', async (code, cause) => {
    openings({ code }, withBack)
    await choose('back', 18000)
    const [{ text, offer }] = app.notices()
    expect(text).toBe(`${cause} Using Selfie instead of Back.`)
    expect(devices.chimes).toEqual(['failed'])

    openings({})
    await app.send(offer.action)
    expect(offer.label).toBe('Retry')
    expect(app.get(getLiveMode)).toBe('back')
  })

  test('says and sounds that the palm was given up, and has it again in the next mode', async () => {
    openings({ code: 'unsupported' }, ({ lenses, palmLens }) => lenses.length === 2 && palmLens)
    await choose('dual')
    expect([app.get(getLiveMode), app.get(getPalmLens)]).toEqual(['dual', null])
    expect(app.said()).toEqual(['Palm control is off in Dual: use the Record button.'])
    expect(devices.chimes).toEqual(['palmOff'])

    await choose('selfie')
    expect(app.get(getPalmLens)).toBe('front')
  })

  test('with the permission withdrawn leaves everything off, and tries again on coming back from Settings', async () => {
    openings({ code: 'denied' })
    await choose('dual')
    expect(app.get(getCameraError)).toEqual({ code: 'denied', message: 'Permission to use the camera is off.' })
    expect([app.get(getLiveMode), devices.running, devices.input]).toEqual([null, [], null])
    expect(asked()).toHaveLength(1)

    openings({})
    await app.setForeground(false)
    await app.setForeground(true)
    expect(app.get(getLiveMode)).toBe('dual')
  })

  test('only after it has started carries on down the ladder', async () => {
    await choose('dual')
    devices.loseCamera('unsupported')
    await app.pass(0)
    expect(app.get(getQuality).resolution).toBe('720p')
    expect(app.said()).toEqual(['Dual records at 720p 30 on this device.'])
  })

  test('reopens a lost camera once, and not for ever', async () => {
    devices.loseCamera('in-use')
    await app.pass(100)
    expect(app.get(getCameraStatus)).toBe('ready')
    devices.loseCamera('in-use')
    await app.pass(100)
    expect(app.get(getCameraError).code).toBe('in-use')

    await app.send(cameraActions.retry())
    expect(app.get(getCameraStatus)).toBe('ready')
  })
})

describe('a device with less', () => {
  test('disables what it lacks, with the reason', async () => {
    devices.hardware = { ...devices.hardware, back: [], dual: [] }
    await atCamera()
    expect(app.get(getModeOptions).map(({ reason }) => reason)).toEqual([null, 'No back camera on this device', NO_DUAL])
    await choose('dual')
    await app.send(cameraActions.chooseMode('dual', { by: 'cue' }))
    expect(app.said()).toEqual([NO_DUAL, `${NO_DUAL}. This shot uses Selfie.`])
    expect(asked()).toEqual([])
  })

  test('opens a remembered mode that is no longer possible as Selfie', async () => {
    await atCamera()
    await choose('dual')
    devices.hardware = { ...devices.hardware, dual: [] }
    await app.launch()
    await app.openCamera()
    expect(shown()).toEqual({ wanted: 'selfie', live: 'selfie', running: ['front'] })
    expect(app.notices()).toEqual([{ text: `${NO_DUAL}. Using Selfie instead of Dual.`, offer: null }])
  })

  test('explains a microphone that is denied, and opens no camera', async () => {
    devices.behave = name => name === 'openMicrophone' ? { code: 'denied' } : {}
    await app.show('Camera')
    expect(app.get(getCameraError)).toEqual({ code: 'denied', message: 'Permission to use the microphone is off.' })
    expect(asked()).toEqual([])
  })
})

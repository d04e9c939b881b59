// What the phone's camera and microphone services do beyond the shared contract.
import { cameraActions, getCameraError, getCameraStatus, getLiveMode, getModeOptions, getQuality } from '@core/camera'
import { qualitiesByMode } from '@core/camera/phone/hardware'
import { engine } from '@core/engine'
import { getCanChooseInput, getInputId, getInputs, getLevel, microphoneActions } from '@core/microphone'
import { microphoneService } from '@core/microphone/service'
import { settingsActions } from '@core/settings'

import { probe } from '../support/media'
import { audio } from '../support/phone/audio'
import { disk } from '../support/phone/disk'
import { permissions } from '../support/phone/permissions'
import { isIos } from '../support/phone/platform'
import { setAppState, settled, until, wait } from '../support/phone/studio'
import { cameras, library } from '../support/phone/vision-camera'
import { useVisit } from '../support/phone/visit'

jest.mock('@core/palm/watcher', () => require('../support/phone/blind-watcher'))

const app = useVisit()
const failed = () => until(() => app.get(getCameraStatus) === 'failed')
const chosenKind = () => app.get(getInputs).find(({ id }) => id === app.get(getInputId)).kind

async function open () {
  await app.launch()
  await app.ready()
}

describe('the cameras', () => {
  test('ask once for a refused permission, offer Settings, and open when it is given there', async () => {
    permissions.granted.clear()
    permissions.refused.add('camera')
    await app.launch()
    await failed()
    for (const state of ['background', 'active']) setAppState(state)
    await wait(100)
    await failed()
    expect([app.get(getCameraError).code, permissions.requests]).toEqual(['denied', ['microphone', 'camera']])

    app.dispatch(cameraActions.openSettings())
    setAppState('background')
    permissions.granted.add('camera')
    await wait(100)
    setAppState('active')
    await app.ready()
    expect(permissions.settingsOpened).toBe(1)
  })

  test('disable Dual without multi-camera support, and Back with one camera', async () => {
    Object.assign(cameras, { hasDual: false, positions: ['front'] })
    await open()

    expect(app.get(getModeOptions).map(({ reason }) => reason))
      .toEqual([null, 'No back camera on this device', 'Dual camera not supported on this device'])
  })

  test('report the quality that was granted, and give 4K60 HDR back on leaving Dual', async () => {
    await open()
    app.dispatch(cameraActions.chooseQuality({ resolution: '4k', fps: 60, hdr: true }))
    const seen = []
    for (const mode of ['back', 'dual', 'back', 'selfie']) {
      await app.switchTo(mode)
      seen.push(Object.values(app.get(getQuality)).join())
    }

    expect(seen).toEqual(['4k,60,true', '1080p,30,false', '4k,60,true', '1080p,60,false'])
  })

  test('offer nothing that needs HEVC when the engine cannot decode it', async () => {
    await open()
    const { getDefaultCamera } = await library.VisionCamera.createDeviceFactory()
    const found = { single: { back: getDefaultCamera('back') }, pair: null }
    const best = ({ back }) => back[0]
    let unasked
    jest.isolateModules(() => {
      jest.doMock('@core/engine', () => ({ engine }))
      unasked = require('@core/camera/phone/hardware')
    })
    expect(best(await qualitiesByMode(found))).toEqual({ resolution: '4k', fps: 60, hdr: true })

    engine.attach({ call: async () => false })
    expect(best(await unasked.qualitiesByMode(found))).toEqual({ resolution: '4k', fps: isIos() ? 30 : 60, hdr: false })
  })

  test('stop both files at the limit', async () => {
    await open()
    app.dispatch(settingsActions.change({ defaultLimitSec: 15 }))
    cameras.recorderLagMs = { front: 120, back: 20 }
    await app.switchTo('dual')
    await app.startTake()

    const { take, front, back } = await app.lastTake()
    expect([front.durationMs, back.durationMs, take.backOffsetMs]).toEqual([15000, 15000, -100])
    expect(app.notices()).toEqual([])
  })

  test('keep a take that the disk cut short, out of backups, and say why', async () => {
    await open()
    await app.startTake()
    await wait(2000)
    cameras.failRecording(isIos() ? 'Error Domain=AVFoundationErrorDomain Code=-11807 "Disk Full"' : 'ERROR_INSUFFICIENT_STORAGE')

    const { take } = await app.lastTake()
    expect(app.notices()).toEqual([expect.stringContaining('Storage is full')])
    expect([...disk.excludedFromBackup].some(folder => disk.pathOf(take.frontFileUri).startsWith(folder))).toBe(true)
  })

  test('keep a take through a session error, and come back', async () => {
    await open()
    await app.switchTo('dual')
    await app.startTake()
    await wait(2000)
    if (isIos()) cameras.interrupt('video-device-not-available-due-to-system-pressure')
    else cameras.fail('Camera has been removed!')

    expect((await app.lastTake()).take.mode).toBe('dual')
    expect(app.notices()[0]).toContain(isIos() ? 'too hot' : 'unplugged')
    await app.ready()
    expect(app.get(getLiveMode)).toBe('dual')
  })
})

describe('the microphone', () => {
  test('reads in dBFS through a switch, and pauses for a take so that the take has the sound', async () => {
    await open()
    await until(() => app.get(getLevel) === -20)
    const [meter] = audio.recorders
    await app.switchTo('dual')
    expect([...audio.recorders]).toEqual([meter])

    await app.startTake()
    await wait(1000)
    expect([app.get(getLevel), audio.recorders.size]).toEqual([null, 0])

    cameras.failRecording('ERROR_ENCODING_FAILED')
    const { front, back } = await app.lastTake()
    expect([front.hasSound, back.hasSound]).toEqual([true, false])
    audio.amplitude = 0.01
    await until(() => app.get(getLevel) === -40)
  })

  test('lists built-in, wired and wireless inputs, and routes the choice where the phone allows', async () => {
    audio.plugged = ['built-in', 'wired', 'wireless']
    await open()
    expect(app.get(getInputs).map(({ kind }) => kind)).toEqual(audio.plugged)
    expect(app.get(getCanChooseInput)).toBe(isIos())

    app.dispatch(microphoneActions.choose(app.get(getInputs)[2].id))
    await wait(1500)
    expect([audio.routedTo, chosenKind()]).toEqual(Array(2).fill(isIos() ? 'wireless' : 'built-in'))
  })

  test('is named as the cause during a call', async () => {
    audio.isOnCall = true
    await app.launch()
    await failed()

    expect(app.get(getCameraError).message).toBe('The microphone is in use by another app.')
  })

  test('records a voiceover as a WAV in the project, and lets go', async () => {
    await open()
    app.show('Editor')
    await wait(5000)
    const voice = await settled(microphoneService.recordVoice({ stem: 'projects/a/voice', inputId: null }))
    await wait(1500)
    const { path, durationMs } = await settled(voice.stop())

    const file = probe(disk.pathOf(path))
    expect([path, file.audio.channels, file.audio.sample_rate]).toEqual(['projects/a/voice.wav', 1, '48000'])
    expect(file.durationMs).toBeCloseTo(durationMs, -1)
    expect([audio.recorders.size, audio.isActive]).toEqual([0, false])
  })

  // Android's side of the library reports no route changes.
  if (isIos()) {
    test('stays on its input when another is plugged in, and ends a take whose input is pulled out', async () => {
      Object.assign(audio, { plugged: ['built-in', 'wired'], routedTo: 'wired' })
      await open()
      await app.startTake()
      audio.plug('wireless')
      await wait(1500)
      expect([audio.routedTo, app.get(getInputs).length]).toEqual(['wired', 3])

      audio.unplug('wired')
      expect((await app.lastTake()).take.micSource).toBe('USB Lavalier')
      await until(() => chosenKind() === 'built-in')
    })
  }
})

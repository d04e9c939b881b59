// What a switch keeps, restores and resets.
import { BUILT_IN, app, devices } from '../../../test/support/simulated-app'

import { getInputId, microphoneActions } from '@core/microphone'
import { prompterActions } from '@core/prompter'

import { cameraActions, describeQuality, getLayout, getLenses, getLiveMode, getQuality } from '.'

const EARBUDS = { id: 'buds', name: 'Earbuds', kind: 'wireless' }

const choose = (mode, ms) => app.send(cameraActions.chooseMode(mode), ms)

beforeEach(async () => {
  await app.install()
  await app.show('Camera')
  devices.calls.length = 0
})

test('zoom and exposure come back with their lens, even when it rejects them at first', async () => {
  await app.send(cameraActions.adjust('front', { zoom: 20, exposure: -1 }))
  await choose('back')
  await app.send(cameraActions.adjust('back', { zoom: 2 }))
  let refusals = 2
  devices.behave = name => name === 'adjust' && refusals-- > 0 ? { code: 'unsupported' } : {}
  await choose('selfie', 1000)
  await choose('dual')
  expect(devices.settings).toEqual({ front: { zoom: 8, exposure: -1 }, back: { zoom: 2, exposure: 0 } })
})

test('a lock stays on a lens that ran on, and goes from one that closed', async () => {
  await choose('dual')
  for (const lens of ['front', 'back']) await app.send(cameraActions.focus(lens, { x: 0.2, y: 0.4, lock: true }))
  await choose('selfie')
  await choose('dual')
  expect(app.get(getLenses)).toMatchObject({ front: { focus: { lock: true } }, back: { focus: null } })
})

test('a lock that the camera refuses leaves no badge', async () => {
  devices.behave = name => name === 'focus' ? { code: 'unsupported' } : {}
  await app.send(cameraActions.focus('front', { x: 0.5, y: 0.5, lock: true }), 2000)
  expect(app.get(getLenses).front.focus).toBeNull()
  expect(app.said()).toEqual(['The camera could not lock its focus. Try again.'])
})

test('4K60 HDR comes back on leaving Dual, which says once that it lowered it', async () => {
  await app.send(cameraActions.chooseQuality({ resolution: '4k', fps: 60, hdr: true }))
  const qualities = []
  for (const mode of ['dual', 'back', 'dual', 'selfie']) {
    await choose(mode)
    qualities.push([describeQuality(app.get(getQuality)), ...app.said()])
  }
  expect(qualities).toEqual([['1080p 30', 'Dual records at 1080p 30 on this device.'], ['4K 60 HDR'], ['1080p 30'], ['4K 60 HDR']])
})

test('the mode, the layout and the zoom outlive the Editor and a restart', async () => {
  await choose('dual')
  await app.send(cameraActions.changeLayout({ layout: 'card', bubbleRect: { x: 0.1, y: 0.5, width: 0.5 }, dividerPct: 95 }))
  await app.send(cameraActions.swap())
  await app.send(cameraActions.adjust('back', { zoom: 3 }), 500)
  const layout = app.get(getLayout)
  expect(layout).toMatchObject({ layout: 'card', bubbleRect: { x: 0.1, y: 0.5, width: 0.5 }, dividerPct: 80, swapped: true })

  await app.show('Editor')
  expect([devices.running, devices.input]).toEqual([[], null])
  await app.launch()
  await app.openCamera()
  expect([app.get(getLiveMode), app.get(getLayout), devices.settings.back.zoom]).toEqual(['dual', layout, 3])
})

test('the inset with the creator\'s face lies below a script until it is dragged, and the take has it where it was shown', async () => {
  const top = () => app.get(getLayout).bubbleRect.y
  await choose('dual')
  expect(top()).toBe(0.16)
  await app.send(prompterActions.write('Look at this.'))
  expect([top(), (await app.recordTake()).layoutEvents[0].bubbleRect.y]).toEqual([0.3775, 0.3775])

  await app.send(cameraActions.changeLayout({ bubbleRect: { x: 0.1, y: 0.1, width: 0.36 } }))
  expect(top()).toBe(0.1)
  await app.send(cameraActions.changeLayout({ bubbleRect: null }))
  expect(top()).toBe(0.3775)
  await app.send(cameraActions.swap())
  expect(top()).toBe(0.16)
})

test('the chosen microphone carries on, gives way when unplugged, and returns when it is back', async () => {
  devices.changeInputs([BUILT_IN, EARBUDS])
  await app.send(microphoneActions.choose('buds'))
  for (const mode of ['dual', 'back']) await choose(mode)
  expect(devices.callsTo('openMicrophone')).toEqual(['buds'])

  devices.changeInputs([BUILT_IN])
  await app.pass(0)
  expect(app.get(getInputId)).toBe('built-in')
  expect(app.said()).toEqual(['The microphone was disconnected. Now using Phone microphone.'])

  devices.changeInputs([BUILT_IN, EARBUDS])
  await app.pass(0)
  expect([app.get(getInputId), devices.input]).toEqual(['buds', 'buds'])
})

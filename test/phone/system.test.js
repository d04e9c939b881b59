// What the system does to the app's views: the Back button, a new activity, and a keyboard that is open already.
import { DeviceEventEmitter, Keyboard } from 'react-native'

import { getScreen } from '@core/navigation'
import { settingsActions } from '@core/settings'
import { getTakePhase } from '@core/takes'

import { control, launch, pause, press, sees, type, until } from '../support/phone/app'
import { audio } from '../support/phone/audio'
import { isIos } from '../support/phone/platform'
import { cameras } from '../support/phone/vision-camera'
import { webViews } from '../support/phone/webview'

jest.mock('@core/palm/watcher', () => require('../support/phone/blind-watcher'))

let app

const shown = () => getScreen(app.store.getState())
const pressBack = () => DeviceEventEmitter.emit('hardwareBackPress')

beforeEach(() => {
  Object.assign(webViews.jobs, { canDecode: () => true, probe: () => ({ durationMs: 0 }) })
  app = launch()
})

afterEach(() => app.quit())

test('views that are mounted afresh start at Projects, and the camera is let go', async () => {
  await press('New Reel')
  await control('Record')

  app.rebuild()

  await until(() => cameras.on().length === 0 && audio.recorders.size === 0)
  expect(shown()).toBe('Projects')
  await press('New Reel')
  await control('Record')
})

test('a question that comes up over a form closes the keyboard', async () => {
  await press('Settings and keys')
  await type('Speech key', 'half-typed')
  const dismiss = jest.spyOn(Keyboard, 'dismiss')

  await press('Go back')

  await sees('Leave without saving?')
  expect(dismiss).toHaveBeenCalledTimes(1)
})

if (!isIos()) {
  test('Back does not end a take, and leaves the camera once it is over', async () => {
    await press('New Reel')
    app.store.dispatch(settingsActions.change({ countdownSec: 0 }))
    await press('Record')
    await control('Stop')
    await pause(100)

    pressBack()

    await sees('Stop the take to leave the camera.')
    expect([shown(), getTakePhase(app.store.getState())]).toEqual(['Camera', 'recording'])

    await press('Stop')
    await control('Record')
    pressBack()
    await until(() => shown() === 'Projects')
  })
}

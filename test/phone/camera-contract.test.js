import { cameraService } from '@core/camera/service'
import { engine } from '@core/engine'
import { microphoneService } from '@core/microphone/service'

import { createKit } from '../support/camera-contract/kit'
import { declareCameraContract } from '../support/camera-contract/suite'
import { footageOf, settled, until, useStudio, wait } from '../support/phone/studio'
import { cameras } from '../support/phone/vision-camera'

jest.mock('@core/palm/watcher', () => require('../support/phone/blind-watcher'))

useStudio()
engine.attach({ call: async () => true })

declareCameraContract((name, check) => test(`the camera service ${name}`, async () => {
  const kit = createKit({ cameraService, microphoneService })
  const ask = (name, ...args) => settled(kit[name](...args))
  await ask('describe')

  await check({
    ask,
    wait,
    until,
    lensesOn: cameras.on,
    zoomOf: lens => cameras.lenses[lens].zoom,
    setOpenMs: ms => { cameras.openMs = ms },
    holdBusy: lens => cameras.busy.add(lens),
    takeAway: () => cameras.interrupt('video-device-in-use-by-another-client'),
    inspect: footageOf
  }).finally(() => ask('end'))
}), expect)

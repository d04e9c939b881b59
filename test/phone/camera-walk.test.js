// core/camera/owner.property.test.js makes the services misbehave. This goes a layer down, and makes VisionCamera do it.
import fc from 'fast-check'
import { readdirSync, statSync } from 'node:fs'
import path from 'node:path'

import { LENSES_OF, MODES, cameraActions, getIsCameraReady, getLiveMode } from '@core/camera'
import { getProject, projectActions } from '@core/projects'
import { settingsActions } from '@core/settings'
import { getTakePhase, getTakes, takeActions } from '@core/takes'

import { audio } from '../support/phone/audio'
import { disk } from '../support/phone/disk'
import { setAppState, until, wait } from '../support/phone/studio'
import { cameras } from '../support/phone/vision-camera'
import { useVisit } from '../support/phone/visit'

jest.mock('@core/palm/watcher', () => require('../support/phone/blind-watcher'))

const app = useVisit()

const choose = mode => () => app.dispatch(cameraActions.chooseMode(mode))
const record = () => app.dispatch(takeActions.record())

const MOVES = [
  ...[...MODES, ...MODES].map(choose),
  record, record, record, record,
  () => app.dispatch(takeActions.stop()),
  () => app.dispatch(cameraActions.retry()),
  () => app.dispatch(cameraActions.chooseQuality({ resolution: '4k' })),
  () => app.dispatch(cameraActions.chooseQuality({ resolution: '720p' })),
  () => ['Editor', 'Camera'].forEach(app.show),
  async () => {
    cameras.interrupt('video-device-not-available-in-background')
    setAppState('background')
    await wait(30)
    setAppState('active')
  },
  () => cameras.interrupt('video-device-in-use-by-another-client'),
  () => cameras.fail('Encountered a fatal Camera error!'),
  () => { cameras.busy = new Set(cameras.busy.size > 0 ? [] : ['back']) },
  () => { cameras.openMs = cameras.openMs === 40 ? 700 : 40 }
]

const walks = fc.array(fc.tuple(fc.nat(MOVES.length - 1), fc.constantFrom(0, 2, 25, 300, 1200, 3500)), { minLength: 20, maxLength: 30 })

function filmedIn (projectId) {
  const folder = disk.pathOf(`projects/${projectId}`)
  return readdirSync(folder).filter(name => /\.(mov|mp4)$/.test(name) && statSync(path.join(folder, name)).size > 0).sort()
}

test('whatever is tapped while the cameras fail, all footage is filed, and the cameras that are on are the ones shown', async () => {
  await app.launch()
  app.dispatch(settingsActions.change({ countdownSec: 1 }))

  await fc.assert(fc.asyncProperty(walks, async walk => {
    app.dispatch(projectActions.create())
    await wait(100)
    for (const [move, waitMs] of walk) {
      await MOVES[move]()
      await wait(waitMs)
      if (app.get(getIsCameraReady)) expect(cameras.on()).toEqual(LENSES_OF[app.get(getLiveMode)])
    }

    cameras.busy.clear()
    app.dispatch(takeActions.stop())
    await until(() => app.get(getTakePhase) === 'idle')
    await wait(12000)
    expect(await app.switchTo('dual')).toBe('dual')
    expect((await app.take()).front.hasSound).toBe(true)

    const filed = app.get(getTakes).flatMap(take => [take.frontFileUri, take.backFileUri]).filter(Boolean).map(file => path.basename(file))
    expect(filed.sort().toArray()).toEqual(filmedIn(app.get(getProject).id))
    expect([cameras.on(), cameras.crashes, audio.recorders.size]).toEqual([LENSES_OF.dual, [], 1])
  }), { seed: 16, numRuns: Number(process.env.PROPERTY_RUNS ?? 6), endOnFailure: true })
}, 600000)

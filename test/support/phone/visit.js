// The real store and sagas on the Camera screen, over the studio's cameras.
import { cameraActions, getIsCameraReady, getLiveMode } from '@core/camera'
import { engine } from '@core/engine'
import { getLaunchPhase } from '@core/lifecycle'
import { navigationActions, navigationService } from '@core/navigation'
import { noticeActions } from '@core/notices'
import { projectActions } from '@core/projects'
import { createAppStore } from '@core/store'
import { getTakePhase, getTakes, takeActions } from '@core/takes'

import { footageOf, until, useStudio, wait } from './studio'

// The fake camera's files hold their facts and no pictures, so the engine's part is read straight from those.
const JOBS = {
  canDecode: () => true,
  probe: ({ path }) => {
    const { durationMs, width, height, fps, hasSound } = footageOf(path)
    return { durationMs, width: height, height: width, fps, hasSound, hdr: false }
  },
  decodeSound: () => ({ voiceEndMs: 0 }),
  still: ({ path }) => ({ path })
}

/** Call it at the top of a test file. It gives the app, which each test starts with `await app.launch()`. */
export function useVisit () {
  let store = null
  useStudio()

  const app = {
    get: selector => selector(store.getState()),
    dispatch: action => store.dispatch(action),
    show: screen => app.dispatch(navigationActions.shown(screen)),
    ready: () => until(() => app.get(getIsCameraReady)),

    /** Opens a new reel on the Camera screen, without waiting for the camera. */
    async launch () {
      engine.attach({ call: async (name, args) => JOBS[name](args) })
      jest.spyOn(navigationService, 'go').mockImplementation(({ screen }) => app.show(screen))
      const showNotice = jest.spyOn(noticeActions, 'show').mockClear()
      app.notices = () => showNotice.mock.calls.map(([text]) => text)

      store = createAppStore()
      await until(() => app.get(getLaunchPhase) !== 'starting')
      app.dispatch(projectActions.create())
    },

    /** Gives the mode that ends up live. */
    async switchTo (mode) {
      app.dispatch(cameraActions.chooseMode(mode))
      await app.ready()
      return app.get(getLiveMode)
    },

    async startTake () {
      await app.ready()
      app.dispatch(takeActions.record())
      await until(() => app.get(getTakePhase) === 'recording')
    },

    /** Waits for the take to be saved, and gives the last one with what each of its files holds. */
    async lastTake () {
      await until(() => app.get(getTakePhase) === 'idle')
      const take = app.get(getTakes).last()
      return take && { take, front: take.frontFileUri && footageOf(take.frontFileUri), back: take.backFileUri && footageOf(take.backFileUri) }
    },

    async take (forMs = 1000) {
      await app.startTake()
      await wait(forMs)
      app.dispatch(takeActions.stop())
      return app.lastTake()
    }
  }

  afterEach(async () => {
    app.show('Projects')
    await wait(20000)
    store.close()
  })
  return app
}

// The real store and sagas over the simulated devices, on Jest's fake clock. Require it before anything from core.
const fs = require('node:fs')

const simulated = require('./simulated-devices')

for (const domain of ['camera', 'chimes', 'microphone']) jest.doMock(`../../src/core/${domain}/service`, () => simulated)
jest.doMock('../../src/core/engine/engine', () => simulated)

const { lifecycleActions } = require('../../src/core/lifecycle')
const { navigationActions } = require('../../src/core/navigation')
const { noticeActions } = require('../../src/core/notices')
const { Project, Script, getProject, projectActions } = require('../../src/core/projects')
const { projectService } = require('../../src/core/projects/service')
const { createAppStore } = require('../../src/core/store')
const { takeActions } = require('../../src/core/takes')
const { rows } = require('./phone/async-storage')
const { disk } = require('./phone/disk')

const { devices } = simulated
const PROJECT_ID = 'reel'
const COUNTDOWN_MS = 3000

let store = null

const app = {
  pass: ms => jest.advanceTimersByTimeAsync(ms),
  get: selector => selector(store.getState()),
  project: () => app.get(getProject),
  stored: async () => (await projectService.open(PROJECT_ID, project => ({ project }))).project,
  files: (folder = `projects/${PROJECT_ID}`) => fs.existsSync(disk.pathOf(folder))
    ? fs.readdirSync(disk.pathOf(folder)).filter(name => !name.startsWith('project.'))
    : [],

  /** Dispatches, then lets `ms` go by. */
  async send (action, ms = 0) {
    store.dispatch(action)
    await app.pass(ms)
  },

  show: (screen, ms) => app.send(navigationActions.shown(screen), ms),
  setForeground: (isForeground, ms) => app.send(lifecycleActions.foregroundChanged(isForeground), ms),

  /** The notices shown since the last call. */
  notices () {
    const { notices } = store.getState()
    for (const { text } of notices) store.dispatch(noticeActions.dismiss(text))
    return notices
  },
  said: () => app.notices().map(({ text }) => text),

  startTake: () => app.send(takeActions.record(), COUNTDOWN_MS),

  async recordTake (ms = 2000) {
    await app.startTake()
    await app.pass(ms)
    await app.send(takeActions.stop(), 10)
    return app.project().takes.last()
  },

  /** Ends the app without warning, if it is running, and starts it again on the same storage. */
  async launch () {
    store?.close()
    jest.clearAllTimers()
    const { hardware, inputs, behave } = devices
    Object.assign(devices.reset(), hardware && { hardware, inputs, behave })
    store = createAppStore()
    await app.pass(0)
  },

  /** A fresh install with a new reel, short of the Camera, so that a test can set the devices up first. */
  async install () {
    jest.useFakeTimers()
    disk.erase()
    rows.clear()
    devices.reset()
    await app.launch()
    await app.send(projectActions.opened(Project({ id: PROJECT_ID, title: 'Reel', script: Script({ id: 'script' }) })))
  },

  async openCamera () {
    await app.send(projectActions.opened(await app.stored()))
    await app.show('Camera')
  }
}

afterAll(() => store?.close())

module.exports = { ...simulated, app, disk }

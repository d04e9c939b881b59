// The phone's side of the engine, from the components down to the WebView's messages.
const { act, render } = require('@testing-library/react-native')
const { NavigationContext } = require('@react-navigation/native')
const { Provider } = require('react-redux')
const { applyMiddleware, legacy_createStore: createStore } = require('redux')
const { default: createSagaMiddleware, runSaga } = require('redux-saga')
const { all } = require('redux-saga/effects')

const { JobEngine } = require('@components/job-engine')
const { ReelPreview } = require('@components/reel-preview')
const { engine, runJob } = require('@core/engine')
const { STALL_SECONDS } = require('@core/engine/engine')
const { files } = require('@core/files')
const { lifecycleActions } = require('@core/lifecycle')
const { getIsPlaying, getPlayheadMs, getPreviewError, previewActions, previewSagas } = require('@core/preview')
const { projectActions } = require('@core/projects')
const { rootReducer } = require('@core/reducers')
const { timelineActions } = require('@core/timeline')
const { makeProject, until } = require('../support/editing')
const { webViews } = require('../support/phone/webview')

const never = () => new Promise(() => {})
const settle = isDone => act(() => until(isDone))

describe('jobs', () => {
  beforeEach(() => render(<JobEngine />))

  test('a job asked for before the page is up waits for it, and reads and writes the app’s files', async () => {
    await files.writeBytes('take.mp4', Uint8Array.of(1, 2, 3, 250))
    webViews.jobs.copy = async (args, { ask }) => ask('write', 'copy.mp4', await ask('read', 'take.mp4', 2, 100), 1)
    await engine.run('copy')
    expect([...await files.readBytes('copy.mp4')]).toEqual([0, 3, 250])

    webViews.jobs.read = (args, { ask }) => ask('read', 'gone.mp4', 0, 1)
    await expect(engine.run('read')).rejects.toMatchObject({ code: 'missing' })
  })

  test('a job is cancelled with its saga', async () => {
    let working
    webViews.jobs.work = (args, { signal }) => new Promise((resolve, reject) => (working = signal).addEventListener('abort', reject))
    const task = runSaga({}, runJob, 'work')
    await until(() => working)
    task.cancel()
    await until(() => working.aborted)
    expect(task.isCancelled()).toBe(true)
  })

  test('when the WebView dies its jobs fail, and the next runs in a new one', async () => {
    Object.assign(webViews.jobs, { hang: never, answer: () => 42 })
    const [page] = webViews.pages
    const failing = engine.run('hang').catch(error => error)
    await until(() => page.heard.length > 0)
    act(page.kill)
    expect(await failing).toMatchObject({ code: 'engine-died' })
    expect(await engine.run('answer')).toBe(42)
  })

  test('the watchdog restarts an engine that has gone quiet, but not one that is slow', async () => {
    await engine.run('still', { path: 'still.jpg' })
    jest.useFakeTimers()
    const [page] = webViews.pages
    const pass = seconds => act(() => jest.advanceTimersByTimeAsync(seconds * 1000))
    let report, failure
    webViews.jobs.slow = (args, { progress }) => never(report = progress)
    engine.run('slow').catch(error => { failure = error })

    for (let round = 0; round < 3; round++) {
      await pass(STALL_SECONDS - 1)
      report(0.5)
    }
    expect(failure).toBeUndefined()
    await pass(STALL_SECONDS + 1)
    jest.useRealTimers()
    expect(failure).toMatchObject({ code: 'stalled' })
    expect(webViews.pages).toHaveLength(1)
    expect(webViews.pages).not.toContain(page)
  })
})

describe('the preview', () => {
  let store, running, actions, screen
  const focused = { isFocused: () => true, addListener: () => () => {} }
  const page = () => webViews.pages[0]
  const lastHeard = name => page().heard.findLast(([heard]) => heard === name)?.[1]
  const select = selector => selector(store.getState())

  /** Dispatches, and returns the cue that the engine gets for it. */
  async function cue (action) {
    page().heard.length = 0
    act(() => { store.dispatch(action) })
    await settle(() => lastHeard('cue'))
    return lastHeard('cue')
  }
  const report = news => act(() => page().report(news))

  beforeEach(async () => {
    const sagas = createSagaMiddleware()
    actions = []
    store = createStore((state, action) => actions.push(action.type) && rootReducer(state, action), applyMiddleware(sagas))
    running = sagas.run(function * () { yield all(previewSagas) })
    store.dispatch(projectActions.opened(makeProject({ a: 4000 })))
    screen = render(<Provider store={store}><NavigationContext value={focused}><ReelPreview /></NavigationContext></Provider>)
    await settle(() => lastHeard('show') && lastHeard('cue'))
  })
  afterEach(() => running.cancel())

  test('follows the plan, and sends a drag as the changed item alone', async () => {
    expect(lastHeard('show').clips).toHaveLength(1)
    act(() => { store.dispatch(timelineActions.split(1000)) })
    await settle(() => lastHeard('show').clips.length === 2)

    page().heard.length = 0
    act(() => { store.dispatch(previewActions.nudgeItem({ captions: { positionPct: 20 } })) })
    await settle(() => lastHeard('nudge'))
    expect(page().heard).toEqual([['nudge', { captions: { positionPct: 20 } }]])
  })

  test('the engine’s clock moves the playhead, unless a seek has overtaken the report', async () => {
    const { turn } = await cue(previewActions.play())
    await report({ turn, timeMs: 500 })
    expect(select(getPlayheadMs)).toBe(500)

    expect(await cue(previewActions.seek(3000))).toMatchObject({ atMs: 3000, playing: true })
    await report({ turn, timeMs: 4000, stopped: true, ended: true })
    expect([select(getPlayheadMs), select(getIsPlaying)]).toEqual([3000, true])
    expect(actions).not.toContain(previewActions.ENDED)
  })

  test('stops at the end, and plays again from the start', async () => {
    const { turn } = await cue(previewActions.play({ muted: true }))
    await report({ turn, timeMs: 4000, stopped: true, ended: true })
    expect(select(getIsPlaying)).toBe(false)
    expect(actions).toContain(previewActions.ENDED)
    expect(await cue(previewActions.play())).toMatchObject({ atMs: 0, playing: true, muted: false })
  })

  test('pauses in the background, and rewinds for another reel', async () => {
    await cue(previewActions.seek(2000))
    await cue(previewActions.play())
    expect(await cue(lifecycleActions.foregroundChanged(false))).toMatchObject({ playing: false })
    expect(await cue(projectActions.opened(makeProject({ b: 4000 }).set('id', 'other')))).toMatchObject({ atMs: 0 })
  })

  test('after its WebView dies it comes back paused at the playhead', async () => {
    await cue(previewActions.seek(2000))
    await cue(previewActions.play())
    act(page().kill)
    await settle(() => lastHeard('show') && lastHeard('cue'))
    expect(lastHeard('cue')).toMatchObject({ atMs: 2000, playing: false })
    expect(select(getPreviewError)).toBeNull()
  })

  test('shows why it cannot play, until that is put right', async () => {
    const { turn } = await cue(previewActions.play())
    await report({ turn, stopped: true, error: 'A file is missing.' })
    expect(screen.getByText('A file is missing.')).toBeTruthy()
    await report({ turn, error: null })
    expect(screen.queryByText('A file is missing.')).toBeNull()
  })
})

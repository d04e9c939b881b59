const fs = require('node:fs')

const { app, disk, engine } = require('../../../test/support/simulated-app')
const { exportActions, getExport } = require('@core/exports')
const { historyActions } = require('@core/history')
const { previewActions } = require('@core/preview')
const { getPlan } = require('@core/projects')

const { getFaceProgress, getLook, lookActions } = require('.')

const TRACKING_MS = 1000
const runOtherJob = engine.run

let jobs
let problem

// Halfway through, a tracking job reports its progress; at the end it fails or leaves its file.
async function trackFaces ({ path }, { onProgress, signal }) {
  const half = () => new Promise(resolve => setTimeout(resolve, TRACKING_MS / 2))
  await half()
  onProgress(0.5)
  await half()
  if (problem) throw new Error(problem)
  if (!signal.aborted) fs.writeFileSync(disk.pathOf(path), '{}')
}

engine.run = (name, args, options) => {
  jobs.push({ name, args, ...options })
  return name === 'trackFaces' ? trackFaces(args, options) : name === 'exportReel' ? new Promise(() => {}) : runOtherJob(name, args)
}

const jobsCalled = wanted => jobs.filter(({ name }) => name === wanted)
const tracksIn = plan => Object.values(plan.takes).map(take => take.facesPath !== null && fs.existsSync(disk.pathOf(take.facesPath)))
const setClearSkin = (clearSkin, ms) => app.send(lookActions.change({ clearSkin }), ms)

beforeEach(async () => {
  jobs = []
  problem = null
  await app.install()
  await app.show('Camera', 100)
  await app.recordTake(1000)
  await app.recordTake(3000)
  await app.show('Editor', 100)
})

test('a change is kept in range and can be undone', async () => {
  await app.send(lookActions.change({ reelLook: 140 }))
  expect(app.get(getLook).toJS()).toEqual({ clearSkin: 0, reelLook: 100 })
  await app.send(historyActions.undo())
  expect(app.get(getLook).reelLook).toBe(0)
})

test('faces are tracked only for Clear Skin, once for each take, with progress by length', async () => {
  await app.send(lookActions.change({ reelLook: 50 }), TRACKING_MS)
  expect(jobsCalled('trackFaces')).toEqual([])

  await setClearSkin(40, 1.6 * TRACKING_MS)
  expect([tracksIn(app.get(getPlan)), app.get(getFaceProgress)]).toEqual([[true, false], 0.62])
  await setClearSkin(80, 3 * TRACKING_MS)
  expect([tracksIn(app.get(getPlan)), app.get(getFaceProgress)]).toEqual([[true, true], null])
  expect(jobsCalled('trackFaces')).toHaveLength(2)
})

test('dragging the slider starts the tracking', async () => {
  await app.send(previewActions.nudgeItem({ look: { clearSkin: 5 } }), 10)
  expect(jobsCalled('trackFaces')).toHaveLength(1)
})

test('tracking gives way to the camera, and resumes in the Editor', async () => {
  await setClearSkin(40, 10)
  await app.show('Camera', 3 * TRACKING_MS)
  expect(jobsCalled('trackFaces').map(({ signal }) => signal.aborted)).toEqual([true])
  expect(app.get(getFaceProgress)).toBe(null)

  await app.show('Editor', 3 * TRACKING_MS)
  expect(tracksIn(app.get(getPlan))).toEqual([true, true])
})

test('an export waits for the faces, and has a lost track made again', async () => {
  await setClearSkin(40, 1.5 * TRACKING_MS)
  fs.rmSync(disk.pathOf(jobsCalled('trackFaces')[0].args.path))
  await app.show('Export')
  await app.send(exportActions.start(), TRACKING_MS)
  expect(jobsCalled('exportReel')).toEqual([])

  await app.pass(TRACKING_MS)
  expect(tracksIn(jobsCalled('exportReel')[0].args.plan)).toEqual([true, true])
})

test('a failure is shown, is not retried unasked, and stops an export', async () => {
  problem = 'This take can’t be played.'
  await setClearSkin(40, 5 * TRACKING_MS)
  expect(app.said()).toEqual(['Clear Skin could not find the faces. This take can’t be played.'])
  await app.pass(5 * TRACKING_MS)
  expect(jobsCalled('trackFaces')).toHaveLength(1)

  await app.show('Export')
  await app.send(exportActions.start(), 5 * TRACKING_MS)
  expect(jobsCalled('exportReel')).toEqual([])
  expect(app.get(getExport).error).toContain('could not find the faces')
})

// Footage of a face whose parts lie at known places, and measures of how sharp those parts are.
const { expect } = require('@playwright/test')

const { exportTo } = require('./engine-suite')
const { made, mean, readFrame } = require('./media')
const { buildProject } = require('./seed')
const { sharedData } = require('./shared-data')

const [WIDTH, HEIGHT] = [1080, 1920]

// In pixels of the 1080x1920 frame, with the face in the middle. Model-labelled.
const PARTS = {
  forehead: [470, 550, 140, 50],
  leftCheek: [350, 830, 70, 70],
  rightCheek: [690, 820, 60, 70],
  leftEye: [390, 745, 70, 30],
  rightEye: [630, 748, 70, 30],
  brow: [620, 668, 110, 24],
  lips: [480, 1000, 150, 50],
  hair: [400, 380, 300, 70],
  background: [830, 1040, 120, 200]
}
const SKIN = ['forehead', 'leftCheek', 'rightCheek']

/**
 * A still face under fixed grain, which gives every part detail to lose and is coarse enough for an encoder
 * to keep. It slides right by `shift` pixels a second.
 */
const makeFace = ({ seconds, shift = 0, filter = 'null', grain = 10 }) => made('mp4', '-i', sharedData('faces/selfie_0a787971.jpg'),
  '-vf', `${filter},format=yuv420p,noise=c0s=${grain},scale=-2:${HEIGHT},loop=-1:1,fps=30,crop=${WIDTH}:${HEIGHT}:180-${shift}*t:0`,
  '-t', seconds, '-c:v', 'libx264', '-preset', 'ultrafast', '-crf', 12)

/** The mean step in green between neighbouring pixels of a rect of a full-size frame. */
function detailIn ({ width, rgb }, [left, top, across, down]) {
  const steps = []
  for (let y = top; y < top + down; y++) {
    for (let x = left; x < left + across; x++) steps.push(Math.abs(rgb[3 * (y * width + x) + 1] - rgb[3 * (y * width + x + 1) + 1]))
  }
  return mean(steps)
}

/** A seeded reel's plan, with its faces tracked. */
async function trackedPlan (engine, ...takes) {
  const plan = engine.putProject(buildProject({ takes: takes.map(take => ({ ...take, facesTracked: true })) }))
  for (const take of Object.values(plan.takes)) await engine.run('trackFaces', { take, path: take.facesPath })
  return plan
}

/** The full-size frame at `atMs` of the plan's export with this look. */
async function exportedFrame (engine, plan, look, atMs = 0) {
  await exportTo(engine, { ...plan, look: { clearSkin: 0, reelLook: 0, ...look } })
  return readFrame(engine.file('reel.mp4'), atMs, WIDTH, HEIGHT)
}

/** `move` takes a part's rect to where the frames show it. */
function expectOnlySkinSmoothed (before, after, move = rect => rect) {
  for (const [name, rect] of Object.entries(PARTS)) {
    const kept = detailIn(after, move(rect).map(Math.round)) / detailIn(before, move(rect).map(Math.round))
    if (SKIN.includes(name)) expect(kept, name).toBeLessThan(0.5)
    else expect(kept, name).toBeGreaterThan(0.93)
  }
}

module.exports = { PARTS, WIDTH, detailIn, expectOnlySkinSmoothed, exportedFrame, makeFace, trackedPlan }

// A scene is a shot whose panes hold their decoded `picture`: `{ image, rotation, flip }`, where the image is a
// VideoFrame as stored, and the rest turns it upright.
import { groupBy } from '@core/reel/numbers'
import { countFrames } from '@core/reel/output'

import { held } from '../errors'
import { planRuns } from './shots'

// How long before a seam the next take's decoders start.
const WARM_UP_FRAMES = 20

export const imagesOf = scene => scene.panes.map(pane => pane.picture.image)

export function closeScene (scene) {
  for (const image of imagesOf(scene)) image.close()
}

function toPicture (sample) {
  const picture = { image: sample.toVideoFrame(), rotation: sample.rotation, flip: sample.flip }
  sample.close()
  return picture
}

function startRun (footage, shots) {
  const readers = new Map([...groupBy(shots.flatMap(shot => shot.panes), pane => pane.path)].map(([path, panes]) =>
    [path, held(footage(path).then(video => video.framesAt(panes.map(pane => pane.fileMs))))]))

  async function read (shot) {
    const scene = { ...shot, panes: [] }
    try {
      for (const pane of shot.panes) {
        const { value: sample } = await (await readers.get(pane.path)).next()
        scene.panes.push({ ...pane, picture: toPicture(sample) })
      }
      return scene
    } catch (error) {
      closeScene(scene)
      throw error
    }
  }

  function stop () {
    for (const reader of readers.values()) reader.then(frames => frames.return(), () => {})
  }

  return { shots, read, stop }
}

/** The scenes of frames `first` up to `end`. Close each one. */
export async function * readScenes (footage, plan, first = 0, end = countFrames(plan)) {
  const runs = planRuns(plan, first, end)
  const started = []

  function startNext () {
    const { value: shots } = runs.next()
    if (shots) started.push(startRun(footage, shots))
  }

  try {
    for (startNext(); started.length > 0; started.shift().stop()) {
      const [{ shots, read }] = started
      for (const [index, shot] of shots.entries()) {
        if (index === Math.max(0, shots.length - WARM_UP_FRAMES)) startNext()
        yield await read(shot)
      }
    }
  } finally {
    for (const run of started) run.stop()
  }
}

export async function readScene (footage, plan, frame) {
  const scenes = readScenes(footage, plan, frame, frame + 1)
  const { value } = await scenes.next()
  await scenes.return()
  return value
}

// A shot says what one frame of the reel shows: `{ frame, timeMs, takeId, panes }`, where a pane is a camera's
// place in the frame and the time in its file.
import { layoutAt, placeCameras } from '@core/reel/geometry'
import { frameStartMs } from '@core/reel/output'
import { clipAt, toSourceTime } from '@core/reel/timeline'

// Recorded timestamps wobble. Asking well inside a frame's span, never near its edge, keeps frames from
// doubling and dropping; 0.4 of the way is also inside a frame of 60 fps footage.
const INTO_FRAME = 0.4
const steadied = (timeMs, stepMs) => (Math.floor(timeMs / stepMs + 1e-6) + INTO_FRAME) * stepMs

/** A frame shows the reel as it is at the frame's middle, so the picture is never more than half a frame from the sound. */
export function planShot (plan, frame) {
  const timeMs = frameStartMs(plan, frame + 0.5)
  const clip = clipAt(plan.clips, timeMs)
  const take = plan.takes[clip.takeId]
  const sourceMs = toSourceTime(clip, timeMs)
  const stepMs = frameStartMs(plan, Math.min(clip.speed, 1))
  const panes = placeCameras(layoutAt(take.layoutEvents, sourceMs), take.mode).map(pane => {
    const { path, offsetMs, flip } = take[pane.lens]
    return { ...pane, path, flip, fileMs: steadied(sourceMs - offsetMs, stepMs) }
  })
  return { frame, timeMs, takeId: take.id, panes }
}

/** The shots from `first` up to `end`, in runs from one take each. A run needs one decoder for each camera, however it is cut. */
export function * planRuns (plan, first, end) {
  let run = []
  for (let frame = first; frame < end; frame++) {
    const shot = planShot(plan, frame)
    if (run.length > 0 && run[0].takeId !== shot.takeId) {
      yield run
      run = []
    }
    run.push(shot)
  }
  if (run.length > 0) yield run
}

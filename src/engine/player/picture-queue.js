// Pictures drawn ahead of the playhead. A cut makes the decoders skip footage, and these carry the preview across it.
// They are kept as small canvases, since a hardware decoder stalls when many of its frames are held.
import { countFrames, frameAt } from '@core/reel/output'

import { createSurface } from '../picture/artist'
import { closeScene, readScenes } from '../picture/scenes'

const PREVIEW_FPS = 30
const QUEUED_PICTURES = 14
const READY_PICTURES = 7
// With less than this in hand, the next cut would empty the queue.
const SAFE_LEAD_MS = 280
// Past this, decoding cannot catch up frame by frame, and jumps ahead of the playhead.
const HOPELESS_MS = 400
const JUMP_MS = 500

/** `nowMs()` is the playhead. `getArtist()` is asked for each picture, so a new look shows without a restart. */
export function createPictureQueue ({ footage, plan: whole, size, fromMs, nowMs, getArtist, signal }) {
  const plan = { ...whole, fps: PREVIEW_FPS }
  const queued = []
  const spare = []
  let onTaken = () => {}
  let isReady = false
  let onReady
  const ready = new Promise(resolve => { onReady = resolve })
  signal.addEventListener('abort', () => onTaken())

  async function enqueue (scene) {
    const ctx = spare.pop() ?? createSurface(size)
    await getArtist().drawPictures(ctx, scene)
    queued.push({ ctx, timeMs: scene.timeMs })
    isReady ||= queued.length >= READY_PICTURES || nowMs() > fromMs
    if (isReady) onReady()
  }

  /** Returns the frame to carry on from. */
  async function fillFrom (first) {
    let hasSkipped = false
    for await (const scene of readScenes(footage, plan, first)) {
      const lateMs = nowMs() - scene.timeMs
      // A device that falls behind draws every other picture until it has caught up, which is smoother than a stall.
      hasSkipped = isReady && lateMs > -SAFE_LEAD_MS && !hasSkipped
      try {
        if (!hasSkipped && !signal.aborted) await enqueue(scene)
      } finally {
        closeScene(scene)
      }
      if (lateMs > HOPELESS_MS) return Math.max(scene.frame + 1, frameAt(plan, nowMs() + JUMP_MS))
      while (queued.length >= QUEUED_PICTURES && !signal.aborted) await new Promise(resolve => { onTaken = resolve })
      if (signal.aborted) break
    }
    return Infinity
  }

  async function fill () {
    for (let frame = frameAt(plan, fromMs); frame < countFrames(plan) && !signal.aborted;) frame = await fillFrom(frame)
  }

  const filled = fill()
  return {
    /** Settles when there is enough to start playing. */
    ready: Promise.race([ready, filled]),
    filled,

    /** Passes the newest picture that is due to `show`, if there is one, and drops those before it. */
    takeDue (show) {
      const dueMs = nowMs() + 500 / PREVIEW_FPS
      const due = queued.splice(0, queued.filter(({ timeMs }) => timeMs <= dueMs).length)
      if (due.length === 0) return
      show(due.at(-1))
      spare.push(...due.map(({ ctx }) => ctx))
      onTaken()
    }
  }
}

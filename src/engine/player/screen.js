// The preview's canvas, and the still picture on it while nothing plays.
import { FRAME_ASPECT } from '@core/reel/geometry'
import { clamp } from '@core/reel/numbers'
import { frameAt } from '@core/reel/output'

import { createArtist, createSurface } from '../picture/artist'
import { closeScene, readScene } from '../picture/scenes'
import { planShot } from '../picture/shots'

const WIDTH_RANGE = [180, 720]

/** Runs `task` now, or once more after the run in hand. So of many quick changes, the latest wins. */
function latestWins (task) {
  let running = null
  let isStale = false
  async function run () {
    try {
      do {
        isStale = false
        await task()
      } while (isStale)
    } finally {
      running = null
    }
  }
  return () => {
    isStale = true
    return (running ??= run())
  }
}

export function createScreen (host, canvas, footage) {
  const ctx = canvas.getContext('2d', { alpha: false })
  let plan = null
  let stillMs = null
  let drawn = { plan: null, artist: null }
  // Kept decoded, so that a drag of the text or the look redraws without reading the file.
  let held = null

  function getSize () {
    const width = 9 * Math.round(clamp(canvas.clientWidth * devicePixelRatio, ...WIDTH_RANGE) / 9)
    return { width, height: Math.round(width / FRAME_ASPECT) }
  }

  function present ({ ctx: { canvas: picture }, timeMs }) {
    if (canvas.width !== picture.width) Object.assign(canvas, { width: picture.width, height: picture.height })
    ctx.drawImage(picture, 0, 0)
    drawn.artist.drawText(ctx, timeMs)
  }

  function letGo () {
    if (held) closeScene(held.scene)
    held = null
  }

  async function drawStill ({ plan, artist }, atMs) {
    const frame = frameAt(plan, atMs)
    const shot = JSON.stringify(planShot(plan, frame))
    if (held?.shot !== shot) {
      const scene = await readScene(footage, plan, frame)
      letGo()
      held = { shot, scene }
    }
    const size = getSize()
    const manner = JSON.stringify([size, plan.look, plan.takes[held.scene.takeId].facesPath])
    if (held.manner !== manner) {
      held.ctx = held.ctx?.canvas.width === size.width ? held.ctx : createSurface(size)
      await artist.drawPictures(held.ctx, held.scene)
      held.manner = manner
    }
    if (stillMs !== null) present({ ctx: held.ctx, timeMs: held.scene.timeMs })
  }

  const refresh = latestWins(async () => {
    const wanted = plan
    if (wanted && drawn.plan !== wanted) drawn = { plan: wanted, artist: await createArtist(host, wanted) }
    if (wanted?.clips.length === 0) ctx.clearRect(0, 0, canvas.width, canvas.height)
    else if (wanted && stillMs !== null) await drawStill(drawn, stillMs)
    if (stillMs === null) letGo()
  })

  return {
    getSize,
    getArtist: () => drawn.artist,
    present,
    whenReady: refresh,

    /** Shows `next` held at `atMs`. With null for the time, the canvas is left to the playback. */
    show (next, atMs) {
      plan = next
      stillMs = atMs
      return refresh()
    }
  }
}

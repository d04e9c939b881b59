import { createLook } from '../look'
import { drawText, loadFonts } from '../text'
import { drawCamera } from './camera'

export const createSurface = ({ width, height }) => new OffscreenCanvas(width, height).getContext('2d', { alpha: false })

/**
 * The one way that a plan becomes pixels, at any size: for the preview, stills and the export.
 * A frame is its pictures and then its text. The two are apart so that the preview can draw pictures ahead of time.
 */
export async function createArtist (host, plan) {
  const [look] = await Promise.all([createLook(host, plan), loadFonts(host, plan)])

  const artist = {
    async drawPictures (ctx, { takeId, panes }) {
      const take = plan.takes[takeId]
      await look?.prepare(take)
      for (const pane of panes) {
        drawCamera(ctx, pane, look && (matrix => look.retouch(ctx, { take, lens: pane.lens, sourceMs: pane.fileMs, matrix })))
      }
      look?.grade(ctx)
    },

    drawText: (ctx, timeMs) => drawText(ctx, plan, timeMs, ctx.canvas),

    async drawFrame (ctx, scene) {
      await artist.drawPictures(ctx, scene)
      artist.drawText(ctx, scene.timeMs)
    }
  }
  return artist
}

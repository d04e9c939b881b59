import { FRAME_ASPECT } from '@core/reel/geometry'
import { frameAt } from '@core/reel/output'

import { engineError } from '../errors'
import { createFootage } from '../media'
import { createArtist, createSurface } from './artist'
import { closeScene, readScene } from './scenes'

const QUALITY = 0.85

export function requireFootage (plan) {
  if (plan.clips.length === 0) throw engineError('empty', 'This reel has no footage yet. Record a take first.')
}

/** The reel's frame at `atMs`, as the bytes of a JPEG. */
export async function drawStill (host, plan, atMs, width) {
  requireFootage(plan)
  const artist = await createArtist(host, plan)
  const ctx = createSurface({ width, height: Math.round(width / FRAME_ASPECT) })
  ctx.imageSmoothingQuality = 'high'
  const scene = await readScene(createFootage(host), plan, frameAt(plan, atMs))
  await artist.drawFrame(ctx, scene).finally(() => closeScene(scene))
  const jpeg = await ctx.canvas.convertToBlob({ type: 'image/jpeg', quality: QUALITY })
  return new Uint8Array(await jpeg.arrayBuffer())
}

/** Writes that frame to `path`, in place of any file there. */
export async function still (host, { plan, atMs, width, path }, { signal }) {
  const bytes = await drawStill(host, plan, atMs, width)
  signal.throwIfAborted()
  await host.remove(path)
  await host.write(path, bytes, 0)
  return { path }
}

import { FRAME_WIDTH_PT } from '@core/reel/fonts'

import { drawCaption } from './caption'
import { drawOverlay } from './overlay'

export { loadFonts } from './fonts'

/**
 * Draws the overlays and the caption that show at `timeMs` of the reel, over what is on `ctx`.
 * Text is laid out in points and then scaled, so a small preview and a 4K export wrap alike.
 */
export function drawText (ctx, plan, timeMs, { width, height }) {
  const scale = width / FRAME_WIDTH_PT
  const frame = { width: FRAME_WIDTH_PT, height: height / scale }

  ctx.save()
  ctx.scale(scale, scale)
  Object.assign(ctx, { textAlign: 'left', textBaseline: 'alphabetic', lineJoin: 'round' })
  for (const overlay of plan.overlays) {
    if (overlay.startMs <= timeMs && timeMs < overlay.endMs) drawOverlay(ctx, overlay, frame)
  }
  drawCaption(ctx, plan, timeMs, frame)
  ctx.restore()
}

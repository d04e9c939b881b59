import { OVERLAY_TEXT } from '@core/reel/fonts'

import { layOut } from './layout'
import { INK, WHITE, fill, isLight, plates } from './paint'

const SPACING = { gapEm: 0.28, leadingEm: 1.36, bleedEm: 0.45 }

/** The text in its colour, on a plate that contrasts with it. */
export function drawOverlay (ctx, { text, x, y, font, colour }, frame) {
  const words = text.split('\n').flatMap(row => (row.match(/\S+/g) ?? []).map((word, at) => ({ text: word, startsRow: at === 0 })))
  if (words.length === 0) return

  const setting = { ...OVERLAY_TEXT, ...SPACING, font, x: x * frame.width, y: y * frame.height }
  const { rows, size, rowHeight } = layOut(ctx, words, setting, frame)
  plates(ctx, rows, isLight(colour) ? INK : WHITE, { padding: size * SPACING.bleedEm, height: rowHeight * 1.2, radius: size * 0.3 })
  // A row is drawn in one go, so that the words of a right-to-left script come in their own order.
  for (const { pieces, x, width, baseline } of rows) {
    const text = pieces.map(piece => piece.text).join(' ')
    fill(ctx, { text, x: x + (width - ctx.measureText(text).width) / 2, baseline }, colour)
  }
}

import { INK, WHITE, fill, isLight, outline, plates, scaledAbout } from './paint'

const SHADE = 'rgba(0, 0, 0, 0.6)'
const ENTRANCE_MS = 140

const entrance = ({ elapsedMs }) => Math.min(elapsedMs / ENTRANCE_MS, 1)
// Rises past 1 and settles on it.
const overshoot = t => 1 + 2.7 * (t - 1) ** 3 + 1.7 * (t - 1) ** 2
// With a white highlight, the other words step back so that the spoken one still stands out.
const restingColour = colour => colour.toUpperCase() === WHITE ? '#B4B4B4' : WHITE
const edgeFor = colour => colour.toUpperCase() === INK ? WHITE : INK

const pop = {
  gapEm: 0.42,
  leadingEm: 1.3,
  bleedEm: 0.3,
  draw (ctx, { pieces, size }, colour, spoken) {
    for (const piece of pieces) {
      const isSpoken = piece.index === spoken.index
      // A long word grows less, or it would run into its neighbours.
      const growth = Math.min(0.22, 0.4 * size / piece.width)
      scaledAbout(ctx, piece, isSpoken ? 1 + growth * overshoot(entrance(spoken)) : 1, () => {
        outline(ctx, piece, 'rgba(0, 0, 0, 0.25)', size * 0.09, size * 0.05)
        outline(ctx, piece, isSpoken ? edgeFor(colour) : INK, size * 0.04)
        fill(ctx, piece, isSpoken ? colour : restingColour(colour))
      })
    }
  }
}

const box = {
  gapEm: 0.38,
  leadingEm: 1.34,
  bleedEm: 0.25,
  draw (ctx, { pieces, size, rowHeight }, colour, spoken) {
    for (const piece of pieces.filter(({ index }) => index !== spoken.index)) {
      outline(ctx, piece, SHADE, size * 0.06, size * 0.02)
      fill(ctx, piece, WHITE)
    }
    for (const piece of pieces.filter(({ index }) => index === spoken.index)) {
      scaledAbout(ctx, piece, 0.94 + 0.06 * entrance(spoken), () => {
        plates(ctx, [piece], colour, { padding: size * 0.22, height: rowHeight, radius: size * 0.24 })
        fill(ctx, piece, isLight(colour) ? INK : WHITE)
      })
    }
  }
}

const karaoke = {
  gapEm: 0.28,
  leadingEm: 1.36,
  bleedEm: 0.4,
  draw (ctx, { pieces, rows, size, rowHeight }, colour, spoken) {
    const band = edgeFor(colour) === INK ? 'rgba(0, 0, 0, 0.72)' : 'rgba(150, 150, 150, 0.9)'
    plates(ctx, rows, band, { padding: size * 0.4, height: rowHeight * 1.14, radius: size * 0.3 })
    for (const piece of pieces) {
      fill(ctx, piece, piece.index < spoken.index ? colour : restingColour(colour))
      if (piece.index !== spoken.index) continue
      ctx.save()
      ctx.beginPath()
      ctx.rect(piece.x, piece.y - rowHeight, piece.width * spoken.progress, 2 * rowHeight)
      ctx.clip()
      fill(ctx, piece, colour)
      ctx.restore()
    }
  }
}

const minimal = {
  sizeRatio: 0.75,
  gapEm: 0.28,
  leadingEm: 1.5,
  bleedEm: 0.1,
  draw (ctx, { pieces, size }, colour, spoken) {
    for (const piece of pieces) {
      ctx.globalAlpha = piece.index > spoken.index ? 0.65 : 1
      outline(ctx, piece, 'rgba(0, 0, 0, 0.45)', size * 0.05, size * 0.02)
      fill(ctx, piece, WHITE)
      if (piece.index !== spoken.index) continue
      const underline = { x: piece.x, y: piece.baseline + size * 0.33, width: piece.width * (0.4 + 0.6 * entrance(spoken)) }
      plates(ctx, [underline], colour, { padding: 0, height: size * 0.12, radius: size * 0.06 })
    }
    ctx.globalAlpha = 1
  }
}

const boldOutline = {
  capitals: true,
  gapEm: 0.34,
  leadingEm: 1.16,
  bleedEm: 0.15,
  draw (ctx, { pieces, size }, colour, spoken) {
    // Every outline goes down first, since they are thick enough to cover a neighbour's letters.
    for (const piece of pieces) {
      const edge = piece.index === spoken.index ? edgeFor(colour) : INK
      outline(ctx, piece, edge, size * 0.14, size * 0.07)
      outline(ctx, piece, edge, size * 0.14)
    }
    for (const piece of pieces) fill(ctx, piece, piece.index === spoken.index ? colour : restingColour(colour))
  }
}

/**
 * By the ids in CAPTION_STYLES. `draw` gets the laid-out line, the chosen colour, and the word being
 * spoken: its `index`, the `elapsedMs` since it began and its `progress` from 0 to 1.
 */
export const STYLES = { pop, box, karaoke, minimal, 'bold-outline': boldOutline }

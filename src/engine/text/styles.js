import { FRAME_WIDTH_PT } from '@core/reel/fonts'

import { INK, WHITE, fill, isLight, outline, plates, posed } from './paint'

const SHADE = 'rgba(0, 0, 0, 0.6)'
const EDGE = 'rgba(0, 0, 0, 0.85)'
const BAND = 'rgba(0, 0, 0, 0.72)'
const DIMMED = '#C4C4C4'
const ENTRANCE_MS = 140

const entrance = ({ elapsedMs }) => Math.min(elapsedMs / ENTRANCE_MS, 1)
// Rises past 1 and settles on it.
const overshoot = t => 1 + 2.7 * (t - 1) ** 3 + 1.7 * (t - 1) ** 2
// With a white highlight, the other words step back so that the spoken one still stands out.
const restingColour = colour => colour.toUpperCase() === WHITE ? DIMMED : WHITE

const POP = { growth: 0.28, tilt: -0.05, widestRowPt: 0.92 * FRAME_WIDTH_PT }

const pop = {
  gapEm: 0.28,
  leadingEm: 1.32,
  bleedEm: 0.2,
  draw (ctx, { pieces, rows, size }, colour, spoken) {
    const arrival = overshoot(entrance(spoken))
    for (const row of rows) {
      const inRow = pieces.filter(({ y }) => y === row.y)
      const spokenWidth = inRow.find(({ index }) => index === spoken.index)?.width ?? 0
      const gainedPt = arrival * Math.min(POP.growth * spokenWidth, POP.widestRowPt - row.width)
      for (const piece of inRow) {
        // The spoken word swells and leans, and its neighbours make way.
        const side = Math.sign(piece.index - spoken.index)
        const moved = { ...piece, x: piece.x + side * gainedPt / 2 }
        const pose = side === 0 ? { scale: 1 + gainedPt / piece.width, tilt: POP.tilt * arrival * Math.min(3 * size / piece.width, 1) } : {}
        posed(ctx, moved, pose, () => {
          outline(ctx, moved, SHADE, size * 0.04, size * 0.06)
          outline(ctx, moved, INK, size * 0.025)
          fill(ctx, moved, side === 0 ? colour : restingColour(colour))
        })
      }
    }
  }
}

const box = {
  gapEm: 0.38,
  leadingEm: 1.34,
  bleedEm: 0.25,
  draw (ctx, { pieces, size, rowHeight }, colour, spoken) {
    for (const piece of pieces.filter(({ index }) => index !== spoken.index)) {
      outline(ctx, piece, EDGE, size * 0.07, size * 0.02)
      fill(ctx, piece, WHITE)
    }
    for (const piece of pieces.filter(({ index }) => index === spoken.index)) {
      posed(ctx, piece, { scale: 0.94 + 0.06 * entrance(spoken) }, () => {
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
    plates(ctx, rows, BAND, { padding: size * 0.4, height: rowHeight * 1.14, radius: size * 0.3 })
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
      outline(ctx, piece, EDGE, size * 0.065, size * 0.02)
      fill(ctx, piece, piece.index > spoken.index ? DIMMED : WHITE)
      if (piece.index !== spoken.index) continue
      const underline = { x: piece.x, y: piece.baseline + size * 0.33, width: piece.width * (0.4 + 0.6 * entrance(spoken)) }
      plates(ctx, [underline], colour, { padding: 0, height: size * 0.12, radius: size * 0.06 })
    }
  }
}

const boldOutline = {
  capitals: true,
  gapEm: 0.34,
  leadingEm: 1.16,
  bleedEm: 0.18,
  draw (ctx, { pieces, size }, colour, spoken) {
    // Every outline goes down first, since they are thick enough to cover a neighbour's letters.
    for (const piece of pieces) {
      outline(ctx, piece, INK, size * 0.16, size * 0.07)
      outline(ctx, piece, INK, size * 0.16)
    }
    for (const piece of pieces) fill(ctx, piece, piece.index === spoken.index ? colour : restingColour(colour))
  }
}

/**
 * By the ids in CAPTION_STYLES. `draw` gets the laid-out line, the chosen colour, and the word being
 * spoken: its `index`, the `elapsedMs` since it began and its `progress` from 0 to 1.
 */
export const STYLES = { pop, box, karaoke, minimal, 'bold-outline': boldOutline }

import { TEXT_MARGIN_PT } from '@core/reel/fonts'

import { fontAt } from './fonts'

// A word is shrunk to fit the frame down to this size; a longer one is broken across rows.
const SMALLEST_WHOLE_WORD_PT = 16

const graphemes = new Intl.Segmenter()

function breakWord (ctx, text, maxWidth) {
  if (ctx.measureText(text).width <= maxWidth) return [text]
  const pieces = ['']
  for (const { segment } of graphemes.segment(text)) {
    if (pieces.at(-1) && ctx.measureText(pieces.at(-1) + segment).width > maxWidth) pieces.push('')
    pieces[pieces.length - 1] += segment
  }
  return pieces
}

function fillRows (pieces, gap, wrapWidth) {
  const rows = []
  for (const piece of pieces) {
    const row = rows.at(-1)
    if (row && !piece.startsRow && row.width + gap + piece.width <= wrapWidth) {
      row.pieces.push({ ...piece, offset: row.width + gap })
      row.width += gap + piece.width
    } else {
      rows.push({ pieces: [{ ...piece, offset: 0 }], width: piece.width })
    }
  }
  return rows
}

// Narrows the rows for as long as that adds none, so that no word is left alone under a full row.
function balanceRows (pieces, gap, wrapWidth) {
  let rows = fillRows(pieces, gap, wrapWidth)
  for (let width = wrapWidth * 0.9; rows.length > 1 && width > wrapWidth / 2; width *= 0.9) {
    const narrower = fillRows(pieces, gap, width)
    if (narrower.length > rows.length) break
    rows = narrower
  }
  return rows
}

function wrap (ctx, words, { font, wrapPt, gapEm }, size, maxWidth) {
  ctx.font = fontAt(font, size)
  const pieces = words.flatMap((word, index) => breakWord(ctx, word.text, maxWidth).map((text, part) =>
    ({ text, index, width: ctx.measureText(text).width, startsRow: part > 0 || word.startsRow })))
  return balanceRows(pieces, size * gapEm, Math.min(wrapPt, maxWidth))
}

const keepInside = (centre, length, room) => Math.min(Math.max(centre, length / 2 + TEXT_MARGIN_PT), room - length / 2 - TEXT_MARGIN_PT)

/**
 * Sets `words` ([{ text, startsRow }]) in centred rows around (x, y), wholly inside the frame, and leaves
 * `ctx.font` ready to draw them. `bleedEm` is how far the style paints beyond a word on each side.
 * Each piece has the `index` of its word; `y` is the middle of its capitals.
 */
export function layOut (ctx, words, setting, frame) {
  const { font, sizePt, x, y, leadingEm, bleedEm } = setting
  const room = frame.width - 2 * TEXT_MARGIN_PT

  ctx.font = fontAt(font, sizePt)
  const widestEm = Math.max(...words.map(({ text }) => ctx.measureText(text).width)) / sizePt
  let size = Math.min(sizePt, Math.max(Math.floor(room / (widestEm + 2 * bleedEm)) - 0.5, SMALLEST_WHOLE_WORD_PT))
  const wrapAt = size => wrap(ctx, words, setting, size, room - 2 * bleedEm * size)
  let rows = wrapAt(size)
  while (rows.length * size * leadingEm > frame.height - 2 * TEXT_MARGIN_PT && size > 1) rows = wrapAt(size *= 0.9)

  const rowHeight = size * leadingEm
  const centreX = keepInside(x, Math.max(...rows.map(row => row.width)) + 2 * bleedEm * size, frame.width)
  const top = keepInside(y, rows.length * rowHeight, frame.height) - rows.length * rowHeight / 2
  const baselineDrop = ctx.measureText('H').actualBoundingBoxAscent / 2

  const placedRows = rows.map((row, at) => {
    const middle = top + (at + 0.5) * rowHeight
    return { ...row, x: centreX - row.width / 2, y: middle, baseline: middle + baselineDrop }
  })
  const pieces = placedRows.flatMap(row => row.pieces.map(piece => ({ ...piece, x: row.x + piece.offset, y: row.y, baseline: row.baseline })))
  return { size, rowHeight, rows: placedRows, pieces }
}

import { firstPast } from '@core/reel/numbers'

import { layOut } from './layout'
import { STYLES } from './styles'

// A line stays a moment after its last word, so that the caption does not blink between lines.
const HOLD_MS = 250
// Clear of the buttons that Instagram and YouTube put down the side.
const WRAP_PT = 260

const lastBegun = (spans, timeMs) => firstPast(spans, ({ startMs }) => startMs > timeMs) - 1

function lineAt ({ captions, clips }, timeMs) {
  const line = captions.lines[lastBegun(captions.lines, timeMs)]
  if (!line || timeMs >= line.endMs + HOLD_MS) return null
  const isHeldOverCut = clips[lastBegun(clips, timeMs)].startMs >= line.endMs
  return isHeldOverCut ? null : line
}

function spokenAt (words, timeMs) {
  const index = Math.max(lastBegun(words, timeMs), 0)
  const { startMs, endMs } = words[index]
  const elapsedMs = Math.max(timeMs - startMs, 0)
  return { index, elapsedMs, progress: Math.min(elapsedMs / Math.max(endMs - startMs, 1), 1) }
}

export function drawCaption (ctx, plan, timeMs, frame) {
  const line = lineAt(plan, timeMs)
  if (!line) return

  const { style, font, colour, sizePt, positionPct } = plan.captions
  const { draw, capitals, sizeRatio = 1, ...spacing } = STYLES[style]
  const words = line.words.map(({ w }) => ({ text: capitals ? w.toUpperCase() : w }))
  const setting = { ...spacing, font, sizePt: sizePt * sizeRatio, wrapPt: WRAP_PT, x: frame.width / 2, y: frame.height * positionPct / 100 }
  draw(ctx, layOut(ctx, words, setting, frame), colour, spokenAt(line.words, timeMs))
}

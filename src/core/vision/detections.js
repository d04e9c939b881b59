import { distance, pointIn } from './regions'

// MediaPipe's palm and face detectors answer for a fixed list of anchors: two in each cell of a grid of
// 8 pixels, then six in each cell of a grid of 16.
function anchorAt (index, side) {
  'worklet'
  const fineCount = 2 * (side / 8) * (side / 8)
  const columns = index < fineCount ? side / 8 : side / 16
  const cell = Math.floor(index < fineCount ? index / 2 : (index - fineCount) / 6)
  return { x: (cell % columns + 0.5) / columns, y: (Math.floor(cell / columns) + 0.5) / columns }
}

/**
 * What a detector found in a region, surest first and each thing once: `{ x, y, size, points }` in pixels of
 * the picture. `side` is the width of the detector's input.
 */
export function readDetections ([boxes, logits], region, side, minScore) {
  'worklet'
  const minLogit = Math.log(minScore / (1 - minScore))
  const perBox = boxes.length / logits.length
  const likely = []
  for (let index = 0; index < logits.length; index++) if (logits[index] > minLogit) likely.push(index)

  const found = []
  for (const index of likely.sort((a, b) => logits[b] - logits[a])) {
    const anchor = anchorAt(index, side)
    const box = boxes.subarray(index * perBox, (index + 1) * perBox)
    const place = at => pointIn(region, anchor.x + box[at] / side - 0.5, anchor.y + box[at + 1] / side - 0.5)
    const centre = place(0)
    if (found.some(other => distance(other, centre) < other.size / 2)) continue
    const points = []
    for (let at = 4; at < perBox; at += 2) points.push(place(at))
    found.push({ x: centre.x, y: centre.y, size: Math.max(box[2], box[3]) / side * region.size, points })
  }
  return found
}

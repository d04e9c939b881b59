// A face track is `{ front, back }`: for each of a take's files, an entry every STEP_MS of the file's time.
// An entry is null, or the outlines below as whole x, y pairs that run from 0 to UNITS across the upright picture.
export const STEP_MS = 80
const UNITS = 10000

// Indices into the landmark model's mesh. The first outline is the face; the rest are kept sharp.
const OUTLINES = [
  [10, 297, 284, 389, 454, 361, 397, 379, 400, 152, 176, 150, 172, 132, 234, 162, 54, 67],
  [33, 160, 158, 133, 153, 144], // eyes
  [263, 387, 385, 362, 380, 373],
  [70, 105, 107, 55, 52, 46], // brows
  [300, 334, 336, 285, 282, 276],
  [61, 39, 37, 267, 269, 291, 405, 17, 181], // lips
  [98, 2, 327] // nostrils
]

// The mesh ends halfway up the forehead. These points of its edge are raised by a share of the face's height.
const [CROWN, CHIN] = [10, 152]
const LIFTS = { 10: 0.08, 297: 0.07, 67: 0.07, 284: 0.03, 54: 0.03 }

export function toEntry (mesh, { width, height }) {
  const place = (index, axis) => mesh[index][axis] + (LIFTS[index] ?? 0) * (mesh[CROWN][axis] - mesh[CHIN][axis])
  return OUTLINES.flat().flatMap(index => [place(index, 'x') / width, place(index, 'y') / height]).map(share => Math.round(share * UNITS))
}

/**
 * `{ outlines, presence }` at a time of the file, or null without a face. Outlines are lists of points from
 * 0 to 1. `presence` falls from 1 to 0 as a face is found or lost, so that the effect never pops.
 */
export function faceAt (entries, timeMs) {
  const position = Math.min(Math.max(timeMs / STEP_MS, 0), entries.length - 1)
  const share = position % 1
  const before = entries[Math.floor(position)]
  const after = entries[Math.ceil(position)]
  if (!before && !after) return null

  const from = before ?? after
  const to = after ?? before
  let at = 0
  const next = () => (from[at] * (1 - share) + to[at++] * share) / UNITS
  return {
    outlines: OUTLINES.map(outline => outline.map(() => ({ x: next(), y: next() }))),
    presence: (before ? 1 - share : 0) + (after ? share : 0)
  }
}

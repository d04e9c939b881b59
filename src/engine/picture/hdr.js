// The canvas maps HDR footage to SDR by itself, but hosts differ in how much room they keep for highlights:
// Chromium leaves a face at half its brightness. So measure what this host does to mid grey, and make up the rest.

// ITU-R BT.2408 puts an 18 % grey card at 38 % of the signal in both HLG and PQ, and at 26 of white's 203 nits.
const GREY_SIGNAL = 0.38
const GREY_IN_SDR = 0.39
const SIDE = 16

const lifts = new Map()

function measureGrey (transfer) {
  const planes = new Uint8Array(SIDE * SIDE * 1.5).fill(128).fill(16 + 219 * GREY_SIGNAL, 0, SIDE * SIDE)
  const colorSpace = { primaries: 'bt2020', matrix: 'bt2020-ncl', transfer, fullRange: false }
  const card = new VideoFrame(planes, { format: 'I420', codedWidth: SIDE, codedHeight: SIDE, timestamp: 0, colorSpace })
  const ctx = new OffscreenCanvas(SIDE, SIDE).getContext('2d')
  ctx.drawImage(card, 0, 0)
  card.close()
  return ctx.getImageData(SIDE / 2, SIDE / 2, 1, 1).data[1] / 255
}

// Screening a picture with itself at strength `lift` gives x + lift * x * (1 - x): brighter, and never clipped.
function liftFor (transfer) {
  if (!lifts.has(transfer)) {
    const grey = measureGrey(transfer)
    lifts.set(transfer, Math.min(1, (GREY_IN_SDR - grey) / (grey * (1 - grey))))
  }
  return lifts.get(transfer)
}

/** Corrects what was just drawn, inside the clip, if it came from HDR footage. */
export function brightenHdr (ctx, { transfer }) {
  const lift = transfer === 'hlg' || transfer === 'pq' ? liftFor(transfer) : 0
  if (lift <= 0) return
  ctx.save()
  Object.assign(ctx, { globalCompositeOperation: 'screen', globalAlpha: lift })
  ctx.drawImage(ctx.canvas, 0, 0)
  ctx.restore()
}

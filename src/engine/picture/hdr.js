// The canvas maps HDR footage to SDR by itself, but hosts differ in how much room they keep for highlights:
// Chromium leaves a face at half its brightness. So measure what this host does to mid grey, and make up the rest.

// ITU-R BT.2408 puts an 18 % grey card at 38 % of the signal in both HLG and PQ, and at 26 of white's 203 nits.
const GREY_SIGNAL = 0.38
// That is 0.39 in sRGB. A little less keeps some room above white.
const GREY_IN_SDR = 0.365
const SIDE = 16

const gains = new Map()

function measureGrey (transfer) {
  const planes = new Uint8Array(SIDE * SIDE * 1.5).fill(128).fill(16 + 219 * GREY_SIGNAL, 0, SIDE * SIDE)
  const colorSpace = { primaries: 'bt2020', matrix: 'bt2020-ncl', transfer, fullRange: false }
  const card = new VideoFrame(planes, { format: 'I420', codedWidth: SIDE, codedHeight: SIDE, timestamp: 0, colorSpace })
  const ctx = new OffscreenCanvas(SIDE, SIDE).getContext('2d')
  ctx.drawImage(card, 0, 0)
  card.close()
  return ctx.getImageData(SIDE / 2, SIDE / 2, 1, 1).data[1] / 255
}

function gainFor (transfer) {
  if (!gains.has(transfer)) gains.set(transfer, GREY_IN_SDR / measureGrey(transfer))
  return gains.get(transfer)
}

export const isHdr = ({ transfer }) => transfer === 'hlg' || transfer === 'pq'

/** Corrects what was just drawn, inside the clip, if it came from HDR footage. */
export function brightenHdr (ctx, colorSpace) {
  const gain = isHdr(colorSpace) ? gainFor(colorSpace.transfer) : 1
  if (gain <= 1) return
  // Adding the picture to itself scales all three channels alike. A curve would take the colour out of light skin.
  ctx.save()
  Object.assign(ctx, { globalCompositeOperation: 'lighter', globalAlpha: Math.min(1, gain - 1) })
  ctx.drawImage(ctx.canvas, 0, 0)
  ctx.restore()
}

import { LENSES_OF, PALM_LENS_OF } from './modes'
import { FULL_HD, HD, closestQuality, isOffered, isSameQuality, isWithin } from './quality'

/** What to ask the cameras for, best first: the wanted quality, 1080p, 720p, then the last two without the palm. */
export function ladderFor (mode, { quality: wanted, palm }, offered) {
  const best = closestQuality(wanted, offered)
  const plain = [FULL_HD, HD].filter(quality => isOffered(quality, offered) && isWithin(quality, best))
  const lighter = plain.filter(quality => !isSameQuality(quality, best))
  const rungs = (qualities, palmLens) => qualities.map(quality => ({ lenses: LENSES_OF[mode], quality, palmLens }))

  if (!palm) return rungs([best, ...lighter], null)
  return [...rungs([best, ...lighter], PALM_LENS_OF[mode]), ...rungs(plain.length > 0 ? plain : [best], null)]
}

/** Whether a camera failed because too much was asked of it. */
export const isOverload = ({ code }) => !['denied', 'unplugged', 'in-use'].includes(code)

/**
 * The rungs below `failed` that could get round `error`. Two webcams that overfill one USB bus report
 * themselves as in use, so that error is worth a smaller picture, but never the palm. Each timeout keeps the creator
 * waiting, so after one only the lightest picture is tried.
 */
export function rungsBelow (ladder, failed, error) {
  const below = ladder.slice(ladder.findIndex(rung => rung.palmLens === failed.palmLens && isSameQuality(rung.quality, failed.quality)) + 1)
  if (error.code === 'timeout') return below.filter(rung => isSameQuality(rung.quality, ladder[ladder.length - 1].quality))
  if (isOverload(error)) return below
  return error.code === 'in-use' ? below.filter(rung => rung.palmLens === failed.palmLens) : []
}

// The shape of the exported file, and the frames of a reel.
import { clamp } from './numbers'

export const EXPORT_SIZES = { '1080p': { width: 1080, height: 1920 }, '4k': { width: 2160, height: 3840 } }
export const SOUND_BITRATE = 192000

// A little above what the platforms ask for, because WebKit encodes only the less efficient Baseline profile.
const PICTURE_BITRATES = { '1080p': 12e6, '4k': 45e6 }

/** In bits a second. */
export const pictureBitrate = (resolution, fps) => PICTURE_BITRATES[resolution] * (fps > 30 ? 1.5 : 1)

/** Picture and sound together, in bits a second. */
export const exportBitrate = (resolution, fps) => pictureBitrate(resolution, fps) + SOUND_BITRATE

/** Those whose middle lies inside the reel. */
export const countFrames = ({ durationMs, fps }) => Math.max(1, Math.ceil(durationMs * fps / 1000 - 0.5))

/** The number of the frame that starts nearest to a reel time. */
export const frameAt = (plan, timeMs) => clamp(Math.round(timeMs * plan.fps / 1000), 0, countFrames(plan) - 1)

export const frameStartMs = ({ fps }, frame) => frame * 1000 / fps

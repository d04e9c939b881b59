/** In pixels. A camera may deliver its frames either way up. */
export const SHORT_SIDES = { '4k': 2160, '1080p': 1080, '720p': 720 }

const BITRATES = { '4k': 35e6, '1080p': 10e6, '720p': 5e6 }

const FACETS = {
  resolution: [['720p', '720p'], ['1080p', '1080p'], ['4k', '4K']],
  fps: [[30, '30 fps'], [60, '60 fps']],
  hdr: [[false, 'SDR'], [true, 'HDR']]
}

/** Every quality, best first. */
export const QUALITIES = Object.keys(SHORT_SIDES).flatMap(resolution =>
  [60, 30].flatMap(fps => [true, false].map(hdr => ({ resolution, fps, hdr }))))

export const FULL_HD = { resolution: '1080p', fps: 30, hdr: false }
export const HD = { resolution: '720p', fps: 30, hdr: false }

export const isSameQuality = (a, b) => a.resolution === b.resolution && a.fps === b.fps && a.hdr === b.hdr

export const isWithin = (quality, ceiling) =>
  SHORT_SIDES[quality.resolution] <= SHORT_SIDES[ceiling.resolution] && quality.fps <= ceiling.fps && (ceiling.hdr || !quality.hdr)

export const isOffered = (quality, offered) => offered.some(other => isSameQuality(quality, other))

/** The best of `offered` that asks for no more than `wanted`, or else the lightest. */
export function closestQuality (wanted, offered) {
  const ranked = QUALITIES.filter(quality => isOffered(quality, offered))
  return ranked.find(quality => isWithin(quality, wanted)) ?? ranked[ranked.length - 1]
}

/** Dual is held to 1080p30 on a device that cannot run it at 4K60. */
export function capDual (hardware) {
  if (hardware.dual.some(({ resolution, fps }) => resolution === '4k' && fps === 60)) return hardware
  return { ...hardware, dual: hardware.dual.filter(quality => isWithin(quality, { ...FULL_HD, hdr: true })) }
}

export const resolutionOf = (width, height) =>
  Object.keys(SHORT_SIDES).find(resolution => Math.min(width, height) >= SHORT_SIDES[resolution] * 0.95) ?? '720p'

export const nominalFps = fps => fps > 45 ? 60 : 30

/** Bits a second for one camera. Three minutes of 4K60 stay under the 2 GiB that Android can read back. */
export const bitrateOf = ({ resolution, fps }) => BITRATES[resolution] * (fps === 60 ? 1.5 : 1)

const labelOf = (facet, value) => FACETS[facet].find(([other]) => other === value)[1]

export const describeQuality = ({ resolution, fps, hdr }) => `${labelOf('resolution', resolution)} ${fps}${hdr ? ' HDR' : ''}`

/** The quality toggle's choices: what is `live` is checked, and what this mode cannot give has a reason. */
export function qualityOptions ({ live, wanted, offered, modeName }) {
  function whyNot (facet, value, label) {
    if (live[facet] === value) return null
    const exists = offered.some(quality => quality[facet] === value)
    const fits = facet === 'resolution' ? exists : isOffered({ ...live, [facet]: value }, offered)
    if (exists && !fits) return `${label} is not available at ${describeQuality(live)}`
    const wasRefused = wanted[facet] === value
    return !exists || wasRefused ? `${label} is not available in ${modeName} on this device` : null
  }

  return Object.fromEntries(Object.entries(FACETS).map(([facet, values]) => [
    facet,
    values.map(([value, label]) => ({ value, label, checked: live[facet] === value, reason: whyNot(facet, value, label) }))
  ]))
}

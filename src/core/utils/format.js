/** 65400 -> "1:05" */
export function formatDuration (ms) {
  const seconds = Math.floor(ms / 1000)
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`
}

/** How long a take or a reel is. One that stopped itself a few frames short of 15 s reads "0:15". */
export const formatLength = ms => formatDuration(ms + 200)

/** (3, 'take') -> "3 takes" */
export const formatCount = (count, noun) => `${count} ${noun}${count === 1 ? '' : 's'}`

/** 65440 -> "1:05.4" */
export function formatTenths (ms) {
  const tenths = Math.round(ms / 100)
  return `${formatDuration(tenths * 100)}.${tenths % 10}`
}

/** 1240 -> "1.2 s" */
export const formatSeconds = ms => `${(ms / 1000).toFixed(1)} s`

/** 12400000 -> "12 MB" */
export const formatBytes = bytes => bytes >= 1e9 ? `${(bytes / 1e9).toFixed(1)} GB` : `${(bytes / 1e6).toFixed(bytes < 1e7 ? 1 : 0)} MB`

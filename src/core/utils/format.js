/** 65400 -> "1:05" */
export function formatDuration (ms) {
  const seconds = Math.floor(ms / 1000)
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`
}

/** (3, 'take') -> "3 takes" */
export const formatCount = (count, noun) => `${count} ${noun}${count === 1 ? '' : 's'}`

export function clamp (value, low, high) {
  'worklet'
  return Math.min(Math.max(value, low), high)
}

/** The index of the first item that passes `isPast`, in a list where all later ones pass too; else the length. */
export function firstPast (items, isPast) {
  let low = 0
  let high = items.length
  while (low < high) {
    const middle = (low + high) >> 1
    if (isPast(items[middle])) high = middle
    else low = middle + 1
  }
  return low
}

export function groupBy (items, keyOf) {
  const groups = new Map()
  for (const item of items) {
    const key = keyOf(item)
    if (!groups.has(key)) groups.set(key, [])
    groups.get(key).push(item)
  }
  return groups
}

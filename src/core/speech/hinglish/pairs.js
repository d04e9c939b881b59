/** Reads a table written as `key:value` pairs between spaces. `one,two:value` gives two keys the same value. */
export const readPairs = text => Object.fromEntries(text.trim().split(/\s+/).flatMap(pair => {
  const [keys, value] = pair.split(':')
  return keys.split(',').map(key => [key, value])
}))

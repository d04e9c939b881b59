/** Remembers what the async `load` gave for the last `limit` keys. A failure is not remembered. */
export function rememberRecent (limit, load) {
  const loaded = new Map()
  return key => {
    const promise = loaded.get(key) ?? load(key).catch(error => {
      loaded.delete(key)
      throw error
    })
    loaded.delete(key)
    loaded.set(key, promise)
    if (loaded.size > limit) loaded.delete(loaded.keys().next().value)
    return promise
  }
}

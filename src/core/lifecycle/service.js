// Two tabs would save over each other's projects, so one holds a lock for as long as it is open.
const claim = options => new Promise(resolve => navigator.locks.request('reels-recorder', options, lock => {
  resolve(lock !== null)
  if (!lock) return
  // Unless asked, a browser may clear a site's files when the disk runs low.
  navigator.storage.persist()
  return new Promise(() => {})
}))

export const lifecycleService = {
  /** Resolves with whether this is the only copy of the app that is running. */
  claimStorage: () => claim({ ifAvailable: true }),
  waitForStorage: () => claim({})
}

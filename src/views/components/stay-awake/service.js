let lock = null

// A browser drops the lock whenever the page is hidden, and may refuse it on a low battery.
function request () {
  if (document.visibilityState === 'visible') lock = navigator.wakeLock?.request('screen').catch(() => null)
}

export function activateKeepAwake () {
  request()
  document.addEventListener('visibilitychange', request)
}

export function deactivateKeepAwake () {
  document.removeEventListener('visibilitychange', request)
  lock?.then(held => held?.release())
}

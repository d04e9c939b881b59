const CAUSES = {
  denied: device => `Permission to use the ${device} is off.`,
  'in-use': device => `The ${device} is in use by another app.`,
  unplugged: device => `The ${device} is unplugged or missing.`,
  'too-hot': () => 'The phone is too hot. Let it cool down.',
  unsupported: device => `The ${device} refused these settings.`,
  timeout: device => `The ${device} did not respond.`,
  'disk-full': () => 'Storage is full.'
}

export const LOCKED_BY_TAKE = 'Stop the take to change this'

/** A service's error as `{ code, message }`, with the cause in a creator's words. */
export const explain = ({ code, message }, device = 'camera') => ({ code, message: CAUSES[code]?.(device) ?? message })

// An account is what the app needs to call one service: { address, key, model }.

export const SERVICES = ['speech', 'timing', 'writer']

const INVISIBLE = /[\s\u00AD\u200B-\u200F\u202A-\u202E\u2060-\u2069\uFEFF]/g
const WRAPPING = /^["'`“”‘’<]+|["'`“”‘’>]+$/g
const ADDRESS = /^(?:(https?):\/\/)?([a-z0-9-]+(?:\.[a-z0-9-]+)*|\[[0-9a-f:]+\])(:\d{1,5})?((?:\/[\w.~%:@+-]*)*)(?:[?#].*)?$/i
const LOOPBACK = /^(localhost|127(\.\d{1,3}){3}|\[::1\])$/
const ENDPOINT = /\/(audio\/(transcriptions|translations)|chat\/completions|models)$/
const DEFAULT_PORTS = { http: ':80', https: ':443' }

const unpaste = text => text.replace(INVISIBLE, '').replace(WRAPPING, '')

function readAddress (typed) {
  const text = unpaste(typed)
  if (!text) return { error: "Enter the service's address" }
  const [, typedScheme, typedHost = '', port = '', path] = text.match(ADDRESS) ?? []
  const host = typedHost.toLowerCase()
  const isLoopback = LOOPBACK.test(host)
  if (!(isLoopback || /[.:]/.test(host)) || Number(port.slice(1)) > 65535) return { error: 'This is not a web address. It looks like https://example.com/v1' }

  const scheme = typedScheme?.toLowerCase() ?? (isLoopback ? 'http' : 'https')
  if (scheme === 'http' && !isLoopback) return { error: 'The address must start with https:// so that your key travels encrypted' }
  const base = path.replace(/\/+/g, '/').replace(/\/$/, '').replace(ENDPOINT, '')
  return { value: `${scheme}://${host}${port === DEFAULT_PORTS[scheme] ? '' : port}${base}` }
}

function readKey (typed, address, saved) {
  const key = unpaste(typed.replace(/^\W*(authorization:\s*)?bearer\s+/i, ''))
  if (key) return /^[!-~]+$/.test(key) ? { value: key } : { error: 'This has characters that no key has. Copy it again' }
  if (!saved) return { error: 'Paste your key' }
  // The saved key goes only to the address that it was saved with.
  return address && address !== saved.address ? { error: 'Paste the key again for the new address' } : { value: saved.key }
}

/**
 * Turns what was typed into an account; an empty key keeps the one in `saved`.
 * Returns `{ account }`, or `{ errors }` with a message for each field that is wrong.
 */
export function readForm (form, saved) {
  const address = readAddress(form.address)
  const key = readKey(form.key, address.value, saved)
  if (address.error || key.error) return { errors: { address: address.error, key: key.error } }
  return { account: { address: address.value, key: key.value, model: unpaste(form.model) } }
}

/** All that the store and the screen may know of an account. A short key shows none of itself. */
export const describeAccount = ({ address, key, model }) =>
  ({ address, model, maskedKey: '•'.repeat(8) + (key.length >= 8 ? key.slice(-4) : '') })

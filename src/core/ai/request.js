import { serviceFailure } from './failures'

const TIMEOUT_MS = 60000

const originOf = url => url.match(/^[^/]+\/\/[^/]+/)[0]

export function parseJson (text) {
  try {
    return JSON.parse(text)
  } catch {
    return null
  }
}

/**
 * Calls `path` under the account's address: a POST of `form` or `json`, or else a GET. Resolves with any reply,
 * as `{ status, text, body }`, and rejects when there is none. `onUpload` gets 0..1.
 *
 * It uses XMLHttpRequest because fetch does not report an upload's progress. Browsers, iOS and Android all
 * drop the Authorization header when a redirect leaves the host; the reply from there is refused as well.
 */
export function request ({ address, key }, path, { form, json, signal, onUpload }) {
  const xhr = new XMLHttpRequest()
  const abort = () => xhr.abort()
  // On iOS, xhr.timeout counts only the time without traffic.
  const timer = setTimeout(abort, TIMEOUT_MS)
  signal?.addEventListener('abort', abort)

  return new Promise((resolve, reject) => {
    if (signal?.aborted) throw serviceFailure('unreachable')
    xhr.onerror = xhr.onabort = xhr.ontimeout = () => reject(serviceFailure('unreachable'))
    xhr.onload = () => originOf(xhr.responseURL || address) === originOf(address)
      ? resolve({ status: xhr.status, text: xhr.responseText, body: parseJson(xhr.responseText) })
      : reject(serviceFailure('redirected'))
    if (onUpload) xhr.upload.onprogress = ({ loaded, total }) => onUpload(total > 0 ? loaded / total : 0)

    xhr.open(form || json ? 'POST' : 'GET', address + path)
    xhr.withCredentials = false
    xhr.setRequestHeader('Authorization', `Bearer ${key}`)
    if (json) xhr.setRequestHeader('Content-Type', 'application/json')
    xhr.send(json ? JSON.stringify(json) : form)
  }).finally(() => {
    clearTimeout(timer)
    signal?.removeEventListener('abort', abort)
  })
}

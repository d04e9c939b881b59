/**
 * Keeps each service's `{ address, key, model }` as one secret, so that a key cannot be paired with another address.
 * `read` resolves with null when nothing is kept. A call that fails rejects.
 *
 * Here the secret is encrypted under a WebCrypto key that scripts can use but cannot read out.
 */
const STORE = 'secrets'
const CIPHER = 'AES-GCM'

function inStore (mode, ask) {
  return new Promise((resolve, reject) => {
    const opening = indexedDB.open('reels-keys')
    opening.onupgradeneeded = () => opening.result.createObjectStore(STORE)
    opening.onerror = () => reject(opening.error)
    opening.onsuccess = () => {
      const transaction = opening.result.transaction(STORE, mode)
      const request = ask(transaction.objectStore(STORE))
      transaction.oncomplete = () => resolve(request.result)
      transaction.onabort = () => reject(transaction.error)
      opening.result.close()
    }
  })
}

export const keyService = {
  async read (name) {
    const kept = await inStore('readonly', store => store.get(name))
    if (!kept) return null
    return JSON.parse(new TextDecoder().decode(await crypto.subtle.decrypt({ name: CIPHER, iv: kept.iv }, kept.lock, kept.sealed)))
  },

  async write (name, account) {
    const lock = await crypto.subtle.generateKey({ name: CIPHER, length: 256 }, false, ['encrypt', 'decrypt'])
    const iv = crypto.getRandomValues(new Uint8Array(12))
    const sealed = await crypto.subtle.encrypt({ name: CIPHER, iv }, lock, new TextEncoder().encode(JSON.stringify(account)))
    await inStore('readwrite', store => store.put({ lock, iv, sealed }, name))
  },

  remove: name => inStore('readwrite', store => store.delete(name))
}

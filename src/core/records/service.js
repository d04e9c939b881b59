// Small JSON records. Keep each well under 2 MB, past which Android cannot read one back.
import { createAsyncStorage } from '@react-native-async-storage/async-storage'

import { fileFailure } from '@core/files/failures'

import { decode, encode } from './format'

const storage = createAsyncStorage('reels')

const explain = error => { throw fileFailure('storage', error) }

export const records = {
  /** The stored value, or null. Rejects with 'damaged', 'newer' or 'storage'. */
  async read (key) {
    const text = await storage.getItem(key).catch(explain)
    return text === null ? null : decode(text)
  },
  write: (key, value) => storage.setItem(key, encode(value)).catch(explain),
  remove: key => storage.removeItem(key).catch(explain)
}

// @react-native-async-storage/async-storage 3, in memory.
const { isIos } = require('./platform')

const CURSOR_WINDOW_BYTES = 2 * 1024 * 1024

/** Every stored row, under `database/key`. */
const rows = new Map()

const createAsyncStorage = database => ({
  async getItem (key) {
    const text = rows.get(`${database}/${key}`) ?? null
    if (!isIos() && Buffer.byteLength(text ?? '') > CURSOR_WINDOW_BYTES) throw new Error('Row too big to fit into CursorWindow')
    return text
  },
  async setItem (key, text) {
    if (typeof text !== 'string') throw new TypeError('The value must be a string')
    rows.set(`${database}/${key}`, text)
  },
  async removeItem (key) {
    rows.delete(`${database}/${key}`)
  }
})

module.exports = { rows, library: { createAsyncStorage } }

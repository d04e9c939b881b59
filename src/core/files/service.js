/**
 * The app's own folder: the origin-private file system here. Paths are relative, with `/` between names.
 * Writing and moving create folders as needed, and calls that change files are carried out in the order made.
 * A call that fails rejects with the code 'missing', 'disk-full' or 'storage'.
 */
import { fileFailure } from './failures'
import { openFile, openFolder } from './opfs'

const CODES = { NotFoundError: 'missing', QuotaExceededError: 'disk-full' }

const waiting = new Map()
let worker
let lastId = 0

function change (name, ...args) {
  if (!worker) {
    worker = new Worker(new URL('./writer.worker.js', import.meta.url))
    worker.onmessage = ({ data: { id, error } }) => {
      waiting.get(id)(error)
      waiting.delete(id)
    }
  }
  return new Promise((resolve, reject) => {
    waiting.set(++lastId, error => error ? reject(error) : resolve())
    worker.postMessage({ id: lastId, change: name, args })
  })
}

const explained = task => (...args) => task(...args).catch(error => {
  throw fileFailure(CODES[error.name] ?? 'storage', error)
})

const ifMissing = value => error => {
  if (error.name !== 'NotFoundError') throw error
  return value
}

const read = async path => (await openFile(path)).getFile()

// Posting a view would copy the whole buffer behind it.
const trimmed = data => data.buffer?.byteLength > data.byteLength ? data.slice() : data

async function list (path) {
  const names = []
  for await (const name of (await openFolder(path)).keys()) names.push(name)
  return names
}

export const files = {
  readText: explained(async path => (await read(path)).text()),
  /** Replaces the file. */
  writeText: explained((path, text) => change('write', path, new TextEncoder().encode(text), 0, true)),
  /** A Uint8Array, which is shorter than `length` at the end of the file. */
  readBytes: explained(async (path, position = 0, length = Infinity) =>
    new Uint8Array(await (await read(path)).slice(position, Math.min(position + length, Number.MAX_SAFE_INTEGER)).arrayBuffer())),
  /** Writes a Uint8Array (or, in the browser, a Blob) at a position, keeping the rest of the file. */
  writeBytes: explained((path, data, position = 0) => change('write', path, trimmed(data), position, false)),
  size: explained(async path => (await read(path)).size),
  exists: explained(path => openFile(path).then(() => true, ifMissing(false))),
  /** The names in a folder; none if there is no such folder. */
  list: explained(path => list(path).catch(ifMissing([]))),
  /** Moves one file to a name that is free. */
  move: explained((from, to) => change('move', from, to)),
  /** Removes a file, or a folder with all in it, if it is there. */
  remove: explained(path => change('remove', path).catch(ifMissing())),
  freeBytes: explained(async () => {
    const { quota, usage } = await navigator.storage.estimate()
    return quota - usage
  }),
  /** An address for showing or playing the file. Give it back to `release` when done. */
  uri: explained(async path => URL.createObjectURL(await read(path))),
  release: uri => URL.revokeObjectURL(uri),
  /** Browser only. */
  blob: explained(read)
}

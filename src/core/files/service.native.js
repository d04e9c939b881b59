// The contract is in service.js.
import * as fs from '@dr.pogodin/react-native-fs'
import { fromByteArray, toByteArray } from 'base64-js'

import { createQueue } from '@core/utils/queue'

import { fileFailure } from './failures'

const ROOT = `${fs.DocumentDirectoryPath}/reels`
const NEARLY_FULL_BYTES = 20e6

const absolute = path => `${ROOT}/${path}`
const freeBytes = async () => (await fs.getFSInfo()).freeSpace
const size = async path => (await fs.stat(absolute(path))).size
const inTurn = createQueue()

const makeFolder = path => fs.mkdir(absolute(path), { NSURLIsExcludedFromBackupKey: true })
const makeParent = path => makeFolder(path.slice(0, path.lastIndexOf('/') + 1))

// The library's codes do not tell the causes apart (iOS calls a failed write ENOENT), so look at the disk.
const reading = task => (path, ...args) => task(path, ...args).catch(async error => {
  throw fileFailure(await fs.exists(absolute(path)) ? 'storage' : 'missing', error)
})

const changing = task => (...args) => inTurn(() => task(...args)).catch(async error => {
  throw error.code === 'missing' ? error : fileFailure(await freeBytes() < NEARLY_FULL_BYTES ? 'disk-full' : 'storage', error)
})

const readBase64 = reading(async (path, position = 0, length = Infinity) => {
  // Asked for nothing, iOS reads everything; asked to read at the end, Android throws.
  const count = Math.min(length, await size(path) - position)
  return count > 0 ? fs.read(absolute(path), count, position, 'base64') : ''
})

const writeBase64 = changing(async (path, text, position = 0) => {
  // iOS ignores the position when it has to create the file.
  if (!await fs.exists(absolute(path))) {
    await makeParent(path)
    await fs.writeFile(absolute(path), '', 'utf8')
  }
  await fs.write(absolute(path), text, position, 'base64')
})

export const files = {
  readText: reading(path => fs.readFile(absolute(path), 'utf8')),
  writeText: changing(async (path, text) => {
    await makeParent(path)
    await fs.writeFile(absolute(path), text, 'utf8')
  }),
  readBytes: async (...args) => toByteArray(await readBase64(...args)),
  writeBytes: (path, bytes, position) => writeBase64(path, fromByteArray(bytes), position),
  size: reading(size),
  exists: path => fs.exists(absolute(path)),
  list: reading(async path => await fs.exists(absolute(path)) ? fs.readdir(absolute(path)) : []),
  move: changing(async (from, to) => {
    if (!await fs.exists(absolute(from))) throw fileFailure('missing')
    await makeParent(to)
    await fs.moveFile(absolute(from), absolute(to))
  }),
  remove: changing(async path => {
    if (await fs.exists(absolute(path))) await fs.unlink(absolute(path))
  }),
  freeBytes,
  uri: reading(async path => {
    await size(path)
    return `file://${absolute(path)}`
  }),
  release () {},
  /** Phone only, for libraries that read and write files themselves. */
  absolute,
  makeParent: changing(makeParent),
  /** Phone only, for the engine's bridge, which carries strings. */
  readBase64,
  writeBase64
}

// @dr.pogodin/react-native-fs over a real temporary folder, with each phone's quirks as its source has them.
const { randomUUID } = require('node:crypto')
const fs = require('node:fs')
const os = require('node:os')
const path = require('node:path')

const { isIos } = require('./platform')

const home = path.join(os.tmpdir(), `reels-phone-${randomUUID()}`)
const dist = path.join(__dirname, '../../../dist')
const ROOMY = 32e9

const disk = {
  documents: path.join(home, 'Documents'),
  caches: path.join(home, 'Caches'),
  /** Where the app's `assets/` folder is. */
  bundle: dist,
  /** What the phone reports. A write of more than this fails. */
  freeBytes: ROOMY,
  excludedFromBackup: new Set(),
  /** The real path of one of the app's files. */
  pathOf: name => path.join(disk.documents, 'reels', name),
  erase () {
    fs.rmSync(home, { recursive: true, force: true })
    disk.freeBytes = ROOMY
    disk.excludedFromBackup.clear()
  }
}

const encodingOf = options => (typeof options === 'string' ? options : options?.encoding) ?? 'utf8'
const plain = file => file.replace(/^file:\/\//, '')
const refusal = (code, message) => Object.assign(new Error(message), { code })

const call = action => async (file, ...args) => {
  for (const folder of [disk.documents, disk.caches]) fs.mkdirSync(folder, { recursive: true })
  return action(plain(file), ...args)
}

const androidOnly = action => call((...args) => {
  if (isIos()) throw refusal('NOT_IMPLEMENTED', 'This method is not implemented for iOS')
  return action(...args)
})

function fitting (bytes) {
  if (bytes.length <= disk.freeBytes) return bytes
  throw isIos() ? refusal('ENOENT', 'ENOENT: error writing file') : refusal('RNFS', 'write failed: ENOSPC (No space left on device)')
}

function withFile (file, flags, use) {
  const handle = fs.openSync(file, flags)
  try {
    return use(handle)
  } finally {
    fs.closeSync(handle)
  }
}

function refuseToReplace (file) {
  if (isIos() && fs.existsSync(file)) throw refusal('NSCocoaErrorDomain:516', 'An item with the same name already exists.')
}

const library = {
  __esModule: true,
  DocumentDirectoryPath: disk.documents,
  CachesDirectoryPath: disk.caches,
  get MainBundlePath () { return isIos() ? disk.bundle : undefined },

  exists: call(fs.existsSync),
  readdir: call(folder => fs.readdirSync(folder)),
  unlink: call(file => fs.rmSync(file, { recursive: true })),
  getFSInfo: async () => ({ totalSpace: 128e9, freeSpace: disk.freeBytes }),
  stat: call(file => {
    const facts = fs.statSync(file)
    return { path: file, size: facts.size, mtime: facts.mtime, isFile: () => facts.isFile(), isDirectory: () => facts.isDirectory() }
  }),
  mkdir: call((folder, options = {}) => {
    fs.mkdirSync(folder, { recursive: true })
    if (options.NSURLIsExcludedFromBackupKey) disk.excludedFromBackup.add(path.resolve(folder))
  }),
  moveFile: call((from, to) => {
    refuseToReplace(plain(to))
    fs.renameSync(from, plain(to))
  }),
  copyFile: call((from, to) => {
    refuseToReplace(plain(to))
    fs.writeFileSync(plain(to), fitting(fs.readFileSync(from)))
  }),

  readFile: call((file, options) => fs.readFileSync(file, encodingOf(options))),
  read: call((file, length = 0, position = 0, options) => {
    const left = Math.max(0, fs.statSync(file).size - position)
    if (!isIos() && length > 0 && left === 0) throw refusal('RNFS', 'java.lang.NegativeArraySizeException')
    const bytes = Buffer.alloc(isIos() && length === 0 ? left : Math.min(length, left))
    withFile(file, 'r', handle => fs.readSync(handle, bytes, 0, bytes.length, position))
    return bytes.toString(encodingOf(options))
  }),
  writeFile: call((file, text, options) => fs.writeFileSync(file, fitting(Buffer.from(text, encodingOf(options))))),
  write: call((file, text, position = -1, options) => {
    const bytes = fitting(Buffer.from(text, encodingOf(options)))
    if (position < 0 || (isIos() && !fs.existsSync(file))) return fs.appendFileSync(file, bytes)
    withFile(file, fs.constants.O_RDWR | fs.constants.O_CREAT, handle => fs.writeSync(handle, bytes, 0, bytes.length, position))
  }),

  readFileAssets: androidOnly((name, options) => fs.readFileSync(path.join(disk.bundle, name), encodingOf(options))),
  copyFileAssets: androidOnly((name, to) => fs.copyFileSync(path.join(disk.bundle, name), plain(to)))
}

module.exports = { disk, library }

// The thread behind models.js: LiteRT's real WASM build, loaded by the app's own code.
const { readFileSync } = require('node:fs')
const { readFile } = require('node:fs/promises')
const path = require('node:path')
const { compileFunction } = require('node:vm')
const { workerData: { port, answered } } = require('node:worker_threads')

require('./source')
const { createModelRunner } = require('../../src/core/vision/litert')

const assets = path.join(__dirname, '../../dist/assets')

// LiteRT expects a web worker.
globalThis.self = globalThis
globalThis.navigator ??= {}
globalThis.importScripts = () => {
  const script = readFileSync(path.join(assets, 'wasm/litert_wasm_compat_internal.js'), 'utf8')
  globalThis.ModuleFactory = compileFunction(`${script}\nreturn ModuleFactory`, ['require', '__dirname', '__filename'])(require, assets, __filename)
}
console.debug = () => {}

const starting = import('@litertjs/core').then(litert => createModelRunner(litert, name => readFile(path.resolve(assets, name))))

port.on('message', async ({ file, input }) => {
  port.postMessage(await starting.then(run => run(file, input)).then(outputs => ({ outputs }), error => ({ error: error.message })))
  Atomics.store(answered, 0, 1)
  Atomics.notify(answered, 0)
})

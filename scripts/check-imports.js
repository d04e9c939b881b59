// Checks the import rules in docs/architecture.md.
const { readFileSync, readdirSync } = require('node:fs')
const path = require('node:path')

const aliases = require('../configs/aliases')
const { root } = require('./lib/programs')

const PURE = /^src\/core\/(reel|speech|vision)(\/|$)/
const PHONE_ONLY = /^(react-native-(permissions|linear-gradient|audio-api|vision-camera|fast-tflite|keychain|share|video|webview)|@dr\.pogodin|@react-native-camera-roll)/

// `target` is a path from the root for our own files, and the package's name otherwise.
const RULES = [
  ['core imports no React and no views', ({ file, target }) =>
    file.startsWith('src/core/') && /^(react$|react-dom|react-redux|@react-navigation|src\/(views|styles))/.test(target)],
  ['the pure folders import only each other', ({ file, target }) =>
    PURE.test(file) && !PURE.test(target)],
  ['the engine imports only the pure folders', ({ file, target }) =>
    file.startsWith('src/engine/') && /^(src\/(?!engine)|react)/.test(target) && !PURE.test(target)],
  ['the engine is loaded as a bundle, not imported', ({ file, target }) =>
    !file.startsWith('src/engine/') && target.startsWith('src/engine')],
  ['phone libraries belong in .native.js files or a phone/ folder', ({ file, target }) =>
    PHONE_ONLY.test(target) && !/\.native\.js$|\/phone\//.test(file)],
  ['the app imports nothing from the tests', ({ target }) => target.startsWith('test/')]
]

function resolve (file, request) {
  const [head, ...rest] = request.split('/')
  if (head in aliases) return path.relative(root, path.join(aliases[head], ...rest))
  return request.startsWith('.') ? path.join(path.dirname(file), request) : request
}

const imports = readdirSync(path.join(root, 'src'), { recursive: true })
  .filter(name => /(?<!\.test)\.js$/.test(name))
  .map(name => path.join('src', name))
  .flatMap(file => [...readFileSync(path.join(root, file), 'utf8').matchAll(/(?:\bfrom |\bimport[ (]|\brequire\()'([^']+)'/g)]
    .map(([, request]) => ({ file, request, target: resolve(file, request) })))

const faults = RULES.flatMap(([rule, isBroken]) =>
  imports.filter(isBroken).map(({ file, request }) => `${file} imports ${request}, but ${rule}`))

console.log(faults.join('\n') || `${imports.length} imports follow the rules`)
process.exitCode = faults.length > 0 ? 1 : 0

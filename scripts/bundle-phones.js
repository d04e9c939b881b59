// Bundles the app for both phones into dist/phone and compiles each bundle with Hermes. Needs no SDK.
const { mkdirSync } = require('node:fs')
const { availableParallelism } = require('node:os')
const path = require('node:path')

const { root, run } = require('./lib/programs')

const HERMES_BUILDS = { linux: 'linux64-bin', darwin: 'osx-bin', win32: 'win64-bin' }
const hermesc = path.join(path.dirname(require.resolve('hermes-compiler/package.json')), 'hermesc', HERMES_BUILDS[process.platform], 'hermesc')

mkdirSync(path.join(root, 'dist/phone'), { recursive: true })
for (const platform of ['ios', 'android']) {
  const bundle = `dist/phone/${platform}.js`
  run('react-native', 'bundle', '--platform', platform, '--entry-file', 'index.js', '--dev', 'false', '--max-workers', String(availableParallelism()), '--minify', 'false', '--bundle-output', bundle, '--sourcemap-output', `${bundle}.map`)
  run(hermesc, '-w', '-emit-binary', '-out', `dist/phone/${platform}.hbc`, bundle)
}

// Checks what scripts/bundle-phones.js put into each bundle: nothing meant for the browser, and nothing that Hermes lacks.
const { readFileSync } = require('node:fs')
const path = require('node:path')

const { findMissing } = require('./lib/phone-runtime')
const { root } = require('./lib/programs')

// The engine reaches a phone as an asset, for the WebView.
const BROWSER_ONLY = /^(src\/engine|test)\/|^src\/.*\/(browser\/|samples\/|.*\.worker\.js)|^node_modules\/(react-dom|react-native-web|mediabunny|@mediabunny|@litertjs)\//

const PLATFORMS = ['ios', 'android']

const read = name => readFileSync(path.join(root, 'dist/phone', name), 'utf8')

function sourcesOf (platform) {
  const { sources, sourcesContent } = JSON.parse(read(`${platform}.js.map`))
  return sources.map((source, index) => [path.relative(root, path.resolve(root, source)), sourcesContent[index]])
}

const bundled = [...new Map(PLATFORMS.flatMap(sourcesOf))]
const own = bundled.filter(([file]) => /^(src\/.*|index)\.js$/.test(file))

const faults = [
  ...own.length === 0 ? ['The source maps name none of the app’s files'] : [],
  ...bundled.filter(([file]) => BROWSER_ONLY.test(file)).map(([file]) => `${file} is for the browser, but a phone bundle holds it`),
  ...PLATFORMS.filter(platform => read(`${platform}.js`).includes('Use sample cameras')).map(platform => `The ${platform} bundle offers the sample cameras`),
  ...own.flatMap(([file, code]) => findMissing(code).map(({ name, line }) => `${file}:${line} uses ${name}, which a phone lacks`))
]

console.log(faults.join('\n') || `The ${own.length} app files in the phone bundles use only what a phone has`)
process.exitCode = faults.length > 0 ? 1 : 0

// Writes dist/assets (the engine, fonts, models and WASM, which the phone apps bundle too) and dist/web.
// --phone stops after dist/assets; --quick does not minify.
const { cpSync, rmSync } = require('node:fs')
const path = require('node:path')
const { parseArgs, promisify } = require('node:util')
const webpack = require('webpack')

const engineConfig = require('../configs/webpack.engine')
const webConfig = require('../configs/webpack.web')
const { gatherAssets } = require('./lib/assets')
const { root } = require('./lib/programs')

const { values: { phone, quick } } = parseArgs({ options: { phone: { type: 'boolean' }, quick: { type: 'boolean' } } })

async function compile (config) {
  const compiler = webpack(config)
  const stats = await promisify(compiler.run).call(compiler)
  await promisify(compiler.close).call(compiler)
  if (stats.hasErrors() || stats.hasWarnings()) console.error(stats.toString('errors-warnings'))
  if (stats.hasErrors()) process.exit(1)
}

async function build () {
  const assets = path.join(root, 'dist/assets')
  const webAssets = path.join(root, 'dist/web/assets')
  for (const folder of phone ? [assets] : [assets, webAssets]) rmSync(folder, { recursive: true, force: true })

  gatherAssets(assets)
  await compile(engineConfig({ quick }))
  if (phone) return

  await compile(webConfig({ quick }))
  cpSync(assets, webAssets, { recursive: true })
}

build()

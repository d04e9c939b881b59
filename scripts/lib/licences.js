// The licences that must travel with a build: of all that the app may bundle, and of the fonts and models.
const { existsSync, readFileSync, readdirSync } = require('node:fs')
const path = require('node:path')

const { packages } = require('../../package-lock.json')
const { root } = require('./programs')

const GIVES_ASSETS = /^node_modules\/(@expo-google-fonts|@mediapipe)\//

function licenceOf (folder) {
  const names = readdirSync(path.join(root, folder)).filter(name => /^(licen[cs]e|notice)(_font|\.md|\.txt)?$/i.test(name))
  return names.map(name => readFileSync(path.join(root, folder, name), 'utf8').trim()).join('\n\n')
}

function licenceText () {
  const holders = new Map()
  for (const [folder, { dev, version, license }] of Object.entries(packages)) {
    if (!folder || (dev && !GIVES_ASSETS.test(folder)) || !existsSync(path.join(root, folder))) continue
    const text = licenceOf(folder)
    holders.set(text, [...holders.get(text) ?? [], `${folder.split('node_modules/').pop()} ${version} (${license})`])
  }
  const sections = [...holders].map(([text, names]) => `${names.join('\n')}\n\n${text}`)
  return [readFileSync(path.join(root, 'NOTICE.md'), 'utf8'), ...sections].join(`\n\n${'='.repeat(80)}\n\n`)
}

module.exports = { licenceText }

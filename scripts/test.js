// The whole check of a fresh clone. With --long, it runs the slow tests instead.
const { installPackages, installTestPrograms } = require('./lib/install')
const { run } = require('./lib/programs')

const STEPS = [
  ['Lint', 'standard'],
  ['Import rules', 'node', 'scripts/check-imports.js'],
  ['Build', 'node', 'scripts/build.js'],
  ['Jest, as iOS and Android', 'jest', '--ci', '--maxWorkers=2'],
  ['Chromium', 'playwright', 'test', '--project', 'e2e'],
  ['Phone bundles', 'node', 'scripts/bundle-phones.js'],
  ['Phone bundle check', 'node', 'scripts/check-phone-bundles.js']
]

const LONG_STEPS = [
  ['Build', 'node', 'scripts/build.js'],
  ['Long tests', 'playwright', 'test', '--project', 'long']
]

installPackages()
installTestPrograms()
for (const [name, ...command] of process.argv.includes('--long') ? LONG_STEPS : STEPS) {
  console.log(`\n== ${name}`)
  run(...command)
}

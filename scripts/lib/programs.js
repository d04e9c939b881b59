const { spawnSync } = require('node:child_process')
const { existsSync } = require('node:fs')
const path = require('node:path')

const root = path.join(__dirname, '../..')
const folders = [path.join(root, 'node_modules/.bin'), ...process.env.PATH.split(path.delimiter)]

/** The full path of the first of `names` that is installed. */
const findProgram = (...names) => names
  .flatMap(name => folders.map(folder => path.join(folder, name)))
  .find(existsSync)

/** Runs a program in the project's root, and ends this process if it fails. */
function run (command, ...args) {
  const env = { ...process.env, PATH: folders.join(path.delimiter) }
  const { status, error } = spawnSync(command, args, { cwd: root, env, stdio: 'inherit' })
  if (error) console.error(`Could not run ${command}: ${error.message}`)
  if (status !== 0) process.exit(status ?? 1)
}

module.exports = { root, findProgram, run }

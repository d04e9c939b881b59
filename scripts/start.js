const { installPackages } = require('./lib/install')
const { run } = require('./lib/programs')

installPackages()
run('node', 'scripts/build.js')
require('./serve')

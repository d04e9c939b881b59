// Public test data and tools that sit beside the checkout, because their licences keep them out of it.
const { existsSync } = require('node:fs')
const path = require('node:path')

const shared = process.env.SHARED_DIR ?? path.join(__dirname, '../../../shared')

module.exports = {
  hasSharedData: existsSync(path.join(shared, 'data')),
  NO_SHARED_DATA: 'needs ../shared/data',
  sharedData: (...parts) => path.join(shared, 'data', ...parts),
  sharedTool: name => path.join(shared, 'tools', name)
}

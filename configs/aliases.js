const path = require('node:path')

const source = folder => path.join(__dirname, '../src', folder)

module.exports = {
  '@core': source('core'),
  '@views': source('views'),
  '@pages': source('views/pages'),
  '@components': source('views/components'),
  '@layouts': source('views/layouts'),
  '@styles': source('styles')
}

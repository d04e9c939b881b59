const path = require('node:path')

const base = require('./webpack.base')

module.exports = ({ quick } = {}) => ({
  ...base({ name: 'engine', quick }),
  entry: './src/engine/index.js',
  output: { path: path.join(__dirname, '../dist/assets'), filename: 'engine.js', library: 'ReelEngine' }
})

// Requiring this file lets Node require the app's ES modules, aliases and all.
const Module = require('node:module')
const path = require('node:path')
const { transformFileSync } = require('@babel/core')

const alias = require('../../configs/aliases')

const source = path.join(__dirname, '../../src', path.sep)
const loadAsUsual = Module._extensions['.js']

Module._extensions['.js'] = (module, file) => {
  if (!file.startsWith(source)) return loadAsUsual(module, file)
  const plugins = [['module-resolver', { alias }], '@babel/plugin-transform-modules-commonjs']
  module._compile(transformFileSync(file, { configFile: false, cwd: source, retainLines: true, plugins }).code, file)
}

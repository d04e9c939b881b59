const alias = require('./configs/aliases')

module.exports = api => {
  // webpack wants ES modules to shake, and its browsers need none of the transforms that Hermes does.
  const forBrowser = api.caller(caller => caller?.name === 'babel-loader')
  return {
    presets: forBrowser ? [] : ['module:@react-native/babel-preset'],
    plugins: [
      ...(forBrowser ? [['@babel/plugin-transform-react-jsx', { runtime: 'automatic' }]] : []),
      ['module-resolver', { alias }],
      'react-native-worklets/plugin' // must be last
    ]
  }
}

const path = require('node:path')
const HtmlWebpackPlugin = require('html-webpack-plugin')
const { DefinePlugin } = require('webpack')

const base = require('./webpack.base')

const dist = path.join(__dirname, '../dist')

module.exports = ({ quick } = {}, { mode } = {}) => {
  const shared = base({ name: 'web', quick, development: mode === 'development' })
  return {
    ...shared,
    entry: './src/index.js',
    output: { path: path.join(dist, 'web'), filename: '[name].[contenthash:8].js', clean: { keep: /^assets\// } },
    resolve: {
      ...shared.resolve,
      alias: { 'react-native$': 'react-native-web', 'expo-font': false, '@react-native-vector-icons/get-image': false }
    },
    module: {
      ...shared.module,
      rules: [
        ...shared.module.rules,
        {
          // React Native libraries mix require() into ES modules and leave out file extensions.
          test: /\.js$/,
          include: /node_modules[\\/](@react-native|@react-navigation|@sayem314|react-native-)/,
          type: 'javascript/auto',
          resolve: { fullySpecified: false },
          parser: { exportsPresence: false }
        },
        // These ship their worklets and JSX uncompiled.
        { test: /\.js$/, include: /node_modules[\\/]react-native-(reanimated|worklets|gesture-handler)[\\/]/, loader: 'babel-loader' }
      ]
    },
    plugins: [
      ...shared.plugins,
      new DefinePlugin({ global: 'globalThis', 'process.env.JEST_WORKER_ID': 'undefined' }),
      new HtmlWebpackPlugin({ template: 'src/index.html', favicon: 'src/icon.svg' })
    ],
    devServer: { host: '127.0.0.1', port: process.env.PORT ?? 8080, static: path.join(dist, 'web') }
  }
}

const path = require('node:path')
const { DefinePlugin } = require('webpack')

const root = path.join(__dirname, '..')

/** What the app and the engine share. `quick` leaves out minifying. */
module.exports = ({ name, quick, development = false }) => ({
  name,
  context: root,
  mode: development ? 'development' : 'production',
  devtool: development && 'cheap-module-source-map',
  cache: {
    type: 'filesystem',
    name: [name, quick ? 'quick' : 'full', development ? 'development' : 'production'].join('-'),
    cacheDirectory: path.join(root, 'dist/cache'),
    buildDependencies: { config: [`${__dirname}${path.sep}`, path.join(root, 'babel.config.js')] }
  },
  optimization: { minimize: !quick && !development, concatenateModules: !quick && !development },
  performance: false,
  resolve: { extensions: ['.web.js', '.js', '.json'] },
  module: {
    // A name that a module does not export is a mistake that would otherwise show only at run time.
    parser: { javascript: { exportsPresence: 'error' } },
    rules: [
      { test: /\.js$/, include: path.join(root, 'src'), loader: 'babel-loader' },
      { test: /\.(png|jpg|ttf|wav|mp3|ogg|opus|m4a|mp4)$/, type: 'asset/resource' }
    ]
  },
  plugins: [new DefinePlugin({ __DEV__: development })]
})

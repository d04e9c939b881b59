// react-native-video, as a host component whose props a test can read.
module.exports = { library: { __esModule: true, default: 'Video' } }

// Puts a fake in the place of each native library. A fake's file exports `library`, which the app gets,
// and the controls that a test uses to play the phone or its user.
require('react-native-gesture-handler/jestSetup')

const { disk } = require('./disk')
const { installNetworking } = require('./networking')
const { withRuntimes } = require('./worklet-runtime')

const FAKES = {
  '@dr.pogodin/react-native-fs': './disk',
  '@react-native-async-storage/async-storage': './async-storage',
  '@react-native-camera-roll/camera-roll': './camera-roll',
  '@react-native-clipboard/clipboard': './clipboard',
  'react-native-audio-api': './audio',
  'react-native-fast-tflite': './tflite',
  'react-native-keychain': './keychain',
  'react-native-permissions': './permissions',
  'react-native-share': './share',
  'react-native-video': './video',
  'react-native-vision-camera': './vision-camera',
  'react-native-vision-camera-worklets': './worklet-runtime',
  'react-native-webview': './webview'
}

// Loaded once, so that the phone outlives the app when a test relaunches it with jest.resetModules().
for (const [name, file] of Object.entries(FAKES)) {
  const fake = require(file)
  jest.doMock(name, () => fake.library)
}

jest.doMock('@sayem314/react-native-keep-awake/NativeKCKeepAwake', () => ({ activate: jest.fn(), deactivate: jest.fn() }))
jest.doMock('react-native-get-random-values', () => ({}))
jest.doMock('react-native-linear-gradient', () => ({ __esModule: true, default: 'LinearGradient' }))
jest.doMock('react-native-nitro-modules', () => jest.requireActual('react-native-nitro-modules/src/views/callback'))
jest.doMock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default)
jest.doMock('react-native-worklets', () => withRuntimes(jest.requireActual('react-native-worklets')))

installNetworking()
afterAll(disk.erase)

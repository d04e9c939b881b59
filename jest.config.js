const UNCOMPILED = 'react-redux|(jest-)?react-native|@react-native|@react-navigation|@dr.pogodin|@sayem314|uuid|standard-navigation'

const phone = (platform, testMatch) => ({
  displayName: platform,
  preset: '@react-native/jest-preset',
  haste: { defaultPlatform: platform, platforms: ['android', 'ios', 'native'] },
  resolver: '<rootDir>/configs/jest-resolver.js',
  roots: ['<rootDir>/src', '<rootDir>/test'],
  setupFilesAfterEnv: ['<rootDir>/test/support/phone/setup.js'],
  transformIgnorePatterns: [`node_modules/(?!${UNCOMPILED})`],
  testMatch
})

// Jest picks `x.native.js`. What differs between the phones is under test/phone, which runs as both.
module.exports = {
  testTimeout: 60000,
  projects: [
    phone('ios', ['<rootDir>/{src,test}/**/*.test.js']),
    phone('android', ['<rootDir>/test/phone/**/*.test.js'])
  ]
}

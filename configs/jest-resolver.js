const resolveForReanimated = require('react-native-reanimated/jest/resolver')

// React Native's own resolver hides its `exports` so that the preset can mock its inner files.
module.exports = (request, options) => resolveForReanimated(request, {
  ...options,
  packageFilter: manifest => manifest.name === 'react-native' ? { ...manifest, exports: undefined } : manifest
})

const { isIos } = require('./platform')

// The real one would go on holding a lock on a buffer that the camera writes its next frames to.
function refuse () {
  throw new Error('The frame’s HardwareBuffer would stay locked')
}

/** The methods by which an RGB frame gives its pixels. It has one plane on Android and none on iOS. */
const giving = getPixelBuffer => isIos()
  ? { getPlanes: () => [], getPixelBuffer }
  : { getPlanes: () => [{ getPixelBuffer }], getPixelBuffer: refuse }

module.exports = { giving }

// react-native-vision-camera 5.2, as an iPhone or an Android phone, from its Swift and Kotlin source.
// Where the real one would kill the app, this throws and adds to `cameras.crashes`.
const { isIos } = require('../platform')
const { cameras, crash } = require('./cameras')
const { createDeviceFactory } = require('./devices')
const outputs = require('./outputs')
const { CameraSession } = require('./session')

function NativePreviewView (props) {
  const { createElement, useEffect } = require('react')
  const { previewOutput: output, hybridRef } = props

  useEffect(() => {
    if (Object.values(props).some(value => typeof value === 'function')) crash('a Nitro view was given a function without callback()')
    const view = output.view = { props }
    hybridRef?.f({ createMeteringPoint: (relativeX, relativeY) => ({ relativeX, relativeY }) })
    // A layer that is already showing tells a new view nothing on iOS.
    if (output.isPreviewing && !isIos()) props.onPreviewStarted?.f()
    return () => { if (output.view === view) output.view = null }
  }, [output])

  return createElement('PreviewView', { testID: 'native-preview', implementationMode: props.implementationMode })
}

const library = {
  get CommonDynamicRanges () { return require('react-native-vision-camera/src/utils/CommonDynamicRanges').CommonDynamicRanges },
  get CommonResolutions () { return require('react-native-vision-camera/src/utils/CommonResolutions').CommonResolutions },
  NativePreviewView,
  VisionCamera: {
    ...outputs,
    createDeviceFactory,
    createCameraSession: async isMulti => new CameraSession(isMulti),
    get supportsMultiCamSessions () { return cameras.hasDual }
  }
}

module.exports = { cameras, library }

// Takes the place of @core/palm/watcher where a test is about the cameras: a frame output that runs no model.
const { library } = require('./vision-camera')

const createHandOutput = () => library.VisionCamera.createFrameOutput({
  targetResolution: library.CommonResolutions.HD_16_9,
  pixelFormat: 'rgb',
  enablePreviewSizedOutputBuffers: true,
  enablePhysicalBufferRotation: false,
  enableCameraMatrixDelivery: false,
  allowDeferredStart: true,
  dropFramesWhileBusy: true
})

module.exports = { createHandOutput }

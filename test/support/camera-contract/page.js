// Bundled by test/e2e/camera-contract.spec.js: the browser's services with no app around them.
const { cameraService } = require('../../../src/core/camera/service')
const { microphoneService } = require('../../../src/core/microphone/service')
const { createKit } = require('./kit')

window.kit = createKit({ cameraService, microphoneService })

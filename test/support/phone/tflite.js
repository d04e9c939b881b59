// react-native-fast-tflite, running the real models.
const { accessSync } = require('node:fs')
const { fileURLToPath } = require('node:url')

const { closeModels, runModel } = require('../models')

async function loadTensorflowModel ({ url }, delegates) {
  if (!Array.isArray(delegates)) throw new TypeError('TfliteModule.createModel(...): delegates is not an array')
  const file = fileURLToPath(url)
  accessSync(file)

  // As in the library, each run overwrites the buffers that the last one returned.
  const reused = []
  return {
    runSync ([input]) {
      if (ArrayBuffer.isView(input)) throw new TypeError('TfliteModel.runSync(...): an input is not an ArrayBuffer')
      return runModel(file, new Float32Array(input)).map((output, index) => {
        reused[index] ??= new Float32Array(output.length)
        reused[index].set(output)
        return reused[index].buffer
      })
    }
  }
}

afterAll(closeModels)

module.exports = { library: { loadTensorflowModel } }

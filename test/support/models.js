// Runs the real models in Node, synchronously as a phone does, by waiting for a thread that runs them.
const path = require('node:path')
const { MessageChannel, Worker, receiveMessageOnPort } = require('node:worker_threads')

const PATIENCE_MS = 60000

let thread = null

function startThread () {
  const { port1: port, port2 } = new MessageChannel()
  const answered = new Int32Array(new SharedArrayBuffer(4))
  const worker = new Worker(path.join(__dirname, 'models.worker.js'), { workerData: { port: port2, answered }, transferList: [port2] })
  worker.unref()
  return { worker, port, answered }
}

/** `file` is an asset's name or an absolute path. Takes a Float32Array, and returns one for each output. */
function runModel (file, input) {
  const { port, answered } = thread ??= startThread()
  Atomics.store(answered, 0, 0)
  port.postMessage({ file, input })
  if (Atomics.wait(answered, 0, 0, PATIENCE_MS) === 'timed-out') throw new Error(`${file} gave no answer`)
  const { outputs, error } = receiveMessageOnPort(port).message
  if (error) throw new Error(error)
  return outputs
}

async function closeModels () {
  await thread?.worker.terminate()
  thread = null
}

module.exports = { closeModels, runModel }

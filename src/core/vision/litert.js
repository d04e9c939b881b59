// Runs models in a page, a WebView or a worker. The caller hands in the library, so that this folder stays
// free of it: a phone's camera runs the same models through react-native-fast-tflite.

// The build without relaxed SIMD, which WebKit lacks.
const RUNTIME = 'wasm/litert_wasm_compat_internal'

// LiteRT always asks for a high-performance GPU, which wakes one up or logs a warning, though these models run in WASM.
// It has no option against that, so while it loads it is shown an adapter that has no device.
const NO_GPU = { requestAdapter: async () => ({ limits: {}, features: new Set(), requestDevice: async () => null }) }

async function startRuntime (litert, readAsset) {
  const [script, wasmBinary] = await Promise.all([readAsset(`${RUNTIME}.js`), readAsset(`${RUNTIME}.wasm`)])
  const url = URL.createObjectURL(new Blob([script], { type: 'text/javascript' }))
  // Emscripten takes its options from this global, and would report its routine start-up notes as errors.
  self.Module = { wasmBinary, printErr: console.debug }
  Object.defineProperty(self.navigator, 'gpu', { value: NO_GPU, configurable: true })
  try {
    await litert.loadLiteRt(`${url}#.js`)
  } finally {
    delete self.navigator.gpu
    URL.revokeObjectURL(url)
  }
}

/**
 * Takes the `@litertjs/core` module and `readAsset(name) -> Promise<Uint8Array>`, and returns
 * `run(modelName, Float32Array) -> Promise<Float32Array[]>`. The runtime and each model load on first use.
 */
export function createModelRunner (litert, readAsset) {
  const loads = new Map()

  function once (name, load) {
    if (!loads.has(name)) loads.set(name, load())
    return loads.get(name).catch(error => {
      loads.delete(name)
      throw error
    })
  }

  return async function run (name, input) {
    await once(RUNTIME, () => startRuntime(litert, readAsset))
    const model = await once(name, async () => litert.loadAndCompile(await readAsset(name), { accelerator: 'wasm' }))
    const tensors = [new litert.Tensor(input, model.getInputDetails()[0].shape)]
    try {
      tensors.push(...await model.run(tensors[0]))
      return tensors.slice(1).map(output => output.toTypedArray())
    } finally {
      for (const tensor of tensors) tensor.delete()
    }
  }
}

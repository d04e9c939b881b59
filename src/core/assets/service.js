/** What the build bundles beside the app: the engine, fonts, models and WASM, named as in scripts/lib/assets.js. */
import { failure } from '@core/utils/failure'

const address = name => new URL(`assets/${name}`, document.baseURI).href

export const assets = {
  /** A URL here; a plain file path on a phone. */
  locate: async name => address(name),

  async readBytes (name) {
    const response = await fetch(address(name))
    if (!response.ok) throw failure('missing', 'A part of the app could not be loaded. Reload the page.')
    return new Uint8Array(await response.arrayBuffer())
  }
}

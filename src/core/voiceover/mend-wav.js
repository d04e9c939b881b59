import { files } from '@core/files'

// Writers may pad the header out to a page or two.
const HEADER_BYTES = 16384
const FIRST_CHUNK = 12
const DATA_TAG = 0x64617461

/** A WAV file's sizes are filled in when it is closed. This does that for one that a kill left open. */
export async function mendWav (path) {
  const size = await files.size(path)
  const header = Uint8Array.from(await files.readBytes(path, 0, HEADER_BYTES))
  const view = new DataView(header.buffer)
  for (let at = FIRST_CHUNK; at + 8 <= header.length; at += 8 + 2 * Math.ceil(view.getUint32(at + 4, true) / 2)) {
    if (view.getUint32(at) !== DATA_TAG) continue
    view.setUint32(4, size - 8, true)
    view.setUint32(at + 4, size - at - 8, true)
    return files.writeBytes(path, header.slice(0, at + 8), 0)
  }
}

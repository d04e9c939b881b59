import { CustomSource, Input, MATROSKA, MP4, QTFF, WAVE, WEBM } from 'mediabunny'

import { explainAs, held } from '../errors'
import { rememberRecent } from './recent'

const MEGABYTE = 1 << 20
const CACHED_BYTES = 3 * MEGABYTE

export const refuseFile = explainAs('undecodable', 'This recording can’t be played on this device. Its file is damaged or in a format that the device can’t decode.')

/** The parser asks for a packet at a time. Each trip over the phone's bridge is slow, so read whole blocks, one ahead. */
function readInBlocks (host, path, size, blockBytes) {
  const blockAt = rememberRecent(CACHED_BYTES / blockBytes, index => host.read(path, index * blockBytes, blockBytes))
  let lastIndex = null

  return async (start, end) => {
    const bytes = new Uint8Array(end - start)
    for (let index = Math.floor(start / blockBytes); index * blockBytes < end; index++) {
      const reading = blockAt(index)
      if (index - 1 === lastIndex && (index + 1) * blockBytes < size) held(blockAt(index + 1))
      lastIndex = index
      const offset = index * blockBytes - start
      bytes.set((await reading).subarray(Math.max(0, -offset), bytes.length - offset), Math.max(0, offset))
    }
    return bytes
  }
}

/** A stored file as a mediabunny Input, to be disposed of by the caller. Rejects with 'missing' or 'undecodable'. */
export async function openInput (host, path, { blockBytes = MEGABYTE } = {}) {
  const size = await host.size(path)
  const source = new CustomSource({ getSize: () => size, read: readInBlocks(host, path, size, blockBytes), maxCacheSize: MEGABYTE })
  const input = new Input({ source, formats: [MP4, QTFF, WEBM, MATROSKA, WAVE] })
  await input.getTracks().catch(refuseFile)
  return input
}

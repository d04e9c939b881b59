import { VideoSampleSink } from 'mediabunny'

import { openInput, refuseFile } from './input'

// Small enough that a seek does not wait for bytes that it will not use.
const BLOCK_BYTES = 1 << 18

async function describe (input) {
  const track = await input.getPrimaryVideoTrack()
  if (!await track?.canDecode()) throw new Error('No picture that this device decodes')
  return { track, firstSeconds: await track.getFirstTimestamp(), width: await track.getDisplayWidth(), height: await track.getDisplayHeight() }
}

/** Not a generator, because decoding must start before the first frame is asked for, and stop even if none was. */
function readFrames (track, seconds) {
  const samples = new VideoSampleSink(track).samplesAtTimestamps(seconds)
  return {
    async next () {
      const result = await samples.next().catch(refuseFile)
      return result.value === null ? refuseFile(new Error('No frame at that time')) : result
    },
    return: () => samples.return(),
    [Symbol.asyncIterator] () { return this }
  }
}

/** The picture track of a stored file. Its size is that of the upright picture. Rejects with 'missing' or 'undecodable'. */
export async function openVideo (host, path) {
  const input = await openInput(host, path, { blockBytes: BLOCK_BYTES })
  const { track, firstSeconds, width, height } = await describe(input).catch(refuseFile)
  return {
    input,
    track,
    width,
    height,
    /** A browser's recording has no index, so this reads through all of it. */
    measureMs: async () => await track.computeDuration().catch(refuseFile) * 1000,
    /** The VideoSample showing at each time; before and after the footage, its first and last. Close each one. */
    framesAt: timesMs => readFrames(track, timesMs.map(timeMs => Math.max(firstSeconds, timeMs / 1000))),
    close: () => input.dispose()
  }
}

/* global VideoDecoder */
import { openVideo } from './video'

// Cameras drop frames in poor light, so a take's rate is whichever of the two is nearer.
const nominalRate = rate => rate > 45 ? 60 : 30

/** What a recording holds. It decodes a frame, so a file that passes does play. */
export async function probe (host, { path }) {
  const { input, track, width, height, measureMs, framesAt, close } = await openVideo(host, path)
  try {
    for await (const sample of framesAt([0])) sample.close()
    return {
      durationMs: Math.round(await measureMs()),
      width,
      height,
      fps: nominalRate((await track.computeFrameRateMetrics()).bestGuessFrameRate),
      hdr: await track.hasHighDynamicRange(),
      hasSound: await input.getPrimaryAudioTrack() !== null
    }
  } finally {
    close()
  }
}

/** Whether takes in this codec would play here. The camera asks before it offers a quality that needs HEVC. */
export const canDecode = async (host, { codec }) => (await VideoDecoder.isConfigSupported({ codec })).supported

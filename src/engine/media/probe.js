import { openVideo } from './video'

// Cameras drop frames in poor light, so a take's rate is whichever of the two is nearer.
const nominalRate = rate => rate > 45 ? 60 : 30

/** What a recording holds. It decodes a frame, so a file that passes does play. */
export async function probe (host, { path }) {
  const { input, track, width, height, durationMs, framesAt, close } = await openVideo(host, path)
  try {
    for await (const sample of framesAt([0])) sample.close()
    return {
      durationMs: Math.round(durationMs),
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

export const canDecode = (host, args) => probe(host, args).then(() => true, error => {
  if (error.code !== 'undecodable') throw error
  return false
})

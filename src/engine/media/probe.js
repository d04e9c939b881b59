/* global VideoDecoder */
import { openVideo } from './video'

// Cameras drop frames in poor light, so a take's rate is whichever of the two is nearer.
const nominalRate = rate => rate > 45 ? 60 : 30

// Any two tracks end a little apart.
const RAGGED_END_MS = 100

/** An encoder that has fallen behind drops its last frames at the stop. The words spoken over them still belong to the take. */
const lengthOf = (pictureMs, soundMs) => soundMs > pictureMs + RAGGED_END_MS ? soundMs : pictureMs

/** What a recording holds. It decodes a frame, so a file that passes does play. */
export async function probe (host, { path }) {
  const { input, track, width, height, measureMs, framesAt, close } = await openVideo(host, path)
  try {
    for await (const sample of framesAt([0])) sample.close()
    const sound = await input.getPrimaryAudioTrack()
    const soundMs = sound ? await sound.computeDuration().catch(() => 0) * 1000 : 0
    return {
      durationMs: Math.round(lengthOf(await measureMs(), soundMs)),
      width,
      height,
      fps: nominalRate((await track.computeFrameRateMetrics()).bestGuessFrameRate),
      hdr: await track.hasHighDynamicRange(),
      hasSound: sound !== null
    }
  } finally {
    close()
  }
}

/** Whether takes in this codec would play here. The camera asks before it offers a quality that needs HEVC. */
export const canDecode = async (host, { codec }) => (await VideoDecoder.isConfigSupported({ codec })).supported

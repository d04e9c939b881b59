import { registerAacEncoder } from '@mediabunny/aac-encoder'
import { AudioBufferSource, Mp4OutputFormat, Output, Quality, StreamTarget, VideoSample, VideoSampleSource } from 'mediabunny'

import { countFrames, SOUND_BITRATE } from '@core/reel/output'

const WRITE_BYTES = 1 << 20
// 48,000 samples in packets of 1,024, rounded up.
const SOUND_PACKETS_A_SECOND = 47
const SPARE_PACKETS = 50

/** An MP4 that is written as it is encoded, with its index first, as the platforms want it. */
export function createReelFile (host, { path, plan, encoding, cover }) {
  // Chromium and iOS before 26 have no AAC encoder. Using ours everywhere also gives one known delay.
  registerAacEncoder()

  let writing = Promise.resolve()
  let isDiscarded = false
  const stream = new WritableStream({
    write: ({ data, position }) => isDiscarded || (writing = host.write(path, data, position))
  })
  const output = new Output({
    format: new Mp4OutputFormat({ fastStart: 'reserve' }),
    target: new StreamTarget(stream, { chunked: true, chunkSize: WRITE_BYTES })
  })

  const frames = countFrames(plan)
  const picture = new VideoSampleSource(encoding)
  const sound = new AudioBufferSource({ codec: 'aac', quality: new Quality({ bitrate: SOUND_BITRATE }) })
  output.addVideoTrack(picture, { frameRate: plan.fps, maximumPacketCount: frames })
  output.addAudioTrack(sound, { maximumPacketCount: Math.ceil(frames / plan.fps * SOUND_PACKETS_A_SECOND) + SPARE_PACKETS })
  output.setMetadataTags({ images: [{ data: cover, mimeType: 'image/jpeg', kind: 'coverFront' }] })

  return {
    start: () => output.start(),

    /** Takes a VideoFrame, and closes it. */
    async addPicture (image) {
      const sample = new VideoSample(image)
      try {
        await picture.add(sample)
      } finally {
        sample.close()
      }
    },

    addSound: buffer => sound.add(buffer),
    finish: () => output.finalize(),

    /** Does not wait for the encoders, which may be what is stuck. */
    async discard () {
      isDiscarded = true
      output.cancel().catch(() => {})
      await Promise.allSettled([writing])
      await host.remove(path)
    }
  }
}

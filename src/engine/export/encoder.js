import { BufferSource, BufferTarget, CanvasSource, Input, MP4, Mp4OutputFormat, Output, Quality, VideoSampleSink } from 'mediabunny'

import { EXPORT_SIZES, pictureBitrate } from '@core/reel/output'

import { engineError } from '../errors'
import { createSurface } from '../picture/artist'

const REFUSALS = {
  '1080p': 'This device can’t encode video. Update its system or browser and try again.',
  '4k': 'This device can’t export in 4K. Choose 1080p.'
}

const proven = new Map()

async function encodeOneFrame (encoding, size, fps) {
  const ctx = createSurface(size)
  ctx.fillRect(0, 0, size.width, size.height)
  const source = new CanvasSource(ctx.canvas, encoding)
  const output = new Output({ format: new Mp4OutputFormat(), target: new BufferTarget() })
  output.addVideoTrack(source, { frameRate: fps })
  await output.start()
  await source.add(0, 1 / fps)
  await output.finalize()
  return output.target.buffer
}

// Some encoders accept a size and then fail on it, or crop 1080 to 1072. Only trying shows it.
async function keepsSize (encoding, size, fps) {
  const input = new Input({ source: new BufferSource(await encodeOneFrame(encoding, size, fps)), formats: [MP4] })
  const sample = await new VideoSampleSink(await input.getPrimaryVideoTrack()).getSample(0)
  const { width, height } = sample.visibleRect
  sample.close()
  input.dispose()
  return width === size.width && height === size.height
}

/** H.264 settings that this device has been seen to honour: its own choice of encoder, or else the software one. */
export async function chooseEncoding (resolution, fps) {
  const key = `${resolution} ${fps}`
  for (const hardwareAcceleration of ['no-preference', 'prefer-software']) {
    if (proven.has(key)) break
    const encoding = { codec: 'avc', quality: new Quality({ bitrate: pictureBitrate(resolution, fps) }), hardwareAcceleration }
    if (await keepsSize(encoding, EXPORT_SIZES[resolution], fps).catch(() => false)) proven.set(key, encoding)
  }
  if (!proven.has(key)) throw engineError('unsupported', REFUSALS[resolution])
  return proven.get(key)
}

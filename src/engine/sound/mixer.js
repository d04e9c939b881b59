import { createMix } from './mix'
import { openSound } from './open-sound'
import { RATE, toSamples } from './samples'

/** The reel's sound, for the preview and the export alike. Nothing is read until a window is rendered. */
export function createMixer (host, plan) {
  const read = createMix(plan, source => openSound(host, source))
  return {
    /** A stereo buffer. Windows that share a border in milliseconds join sample for sample. */
    async render (startMs, endMs) {
      const start = toSamples(startMs)
      const samples = await read(start, Math.max(start + 1, toSamples(endMs)))
      const buffer = new AudioBuffer({ numberOfChannels: 2, length: samples.length, sampleRate: RATE })
      buffer.copyToChannel(samples, 0)
      buffer.copyToChannel(samples, 1)
      return buffer
    }
  }
}

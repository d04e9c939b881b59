// Gets the samples out of a media file. iOS has no AudioDecoder before version 26, so the sound's packets are
// copied into a small file of their own, which `decodeAudioData` takes on every host.
import { BufferTarget, EncodedAudioPacketSource, EncodedPacketSink, Mp4OutputFormat, Output, WavOutputFormat } from 'mediabunny'

import { engineError } from '../errors'
import { openInput } from '../media'
import { layOut } from './lay-out'
import { RATE } from './samples'

async function copyPackets (track, signal) {
  const codec = await track.getCodec()
  const decoderConfig = await track.getDecoderConfig()
  const output = new Output({ format: codec.startsWith('pcm') ? new WavOutputFormat() : new Mp4OutputFormat(), target: new BufferTarget() })
  const source = new EncodedAudioPacketSource(codec)
  output.addAudioTrack(source)
  await output.start()

  const timesMs = []
  for await (const packet of new EncodedPacketSink(track).packets()) {
    signal?.throwIfAborted()
    timesMs.push(packet.timestamp * 1000)
    await source.add(packet.clone({ timestamp: Math.max(0, packet.timestamp - timesMs[0] / 1000) }), { decoderConfig })
  }
  await output.finalize()
  return { file: output.target.buffer, timesMs }
}

function toMono (buffer) {
  const mono = buffer.getChannelData(0)
  for (let channel = 1; channel < buffer.numberOfChannels; channel++) {
    const samples = buffer.getChannelData(channel)
    for (let i = 0; i < mono.length; i++) mono[i] += (samples[i] - mono[i]) / (channel + 1)
  }
  return mono
}

function refuse () {
  throw engineError('undecodable', 'The sound of this recording can’t be decoded on this device.')
}

/** The file's sound from its time 0; empty when it has none. */
export async function decodeSamples (host, path, signal) {
  const input = await openInput(host, path)
  try {
    const track = await input.getPrimaryAudioTrack()
    if (!track || !await new EncodedPacketSink(track).getFirstPacket()) return new Float32Array()
    if (!await track.getCodec()) refuse()
    const { file, timesMs } = await copyPackets(track, signal)
    const buffer = await new OfflineAudioContext(1, 1, RATE).decodeAudioData(file).catch(refuse)
    return layOut(toMono(buffer), timesMs)
  } finally {
    input.dispose()
  }
}

// Gets the samples out of a media file. iOS has no AudioDecoder before version 26, so the sound's packets are
// copied into a small file of their own, which `decodeAudioData` takes on every host.
import { BufferTarget, EncodedAudioPacketSource, EncodedPacketSink, Mp4OutputFormat, Output, WavOutputFormat } from 'mediabunny'

import { engineError } from '../errors'
import { openInput } from '../media'
import { layOut } from './lay-out'
import { RATE } from './samples'

/** An Opus packet's first bytes give the length and the number of its frames (RFC 6716, section 3.1). */
function opusLengthMs ([header, count]) {
  const mode = header >> 3
  const frameMs = mode < 12 ? [10, 20, 40, 60][mode % 4] : mode < 16 ? [10, 20][mode % 2] : [2.5, 5, 10, 20][mode % 4]
  return frameMs * [1, 2, 2, count & 63][header & 3]
}

/** How much sound a packet holds. Its duration in an MP4 is only the time until the next, with any jitter or hole. */
function lengthMsOf (packet, codec, { sampleRate }) {
  if (codec === 'opus') return opusLengthMs(packet.data)
  return 1000 * (codec === 'aac' ? 1024 / sampleRate : packet.duration)
}

async function copyPackets (track, signal) {
  const codec = await track.getCodec()
  const decoderConfig = await track.getDecoderConfig()
  const output = new Output({ format: codec.startsWith('pcm') ? new WavOutputFormat() : new Mp4OutputFormat(), target: new BufferTarget() })
  const source = new EncodedAudioPacketSource(codec)
  output.addAudioTrack(source)
  await output.start()

  const packets = []
  let joinedMs = 0
  for await (const packet of new EncodedPacketSink(track).packets()) {
    signal?.throwIfAborted()
    const lengthMs = lengthMsOf(packet, codec, decoderConfig)
    packets.push({ timeMs: packet.timestamp * 1000, lengthMs, joinedMs })
    await source.add(packet.clone({ timestamp: joinedMs / 1000, duration: lengthMs / 1000 }), { decoderConfig })
    joinedMs += lengthMs
  }
  await output.finalize()
  return { file: output.target.buffer, packets }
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
    const { file, packets } = await copyPackets(track, signal)
    const buffer = await new OfflineAudioContext(1, 1, RATE).decodeAudioData(file).catch(refuse)
    return layOut(toMono(buffer), packets)
  } finally {
    input.dispose()
  }
}

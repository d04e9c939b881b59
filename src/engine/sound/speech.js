// Sound as speech services and the aligner take it: mono, 16 kHz.
import { SPEECH_RATE } from '@core/speech/align'

import { fromPcm, RATE } from './samples'

const STEP = RATE / SPEECH_RATE
const HALF = 32
const CUTOFF = 7200 / RATE
const PIECE = 5 * SPEECH_RATE

// A windowed sinc, which removes what would otherwise fold down into the speech band.
const LOW_PASS = Float32Array.from({ length: 2 * HALF + 1 }, (_, tap) => {
  const x = Math.PI * (tap - HALF)
  return (x === 0 ? 2 * CUTOFF : Math.sin(2 * CUTOFF * x) / x) * (0.54 + 0.46 * Math.cos(x / HALF))
})

/** Reads an open sound file between two of its positions. */
export async function readSpeech (sound, from, to) {
  const speech = new Float32Array(Math.max(0, Math.floor((to - from) / STEP)))
  for (let start = 0; start < speech.length; start += PIECE) {
    const count = Math.min(PIECE, speech.length - start)
    const source = await sound.read(from + start * STEP - HALF, from + (start + count) * STEP + HALF)
    for (let i = 0; i < count; i++) {
      let sum = 0
      for (let tap = 0; tap < LOW_PASS.length; tap++) sum += source[i * STEP + tap] * LOW_PASS[tap]
      speech[start + i] = sum
    }
  }
  return speech
}

export const WAV_HEADER_BYTES = 44

export function wavHeader (dataBytes) {
  const word = text => [...text].reduceRight((value, letter) => value * 256 + letter.charCodeAt(0), 0)
  const pair = (low, high) => low + (high << 16)
  const [pcm, channels, bytesPerSample, bits] = [1, 1, 2, 16]
  return new Uint8Array(Uint32Array.of(
    word('RIFF'), WAV_HEADER_BYTES - 8 + dataBytes, word('WAVE'),
    word('fmt '), 16, pair(pcm, channels), SPEECH_RATE, SPEECH_RATE * bytesPerSample, pair(bytesPerSample, bits),
    word('data'), dataBytes
  ).buffer)
}

const WAV_PIECE_BYTES = 1 << 19

export async function writeWavData (host, path, bytes, offset) {
  for (let at = 0; at < bytes.length; at += WAV_PIECE_BYTES) {
    await host.write(path, bytes.subarray(at, at + WAV_PIECE_BYTES), WAV_HEADER_BYTES + offset + at)
  }
}

/** Reads back a file that the `speechWav` job wrote. */
export async function readWavData (host, path) {
  const size = await host.size(path) - WAV_HEADER_BYTES
  const speech = new Float32Array(size / 2)
  for (let at = 0; at < size; at += WAV_PIECE_BYTES) {
    speech.set(fromPcm(await host.read(path, WAV_HEADER_BYTES + at, Math.min(WAV_PIECE_BYTES, size - at))), at / 2)
  }
  return speech
}

import { decodeSamples } from './decode'
import { readSoundFile, writeSoundFile } from './sound-file'

// Decoding holds a whole take in memory, so takes wait their turn.
let decoding = Promise.resolve()

/** Opens the sound file at `soundPath`, first making it from the recording at `path` if it is missing. */
export async function openSound (host, { path, soundPath }, signal) {
  if (!await host.exists(soundPath)) {
    const turn = decoding.then(async () => {
      if (!await host.exists(soundPath)) await writeSoundFile(host, soundPath, await decodeSamples(host, path, signal))
    })
    decoding = turn.catch(() => {})
    await turn
  }
  return readSoundFile(host, soundPath)
}

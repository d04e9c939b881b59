import { DocumentDirectoryPath } from '@dr.pogodin/react-native-fs'
import { AudioRecorder, BitDepth, FileDirectory, FileFormat, FilePreset } from 'react-native-audio-api'

import { files } from '@core/files'
import { failure } from '@core/utils'

import { accepted } from './meter'

/** Records to `stem`.wav, the one format that Android has without the library's FFmpeg. Gives a function that stops. */
export async function recordWav (stem) {
  const path = `${stem}.wav`
  await files.makeParent(path)
  const folders = files.absolute(stem).slice(DocumentDirectoryPath.length + 1).split('/')
  const fileNameOverride = folders.pop()

  const recorder = new AudioRecorder()
  accepted(recorder.enableFileOutput({
    directory: FileDirectory.Document,
    subDirectory: folders.join('/'),
    format: FileFormat.Wav,
    channelCount: 1,
    preset: { ...FilePreset.High, bitDepth: BitDepth.Bit16 }
  }))
  accepted(await recorder.start({ fileNameOverride }))

  return async () => {
    const { status, message, duration } = await recorder.stop()
    if (status === 'error') throw failure('storage', 'The voiceover could not be saved.', { cause: message })
    return { path, durationMs: Math.round(duration * 1000) }
  }
}

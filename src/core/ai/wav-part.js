import { files } from '@core/files'

/** A stored WAV file as a value for FormData. */
export const wavPart = async path => new File([await files.blob(path)], 'speech.wav', { type: 'audio/wav' })

import { files } from '@core/files'

// Without `type`, Android fails the request exactly as if it were offline.
export const wavPart = async path => ({ uri: await files.uri(path), name: 'speech.wav', type: 'audio/wav' })

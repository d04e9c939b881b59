import { pickModel } from './models'

const IDS = [
  'tts-1', 'gpt-4o-mini-tts', 'gpt-4o-transcribe', 'distil-whisper-large-v3-en', 'whisper-large-v3-turbo', 'whisper-large-v3',
  'llama-guard-4-12b', 'text-embedding-3-small', 'big-reasoner', 'llama-3.3-70b-versatile'
]

test('speech gets a Whisper that can hear Hindi, and the writer a chat model', () => {
  expect(['speech', 'timing', 'writer'].map(service => pickModel(IDS, service))).toEqual(['whisper-large-v3', 'whisper-large-v3', 'llama-3.3-70b-versatile'])
})

test('a model for another job is never picked', () => {
  expect(pickModel(['big-reasoner', 'tts-1'], 'speech')).toBe('')
  expect(pickModel(['whisper-1', 'tts-1'], 'writer')).toBe('')
})

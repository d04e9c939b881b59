/**
 * The three AI services, each bound to an account `{ address, key, model }`. Times are milliseconds in the audio,
 * which is a stored mono 16 kHz WAV file. The last argument may hold `signal` and `onUpload(0..1)`.
 * A call gives up after 60 s, and rejects with one of the codes in failures.js.
 */
import { matchWords } from '@core/speech/match'
import { readTranscription } from '@core/speech/reply'
import { wordsOf } from '@core/speech/word-times'

import { askForDraft, readDraft } from './draft'
import { postAudio, postChat } from './endpoints'

export const speechService = account => ({
  /** `{ lines: [{ text, startMs, endMs, words? }] }`. The times are null if the service gave none. */
  transcribe: async (audioPath, language, options = {}) => readTranscription(await postAudio(account, audioPath, language, options))
})

export const timingService = account => ({
  /** The words of `text` as `[{ w, startMs, endMs }]`, or none if the service does not time words. */
  async alignWords (audioPath, text, { language = 'en', ...options } = {}) {
    const body = await postAudio(account, audioPath, language, options).catch(error => { throw Object.assign(error, { service: 'timing' }) })
    const heard = readTranscription(body).lines.flatMap(line => line.words ?? [])
    return heard.length > 0 ? matchWords(wordsOf(text), heard) : []
  }
})

export const writerService = account => ({
  /** `{ hooks, caption, hashtags }` */
  writeDraft: async (transcript, options = {}) => readDraft(await postChat(account, askForDraft(transcript), options))
})

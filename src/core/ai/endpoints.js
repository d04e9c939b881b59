// The two calls of the OpenAI-style protocol. Servers differ in which optional fields they take,
// so a request that is refused for one of them is sent once more without it.
import { isTranscription } from '@core/speech/reply'

import { bodyOf, refusedField, serviceFailure } from './failures'
import { suggestModel } from './models'
import { request } from './request'
import { wavPart } from './wav-part'

// Never left to detection, which can return Hindi in Urdu script; and 'en' would translate it.
const LANGUAGE_CODES = { en: 'en', hinglish: 'hi' }

async function sendWithRetry (send, optionalFields) {
  const reply = await send()
  const refused = refusedField(reply, optionalFields)
  return bodyOf(refused ? await send(refused) : reply)
}

export async function postAudio (account, audioPath, language, { signal, onUpload }) {
  const model = account.model || await suggestModel(account, 'speech', { signal })
  const file = await wavPart(audioPath)

  const body = await sendWithRetry(without => {
    const form = new FormData()
    if (model) form.append('model', model)
    if (without !== 'language') form.append('language', LANGUAGE_CODES[language])
    if (without !== 'response_format') form.append('response_format', 'verbose_json')
    if (without !== 'response_format' && without !== 'timestamp_granularities') {
      form.append('timestamp_granularities[]', 'word')
      form.append('timestamp_granularities[]', 'segment')
    }
    form.append('file', file)
    return request(account, '/audio/transcriptions', { form, signal, onUpload })
  }, ['response_format', 'language', 'timestamp_granularities'])

  if (!isTranscription(body)) throw serviceFailure('unreachable')
  return body
}

/** The text of the model's answer. It sets no token cap, under which reasoning models answer with nothing. */
export async function postChat (account, messages, { signal }) {
  const model = account.model || await suggestModel(account, 'writer', { signal })
  const { choices } = await sendWithRetry(without => request(account, '/chat/completions', {
    json: { model: model || undefined, messages, response_format: without ? undefined : { type: 'json_object' } },
    signal
  }), ['response_format'])

  if (!Array.isArray(choices)) throw serviceFailure('unreachable')
  const content = choices[0]?.message?.content
  return Array.isArray(content) ? content.map(part => part?.text ?? '').join('') : String(content ?? '')
}

import { bodyOf } from './failures'
import { request } from './request'

const HEARS = /whisper|transcri|voxtral|parakeet|\b(stt|asr)\b/i
const NOT_FOR_FILES = /tts|realtime|diariz/i
const NOT_FOR_CHAT = /tts|speech|audio|realtime|embed|rerank|guard|moderation|image|dall|ocr|search|code|babbage|davinci|turbo-instruct/i

// Each preference outweighs all those after it. Whisper times words; its English-only builds cannot hear Hindi.
const FOR_SPEECH = { fits: id => HEARS.test(id) && !NOT_FOR_FILES.test(id), prefer: [/^(?!.*[.-]en$)/i, /whisper/i, /large/i, /mini/i] }
const FOR_WRITING = { fits: id => !HEARS.test(id) && !NOT_FOR_CHAT.test(id), prefer: [/versatile|instruct|chat|\bmini|flash|small/i, /^(?!.*preview)/i, /latest/i] }

/** The id in `ids` that best suits a service, or ''. */
export function pickModel (ids, service) {
  const { fits, prefer } = service === 'writer' ? FOR_WRITING : FOR_SPEECH
  const score = id => prefer.reduce((sum, pattern) => 2 * sum + Number(pattern.test(id)), 0)
  return ids.filter(fits).sort((a, b) => score(b) - score(a) || a.length - b.length)[0] ?? ''
}

/** A model from the service's own list, or '' for a server that has no list, or none that this key may read. */
export async function suggestModel (account, service, { signal } = {}) {
  const reply = await request(account, '/models', { signal })
  if ([403, 404, 405, 501].includes(reply.status)) return ''
  const body = bodyOf(reply)
  const listed = Array.isArray(body.data) ? body.data : body
  return pickModel(Array.isArray(listed) ? listed.map(model => model?.id).filter(id => typeof id === 'string') : [], service)
}

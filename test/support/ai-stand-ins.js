// Local versions of the three AI services, behind the interfaces of src/core/ai/service.js. The app never imports them.
const { serviceFailure } = require('../../src/core/ai/failures')
const { files } = require('../../src/core/files')
const { wordsOf } = require('../../src/core/speech/word-times')
const { DRAFT } = require('./ai-server')

const WAV_HEADER_BYTES = 44
const WAV_BYTES_PER_MS = 32

const FIXTURES = {
  en: [{ text: 'Three tips for better reels.', startMs: 500, endMs: 2500 }],
  hinglish: [{ text: 'Aaj main aapko video editing sikhaunga.', startMs: 500, endMs: 2500 }]
}

/** Set `failWith` to 'unreachable', 'key-rejected' or 'rate-limited', and every call fails that way. */
const standIns = { failWith: null }

const answering = answer => async (...args) => {
  if (standIns.failWith) throw serviceFailure(standIns.failWith)
  return answer(...args)
}

const services = {
  speechService: () => ({
    transcribe: answering((audioPath, language) => ({ lines: FIXTURES[language] }))
  }),
  timingService: () => ({
    alignWords: answering(async (audioPath, text) => {
      const words = wordsOf(text)
      const eachMs = (await files.size(audioPath) - WAV_HEADER_BYTES) / WAV_BYTES_PER_MS / words.length
      return words.map((w, at) => ({ w, startMs: Math.round(at * eachMs), endMs: Math.round((at + 1) * eachMs) }))
    })
  }),
  writerService: () => ({
    writeDraft: answering(() => DRAFT)
  })
}

module.exports = { services, standIns }

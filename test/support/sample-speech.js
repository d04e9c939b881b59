// The project's own sample of speech, and what a speech service would make of it.
const path = require('node:path')

const { text } = require('../../src/core/camera/samples/speech.json')

// Where the recording's two stretches of voice begin and end, in seconds.
const SENTENCES = [[0.51, 1.89], [3.11, 8.83]]
const sentences = text.split(/(?<=\.) /).map((text, at) => ({ text, start: SENTENCES[at][0], end: SENTENCES[at][1] }))

/** `[{ w, start, end }]`: the words of `text`, evenly between two times. */
function evenWords ({ text, start, end }) {
  const words = text.split(' ')
  const each = (end - start) / words.length
  return words.map((w, at) => ({ w, start: start + at * each, end: start + (at + 1) * each }))
}

const speech = {
  file: path.join(__dirname, '../../src/core/camera/samples/speech.mp3'),
  text,
  sentences,
  words: sentences.flatMap(evenWords)
}

module.exports = { evenWords, speech }

import { askForDraft, readDraft } from './draft'

const DRAFT = { hooks: ['One', 'Two', 'Three'], caption: 'A caption.', hashtags: ['#a', '#b'] }
const answer = change => JSON.stringify({ ...DRAFT, ...change })

test('the transcript is sent as it is, under a brief that JSON mode accepts', () => {
  expect(askForDraft('say "hi"')).toEqual([{ role: 'system', content: expect.stringContaining('json') }, { role: 'user', content: 'say "hi"' }])
})

test.each([
  ['bare', answer()],
  ['in a code fence', `Here you go:\n\`\`\`json\n${answer()}\n\`\`\``],
  ['after reasoning', `<think>Maybe {"hooks": []}</think>${answer()}`],
  ['with spare and repeated hooks', answer({ hooks: [' One ', 'One', 'Two', null, 'Three', 'Four'] })],
  ['with hashtags as one string', answer({ hashtags: '#a #b, #A' })],
  ['with hashtags that lack their sign', answer({ hashtags: ['a', ' #b! ', 7] })]
])('a draft is read %s', (how, text) => {
  expect(readDraft(text)).toEqual(DRAFT)
})

test('the first 15 hashtags are kept', () => {
  const tags = Array.from({ length: 20 }, (_, at) => `#tag${at}`)
  expect(readDraft(answer({ hashtags: tags })).hashtags).toEqual(tags.slice(0, 15))
})

test('Devanagari is romanized', () => {
  expect(readDraft(answer({ caption: 'आज कुछ नहीं' })).caption).toBe('aaj kuch nahi')
})

test.each(['', 'Sorry, I cannot.', answer().slice(0, 40), answer({ hooks: ['One'] }), answer({ caption: {} })])('%j is malformed', text => {
  expect(() => readDraft(text)).toThrow(expect.objectContaining({ code: 'malformed' }))
})

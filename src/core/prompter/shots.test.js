import { fitScript } from './script-text'
import { insertCue, readShots, spokenText } from './shots'

const outline = typed => readShots(fitScript(typed).text).map(shot => [shot.cue, spokenText(shot.words)])

const CLEAN = '[selfie]\nHello café fans.\nTwo lines.\n[back]\nLook at this.\n[dual]\nWow!'
const OUTLINE = [['selfie', 'Hello café fans.\nTwo lines.'], ['back', 'Look at this.'], ['dual', 'Wow!']]

describe('reading shots', () => {
  test.each([
    ['as typed', CLEAN],
    ['with Windows line ends', CLEAN.replaceAll('\n', '\r\n')],
    ['with old Mac line ends', CLEAN.replaceAll('\n', '\r')],
    ['with the line separators of a notes app', CLEAN.replaceAll('\n', '\u2028')],
    ['with a byte order mark', `\ufeff${CLEAN}`],
    ['with blank lines and trailing spaces', `\n\n${CLEAN.replaceAll('\n', '  \n\t\n')}\n`],
    ['with a NUL and a picture from a note', `\ufffc\n${CLEAN}\0`],
    ['with no-break spaces', CLEAN.replaceAll(' ', '\u00a0')],
    ['with accents as separate marks', CLEAN.normalize('NFD')],
    ['with cues in any case and spacing', CLEAN.replace('[selfie]', '  [ SELFIE ] ').replace('[back]', '\t[Back]').replace('[dual]', '\u200b[\u00a0dual]')],
    ['with cues in Markdown', CLEAN.replace('[selfie]', '**[Selfie]**').replace('[back]', '- \\[back\\]').replace('[dual]', '## [dual]:')],
    ['with each cue at the head of its line', CLEAN.replaceAll(']\n', '] ')]
  ])('a script %s', (_, typed) => {
    expect(outline(typed)).toEqual(OUTLINE)
  })

  test('text before the first cue is a shot, and a shot may be empty', () => {
    expect(outline('Hi\n[back]\n[dual]')).toEqual([[null, 'Hi'], ['back', ''], ['dual', '']])
  })

  test('other brackets, and a mode inside a sentence, are text', () => {
    expect(outline('[pause]\nI am [back] again')).toEqual([[null, '[pause]\nI am [back] again']])
  })

  test('quotes, markup, emoji and Devanagari stay as they are', () => {
    const text = '“It’s <b>big</b>” 👩‍👩‍👧 आज मैं क्‍या सिखाऊँगा'
    expect(outline(text)).toEqual([[null, text]])
  })
})

describe('the limit', () => {
  test('counts a Windows line end once', () => {
    expect(fitScript('a\r\n'.repeat(5000))).toEqual({ text: 'a\n'.repeat(5000), excess: 0 })
  })

  test('never cuts an emoji in half', () => {
    expect(fitScript(`${'a'.repeat(9999)}😀`)).toEqual({ text: 'a'.repeat(9999), excess: 2 })
  })
})

test.each([
  ['|', '[back]\n|'],
  ['Hello|', 'Hello\n[back]\n|'],
  ['Hel|lo there', 'Hello\n[back]\n|there'],
  ['Hello |there', 'Hello\n[back]\n|there'],
  ['One\n|Two', 'One\n[back]\n|Two'],
  ['One|\nTwo', 'One\n[back]\n|Two']
])('inserting a cue into %j', (before, after) => {
  expect(insertCue(before.replace('|', ''), before.indexOf('|'), 'back')).toEqual({ text: after.replace('|', ''), caret: after.indexOf('|') })
})

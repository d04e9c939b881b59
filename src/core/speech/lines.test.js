import { groupIntoLines } from './lines'
import { textOf } from './word-times'

// A bar stands for a pause of half a second.
function lines (text) {
  const timed = text.split(' ').map((w, at) => ({ w, startMs: at * 500, endMs: (at + 1) * 500 }))
  return groupIntoLines(timed.filter(({ w }) => w !== '|')).map(textOf)
}

test('lines break at pauses and punctuation', () => {
  expect(lines('And so, my friends | ask not. Why? “Because.” Fine')).toEqual(['And so,', 'my friends', 'ask not.', 'Why?', '“Because.”', 'Fine'])
})

test('a long phrase is split evenly, leaving no word alone', () => {
  expect(lines('what your land can do')).toEqual(['what your', 'land can do'])
  expect(lines('aaj main aapko video editing sikhaunga')).toEqual(['aaj main aapko video', 'editing sikhaunga'])
})

test('a title, a dash or an emoji does not start a line', () => {
  expect(lines('ask Dr. Rao')).toEqual(['ask Dr. Rao'])
  expect(lines('It works! 🔥 Try it — today')).toEqual(['It works! 🔥', 'Try it —', 'today'])
})

test('a very long word has a line to itself', () => {
  expect(lines(`a ${'o'.repeat(60)} b`)).toEqual(['a', 'o'.repeat(60), 'b'])
})

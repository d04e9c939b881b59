import { INK, outline } from './paint'

function stroked (text) {
  const strokes = []
  const ctx = { measureText: ({ length }) => ({ width: length }), strokeText: (letters, x) => strokes.push([letters, x]) }
  outline(ctx, { text, x: 100, baseline: 0 }, INK, 2, 1)
  return strokes
}

test('an outline goes round letters and symbols, and leaves colour emoji alone', () => {
  expect(stroked('Top10®')).toEqual([['Top10®', 100]])
  expect(stroked('go🔥now')).toEqual([['go', 100], ['now', 104]])
  expect(stroked('👨‍👩‍👧❤️👍🏽🇮🇳')).toEqual([])
})

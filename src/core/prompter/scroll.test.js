import fc from 'fast-check'

import { FONT_SIZE, breakLines } from './lines'
import { readingMs } from './pace'
import { planScroll, topAfter } from './scroll'
import { readShots } from './shots'

const SENTENCE = 'Here are three things that I wish somebody had told me before I started making videos at home. '
const [SHOT] = readShots(SENTENCE.repeat(20))

const scrollOf = choices => planScroll(SHOT, { at: 0, speed: 5, fontSize: 36, ...choices })
const linesOf = (text, fontSize) => breakLines(readShots(text)[0].words, fontSize)

/** The words read by a time, taking the reader to be one line below the first row. */
function wordsRead (scroll, elapsedMs) {
  const { at } = scroll.lines[Math.round(topAfter(scroll, elapsedMs)) + 1]
  return SHOT.words.filter(word => word.at < at).length
}

describe('the pace', () => {
  test.each([[1, 80], [5, 140], [10, 215]])('speed %i reads about %i words a minute', (speed, wordsPerMinute) => {
    expect(Math.abs(wordsRead(scrollOf({ speed }), 60000) / wordsPerMinute - 1)).toBeLessThan(0.05)
  })

  test('does not depend on the font size', () => {
    const read = [24, 36, 48, 64].map(fontSize => wordsRead(scrollOf({ fontSize }), 90000))
    expect(Math.max(...read) - Math.min(...read)).toBeLessThanOrEqual(3)
  })

  test('gives no time to emoji and punctuation inside a word', () => {
    expect(readingMs(readShots('“wow!!!”🎉🎉')[0].words, 5)).toBe(readingMs(readShots('wow')[0].words, 5))
  })
})

describe('scrolling', () => {
  test('holds the first line while it is read, never jumps or goes back, and stops with the last line in view', () => {
    const scroll = scrollOf({ speed: 10 })
    const tops = Array.from({ length: 7200 }, (_, frame) => topAfter(scroll, frame * 1000 / 60))
    const steps = tops.slice(1).map((top, frame) => top - tops[frame])
    expect(tops[20]).toBe(0)
    expect(Math.min(...steps)).toBe(0)
    expect(Math.max(...steps)).toBeLessThan(0.1)
    expect(tops.pop() + scroll.rows).toBe(scroll.lines.length)
  })

  test('starts from the line that holds the place, at any font size', () => {
    const { at } = SHOT.words[100]
    for (const fontSize of [24, 40, 64]) {
      const { lines, top } = scrollOf({ at, fontSize })
      expect(lines[top].words.map(word => word.at)).toContain(at)
    }
  })

  test('an empty shot has nothing to scroll', () => {
    const scroll = planScroll({ words: [] }, { at: 0, speed: 5, fontSize: 36 })
    expect(topAfter(scroll, 5000)).toBe(scroll.lastTop)
  })
})

describe('lines', () => {
  test('end where a paragraph does', () => {
    expect(linesOf('One.\nTwo and three', 36).map(line => line.text)).toEqual(['One.', 'Two and three'])
  })

  test('shrink for a long word, and break a link', () => {
    expect(linesOf('unbelievable', 64)).toMatchObject([{ text: 'unbelievable', shrink: expect.closeTo(0.8, 1) }])
    expect(linesOf(`example.com/${'x'.repeat(60)}`, 36).length).toBeGreaterThan(3)
  })

  test('never break inside an emoji or a Devanagari syllable', () => {
    for (const cluster of ['👩🏽‍🍳', '🇮🇳', 'क्षि']) {
      for (const { text } of linesOf(cluster.repeat(40), 48)) expect(text.replaceAll(cluster, '')).toBe('')
    }
  })

  test('keep every character of any text, in order', () => {
    const text = fc.array(fc.oneof(fc.string({ unit: 'grapheme', maxLength: 40 }), fc.constantFrom(' ', '\n')), { maxLength: 30 }).map(parts => parts.join(''))
    fc.assert(fc.property(text, fc.integer(FONT_SIZE), (text, fontSize) => {
      const { words } = readShots(text)[0]
      const lines = breakLines(words, fontSize)
      expect(lines.map(line => line.text).join('').replaceAll(' ', '')).toBe(words.map(word => word.text).join(''))
      for (const { at, words: [first] } of lines) expect(text.startsWith(first.text, at)).toBe(true)
    }), { seed: 7, numRuns: 150 })
  })
})

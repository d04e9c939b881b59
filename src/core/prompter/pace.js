export const SPEED = { min: 1, max: 10 }

// Speech time follows letters more closely than words: "a" is quicker than "unbelievable".
const BEATS_PER_WORD = 5.3
const BEATS_PER_BREATH = 4
const SPOKEN = /[\p{L}\p{M}\p{N}]/gu

/** 80 at speed 1, an everyday 140 at speed 5, 215 at speed 10. */
export const wordsPerMinute = speed => 65 + 15 * speed

const beatsOf = word => (word.text.match(SPOKEN)?.length ?? 0) + 1 + (word.endsParagraph ? BEATS_PER_BREATH : 0)

export const readingMs = (words, speed) =>
  words.reduce((beats, word) => beats + beatsOf(word), 0) / BEATS_PER_WORD / wordsPerMinute(speed) * 60000

// Control characters, and those that file systems forbid or read as a path.
const FORBIDDEN = /[\p{Cc}\u202a-\u202e\u2066-\u2069\\/:*?"<>|]/gu

// File systems allow 255 bytes, and a character takes up to four.
const MOST_CHARACTERS = 60

/** A reel's title as the name of its file. */
export function fileNameFor (title) {
  const words = title.replace(FORBIDDEN, ' ').replace(/\s+/g, ' ').replace(/^[ .]+/, '')
  return `${[...words].slice(0, MOST_CHARACTERS).join('').replace(/[ .]+$/, '') || 'Reel'}.mp4`
}

import { groupBy } from '../../reel/numbers'

// The kinds of sound that the aligner tells apart. Sounds that look alike share a letter: t is the silence of p, t or k,
// and x their puff of air; d is b, d or g; n is any nasal; S is "sh"; A is a long a; @ is a weak vowel; R is "er"; _ is a pause.
// Each has its usual length, and its usual level in dB in the bands of features.js, headed by where they begin in Hz.
// A second row is another way to make the sound, as in Hindi and Indian English.
const TABLE = `
  kind ms   150   420   700  1100  1650  2400  3600  5000
  a    90    -2    -1     2     1    -2    -2    -8    -9
  A   130    -2    -1     2     1    -2    -2    -8    -9
  e    85    -1     2    -1    -1     3     0    -6    -9
  e    85     1     2   -10   -10     1     1    -5    -9
  I    60     1     0   -11   -10    -1    -2    -7   -10
  i    85     3    -7   -20   -20    -2     0    -6   -11
  o    90    -1     2     5    -5   -14    -9   -12   -10
  o    90     1     3    -2   -11   -17   -13   -13   -12
  u    70     2    -4   -17   -13    -6   -10   -12   -13
  u    70     2    -1    -9   -17   -20   -19   -18   -16
  @    50    -1    -3   -10    -9    -9    -7   -11   -11
  @    50    -1     0    -3    -3    -6    -6   -10   -11
  R   105    -2     1    -5     2    -2   -15   -16   -14
  l    70    -1    -1    -4   -11   -19   -10    -9   -12
  l    70     0    -6   -12   -10    -8    -8   -11   -13
  r    60    -2     0    -5     0    -3   -15   -17   -14
  r    60    -4    -7   -10    -8    -8   -12   -15   -15
  w    65    -2    -5   -10   -17   -18   -19   -19   -17
  y    65    -1   -12   -22   -21    -5    -6   -10   -11
  n    65    -1   -15   -18   -17   -15   -15   -18   -15
  h    60   -16   -21   -17   -17   -12    -9   -13   -13
  h    60    -3    -7    -8    -8    -8    -8   -12   -13
  v    50    -9   -14   -19   -17   -15   -15   -13   -11
  f    95   -23   -24   -22   -19   -14   -12    -8    -3
  z    75   -14   -21   -23   -21   -16    -3     4     8
  s   100   -23   -25   -24   -22   -16    -3     6    11
  S   100   -22   -24   -25   -20    -1     5     4     5
  d    60   -12   -20   -22   -20   -17   -16   -16   -15
  d    60    -4   -18   -23   -23   -22   -22   -21   -18
  t    55   -20   -22   -22   -21   -16   -14   -13   -12
  x    35   -21   -21   -20   -17   -11    -8    -7    -7
  _     0   -25   -27   -26   -25   -24   -24   -21   -17
`

const rows = TABLE.trim().split('\n').slice(1).map(row => row.trim().split(/\s+/))

export const SOUNDS = [...groupBy(rows, ([kind]) => kind)].map(([kind, ways]) =>
  ({ kind, ms: Number(ways[0][1]), shapes: ways.map(row => row.slice(2).map(Number)) }))

export const soundIndex = kind => SOUNDS.findIndex(sound => sound.kind === kind)

export const SILENCE = soundIndex('_')

/** Stands for speech that is not in the text. It has scores, but no row in the table. */
export const AD_LIB = SOUNDS.length

export const isVowel = kind => 'aAeIiou@R'.includes(kind)

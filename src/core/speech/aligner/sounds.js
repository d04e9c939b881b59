// The kinds of sound that the aligner tells apart. Sounds that look alike in the cues share a letter:
// t is p, t or k; d is b, d or g; n is any nasal; S is "sh"; A is a long a; @ is a weak vowel; R is "er".
// Columns: usual length in ms, then the usual value of each cue in features.js.
const TABLE = `
  kind  ms  presence  body  peak  hum  hiss  open  front
  a     90       8      -5     4   -5   -11    -1     -2
  A    130       8      -5     3   -5   -11    -1     -3
  e     85       8      -5     4   -4   -10    -4      7
  I     60       7      -8     4   -4    -9   -12     10
  i     85       7      -9     2   -4    -7   -20     17
  o     90       8      -5     3   -4   -15    -1    -10
  u     70     6.5     -11     1   -4   -12   -14      0
  @     50       6     -11     3   -6    -9    -9      3
  R    105       7      -7     2   -5   -15    -4     -2
  l     70       6     -11     0   -6   -10    -7     -6
  r     60     6.5      -9     1   -6   -14    -4     -2
  w     65       5     -15    -2   -7   -13   -11     -6
  y     65       6     -13     0   -6    -6   -19     15
  n     65       5     -20    -4   -5    -8   -18      4
  h     60       3     -18    -2  -19     1    -4      5
  v     50       3     -21    -6  -15    -1   -10      3
  f     95       3     -22    -3  -26    10     0      6
  z     75       6     -19    -2  -20    18    -8      9
  s    100       7     -20    -2  -26    24    -1     10
  S    100     7.5     -11     0  -24    20    -3     20
  d     60       3     -23    -5  -16     0   -10      5
  t     55       2     -25    -6  -24     5    -3      5
  x     35       4     -17    -1  -24    10     0      8
  _      0     0.5     -27    -2  -29     7     0      3
`

const rows = TABLE.trim().split('\n').slice(1).map(row => row.trim().split(/\s+/))

/** How far each cue strays from its usual value: in voiced sounds, and in the others. */
const VOICED_SPREAD = [2, 6, 4.5, 5, 8, 7.5, 8.5]
const OTHER_SPREAD = [2.3, 8, 5.5, 9, 10, 8.5, 8]
const SILENCE_SPREAD = [1.2, 8, 4, 8, 7, 6, 6]

const spreadOf = kind => kind === '_' ? SILENCE_SPREAD : 'hvfzsSdtx'.includes(kind) ? OTHER_SPREAD : VOICED_SPREAD

export const SOUNDS = rows.map(([kind, ms, ...cues]) => ({ kind, ms: Number(ms), cues: cues.map(Number), spreads: spreadOf(kind) }))

export const soundIndex = kind => SOUNDS.findIndex(sound => sound.kind === kind)

export const SILENCE = soundIndex('_')

/** Stands for speech that is not in the text. It has scores, but no row in the table. */
export const AD_LIB = SOUNDS.length

export const isVowel = kind => 'aAeIiou@R'.includes(kind)

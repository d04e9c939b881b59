// Footage whose every frame says which it is, so that a test can read an export back frame by frame.
// The picture is a grid of 9 by 16 cells in one colour. Row 1 has a white cell at its left end, which shows
// mirroring and rotation; row 13 is the frame's number in binary. The sound is a soft tone with one beep.
const { ffmpeg, made, readSound } = require('./media')

const COLUMNS = 9
const ROWS = 16
const MARK_ROW = 1
const NUMBER_ROW = 13
const BEEP_MS = 200
const CELL = 10

const COLOURS = { red: [200, 40, 40], green: [40, 170, 60], blue: [40, 60, 200], purple: [150, 40, 170], teal: [30, 150, 160] }
const TURNS = { 90: 'transpose=cclock', 180: 'hflip,vflip', 270: 'transpose=clock' }

const channel = level => `'if(eq(Y,${NUMBER_ROW}),255*mod(floor(N/pow(2,X)),2),if(eq(Y,${MARK_ROW})*eq(X,0),255,${level}))'`

/**
 * `turn` stores the picture on its side in a .mov, as a phone does. `uneven` wobbles the timestamps and drops every
 * seventh frame. `soundRate: 0` leaves the sound out.
 */
function makeNumbered ({ colour = 'red', seconds = 1, width = 360, height = 640, fps = 30, turn = 0, uneven = false, soundRate = 48000 } = {}) {
  const [r, g, b] = COLOURS[colour].map(channel)
  const picture = [
    `nullsrc=s=${COLUMNS}x${ROWS}:r=${fps}:d=${seconds},format=gbrp,geq=r=${r}:g=${g}:b=${b}`,
    `scale=${width}:${height}:flags=neighbor:out_color_matrix=bt709,setsar=1,format=yuv420p`,
    TURNS[turn],
    uneven && "select='lt(mod(n,7),6)',settb=1/90000,setpts='PTS+270*mod(N,3)'"
  ].filter(Boolean).join(',')
  const sound = `aevalsrc='0.05*sin(2*PI*220*t)+0.6*sin(2*PI*2000*t)*between(t,${BEEP_MS / 1000},${BEEP_MS / 1000 + 0.03})':s=${soundRate}:d=${seconds}`
  const file = made('mp4', '-f', 'lavfi', '-i', picture, ...(soundRate ? ['-f', 'lavfi', '-i', sound, '-c:a', 'aac'] : []),
    '-c:v', 'libx264', '-preset', 'veryfast', '-g', fps, '-colorspace', 'bt709', '-color_primaries', 'bt709', '-color_trc', 'bt709',
    '-vsync', 'passthrough', '-enc_time_base', '1/90000')
  return turn ? made('mov', '-i', file, '-c', 'copy', '-metadata:s:v', `rotate=${360 - turn}`) : file
}

const distance = (one, other) => Math.hypot(...one.map((level, index) => level - other[index]))

/** The name of one of COLOURS, or the levels themselves if they are near none. */
const nameColour = rgb => Object.keys(COLOURS).find(name => distance(COLOURS[name], rgb) < 30) ?? [...rgb].join()

function readGrid (rgb) {
  const cell = (x, y) => {
    const at = ((y + 0.5) * CELL * COLUMNS * CELL + (x + 0.5) * CELL) * 3
    return [...rgb.subarray(at, at + 3)]
  }
  const isWhite = (x, y) => Math.min(...cell(x, y)) > 200
  const mirrored = isWhite(COLUMNS - 1, MARK_ROW)
  const bits = Array.from({ length: COLUMNS }, (_, x) => isWhite(mirrored ? COLUMNS - 1 - x : x, NUMBER_ROW) ? 2 ** x : 0)
  return { colour: nameColour(cell(1, 15)), number: bits.reduce((sum, bit) => sum + bit), upright: mirrored !== isWhite(0, MARK_ROW), mirrored, cell }
}

/** Each frame of a video or picture file, as `{ colour, number, upright, mirrored, cell(x, y) }`. */
function readNumbered (file) {
  const bytes = COLUMNS * ROWS * CELL * CELL * 3
  const all = ffmpeg('-i', file, '-map', '0:V:0', '-vsync', 'passthrough', '-s', `${COLUMNS * CELL}x${ROWS * CELL}`, '-f', 'rawvideo', '-pix_fmt', 'rgb24', '-')
  return Array.from({ length: all.length / bytes }, (_, index) => readGrid(all.subarray(index * bytes, (index + 1) * bytes)))
}

/** When each beep starts, in milliseconds. */
function findBeeps (file) {
  const beeps = []
  readSound(file).forEach((sample, index) => {
    if (Math.abs(sample) > 0.25 && index / 48 > (beeps.at(-1) ?? -Infinity) + 100) beeps.push(index / 48)
  })
  return beeps
}

module.exports = { BEEP_MS, findBeeps, makeNumbered, nameColour, readNumbered }

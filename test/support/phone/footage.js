// Real files for the fake camera, shaped as a phone's are: sensor-side-up pixels, a track matrix and 44.1 kHz mono sound.
const fs = require('node:fs')
const path = require('node:path')

const { ffmpeg } = require('../media')
const { isIos } = require('./platform')

const SPEECH = path.join(__dirname, '../../../src/core/camera/samples/speech.mp3')

/** What each lens sees: its colour, with a white mark in the top left corner. */
const SCENES = { front: 'red', back: 'blue' }
const MARK = { x: 0, y: 0, width: 0.2, height: 0.1 }

// The matrix is 44 bytes into a version 0 track header. Its a, b, c and d are 16.16 numbers.
function setMatrix (file, [a, b, c, d]) {
  const bytes = fs.readFileSync(file)
  const matrix = bytes.indexOf('tkhd', bytes.lastIndexOf('moov')) + 44
  for (const [offset, value] of [[0, a], [4, b], [12, c], [16, d]]) bytes.writeInt32BE(value * 65536, matrix + offset)
  fs.writeFileSync(file, bytes)
}

/** For `cameras.encode`. An iPhone may mirror by the matrix alone, while CameraX mirrors the pixels. */
function encodeFootage (file, { lens, durationMs, hasSound, isMirrored }) {
  const scene = `color=${SCENES[lens]}:s=180x320:r=30,drawbox=0:0:iw*${MARK.width}:ih*${MARK.height}:white:fill`
  const flip = isMirrored && !isIos() ? 'hflip,' : ''
  const sound = hasSound ? ['-i', SPEECH, '-c:a', 'aac', '-ar', 44100, '-ac', 1] : []
  ffmpeg('-f', 'lavfi', '-i', scene, ...sound, '-vf', `${flip}transpose=cclock`, '-t', durationMs / 1000, '-c:v', 'libx264', '-preset', 'ultrafast', '-pix_fmt', 'yuv420p', file)
  setMatrix(file, isMirrored && isIos() ? [0, 1, 1, 0] : [0, 1, -1, 0])
}

module.exports = { MARK, encodeFootage }

// Makes and measures media with ffmpeg, which shares no code with the app.
const { execFileSync } = require('node:child_process')
const { createHash } = require('node:crypto')
const { existsSync, mkdirSync, renameSync } = require('node:fs')
const path = require('node:path')

const cache = path.join(__dirname, '../../dist/test-media')

const ffmpeg = (...args) => execFileSync('ffmpeg', ['-v', 'error', '-y', ...args.map(String)], { maxBuffer: 2 ** 30 })

/** The path of the file that ffmpeg makes from these arguments. It is made once and kept. */
function made (extension, ...args) {
  const file = path.join(cache, `${createHash('sha1').update(JSON.stringify(args)).digest('hex')}.${extension}`)
  if (!existsSync(file)) {
    const draft = path.join(cache, `draft-${process.pid}.${extension}`)
    mkdirSync(cache, { recursive: true })
    ffmpeg(...args, draft)
    renameSync(draft, file)
  }
  return file
}

const input = source => existsSync(source) ? ['-i', source] : ['-f', 'lavfi', '-i', source]

/**
 * An H.264 + AAC video. `picture` and `sound` are files or lavfi sources, such as 'color=red' and 'sine=440'.
 * The picture is cropped to fill and held at its end, the sound is padded with silence, and `sound: null` leaves it out.
 */
const makeVideo = ({ picture = 'testsrc2', sound = 'sine=440', seconds = 2, width = 360, height = 640, fps = 30 } = {}) => made('mp4',
  ...input(picture), ...(sound ? [...input(sound), '-map', '1:a', '-af', 'apad', '-c:a', 'aac', '-ar', 48000] : []), '-map', '0:v',
  '-vf', `tpad=stop=-1:stop_mode=clone,fps=${fps},scale=${width}:${height}:force_original_aspect_ratio=increase,crop=${width}:${height},setsar=1`,
  '-t', seconds, '-c:v', 'libx264', '-preset', 'ultrafast', '-g', fps, '-pix_fmt', 'yuv420p', '-movflags', '+faststart')

/** `{ video, audio, durationMs }`, where the streams are as ffprobe gives them. */
function probe (file) {
  const { streams, format } = JSON.parse(execFileSync('ffprobe', ['-v', 'error', '-show_streams', '-show_format', '-of', 'json', file]))
  const stream = kind => streams.find(({ codec_type: type, disposition }) => type === kind && !disposition.attached_pic)
  return { video: stream('video'), audio: stream('audio'), durationMs: format.duration * 1000 }
}

/** The frame shown at a time, as `{ width, height, rgb }`. */
const readFrame = (file, timeMs, width = 270, height = 480) =>
  ({ width, height, rgb: ffmpeg('-ss', timeMs / 1000, '-i', file, '-map', '0:V:0', '-frames:v', 1, '-s', `${width}x${height}`, '-f', 'rawvideo', '-pix_fmt', 'rgb24', '-') })

/** The pixels of a frame inside a rect that runs from 0 to 1, as `[r, g, b, x, y]`. */
function pixelsIn ({ width, height, rgb }, rect = { x: 0, y: 0, width: 1, height: 1 }) {
  const pixels = []
  for (let y = Math.round(rect.y * height); y < Math.round((rect.y + rect.height) * height); y++) {
    for (let x = Math.round(rect.x * width); x < Math.round((rect.x + rect.width) * width); x++) {
      const at = (y * width + x) * 3
      pixels.push([rgb[at], rgb[at + 1], rgb[at + 2], x / width, y / height])
    }
  }
  return pixels
}

const mean = values => values.reduce((sum, value) => sum + value, 0) / values.length

function meanColour (frame, rect) {
  const pixels = pixelsIn(frame, rect)
  return [0, 1, 2].map(channel => mean(pixels.map(pixel => pixel[channel])))
}

/** The sound as mono samples. */
function readSound (file, rate = 48000) {
  const bytes = ffmpeg('-i', file, '-vn', '-af', 'pan=mono|c0=c0', '-ar', rate, '-f', 'f32le', '-')
  return new Float32Array(new Uint8Array(bytes).buffer)
}

/** The RMS level between two times, in dBFS. */
const levelDb = (samples, fromMs, toMs, rate = 48000) =>
  10 * Math.log10(mean(samples.subarray(Math.round(fromMs * rate / 1000), Math.round(toMs * rate / 1000)).map(sample => sample * sample)))

module.exports = { ffmpeg, made, makeVideo, probe, readFrame, pixelsIn, mean, meanColour, readSound, levelDb }

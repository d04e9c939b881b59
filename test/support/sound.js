// Exports a reel through the engine, and measures its sound with ffmpeg.
const { spawnSync } = require('node:child_process')
const path = require('node:path')

const { exportTo } = require('./engine-suite')
const { buildProject } = require('./seed')

/** The path of the exported file. Each of `voiceovers` is `{ file, startMs, durationMs }`. */
async function exportSound (engine, takes, { cleanup = false, voiceovers = [] } = {}) {
  const plan = engine.putProject(buildProject({ takes }))
  const stored = voiceovers.map(({ file, ...times }) => {
    engine.put(path.basename(file), file)
    return { ...times, path: path.basename(file) }
  })
  await exportTo(engine, { ...plan, sound: { cleanup, voiceovers: stored } })
  return engine.file('reel.mp4')
}

/** Integrated loudness in LUFS, and the true peak in dB. */
function measureLoudness (file) {
  const { stderr } = spawnSync('ffmpeg', ['-nostats', '-i', file, '-vn', '-af', 'ebur128=peak=true', '-f', 'null', '-'], { encoding: 'utf8' })
  const [, lufs, peakDb] = stderr.match(/Summary:.*? I: +(\S+) LUFS.*Peak: +(\S+) dBFS/s).map(Number)
  return { lufs, peakDb }
}

module.exports = { exportSound, measureLoudness }

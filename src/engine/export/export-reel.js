import { countFrames, EXPORT_SIZES, frameStartMs } from '@core/reel/output'

import { held } from '../errors'
import { createFootage } from '../media'
import { readScenes } from '../picture/scenes'
import { drawStill, requireFootage } from '../picture/still'
import { createMixer } from '../sound'
import { chooseEncoding } from './encoder'
import { hirePainters } from './painters'
import { createReelFile } from './reel-file'

const COVER_WIDTH = 720
const SOUND_WINDOW_SECONDS = 2

const aborting = signal => held(new Promise((resolve, reject) => signal.addEventListener('abort', () => reject(signal.reason))))

/** The reel's finished frames in order, with several being painted at a time. */
async function * paintFrames (host, plan, painters) {
  const inHand = []
  try {
    for await (const scene of readScenes(createFootage(host), plan)) {
      inHand.push(held(painters.paint(scene)))
      if (inHand.length >= painters.capacity) yield await inHand.shift()
    }
    while (inHand.length > 0) yield await inHand.shift()
  } finally {
    for (const painting of inHand) held(painting.then(image => image.close()))
  }
}

async function encode (host, plan, painters, opening, { progress, signal }) {
  let file
  const mixer = createMixer(host, plan)
  const frames = countFrames(plan)
  const windowFrames = SOUND_WINDOW_SECONDS * plan.fps
  const addSound = async first =>
    file.addSound(await mixer.render(frameStartMs(plan, first), frameStartMs(plan, Math.min(frames, first + windowFrames))))

  let frame = 0
  let sounding
  for await (const image of paintFrames(host, plan, painters)) {
    file ??= await opening.catch(error => {
      image.close()
      throw error
    })
    await file.addPicture(image)
    signal.throwIfAborted()
    // Each window of sound is encoded beside its pictures, so neither track piles up in memory.
    if (frame % windowFrames === 0) {
      await sounding
      sounding = held(addSound(frame))
    }
    progress(++frame / (frames + 1))
  }
  await sounding
  await file.finish()
}

/** Writes the reel to `path` as H.264 and AAC, with its cover. If it fails or is cancelled, no file is left. */
export async function exportReel (host, { plan, resolution, coverTimeMs, path }, { progress, signal }) {
  requireFootage(plan)
  const size = EXPORT_SIZES[resolution]
  const aborted = aborting(signal)
  const painters = hirePainters(host, plan, size)
  let file
  let hasFailed = false

  async function openFile () {
    const [encoding, cover] = await Promise.all([chooseEncoding(resolution, plan.fps), drawStill(host, plan, coverTimeMs ?? 0, COVER_WIDTH), host.remove(path)])
    if (hasFailed) throw new Error('The export ended before its file was opened')
    file = createReelFile(host, { path, plan, encoding, cover })
    await file.start()
    return file
  }

  try {
    // The first frames are painted while the encoder is tried and the cover is drawn.
    await Promise.race([encode(host, plan, painters, held(openFile()), { progress, signal }), aborted])
  } catch (error) {
    hasFailed = true
    await file?.discard()
    throw error
  } finally {
    painters.stop()
  }
  progress(1)
  return { path, ...size, durationMs: frameStartMs(plan, countFrames(plan)), bytes: await host.size(path) }
}

import { createPictureQueue } from './picture-queue'

const REPORT_EVERY_MS = 100

const nextPaint = () => new Promise(resolve => requestAnimationFrame(resolve))

/** Under a voiceover the microphone has the audio session, and is already recording, so this clock runs from the start. */
function startSilence (fromMs) {
  const startedAt = performance.now()
  return { nowMs: () => fromMs + performance.now() - startedAt, async play () {} }
}

/**
 * Plays a plan once, from `fromMs`. `finished` resolves at the reel's end or after `stop()`, and rejects if
 * something cannot be played. `onTime` is called ten times a second once the sound is running.
 */
export function startPlayback ({ footage, speaker, screen, plan, fromMs, muted, onTime }) {
  const stopper = new AbortController()
  const { signal } = stopper
  let clock = muted ? startSilence(fromMs) : null
  const nowMs = () => Math.min(plan.durationMs, clock?.nowMs() ?? fromMs)

  async function follow (pictures) {
    let reportedMs = -Infinity
    while (!signal.aborted && nowMs() < plan.durationMs) {
      pictures.takeDue(screen.present)
      if (nowMs() - reportedMs >= REPORT_EVERY_MS) onTime(reportedMs = nowMs())
      await nextPaint()
    }
  }

  async function play () {
    await screen.whenReady()
    const pictures = createPictureQueue({ footage, plan, size: screen.getSize(), fromMs, nowMs, getArtist: screen.getArtist, signal })
    const [sound] = await Promise.all([clock ?? speaker.cue(plan, fromMs, signal), pictures.ready])
    if (signal.aborted) return
    const sounding = sound.play()
    clock = sound
    const following = follow(pictures)
    await Promise.race([following, Promise.all([following, sounding, pictures.filled])])
  }

  const stop = () => stopper.abort()
  return { nowMs, stop, finished: play().finally(stop) }
}

// The reel's sound, and with it the clock that the picture follows.
import { createMixer } from '../sound'

const WINDOW_MS = 500
const AHEAD_MS = 1500
// Time for the audio thread to pick up the first window.
const LEAD_SECONDS = 0.04

const wait = milliseconds => new Promise(resolve => setTimeout(resolve, milliseconds))

export function createSpeaker (host, onInterrupted) {
  let context = null

  async function open () {
    // Without this, the iPhone's silent switch mutes Web Audio.
    if (navigator.audioSession) navigator.audioSession.type = 'playback'
    context ??= new AudioContext({ sampleRate: 48000, latencyHint: 'playback' })
    const opened = context
    opened.onstatechange = () => opened.state !== 'running' && onInterrupted()
    await opened.resume()
    return opened
  }

  /** Gets the sound from `fromMs` ready. `play()` starts it, and settles when all of it is queued or `signal` aborts. */
  async function cue (plan, fromMs, signal) {
    const mixer = createMixer(host, plan)
    const firstMs = Math.floor(fromMs)
    const render = startMs => mixer.render(startMs, startMs + WINDOW_MS)
    const [audio, first] = await Promise.all([open(), render(firstMs)])
    let zeroSeconds

    const nowMs = () => Math.max(fromMs, (audio.currentTime - (audio.outputLatency ?? 0) - zeroSeconds) * 1000)

    function queue (buffer, startMs, destination) {
      const source = new AudioBufferSourceNode(audio, { buffer })
      const when = zeroSeconds + startMs / 1000
      source.connect(destination)
      // A late window loses its beginning rather than falling out of step.
      source.start(when, Math.max(0, audio.currentTime - when))
    }

    async function play () {
      const outlet = audio.createGain()
      outlet.connect(audio.destination)
      signal.addEventListener('abort', () => outlet.disconnect())
      // On a whole millisecond, so that windows start on whole samples and join without a click.
      zeroSeconds = (Math.ceil((audio.currentTime + LEAD_SECONDS) * 1000) - firstMs) / 1000
      queue(first, firstMs, outlet)
      for (let startMs = firstMs + WINDOW_MS; startMs < plan.durationMs; startMs += WINDOW_MS) {
        while (startMs - nowMs() > AHEAD_MS && !signal.aborted) await wait(WINDOW_MS / 2)
        if (signal.aborted) return
        queue(await render(startMs), startMs, outlet)
      }
    }

    return { play, nowMs }
  }

  async function release () {
    const closing = context
    if (!closing) return
    context = null
    closing.onstatechange = null
    await closing.close()
    if (navigator.audioSession) navigator.audioSession.type = 'auto'
  }

  return { cue, release }
}

/**
 * The job engine, wherever it runs. @components/job-engine attaches a link to it, and a new one after each restart.
 * A link is `{ call(name, args, { onProgress, signal }), fail(error), close() }`.
 */
import { engineFailure } from './failures'

export const STALL_SECONDS = 60

let link = null
let waiting = []
let running = 0
let quietSeconds = 0
let watchdog

const whenLinked = () => link ?? new Promise((resolve, reject) => waiting.push({ resolve, reject }))

// It counts ticks rather than reading the clock, so the time that the app spends suspended is not held against a job.
function tick () {
  if (++quietSeconds < STALL_SECONDS) return
  quietSeconds = 0
  link?.fail(engineFailure('stalled'))
  for (const { reject } of waiting.splice(0)) reject(engineFailure('engine-missing'))
}

export const engine = {
  attach (next) {
    link = next
    if (!link) return
    for (const { resolve } of waiting) resolve(link)
    waiting = []
  },

  /**
   * Runs one of src/engine/jobs.js. `onProgress` gets 0..1. Rejects with a message that is fit to show, and the
   * code 'cancelled', 'undecodable', 'unsupported', 'stalled', 'engine-died' or one from @core/files.
   */
  async run (name, args, { onProgress, signal } = {}) {
    if (running++ === 0) {
      quietSeconds = 0
      watchdog = setInterval(tick, 1000)
    }
    let lastFraction
    const heard = fraction => {
      quietSeconds = 0
      if (fraction !== lastFraction) onProgress?.(lastFraction = fraction)
    }
    try {
      return await (await whenLinked()).call(name, args, { onProgress: heard, signal })
    } finally {
      if (--running === 0) clearInterval(watchdog)
    }
  }
}

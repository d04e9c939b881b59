import { createChannel } from '@core/reel/channel'

import { held } from './errors'
import * as jobs from './jobs'
import { createPlayer } from './player/player'

const PROGRESS_EVERY_MS = 100

/** Reports progress at a steady pace. Using the host repeats the last figure, which tells the app that the job is alive. */
function runJob (job, host, args, { progress, signal }) {
  let fraction = 0
  let reportedAt = -Infinity

  function report (value = fraction) {
    fraction = value
    if (fraction < 1 && performance.now() - reportedAt < PROGRESS_EVERY_MS) return
    reportedAt = performance.now()
    progress(fraction)
  }

  const reporting = method => (...given) => {
    report()
    return method(...given)
  }
  signal.throwIfAborted()
  return job({ ...host, read: reporting(host.read), write: reporting(host.write) }, args, { progress: report, signal })
}

/**
 * One instance of the engine, as its end of a channel. With a `canvas` it is a player; without, it runs jobs.
 *
 * `host` reaches the app's files: `size(path)`, `read(path, position, length)`, `write(path, bytes, position)`,
 * `exists(path)`, `remove(path)`, `move(from, to)` and `asset(name)`. All are async, and bytes are Uint8Arrays.
 * A host that lets the engine start workers gives the bundle's address as `engineUrl`.
 */
export function createEngine ({ host, post, canvas }) {
  const player = canvas && createPlayer(host, canvas, report => held(channel.call('report', report)))
  const channel = createChannel(post, player?.commands ?? Object.fromEntries(Object.entries(jobs).map(
    ([name, job]) => [name, (args, context) => runJob(job, host, args, context)]
  )))

  return {
    ...channel,
    close () {
      channel.close()
      player?.close()
    }
  }
}

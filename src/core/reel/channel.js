// Calls between the app and the engine, in both directions. Both ends run this same code.

const closedError = () => Object.assign(new Error('The video engine was closed.'), { code: 'cancelled' })

// Only an error with a code of ours has a message that is fit to show.
const describe = error => typeof error?.code === 'string'
  ? { code: error.code, message: error.message }
  : { code: 'engine', message: 'The video could not be processed. Try again.', detail: `${error}\n${error?.stack}` }

const CANCELLED = { code: 'cancelled', message: 'Cancelled.' }

/**
 * `post(message)` must deliver plain objects to the other end's `receive`, in order.
 * Each of `handlers` is `(args, { progress, signal }) => result`, and may be async.
 */
export function createChannel (post, handlers = {}) {
  const asked = new Map()
  const answering = new Map()
  let lastId = 0
  let closedBy = null

  const send = message => closedBy || post(message)

  async function answer ({ id, name, args }) {
    const controller = new AbortController()
    const progress = value => send({ kind: 'progress', id, value })
    answering.set(id, controller)
    try {
      if (!handlers[name]) throw new Error(`Nothing here is called ${name}`)
      send({ kind: 'result', id, value: await handlers[name](args, { progress, signal: controller.signal }) })
    } catch (error) {
      send({ kind: 'error', id, error: controller.signal.aborted ? CANCELLED : describe(error) })
    } finally {
      answering.delete(id)
    }
  }

  const readers = {
    call: answer,
    cancel: ({ id }) => answering.get(id)?.abort(),
    progress: ({ id, value }) => asked.get(id)?.onProgress?.(value),
    result: ({ id, value }) => asked.get(id)?.resolve(value),
    error: ({ id, error }) => asked.get(id)?.reject(Object.assign(new Error(error.message), error))
  }

  return {
    receive (message) {
      if (!closedBy) readers[message.kind](message)
    },

    /** After `signal` aborts, the call rejects with the code 'cancelled' once the other end has tidied up. */
    async call (name, args, { onProgress, signal } = {}) {
      if (closedBy) throw closedBy
      const id = ++lastId
      const cancel = () => send({ kind: 'cancel', id })
      signal?.addEventListener('abort', cancel)
      try {
        return await new Promise((resolve, reject) => {
          asked.set(id, { resolve, reject, onProgress })
          send({ kind: 'call', id, name, args })
          if (signal?.aborted) cancel()
        })
      } finally {
        asked.delete(id)
        signal?.removeEventListener('abort', cancel)
      }
    },

    /** Fails every call, now and later, with `error`, and aborts what this end is doing for the other. */
    close (error = closedError()) {
      closedBy ??= error
      for (const { reject } of asked.values()) reject(closedBy)
      for (const controller of answering.values()) controller.abort()
    }
  }
}

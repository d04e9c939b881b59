import { createChannel } from './channel'

function connect (handlers) {
  const deliver = getEnd => message => setTimeout(() => getEnd().receive(JSON.parse(JSON.stringify(message))))
  const app = createChannel(deliver(() => engine))
  const engine = createChannel(deliver(() => app), handlers)
  return { app, engine }
}

const untilAborted = signal => new Promise((resolve, reject) => signal.addEventListener('abort', () => reject(new Error('Aborted'))))

test('overlapping calls each get their own progress and result', async () => {
  const { app } = connect({
    async echo ({ text, waitMs }, { progress }) {
      progress(waitMs)
      await new Promise(resolve => setTimeout(resolve, waitMs))
      return text
    }
  })
  const heard = [[], []]
  const results = await Promise.all([20, 0].map((waitMs, index) =>
    app.call('echo', { text: `call ${index}`, waitMs }, { onProgress: value => heard[index].push(value) })))
  expect(results).toEqual(['call 0', 'call 1'])
  expect(heard).toEqual([[20], [0]])
})

test('an expected error keeps its words, and any other is put into words fit to show', async () => {
  const { app } = connect({
    full: () => Promise.reject(Object.assign(new Error('The storage is full.'), { code: 'disk-full' })),
    broken: () => null.frames
  })
  await expect(app.call('full')).rejects.toMatchObject({ code: 'disk-full', message: 'The storage is full.' })
  await expect(app.call('broken')).rejects.toMatchObject({ code: 'engine', message: 'The video could not be processed. Try again.', detail: expect.stringContaining('frames') })
  await expect(app.call('unheard')).rejects.toMatchObject({ detail: expect.stringContaining('unheard') })
})

test('a cancelled call rejects only after the other end has tidied up', async () => {
  const tidy = jest.fn()
  const { app } = connect({ work: (args, { signal }) => untilAborted(signal).finally(tidy) })
  const stopper = new AbortController()
  stopper.abort()
  await expect(app.call('work', null, { signal: stopper.signal })).rejects.toMatchObject({ code: 'cancelled' })
  expect(tidy).toHaveBeenCalled()
})

test('closing fails calls in hand and later ones, and aborts work for the other end', async () => {
  let working
  const { app, engine } = connect({
    work (args, { signal, progress }) {
      working = signal
      progress(0)
      return untilAborted(signal)
    }
  })
  const death = new Error('Died')
  await expect(app.call('work', null, { onProgress: () => app.close(death) })).rejects.toBe(death)
  await expect(app.call('work')).rejects.toBe(death)
  engine.close()
  expect(working.aborted).toBe(true)
})

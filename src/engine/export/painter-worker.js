import { createChannel } from '@core/reel/channel'

import { closeScene } from '../picture/scenes'
import { createPainter } from './painters'

const HOST_CALLS = ['asset', 'exists', 'read', 'size']

/** Runs in a worker that painters.js starts. */
export function servePainter () {
  const host = Object.fromEntries(HOST_CALLS.map(name => [name, (...args) => channel.call('host', [name, ...args])]))
  let paint

  const channel = createChannel(message => self.postMessage(message, message.value ? [message.value] : []), {
    async prepare (brief) {
      paint = await createPainter(host, brief)
    },
    paint: scene => paint(scene).finally(() => closeScene(scene))
  })
  self.onmessage = ({ data }) => channel.receive(data)
}

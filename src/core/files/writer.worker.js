// Only a worker may hold a sync access handle, and only those keep what was written when the page is killed.
import { createQueue } from '@core/utils/queue'

import { openFile, openParent } from './opfs'

const CHANGES = {
  async write (path, data, position, truncate) {
    const bytes = data instanceof Blob ? new Uint8Array(await data.arrayBuffer()) : data
    const handle = await (await openFile(path, { create: true })).createSyncAccessHandle()
    try {
      if (truncate) handle.truncate(0)
      if (handle.write(bytes, { at: position }) !== bytes.length) throw new DOMException('Short write', 'QuotaExceededError')
      handle.flush()
    } finally {
      handle.close()
    }
  },

  async move (from, to) {
    await (await openFile(from)).move(...await openParent(to, { create: true }))
  },

  async remove (path) {
    const [folder, name] = await openParent(path)
    await folder.removeEntry(name, { recursive: true })
  }
}

const inTurn = createQueue()

self.onmessage = ({ data: { id, change, args } }) => inTurn(() => CHANGES[change](...args)).then(
  () => self.postMessage({ id }),
  ({ name, message }) => self.postMessage({ id, error: { name, message } })
)

import * as litert from '@litertjs/core'

import { createQueue } from '@core/utils/queue'
import { createModelRunner } from '@core/vision/litert'
import { beginLook, createPalmSearch, endLook, isLooking, nextRun, takeOutputs } from '@core/vision/palm-search'
import { fromImageData } from '@core/vision/picture'

// A hand two metres away is still some 60 pixels tall at this size.
const LONG_SIDE = 960

const context = new OffscreenCanvas(1, 1).getContext('2d', { willReadFrequently: true })
const inTurn = createQueue()
let run = null
let watch = null

async function readAsset (url) {
  const response = await fetch(url)
  if (!response.ok) throw new Error(`${url} answered ${response.status}.`)
  return new Uint8Array(await response.arrayBuffer())
}

function readPicture (frame) {
  const scale = Math.min(1, LONG_SIDE / Math.max(frame.displayWidth, frame.displayHeight))
  const size = { width: Math.round(frame.displayWidth * scale), height: Math.round(frame.displayHeight * scale) }
  Object.assign(context.canvas, size)
  context.drawImage(frame, 0, 0, size.width, size.height)
  frame.close()
  return fromImageData(context.getImageData(0, 0, size.width, size.height))
}

async function look ({ frame, watchId, assetsUrl }) {
  run ??= createModelRunner(litert, name => readAsset(assetsUrl + name))
  if (watch?.id !== watchId) watch = { id: watchId, search: createPalmSearch() }
  const { search } = watch

  beginLook(search, readPicture(frame))
  while (isLooking(search)) {
    const { name, input } = nextRun(search)
    takeOutputs(search, await run(name, input))
  }
  return endLook(search)
}

self.onmessage = async ({ data, ports: [reply] }) => {
  reply.postMessage(await inTurn(() => look(data)).catch(error => ({ error: error.message })))
}

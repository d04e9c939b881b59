// The phone's watcher, from camera buffer to sighting: its worklets run in a fresh VM, on the real models.
import { subscribe } from '@core/palm/sightings'
import { createHandOutput } from '@core/palm/watcher'

import { ffmpeg } from '../support/media'
import { giving } from '../support/phone/frame'
import { isIos } from '../support/phone/platform'
import { hasSharedData, sharedData } from '../support/shared-data'

const [WIDTH, HEIGHT] = [360, 640]
const ROW_PADDING = 8
const FRAME_MS = 33

// How a sensor holds the upright picture, for each orientation that VisionCamera reports.
const SENSOR = { up: 'null', left: 'transpose=cclock', right: 'transpose=clock' }

function film (source, { orientation, isMirrored }) {
  const [width, height] = orientation === 'up' ? [WIDTH, HEIGHT] : [HEIGHT, WIDTH]
  const order = isIos() ? 'bgra' : 'rgba'
  const filters = `scale=200:200,format=rgba,pad=${WIDTH}:${HEIGHT}:20:100:gray,${isMirrored ? 'hflip' : 'null'},${SENSOR[orientation]},pad=iw+${ROW_PADDING}`
  const bytes = ffmpeg(...source, '-vf', filters, '-frames:v', 1, '-pix_fmt', order, '-f', 'rawvideo', '-')
  const { buffer } = new Uint8Array(bytes)
  return { width, height, bytesPerRow: 4 * (width + ROW_PADDING), pixelFormat: `rgb-${order}-8-bit`, orientation, isMirrored, ...giving(() => buffer) }
}

const FRONT = isIos() ? { orientation: 'up', isMirrored: false } : { orientation: 'right', isMirrored: true }
const BACK = { orientation: isIos() ? 'up' : 'left', isMirrored: false }
const EMPTY_ROOM = ['-f', 'lavfi', '-i', 'testsrc2']

const pause = ms => new Promise(resolve => setTimeout(resolve, ms))

let output
beforeAll(async () => {
  output = createHandOutput()
  while (!output.onFrame) await pause(FRAME_MS)
})

/** Streams a frame, after the break that a switch of lens makes, until the sightings are enough. */
async function stream (frame, isEnough) {
  const sightings = []
  const unsubscribe = subscribe(sighting => sightings.push(sighting))
  await pause(300)
  while (!isEnough(sightings)) {
    const dispose = jest.fn()
    expect(output.onFrame({ ...frame, dispose })).toBe(true)
    expect(dispose).toHaveBeenCalledTimes(1)
    await pause(FRAME_MS)
  }
  unsubscribe()
  return sightings
}

const hasEnded = sightings => sightings.some(({ error, isClear, palms }) => error || isClear || palms.length > 0)

test('an empty picture is clear only once all of it has been searched, by the wall clock', async () => {
  const startedAt = Date.now()
  const sightings = await stream(film(EMPTY_ROOM, BACK), hasEnded)

  expect(sightings.slice(-4)).toEqual([false, false, false, true].map(isClear => ({ at: expect.any(Number), palms: [], isClear })))
  expect(sightings[0].at).toBeGreaterThan(startedAt)
  expect(sightings.at(-1).at).toBeLessThanOrEqual(Date.now())
})

test('a frame that cannot be read is reported, and still given back', async () => {
  const broken = { ...film(EMPTY_ROOM, BACK), ...giving(() => { throw new Error('This Frame does not contain a Pixel Buffer!') }) }
  expect(await stream(broken, hasEnded)).toEqual([{ error: 'This Frame does not contain a Pixel Buffer!' }])
})

const withPictures = hasSharedData ? test : test.skip

withPictures.each([['front', FRONT], ['back', BACK]])('a palm is found where it is on the %s camera', async (_, lens) => {
  const sightings = await stream(film(['-i', sharedData('hands/palm/studio_palm.jpg')], lens), hasEnded)

  const [palm, ...others] = sightings.at(-1).palms
  expect(others).toEqual([])
  expect(Math.hypot(palm.x - 135, palm.y - 150)).toBeLessThan(25)
})

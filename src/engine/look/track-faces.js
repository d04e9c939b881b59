import * as litert from '@litertjs/core'

import { searchAreas } from '@core/vision/areas'
import { FACE_DETECTOR, FACE_LANDMARKER, readFace, readFaceRegions, regionOfFace } from '@core/vision/face'
import { createModelRunner } from '@core/vision/litert'
import { fromImageData, sampleRegion } from '@core/vision/picture'

import { openVideo } from '../media'
import { STEP_MS, toEntry } from './face-track'

const LONG_SIDE = 720

let run = null

const infer = ({ name, side, black }, picture, region) => run(name, sampleRegion(picture, region, side, black))

const faceIn = async (picture, region) => readFace(await infer(FACE_LANDMARKER, picture, region), region)

/** The largest face. The detector's crop is loose, so the mesh is read again from a fitted one. */
async function findFace (picture) {
  for (const area of searchAreas(picture)) {
    const regions = readFaceRegions(await infer(FACE_DETECTOR, picture, area), area)
    for (const region of regions.sort((a, b) => b.size - a.size)) {
      const rough = await faceIn(picture, region)
      if (rough) return faceIn(picture, regionOfFace(rough))
    }
  }
  return null
}

async function trackFile (host, path, onShare) {
  const video = await openVideo(host, path)
  try {
    const scale = Math.min(1, LONG_SIDE / Math.max(video.width, video.height))
    const [width, height] = [video.width, video.height].map(side => Math.round(side * scale))
    const context = new OffscreenCanvas(width, height).getContext('2d', { willReadFrequently: true })
    const timesMs = Array.from({ length: Math.floor(await video.measureMs() / STEP_MS) + 1 }, (_, index) => index * STEP_MS)
    const entries = []
    let mesh = null

    for await (const sample of video.framesAt(timesMs)) {
      sample.draw(context, 0, 0, width, height)
      sample.close()
      const picture = fromImageData(context.getImageData(0, 0, width, height))
      mesh = (mesh && await faceIn(picture, regionOfFace(mesh))) ?? await findFace(picture)
      entries.push(mesh && toEntry(mesh, picture))
      onShare(entries.length / timesMs.length)
    }
    return entries
  } finally {
    video.close()
  }
}

/** A job: follows one face through each file of a plan's take, and stores the track at `path`. */
export async function trackFaces (host, { take, path }, { progress, signal }) {
  run ??= createModelRunner(litert, host.asset)
  const lenses = ['front', 'back'].filter(lens => take[lens])
  const track = {}
  for (const [index, lens] of lenses.entries()) {
    track[lens] = await trackFile(host, take[lens].path, share => {
      signal.throwIfAborted()
      progress((index + share) / lenses.length)
    })
  }

  // A track that exists is whole.
  const draft = `${path}.part`
  await host.remove(draft)
  await host.write(draft, new TextEncoder().encode(JSON.stringify(track)), 0)
  await host.move(draft, path)
}

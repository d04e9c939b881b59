import { clearSkin } from './clear-skin'
import { faceAt } from './face-track'
import { gradePixels } from './grade'

// Kept between looks, because dragging a slider makes a new look for every step.
const tracks = new Map()

async function loadTrack (host, path) {
  if (tracks.has(path) || !await host.exists(path)) return
  tracks.set(path, JSON.parse(new TextDecoder().decode(await host.read(path, 0, await host.size(path)))))
}

/** What the draw function calls for Clear Skin and Reel Look, or null when both are at 0. */
export async function createLook (host, { look, takes }) {
  if (look.clearSkin === 0 && look.reelLook === 0) return null
  const inUse = new Set(Object.values(takes).map(take => take.facesPath))
  for (const path of tracks.keys()) if (!inUse.has(path)) tracks.delete(path)

  return {
    /** Before a take's first frame. A take whose faces have not been tracked is left as it is. */
    async prepare (take) {
      if (look.clearSkin > 0 && take.facesPath) await loadTrack(host, take.facesPath)
    },

    /** After one camera's picture. `matrix` takes the file's upright picture, from 0 to 1, to the canvas. */
    retouch (context, { take, lens, sourceMs, matrix }) {
      const entries = look.clearSkin > 0 && tracks.get(take.facesPath)?.[lens]
      const face = entries && faceAt(entries, sourceMs)
      if (!face) return
      const outlines = face.outlines.map(points => points.map(point => matrix.transformPoint(point)))
      clearSkin(context, outlines, face.presence * look.clearSkin / 100)
    },

    /** After all the cameras, and before any text. */
    grade (context) {
      if (look.reelLook === 0) return
      const frame = context.getImageData(0, 0, context.canvas.width, context.canvas.height)
      gradePixels(frame.data, look.reelLook / 100)
      context.putImageData(frame, 0, 0)
    }
  }
}

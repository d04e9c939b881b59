import { failure } from '@core/utils'

// Enough for the moment that it is shown, and quick to copy.
const HELD_SHORT_SIDE = 360

const FILL = 'position:absolute;inset:0;width:100%;height:100%;'

/** One lens's picture: its video, over a canvas that keeps the last frame, because a stopped track turns black. */
function createScreen (lens) {
  const held = document.createElement('canvas')
  const video = Object.assign(document.createElement('video'), { muted: true, playsInline: true, autoplay: true })
  held.style.cssText = video.style.cssText = `${FILL}object-fit:cover`

  const element = document.createElement('div')
  element.style.cssText = FILL + (lens === 'front' ? 'transform:scaleX(-1)' : '')
  element.dataset.lens = lens
  element.append(held, video)

  // Playback is cut short, harmlessly, whenever the lens closes first.
  const play = () => video.play().catch(() => {})

  return {
    /** Resolves with the frame's size once `track` has shown one. */
    show: (track, signal) => new Promise((resolve, reject) => {
      signal.throwIfAborted()
      video.onloadeddata = () => resolve({ width: video.videoWidth, height: video.videoHeight })
      track.onended = () => reject(failure('in-use', 'The camera stopped before its first frame.'))
      signal.addEventListener('abort', () => reject(signal.reason))
      video.srcObject = new MediaStream([track])
      play()
    }),

    /** Lets go of `track`, keeping its last frame unless the track has already ended. */
    hold (track) {
      if (video.srcObject?.getVideoTracks()[0] !== track) return
      if (track.readyState === 'live' && video.readyState >= video.HAVE_CURRENT_DATA) {
        const scale = HELD_SHORT_SIDE / Math.min(video.videoWidth, video.videoHeight)
        held.width = video.videoWidth * scale
        held.height = video.videoHeight * scale
        held.getContext('2d').drawImage(video, 0, 0, held.width, held.height)
      }
      video.srcObject = null
    },

    /** Puts the picture in `parent`, and returns a function that takes it out and forgets the held frame. */
    mount (parent) {
      parent.append(element)
      if (video.srcObject) play()
      return () => {
        if (element.parentNode !== parent) return
        element.remove()
        held.width = 0
      }
    },

    /** Turns a point on the screen into one on the camera's frame, both from 0 to 1. */
    toFramePoint ({ x, y }) {
      const wider = (video.videoWidth / video.videoHeight) / (element.clientWidth / element.clientHeight) || 1
      return {
        x: 0.5 + (lens === 'front' ? 0.5 - x : x - 0.5) / Math.max(1, wider),
        y: 0.5 + (y - 0.5) * Math.min(1, wider)
      }
    }
  }
}

const screens = {}

export const screenOf = lens => (screens[lens] ??= createScreen(lens))

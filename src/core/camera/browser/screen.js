import { failure } from '@core/utils'

// Enough for the moment that it is shown, and quick to copy.
const HELD_SHORT_SIDE = 360

const FILL = 'position:absolute;inset:0;width:100%;height:100%;'

/** One lens's picture: its video, over a canvas that keeps the last frame, because a stopped track turns black. */
function createScreen (lens) {
  const held = Object.assign(document.createElement('canvas'), { width: 0 })
  const video = Object.assign(document.createElement('video'), { muted: true, playsInline: true, autoplay: true })
  held.style.cssText = video.style.cssText = `${FILL}object-fit:cover`

  const element = document.createElement('div')
  element.style.cssText = FILL + (lens === 'front' ? 'transform:scaleX(-1)' : '')
  element.dataset.lens = lens
  element.append(held, video)

  // Playback is cut short, harmlessly, whenever the lens closes first.
  const play = () => video.play().catch(() => {})

  function hold (frame) {
    const scale = HELD_SHORT_SIDE / Math.min(frame.displayWidth, frame.displayHeight)
    held.width = frame.displayWidth * scale
    held.height = frame.displayHeight * scale
    held.getContext('2d').drawImage(frame, 0, 0, held.width, held.height)
    frame.close()
  }

  return {
    /** Resolves with the frame's size once `track` has shown one. */
    show: (track, signal) => new Promise((resolve, reject) => {
      signal.throwIfAborted()
      function onShown () {
        resolve({ width: video.videoWidth, height: video.videoHeight })
        // A video that has just been uncovered can reach the screen a paint late, so something must lie under it.
        if (held.width === 0) hold(new VideoFrame(video))
      }
      // A frame that is only loaded can still paint blank once. A hidden page paints nothing, so there loaded has to do.
      video.requestVideoFrameCallback(onShown)
      video.onloadeddata = () => document.hidden && onShown()
      track.onended = () => reject(failure('in-use', 'The camera stopped before its first frame.'))
      signal.addEventListener('abort', () => reject(signal.reason))
      video.srcObject = new MediaStream([track])
      play()
    }),

    /** Lets go of `track`. With `holdFrame` its last frame stays, unless the track has already ended. */
    release (track, holdFrame) {
      if (video.srcObject?.getVideoTracks()[0] !== track) return
      const stream = video.srcObject
      const letGo = () => { if (video.srcObject === stream) video.srcObject = null }
      if (!holdFrame || track.readyState !== 'live' || video.readyState < video.HAVE_CURRENT_DATA) return letGo()

      // The video is painted apart from the page, so it stays, paused, until the copy is on the screen.
      const frame = new VideoFrame(video)
      video.pause()
      // Copied just before the next paint, by when the next camera is already opening.
      requestAnimationFrame(() => {
        hold(frame)
        requestAnimationFrame(letGo)
      })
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

// Cameras and microphones that a test controls. Chromium's own fakes cannot show two different videos.
const { existsSync } = require('node:fs')

const installRig = require('./camera-rig')
const { made, meanColour } = require('./media')

const COLOURS = { front: '#e02020', back: '#2040e0' }
const BUILT_IN = 'Built-in Microphone'

const CAPABILITIES = {
  zoom: { min: 1, max: 5 },
  exposureCompensation: { min: -2, max: 2 },
  focusMode: ['continuous', 'single-shot'],
  exposureMode: ['continuous', 'manual']
}

/** A video is cropped to fill the camera's frame. A photograph is fitted inside it, so that no hand is cut off. */
function filmed (file, { width, height }) {
  const size = `${width}:${height}`
  const source = /\.(jpe?g|png)$/.test(file)
    ? ['-loop', 1, '-t', 1, '-i', file, '-vf', `scale=${size}:force_original_aspect_ratio=decrease:force_divisible_by=2,pad=${size}:-1:-1:gray`]
    : ['-i', file, '-vf', `scale=${size}:force_original_aspect_ratio=increase,crop=${size}`]
  return made('mp4', ...source, '-an', '-c:v', 'libx264', '-preset', 'ultrafast', '-pix_fmt', 'yuv420p')
}

/**
 * Gives the page these devices from its next load on, and returns their controls.
 *
 * `front` and `back` are each a picture (a video file, a photograph, or a CSS colour for the test pattern),
 * `{ picture, width, height, fps }`, or null for no such camera. `sound` is a file that loops, a pitch in hertz,
 * or null for silence. A device's id is 'front', 'back' or the microphone's label.
 */
async function fakeCameras ({ page, url }, options = {}) {
  const { front = COLOURS.front, back = COLOURS.back, sound = 440, openMs = 0, microphones = [BUILT_IN], width = 360, height = 640 } = options
  const served = []
  const serve = file => `${url}fake-media/${served.push(file) - 1}`
  await page.route(`${url}fake-media/*`, route => route.fulfill({ path: served[route.request().url().split('/').pop()] }))

  const pictureOf = (picture, size) => existsSync(picture) ? { url: serve(filmed(picture, size)) } : { colour: picture }
  const soundOf = source => typeof source === 'string' ? { url: serve(source) } : { hertz: source ?? undefined }
  const cameras = Object.fromEntries(Object.entries({ front, back }).filter(([, camera]) => camera).map(([lens, given]) => {
    const camera = { picture: COLOURS[lens], width, height, fps: 30, ...typeof given === 'string' ? { picture: given } : given }
    return [lens, { ...camera, picture: pictureOf(camera.picture, camera) }]
  }))
  await page.addInitScript(installRig, { cameras, sound: { ...soundOf(sound), loop: true }, openMs, microphones, capabilities: CAPABILITIES })

  const call = (name, ...args) => page.evaluate(([name, args]) => window.rig[name](...args), [name, args])
  const read = name => page.evaluate(name => window.rig[name], name)
  return {
    /** Changes what a camera sees, without a break in its track. */
    show: (lens, picture) => call('show', lens, pictureOf(picture, cameras[lens])),
    /** Plays a file once, or holds a pitch, or with null falls silent: now, or from the start of the next take. */
    speak: (source, { atNextTake = false } = {}) => call('play', { ...soundOf(source), atNextTake }),
    /** Makes opening a device fail with this DOMException name, or 'hang', or with null work again. */
    refuse: (id, name) => page.evaluate(([id, name]) => { window.rig.failures[id] = name }, [id, name]),
    setOpenMs: ms => page.evaluate(ms => { window.rig.openMs = ms }, ms),
    unplug: id => call('plug', id, false),
    plugIn: id => call('plug', id, true),
    /** The ids of the live tracks, sorted. */
    open: () => call('open'),
    /** By id: how often each was opened, the constraints it was last opened with, and those applied since. */
    opens: () => read('opens'),
    asked: () => read('asked'),
    applied: () => read('applied'),
    /** The page's clock at the start of each file. */
    takeStarts: () => read('takeStarts')
  }
}

/** Which default test pattern fills a rect of a frame: 'front', 'back' or null. */
function lensIn (frame, rect) {
  const [red, green, blue] = meanColour(frame, rect)
  if (green > 110) return null
  return red > 150 && blue < 100 ? 'front' : blue > 150 && red < 100 ? 'back' : null
}

/** Of a test pattern that fills `rect`'s width, whether it is mirrored and the page's clock (which wraps at 163 s) when it was drawn. */
function readPattern (frame, rect = { x: 0, y: 0, width: 1, height: 1 }) {
  const unit = rect.width / 18
  const rowHeight = unit * frame.width / frame.height
  const isWhite = (column, row) => Math.min(...meanColour(frame, {
    x: rect.x + (column + 0.3) * unit,
    y: rect.y + rect.height / 2 + (row - 0.2) * rowHeight,
    width: unit * 0.4,
    height: rowHeight * 0.4
  })) > 150
  const mirrored = isWhite(14, -2) && !isWhite(3, -2)
  const bits = Array.from({ length: 14 }, (_, bit) => isWhite(mirrored ? 15 - bit : bit + 2, 0) ? 2 ** bit : 0)
  return { mirrored, clockMs: bits.reduce((sum, bit) => sum + bit) * 10 }
}

module.exports = { BUILT_IN, COLOURS, fakeCameras, lensIn, readPattern }

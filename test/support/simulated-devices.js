// The camera and microphone services as their contract describes them, for testing core on Jest's fake clock.
// They also keep a list of core's breaches of that contract. Footage is JSON that says how long it ran.
const fs = require('node:fs')
const path = require('node:path')

const { QUALITIES } = require('../../src/core/camera/quality')
const { disk } = require('./phone/disk')

const PLAIN = QUALITIES.filter(({ resolution, fps, hdr }) => resolution !== '4k' && fps === 30 && !hdr)
const ABILITIES = { minZoom: 1, maxZoom: 8, exposure: true, focus: true, lock: true }
const BUILT_IN = { id: 'built-in', name: 'Phone microphone', kind: 'built-in' }

const fault = code => Object.assign(new Error(`Simulated ${code}`), { code })
const wait = ms => new Promise(resolve => setTimeout(resolve, ms))

const devices = {
  reset: () => Object.assign(devices, {
    hardware: { selfie: QUALITIES, back: QUALITIES, dual: PLAIN },
    inputs: [BUILT_IN],
    /** `(name, argument) => { ms, code }` decides how each call goes. The code 'hang' never answers. */
    behave: () => ({}),
    voiceEndMs: 0,
    running: [],
    input: null,
    recording: null,
    settings: {},
    calls: [],
    chimes: [],
    /** Each take's paths, once it has footage. */
    filmed: [],
    breaches: [],
    pending: null,
    listeners: { camera: new Set(), microphone: new Set() }
  }),

  callsTo: name => devices.calls.filter(([other]) => other === name).map(([, argument]) => argument),

  loseCamera (code) {
    if (devices.running.length === 0) return
    devices.running = []
    devices.listeners.camera.forEach(listener => listener(fault(code)))
    devices.recording?.end(fault(code))
  },

  changeInputs (inputs) {
    devices.inputs = inputs
    if (!devices.input) return
    const emit = event => devices.listeners.microphone.forEach(listener => listener(event))
    emit({ type: 'inputs', inputs })
    if (inputs.some(({ id }) => id === devices.input)) return
    devices.input = null
    emit({ type: 'lost', error: fault('unplugged') })
  }
}

async function perform (name, argument) {
  devices.calls.push([name, argument])
  const { ms, code } = devices.behave(name, argument) ?? {}
  if (code === 'hang') await new Promise(() => {})
  if (ms) await wait(ms)
  if (code) throw fault(code)
}

/** For the calls that core must make one at a time, and never under a take. */
async function exclusively (name, argument, signal) {
  if (devices.pending && !devices.pending.signal?.aborted) devices.breaches.push(`${name} overlapped another call`)
  if (devices.recording) devices.breaches.push(`${name} during a take`)
  devices.pending = { signal }
  try {
    await perform(name, argument)
  } finally {
    devices.pending = null
  }
}

const subscribeTo = kind => listener => {
  devices.listeners[kind].add(listener)
  return () => devices.listeners[kind].delete(listener)
}

function writeFootage (paths, durationMs) {
  for (const file of Object.values(paths).map(disk.pathOf)) {
    fs.mkdirSync(path.dirname(file), { recursive: true })
    fs.writeFileSync(file, JSON.stringify({ durationMs, width: 1080, height: 1920, fps: 30, hdr: false }))
  }
}

const cameraService = {
  fileFormat: { extension: 'mp4', mirrorsFront: false },
  subscribe: subscribeTo('camera'),
  openSettings: () => perform('openSettings'),
  focus: (lens, point) => perform('focus', { lens, ...point }),
  describe: () => exclusively('describe').then(() => devices.hardware),

  async open (request, signal) {
    const { lenses, quality } = request
    const kept = devices.running = devices.running.filter(lens => lenses.includes(lens))
    await exclusively('open', request, signal)
    for (const lens of lenses.filter(lens => !kept.includes(lens))) devices.settings[lens] = { zoom: 1, exposure: 0 }
    devices.running = lenses
    return { quality, kept, abilities: Object.fromEntries(lenses.map(lens => [lens, ABILITIES])) }
  },

  async close () {
    await exclusively('close')
    devices.running = []
  },

  async adjust (lens, settings) {
    await perform('adjust', { lens, ...settings })
    devices.settings[lens] = settings
  },

  async record ({ paths, limitMs }) {
    await perform('record', paths)
    if (Object.keys(paths).some(lens => !devices.running.includes(lens))) throw fault('unplugged')
    const startedAt = Date.now()
    let settle
    const recording = {
      paths,
      finished: new Promise(resolve => { settle = resolve }),
      stop: () => recording.end(null),
      /** Writes what has been filmed so far, as a recorder does all the time. */
      flush: () => writeFootage(paths, Date.now() - startedAt),
      end (error) {
        if (recording.isEnding) return
        recording.isEnding = true
        if (Date.now() > startedAt) {
          recording.flush()
          devices.filmed.push(paths)
        }
        wait(devices.behave('finish')?.ms ?? 0).then(() => {
          devices.recording = null
          settle({ offsetMs: 'front' in paths && 'back' in paths ? 12 : 0, error })
        })
      }
    }
    setTimeout(recording.stop, limitMs)
    return (devices.recording = recording)
  }
}

const microphoneService = {
  subscribe: subscribeTo('microphone'),

  async open (inputId) {
    await exclusively('openMicrophone', inputId)
    devices.input = (devices.inputs.find(({ id }) => id === inputId) ?? devices.inputs[0]).id
    return { inputs: devices.inputs, inputId: devices.input, canChoose: true }
  },

  async close () {
    await exclusively('closeMicrophone')
    devices.input = null
  }
}

const chimeService = { play: name => devices.chimes.push(name) }

const JOBS = {
  probe ({ path }) {
    try {
      return JSON.parse(fs.readFileSync(disk.pathOf(path), 'utf8'))
    } catch {
      throw fault('undecodable')
    }
  },
  still: ({ path, atMs }) => fs.writeFileSync(disk.pathOf(path), String(atMs)),
  decodeSound ({ soundPath }) {
    fs.writeFileSync(disk.pathOf(soundPath), '')
    return { voiceEndMs: devices.voiceEndMs }
  }
}

const engine = { run: (name, args) => perform(name, args).then(() => JOBS[name](args)) }

module.exports = { BUILT_IN, PLAIN, cameraService, chimeService, devices, engine, microphoneService }

// react-native-audio-api 0.13, and the audio session behind it.
const fs = require('node:fs')
const path = require('node:path')

const { disk } = require('./disk')
const { permissions } = require('./permissions')
const { isIos } = require('./platform')

const INPUTS = {
  ios: {
    'built-in': [{ id: 'Built-In Microphone', name: 'iPhone Microphone', category: 'MicrophoneBuiltIn' }],
    wired: [{ id: 'usb-1', name: 'USB Lavalier', category: 'USBAudio' }],
    wireless: [{ id: 'bt-1', name: 'Earbuds', category: 'BluetoothHFP' }]
  },
  android: {
    'built-in': [{ id: '7', name: 'Phone', category: 'Built-in Mic' }, { id: '8', name: 'Phone', category: 'Built-in Mic' }, { id: '9', name: 'Phone', category: 'Other (18)' }],
    wired: [{ id: '21', name: 'USB Lavalier', category: 'Other (11)' }],
    wireless: [{ id: '22', name: 'Earbuds', category: 'Bluetooth SCO' }]
  }
}

const initial = () => ({
  plugged: ['built-in'],
  routedTo: 'built-in',
  /** The session as the system has it. Other players in the app may rewrite it. */
  category: 'soloAmbient',
  options: [],
  isActive: false,
  desired: { iosCategory: 'playback', iosOptions: [] },
  isOnCall: false,
  amplitude: 0.1,
  recorders: new Set(),
  routeListeners: new Set(),
  /** The pitch of every note that has sounded. */
  notes: [],
  contexts: []
})

const audio = {
  ...initial(),
  reset () {
    audio.recorders.forEach(recorder => recorder.stop())
    Object.assign(audio, initial())
  },
  plug (kind) {
    audio.plugged.push(kind)
    reroute(kind, 'NewDeviceAvailable')
  },
  unplug (kind) {
    audio.plugged = audio.plugged.filter(other => other !== kind)
    reroute(audio.routedTo === kind ? 'built-in' : audio.routedTo, 'OldDeviceUnavailable')
  },
  /** Whether a camera that started now would hear anything. Android is taken at its worst, serving only the first client. */
  reachesCamera: () => isIos() ? audio.isActive && audio.category === 'playAndRecord' : audio.recorders.size === 0
}

// The library reports route changes on iOS only.
function reroute (kind, reason) {
  audio.routedTo = kind
  if (isIos()) audio.routeListeners.forEach(listener => listener({ reason }))
}

const devicesOf = kind => INPUTS[isIos() ? 'ios' : 'android'][kind]
const usableKinds = () => audio.plugged.filter(kind => !isIos() ||
  (audio.category === 'playAndRecord' && (kind !== 'wireless' || audio.options.includes('allowBluetoothHFP'))))

const applyDesired = () => Object.assign(audio, { category: audio.desired.iosCategory, options: audio.desired.iosOptions })

function activate () {
  if (!isIos() || audio.isActive) return
  if (audio.isOnCall) throw new Error('Failed to set audio session active state')
  applyDesired()
  audio.isActive = true
}

const AudioManager = {
  setAudioSessionOptions (options) {
    const hasChanged = JSON.stringify(options) !== JSON.stringify(audio.desired)
    audio.desired = options
    if (hasChanged && audio.isActive) applyDesired()
  },
  async setAudioSessionActivity (isOn) {
    if (isOn) return activate()
    if (isIos()) audio.recorders.forEach(recorder => recorder.stop())
    audio.isActive = false
  },
  getDevicesInfo: async () => ({
    availableInputs: usableKinds().flatMap(devicesOf),
    currentInputs: isIos() && usableKinds().includes(audio.routedTo) ? devicesOf(audio.routedTo) : []
  }),
  async setInputDevice (id) {
    if (!isIos()) return
    const kind = usableKinds().find(kind => devicesOf(kind)[0].id === id)
    if (!kind) throw new Error(`Input device with id ${id} not found`)
    setTimeout(() => reroute(kind, 'Override'), 80)
  },
  addSystemEventListener (name, listener) {
    if (name === 'routeChange') audio.routeListeners.add(listener)
    return { remove: () => audio.routeListeners.delete(listener) }
  }
}

function wavOf (seconds, rate) {
  const bytes = Buffer.alloc(44 + Math.round(seconds * rate) * 2)
  bytes.write('RIFF\0\0\0\0WAVEfmt \x10\0\0\0\x01\0\x01\0\0\0\0\0\0\0\0\0\x02\0\x10\0data', 'latin1')
  for (const [at, value] of [[4, bytes.length - 8], [24, rate], [28, rate * 2], [40, bytes.length - 44]]) bytes.writeUInt32LE(value, at)
  for (let at = 44; at < bytes.length; at += 2) bytes.writeInt16LE(audio.amplitude * 32767 * Math.sin(at * Math.PI * 220 / rate), at)
  return bytes
}

const failed = message => ({ status: 'error', message })
const FileFormat = { Wav: 0, Caf: 1, M4A: 2, Flac: 3 }
const FileDirectory = { Document: 0, Cache: 1 }

class AudioRecorder {
  enableFileOutput (options) {
    this.output = { directory: FileDirectory.Cache, subDirectory: 'AudioAPI', format: FileFormat.M4A, ...options }
    return { status: 'success' }
  }

  onAudioReady (options, listener) {
    this.readings = { ...options, listener }
    return { status: 'success' }
  }

  clearOnAudioReady () { this.readings = null }
  onError (listener) { this.fail = listener }
  clearOnError () { this.fail = null }

  async start ({ fileNameOverride } = {}) {
    if (audio.recorders.has(this)) return failed('Recorder is already recording')
    if (!permissions.granted.has('microphone')) return failed('Microphone permissions are not granted')
    if (audio.isOnCall) return failed('Failed to start native recorder')
    activate()
    if (isIos() && audio.category !== 'playAndRecord') return failed('Audio input format is unavailable.')
    if (!isIos() && this.output && this.output.format !== FileFormat.Wav) return failed('FFmpeg backend is disabled.')

    audio.recorders.add(this)
    Object.assign(this, { name: fileNameOverride, startedAt: Date.now() })
    if (this.readings) {
      const { bufferLength, sampleRate, listener } = this.readings
      const buffer = { getChannelData: () => new Float32Array(bufferLength).fill(audio.amplitude) }
      this.timer = setInterval(() => listener({ buffer, numFrames: bufferLength }), 1000 * bufferLength / sampleRate)
    }
    return { status: 'success' }
  }

  async stop () {
    if (!audio.recorders.delete(this)) return failed('Recorder is not in recording state.')
    clearInterval(this.timer)
    const duration = (Date.now() - this.startedAt) / 1000
    if (!this.output) return { status: 'success', paths: [], size: 0, duration: 0 }

    const { directory, subDirectory, preset } = this.output
    const file = path.join(directory === FileDirectory.Document ? disk.documents : disk.caches, subDirectory, `${this.name}.wav`)
    fs.mkdirSync(path.dirname(file), { recursive: true })
    fs.writeFileSync(file, wavOf(duration, preset.sampleRate))
    return { status: 'success', paths: [`file://${file}`], size: fs.statSync(file).size / 2 ** 20, duration }
  }
}

class AudioContext {
  constructor () {
    Object.assign(this, { state: 'suspended', currentTime: 0, destination: {} })
    audio.contexts.push(this)
  }

  async resume () {
    activate()
    this.state = 'running'
  }

  async suspend () { this.state = 'suspended' }
  createGain () { return { gain: { setValueAtTime () {}, linearRampToValueAtTime () {} }, connect () {} } }
  createOscillator () {
    const frequency = { value: 440 }
    return { frequency, connect () {}, stop () {}, start: () => this.state === 'running' && audio.notes.push(frequency.value) }
  }
}

const library = {
  AudioContext,
  AudioManager,
  AudioRecorder,
  BitDepth: { Bit16: 0, Bit24: 1, Bit32: 2 },
  FileDirectory,
  FileFormat,
  FilePreset: { High: { sampleRate: 48000, bitRate: 192000, bitDepth: 1, flacCompressionLevel: 5, iosQuality: 3 } }
}

module.exports = { audio, library }

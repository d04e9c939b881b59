/* global MediaStreamTrackGenerator */
// Runs in the page, in the place of its cameras and microphones. cameras.js installs and drives it.
module.exports = function installRig ({ cameras, sound, openMs, microphones, capabilities }) {
  const FACING = { front: 'user', back: 'environment' }
  const media = navigator.mediaDevices
  const tracks = new Set()
  const rig = window.rig = { openMs, failures: {}, unplugged: new Set(), opens: {}, applied: {}, asked: {}, takeStarts: [] }
  const sources = {}
  let audio

  // A flat colour, a white mark at its left that shows mirroring, and the page's clock in binary across its middle.
  function pattern (colour, { width, height }) {
    const canvas = new OffscreenCanvas(width, height)
    const ctx = canvas.getContext('2d', { alpha: false })
    const unit = Math.min(width, height * 9 / 16) / 18
    const cell = (style, column, row) => {
      ctx.fillStyle = style
      ctx.fillRect(width / 2 + (column - 9) * unit, height / 2 + (row - 0.5) * unit, unit, unit)
    }
    return () => {
      ctx.fillStyle = colour
      ctx.fillRect(0, 0, width, height)
      cell('white', 3, -2)
      const ticks = Math.round(performance.now() / 10)
      for (let bit = 0; bit < 14; bit++) cell((ticks >> bit) & 1 ? 'white' : 'black', bit + 2, 0)
      return canvas
    }
  }

  async function footage (url) {
    const video = Object.assign(document.createElement('video'), { muted: true, loop: true })
    video.src = URL.createObjectURL(await (await fetch(url)).blob())
    await Promise.all([new Promise(resolve => video.requestVideoFrameCallback(resolve)), video.play()])
    let last = new VideoFrame(video)
    // The video has no frame to give while it loops back.
    const next = () => {
      if (video.readyState >= video.HAVE_CURRENT_DATA) {
        last.close()
        last = new VideoFrame(video)
      }
      return last
    }
    return Object.assign(next, { stop: () => video.pause() })
  }

  rig.show = async (lens, { colour, url }) => {
    const next = url ? await footage(url) : pattern(colour, cameras[lens])
    sources[lens]?.stop?.()
    sources[lens] = next
  }

  function openCamera (lens) {
    const track = new MediaStreamTrackGenerator({ kind: 'video' })
    const writer = track.writable.getWriter()
    const send = () => {
      const frame = new VideoFrame(sources[lens](), { timestamp: performance.now() * 1000 })
      writer.write(frame).catch(() => frame.close())
    }
    const timer = setInterval(send, 1000 / cameras[lens].fps)
    setTimeout(send)
    rig.applied[lens] = {}
    Object.assign(track, {
      getCapabilities: () => capabilities,
      getSettings: () => ({ deviceId: lens, frameRate: cameras[lens].fps }),
      applyConstraints: async ({ advanced }) => { Object.assign(rig.applied[lens], ...advanced) }
    })
    return [track, () => {
      clearInterval(timer)
      writer.abort()
    }]
  }

  function room () {
    if (!audio) {
      const context = new AudioContext({ sampleRate: 48000 })
      audio = { context, bus: new GainNode(context) }
      // A destination with no source delivers nothing, where a real microphone delivers silence.
      const silence = new ConstantSourceNode(context, { offset: 0 })
      silence.connect(audio.bus)
      silence.start()
    }
    return audio
  }

  rig.play = async ({ hertz, url, loop, atNextTake }) => {
    const { context, bus } = room()
    const buffer = url && await context.decodeAudioData(await (await fetch(url)).arrayBuffer())
    const start = () => {
      audio.playing?.stop()
      audio.playing = buffer ? new AudioBufferSourceNode(context, { buffer, loop }) : hertz && new OscillatorNode(context, { frequency: hertz })
      audio.playing?.connect(new GainNode(context, { gain: buffer ? 1 : 0.25 })).connect(bus)
      audio.playing?.start()
    }
    if (atNextTake) rig.onTake = start
    else start()
  }

  function openMicrophone (id) {
    const { context, bus } = room()
    const destination = bus.connect(context.createMediaStreamDestination())
    const [track] = destination.stream.getAudioTracks()
    track.getSettings = () => ({ deviceId: id })
    return [track, () => bus.disconnect(destination)]
  }

  const startRecorder = MediaRecorder.prototype.start
  MediaRecorder.prototype.start = function (...args) {
    rig.takeStarts.push(performance.now())
    startRecorder.apply(this, args)
    rig.onTake?.()
    rig.onTake = null
  }

  const devices = () => [
    ...Object.entries(cameras).map(([lens, { width, height, fps }]) => ({
      kind: 'videoinput',
      deviceId: lens,
      label: `Test camera (${FACING[lens]})`,
      getCapabilities: () => ({ facingMode: [FACING[lens]], width: { max: width }, height: { max: height }, frameRate: { max: fps } })
    })),
    ...microphones.map(label => ({ kind: 'audioinput', deviceId: label, label }))
  ].filter(({ deviceId }) => !rig.unplugged.has(deviceId))

  let ready
  media.enumerateDevices = async () => devices()
  media.getUserMedia = async ({ video, audio: wantsSound }) => {
    // A real camera starts opening at the call, however busy the page is after it.
    const opening = video && rig.openMs > 0 && new Promise(resolve => setTimeout(resolve, rig.openMs))
    await (ready ??= Promise.all([...Object.entries(cameras).map(([lens, { picture }]) => rig.show(lens, picture)), rig.play(sound)]))
    const wanted = (video ?? wantsSound).deviceId?.exact
    const id = devices().find(({ kind, deviceId }) => kind === (video ? 'videoinput' : 'audioinput') && deviceId === (wanted ?? deviceId))?.deviceId
    await opening
    const refusal = id ? rig.failures[id] : 'NotFoundError'
    if (refusal === 'hang') return new Promise(() => {})
    if (refusal) throw new DOMException('The rig refused', refusal)

    const [track, release] = video ? openCamera(id) : openMicrophone(id)
    const entry = { id, track }
    const stop = track.stop.bind(track)
    track.stop = () => {
      if (tracks.delete(entry)) release()
      stop()
    }
    tracks.add(entry)
    rig.opens[id] = (rig.opens[id] ?? 0) + 1
    rig.asked[id] = video
    return new MediaStream([track])
  }

  rig.open = () => [...tracks].map(({ id }) => id).sort()

  rig.plug = (id, isIn) => {
    rig.unplugged[isIn ? 'delete' : 'add'](id)
    for (const { track } of [...tracks].filter(entry => entry.id === id && !isIn)) {
      track.stop()
      track.dispatchEvent(new Event('ended'))
    }
    media.dispatchEvent(new Event('devicechange'))
  }
}

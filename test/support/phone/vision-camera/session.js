const { permissions } = require('../permissions')
const { isIos } = require('../platform')
const { cameras, crash, lensAtRest } = require('./cameras')
const { createController, isListed, negotiate } = require('./devices')

const RETRY_MS = 500

const outputsOf = connections => connections.flatMap(({ outputs }) => outputs.map(({ output }) => output))

// Native work runs on another thread, in the order it was asked for.
const natively = work => new Promise(resolve => setTimeout(resolve, 1)).then(work)

class CameraSession {
  constructor (isMulti) {
    Object.assign(this, { isMulti, connections: [], isActive: false, isStreaming: false, listeners: new Set() })
    cameras.sessions.push(this)
  }

  addOnErrorListener (listener) { return this.listen('error', listener) }
  addOnInterruptionStartedListener (listener) { return this.listen('interruption', listener) }

  configure (connections) {
    return this.ask(() => {
      if (isIos()) this.prepareOnIos(connections)
      else cameras.sessions.forEach(session => session.unbind())
      if (connections.length > 1 && !isListed(connections.map(({ input }) => input))) {
        this.isHalfConfigured = isIos()
        throw new Error(isIos() ? 'Connection cannot be added to Camera Session!' : 'Concurrent camera is not supported on the device')
      }
      this.connections = connections
      connections.forEach(connection => this.connect(connection))
      this.awaitFrames()
      return connections.map(({ input }) => createController(input, this))
    })
  }

  start () {
    return this.ask(() => {
      if (this.isActive) return
      this.isActive = true
      this.awaitFrames()
    })
  }

  stop () {
    return this.ask(() => {
      this.isActive = false
      this.cutPicture()
    })
  }

  /** On Android this unbinds every camera in the process, whichever session has them by then. */
  dispose () {
    this.isDisposed = true
    natively(() => {
      this.isActive = false
      cameras.sessions.forEach(session => (session === this || !isIos()) && session.unbind())
    })
  }

  // The rest is the fake's own.

  ask (work) {
    if (this.isDisposed) throw new Error('Cannot call a method of a disposed HybridObject')
    return natively(work)
  }

  listen (name, listener) {
    const entry = { name, listener }
    this.listeners.add(entry)
    return { remove: () => this.listeners.delete(entry) }
  }

  emit (name, value) {
    this.listeners.forEach(entry => entry.name === name && entry.listener(value))
  }

  prepareOnIos (connections) {
    if (!permissions.granted.has('camera')) throw new Error('Camera Permission not yet granted!')
    if (connections.length > 1 && !this.isMulti) throw new Error('Cannot add multiple inputs to a single-cam CameraSession!')
    if (connections.length === 1 && this.isMulti) crash('a multi-camera session chose an illegal format for its one input')
    if (connections.length > 0 && this.isHalfConfigured) throw new Error('Output cannot be added to Camera Session!')
    this.isHalfConfigured = false

    const wanted = outputsOf(connections)
    if (wanted.some(output => (output.session ??= this) !== this)) crash('an output was moved to another session')
    if (wanted.some(({ options }) => options?.enableAudio) && !permissions.granted.has('microphone')) throw new Error('Audio Permission not yet granted!')
    for (const output of outputsOf(this.connections)) {
      output.recording?.end({ error: new Error('Code=-11806 "Recording Stopped"'), isLost: true })
      if (wanted.includes(output)) continue
      output.setPreviewing?.(false)
      output.link = null
    }
  }

  connect (connection) {
    const { input, outputs, onSessionConfigSelected } = connection
    const isDual = this.connections.length > 1
    const format = negotiate(connection, isDual)
    const isHdr = format.selectedVideoDynamicRange.bitDepth === 'hdr-10-bit'
    for (const { output, mirrorMode } of outputs) {
      output.link = { input, format, mirrorMode: isDual && !isIos() ? 'auto' : mirrorMode }
      output.codec = isIos() || isHdr ? 'h265' : 'h264'
    }
    if (isIos() || !isDual) onSessionConfigSelected?.(format)
    // Android forgets everything. An iPhone's camera forgets its zoom with its format, and keeps a lock.
    cameras.lenses[input.position] = isIos() ? { ...cameras.lenses[input.position], zoom: 1 } : lensAtRest()
  }

  awaitFrames (waitMs = cameras.openMs) {
    clearTimeout(this.timer)
    if (!this.isActive || this.connections.length === 0) return
    this.timer = setTimeout(() => {
      const isHeldByTwin = isIos() && cameras.sessions.some(other => other !== this && other.isActive)
      if (!permissions.granted.has('camera')) return this.fail('Camera is disabled, probably due to a device policy!')
      if (isHeldByTwin || this.connections.some(({ input }) => cameras.busy.has(input.position))) {
        this.interrupt('video-device-in-use-by-another-client')
        return isIos() || this.awaitFrames(RETRY_MS)
      }
      if (cameras.overloads(this.connections)) {
        return this.fail(isIos() ? 'Code=-11872 "Cannot Record" Too many camera hardware resources were requested.' : 'Failed to apply the stream configuration for the given outputs!')
      }
      this.isStreaming = true
      this.isInterrupted = false
      outputsOf(this.connections).forEach(output => output.setPreviewing?.(true))
    }, waitMs)
  }

  /** iOS ends a take with an error although its file is good. Android calls it an ordinary stop. */
  cutPicture ({ isLost } = {}) {
    clearTimeout(this.timer)
    this.isStreaming = false
    for (const output of outputsOf(this.connections)) {
      output.setPreviewing?.(false)
      output.recording?.end(isIos() ? { error: new Error('Code=-11818 "Recording Stopped"'), isLost } : { reason: 'stopped', isLost })
    }
  }

  unbind () {
    this.cutPicture({ isLost: true })
    outputsOf(this.connections).forEach(output => { output.link = null })
    Object.assign(this, { connections: [], isInterrupted: false })
  }

  interrupt (reason) {
    this.cutPicture()
    if (isIos() || !this.isInterrupted) this.emit('interruption', isIos() ? reason : 'unknown')
    this.isInterrupted = true
  }

  fail (message) {
    this.cutPicture()
    this.emit('error', new Error(message))
  }
}

module.exports = { CameraSession }

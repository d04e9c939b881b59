// The phone's cameras: what they are, what they are doing, and the ways that a test can make them misbehave.
const fs = require('node:fs')

const lensAtRest = () => ({ zoom: 1, exposure: 0, focus: null })

const initial = () => ({
  positions: ['front', 'back'],
  hasDual: true,
  /** The best that each lens lists. The front one cannot do its 4K at 60. */
  best: { front: { shortSide: 2160, fps: 60, hdr: false }, back: { shortSide: 2160, fps: 60, hdr: true } },
  /** From a session's start to its first frame. */
  openMs: 40,
  /** How long each lens's recorder takes to start. */
  recorderLagMs: { front: 20, back: 20 },
  /** How long after a configure the controllers still reject. */
  settleMs: 0,
  /** The lenses that another app holds. */
  busy: new Set(),
  /** The lenses whose recorders never report a start, and those that never report an end. */
  neverStarts: new Set(),
  neverFinishes: new Set(),
  /** Whether these connections are more than the phone can run. It finds out only after the start. */
  overloads: connections => false,
  /** Writes a finished recording. By default the file is its facts as JSON. */
  encode: (file, facts) => fs.writeFileSync(file, JSON.stringify(facts)),

  lenses: { front: lensAtRest(), back: lensAtRest() },
  /** What would have killed the app. */
  crashes: []
})

const streams = () => cameras.sessions.flatMap(session => session.isStreaming ? session.connections : [])

const cameras = {
  ...initial(),
  /** Every session and output ever made. The app keeps them for its life, so a reset leaves them. */
  sessions: [],
  outputs: [],
  reset: () => Object.assign(cameras, initial()),
  /** The lenses that are powered, front first. */
  on: () => ['front', 'back'].filter(lens =>
    cameras.sessions.some(session => session.isActive && session.connections.some(({ input }) => input.position === lens))),
  /** The lens that feeds a frame output, or null. */
  watched: () => streams().find(({ outputs }) => outputs.some(({ output }) => output.kind === 'frame'))?.input.position ?? null,
  /** Hands `frame` to the frame output, if one is running. */
  deliver: frame => streams().flatMap(({ outputs }) => outputs).forEach(({ output }) => output.onFrame?.(frame)),
  /** Takes the cameras away, for one of the library's `InterruptionReason`s. */
  interrupt: reason => cameras.sessions.filter(session => session.isActive).forEach(session => session.interrupt(reason)),
  /** Ends the session with a runtime error. */
  fail: message => cameras.sessions.filter(session => session.isActive).forEach(session => session.fail(message)),
  /** Ends the files being recorded with an error, as a full disk does. */
  failRecording: message => cameras.outputs.forEach(output => output.recording?.end({ error: new Error(message) }))
}

function crash (reason) {
  cameras.crashes.push(reason)
  throw new Error(`The app would crash: ${reason}`)
}

module.exports = { cameras, crash, lensAtRest }

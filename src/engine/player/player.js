import { held, isExpected } from '../errors'
import { createFootage } from '../media'
import { startPlayback } from './playback'
import { createScreen } from './screen'
import { createSpeaker } from './speaker'

// All else in a plan is drawn afresh for each frame, so it can change while the reel plays.
const footingOf = ({ clips, takes, sound }) => JSON.stringify([clips, takes, sound])

const withNudge = (plan, { overlay, captions, look }) => ({
  ...plan,
  overlays: plan.overlays.map(item => item.id === overlay?.id ? { ...item, ...overlay } : item),
  captions: { ...plan.captions, ...captions },
  look: { ...plan.look, ...look }
})

/**
 * The preview. `report` gets `{ turn, timeMs, ended, stopped, error }`, where `turn` is that of the last cue,
 * so that the app can tell a report that its own newer request has overtaken.
 */
export function createPlayer (host, canvas, report) {
  const footage = createFootage(host)
  const screen = createScreen(host, canvas, footage)
  const speaker = createSpeaker(host, () => playback && halt({ stopped: true }))
  let plan = null
  let shown = null
  let cued = { turn: 0, atMs: 0, playing: false, muted: false }
  let playback = null

  const tell = news => report({ turn: cued.turn, ...news })
  const nowMs = () => playback?.nowMs() ?? cued.atMs

  function fail (error) {
    if (!isExpected(error)) console.error(error)
    tell({ stopped: true, error: isExpected(error) ? error.message : 'The preview could not be shown.' })
  }

  const draw = () => screen.show(shown, cued.playing ? null : cued.atMs).catch(fail)

  function play () {
    const started = playback = startPlayback({ footage, speaker, screen, plan, fromMs: cued.atMs, muted: cued.muted, onTime: timeMs => tell({ timeMs }) })
    started.finished.then(() => playback === started && halt({ stopped: true, ended: true }), error => {
      if (playback !== started) return
      halt({})
      fail(error)
    })
  }

  function cue (changes) {
    cued = { ...cued, ...changes, atMs: changes.atMs ?? nowMs() }
    playback?.stop()
    playback = null
    if (!plan) return
    if (cued.playing && plan.clips.length === 0) return halt({ stopped: true })
    const drawing = draw()
    if (cued.playing) play()
    return drawing
  }

  function halt (news) {
    cue({ playing: false })
    tell({ timeMs: cued.atMs, ...news })
  }

  const resizing = new ResizeObserver(draw)
  resizing.observe(canvas)

  const commands = {
    show (next) {
      const carriesOn = playback && footingOf(next) === footingOf(plan)
      shown = plan = next
      // The edit may have taken out what could not be shown.
      tell({ error: null })
      return carriesOn ? draw() : cue({})
    },

    /** `{ turn, playing, muted, atMs }`; without `atMs` it stays where it is. Resolves once a still picture shows. */
    async cue (changes) {
      const drawing = cue(changes)
      if (changes.atMs === undefined) tell({ timeMs: cued.atMs })
      await drawing
    },

    /** Shows one changed item until the next plan. */
    nudge (item) {
      shown = plan && withNudge(plan, item ?? {})
      return draw()
    },

    releaseSound () {
      if (playback && !cued.muted) halt({ stopped: true })
      return speaker.release()
    }
  }

  function close () {
    resizing.disconnect()
    playback?.stop()
    playback = null
    held(screen.show(null, null))
    speaker.release()
  }

  return { commands, close }
}

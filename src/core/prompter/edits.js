import { clamp } from '@core/reel/numbers'

import { prompterActions } from './actions'
import { FONT_SIZE } from './lines'
import { SPEED } from './pace'
import { followRevision } from './revision'
import { fitScript } from './script-text'
import { hasCues, readShots, shotIndexAt } from './shots'

/** The reel stays finished until its script gains a shot after the last one recorded. */
function carryPlace ({ at, finished }, follow, shots) {
  const carried = follow(at)
  const next = finished && shots[shotIndexAt(shots, carried) + 1]
  return next ? { at: next.home, finished: false } : { at: carried, finished: Boolean(finished) && hasCues(shots) }
}

function rewrite (project, text) {
  const { script, takes } = project
  if (text === script.text) return project
  const follow = followRevision(script.text, text)
  const shots = readShots(text)
  return project.merge({
    script: script.merge({
      text,
      ...carryPlace(script, follow, shots),
      overrides: script.overrides.map(override => ({ ...override, at: follow(override.at) }))
    }),
    takes: takes.map(take => take.shot ? take.set('shot', carryPlace(take.shot, follow, shots)) : take)
  })
}

function override (script, mode) {
  const shots = readShots(script.text)
  const index = shotIndexAt(shots, script.at)
  const { cue, home } = shots[index]
  const others = script.overrides.filter(({ at }) => shotIndexAt(shots, at) !== index)
  return script.set('overrides', mode === cue ? others : [...others, { at: home, cue, mode }])
}

const changeReading = (script, { speed = script.speed, fontSize = script.fontSize }) => script.merge({
  speed: clamp(Math.round(speed), SPEED.min, SPEED.max),
  fontSize: clamp(Math.round(fontSize), FONT_SIZE.min, FONT_SIZE.max)
})

export function prompterEdits (project, { type, payload }) {
  switch (type) {
    case prompterActions.SCRIPT_WRITTEN:
      return rewrite(project, fitScript(payload.text).text)
    case prompterActions.READING_CHANGED:
      return project.update('script', script => changeReading(script, payload))
    case prompterActions.MOVED:
      return project.update('script', script => script.merge(payload))
    case prompterActions.CUE_OVERRIDDEN:
      return project.update('script', script => override(script, payload.mode))
    default:
      return project
  }
}

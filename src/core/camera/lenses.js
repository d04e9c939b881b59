import { clamp } from '@core/reel/numbers'

import { cameraActions } from './actions'
import { LENSES_OF } from './modes'

export const EXPOSURE_RANGE = [-2, 2]

const UNTOUCHED = { zoom: 1, exposure: 0, focus: null, abilities: null }

export const FIRST_LENSES = { front: UNTOUCHED, back: UNTOUCHED }

/** The lenses with `change(lens, name)` merged into each. One with no change keeps its identity. */
function changeLenses (lenses, change) {
  const changed = Object.entries(lenses).flatMap(([name, lens]) => {
    const values = change(lens, name)
    return values ? [[name, { ...lens, ...values }]] : []
  })
  return changed.length > 0 ? { ...lenses, ...Object.fromEntries(changed) } : lenses
}

const changeLens = (lenses, name, change) => changeLenses(lenses, (lens, other) => other === name && change(lens))

const keepFocusOf = (lenses, kept) => changeLenses(lenses, ({ focus }, name) => focus && !kept.includes(name) && { focus: null })

function adjusted (lens, { zoom = lens.zoom, exposure = lens.exposure }) {
  const { abilities } = lens
  return abilities && {
    zoom: clamp(zoom, abilities.minZoom, abilities.maxZoom),
    exposure: abilities.exposure ? clamp(exposure, ...EXPOSURE_RANGE) : lens.exposure
  }
}

/** A remembered zoom stays as it is, because a lens may reach less far in Dual than alone. This is what applies now. */
export const settingsInForce = lens => adjusted(lens, {})

/** Zoom and exposure outlive a lens being closed. Focus and its lock do not. */
export function lensesReducer (lenses, { type, payload }) {
  switch (type) {
    case cameraActions.LENS_ADJUSTED:
      return changeLens(lenses, payload.lens, lens => adjusted(lens, payload.change))
    case cameraActions.FOCUSED:
      return changeLens(lenses, payload.lens, ({ abilities }) => abilities?.[payload.point.lock ? 'lock' : 'focus'] && { focus: payload.point })
    case cameraActions.FOCUS_REFUSED:
      return changeLens(lenses, payload.lens, ({ focus }) => focus === payload.point && { focus: null })
    case cameraActions.OPENING:
      return keepFocusOf(lenses, LENSES_OF[payload.mode])
    case cameraActions.OPENED: {
      const { kept, abilities } = payload.session
      return changeLenses(keepFocusOf(lenses, kept), (_, name) => abilities[name] && { abilities: abilities[name] })
    }
    case cameraActions.FAILED:
    case cameraActions.CLOSED:
      return keepFocusOf(lenses, [])
    default:
      return lenses
  }
}

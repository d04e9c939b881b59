import { getPlan } from '@core/projects'

import { addRefusal } from './rules'

/** The overlays in reel time. */
export const getOverlays = state => getPlan(state).overlays

export const getOverlayRefusal = state => addRefusal(getPlan(state))

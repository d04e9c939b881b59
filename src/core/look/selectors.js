import { getPlan, getProject } from '@core/projects'

export const getLook = state => getProject(state).look

/** From 0 to 1 while faces are being found for Clear Skin, and otherwise null. */
export const getFaceProgress = state => state.faceProgress

/** The takes that the reel shows. */
export const getShownTakes = state => getProject(state).takes.filter(take => !take.missing && take.id in getPlan(state).takes)

export const getUntrackedTakes = state => getShownTakes(state).filter(take => !take.facesTracked)

import { NO_DUAL, getModeOptions } from '@core/camera'
import { getTakes } from '@core/takes'

export const getHasTakes = state => !getTakes(state).isEmpty()

export const getLacksDual = state => getModeOptions(state).some(({ reason }) => reason === NO_DUAL)

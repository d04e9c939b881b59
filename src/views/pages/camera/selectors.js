import { NO_DUAL, getModeOptions } from '@core/camera'

export const getLacksDual = state => getModeOptions(state).some(({ reason }) => reason === NO_DUAL)

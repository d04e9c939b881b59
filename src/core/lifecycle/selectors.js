/** 'starting', 'elsewhere' (another tab has the app) or 'started'. */
export const getLaunchPhase = state => state.lifecycle.phase

export const getIsForeground = state => state.lifecycle.isForeground

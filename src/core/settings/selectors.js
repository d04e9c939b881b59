export const getSettings = state => state.settings

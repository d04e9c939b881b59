export const getScreen = state => state.screen

export const getService = (state, name) => state.keys.get(name)

export const getHasKey = (state, name) => getService(state, name).saved !== null

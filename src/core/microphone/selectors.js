/** `[{ id, name, kind }]`, where a kind is 'built-in', 'wired' or 'wireless'. */
export const getInputs = state => state.microphone.inputs

/** The input that is really open, which is not the chosen one while that is unplugged. */
export const getInputId = state => state.microphone.inputId

export const getInputName = state => getInputs(state).find(({ id }) => id === getInputId(state))?.name ?? ''

export const getCanChooseInput = state => state.microphone.canChoose

export const getInputRequest = state => state.microphone.request

/** In dBFS, or null while the meter is paused. */
export const getLevel = state => state.microphone.dbfs

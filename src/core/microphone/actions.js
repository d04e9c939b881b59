export const microphoneActions = {
  INPUT_CHOSEN: 'MICROPHONE_INPUT_CHOSEN',
  INPUT_WANTED: 'MICROPHONE_INPUT_WANTED',
  OPENED: 'MICROPHONE_OPENED',
  INPUTS_CHANGED: 'MICROPHONE_INPUTS_CHANGED',
  LEVEL_MEASURED: 'MICROPHONE_LEVEL_MEASURED',
  LOST: 'MICROPHONE_LOST',

  choose: inputId => ({ type: microphoneActions.INPUT_CHOSEN, payload: { inputId } }),

  /** A chosen input that was not refused. */
  inputWanted: inputId => ({ type: microphoneActions.INPUT_WANTED, payload: { inputId } }),

  opened: ({ inputs, inputId, canChoose }) => ({ type: microphoneActions.OPENED, payload: { inputs, inputId, canChoose } }),

  inputsChanged: inputs => ({ type: microphoneActions.INPUTS_CHANGED, payload: { inputs } }),

  levelMeasured: dbfs => ({ type: microphoneActions.LEVEL_MEASURED, payload: { dbfs } }),

  lost: error => ({ type: microphoneActions.LOST, payload: { error } })
}

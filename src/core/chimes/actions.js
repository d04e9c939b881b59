export const chimeActions = {
  PLAYED: 'CHIME_PLAYED',

  /** `name` is one of the sounds in tones.js. */
  play: name => ({ type: chimeActions.PLAYED, payload: { name } })
}

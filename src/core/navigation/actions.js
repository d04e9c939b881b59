export const navigationActions = {
  SCREEN_ASKED: 'SCREEN_ASKED',
  BACK_ASKED: 'BACK_ASKED',
  SCREEN_SHOWN: 'SCREEN_SHOWN',

  go: (screen, params) => ({ type: navigationActions.SCREEN_ASKED, payload: { screen, params } }),
  back: () => ({ type: navigationActions.BACK_ASKED }),
  shown: screen => ({ type: navigationActions.SCREEN_SHOWN, payload: { screen } })
}

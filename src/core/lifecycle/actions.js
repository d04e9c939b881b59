export const lifecycleActions = {
  OPEN_ELSEWHERE: 'OPEN_ELSEWHERE',
  STARTED: 'STARTED',
  FOREGROUND_CHANGED: 'FOREGROUND_CHANGED',

  openElsewhere: () => ({ type: lifecycleActions.OPEN_ELSEWHERE }),
  started: () => ({ type: lifecycleActions.STARTED }),
  foregroundChanged: isForeground => ({ type: lifecycleActions.FOREGROUND_CHANGED, payload: { isForeground } })
}

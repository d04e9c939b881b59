import { fork, takeEvery } from 'redux-saga/effects'

import { navigationActions } from './actions'
import { navigationService } from './service'

function * watchNavigation () {
  yield takeEvery(navigationActions.SCREEN_ASKED, ({ payload }) => navigationService.go(payload))
  yield takeEvery(navigationActions.BACK_ASKED, navigationService.back)
}

export const navigationSagas = [fork(watchNavigation)]

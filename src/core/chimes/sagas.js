import { takeEvery } from 'redux-saga/effects'

import { chimeActions } from './actions'
import { chimeService } from './service'

export const chimeSagas = [takeEvery(chimeActions.PLAYED, ({ payload }) => chimeService.play(payload.name))]

import { applyMiddleware, legacy_createStore as createReduxStore } from 'redux'
import createSagaMiddleware from 'redux-saga'

import { rootReducer } from './reducers'
import { rootSaga } from './sagas'

export function createAppStore () {
  const sagas = createSagaMiddleware()
  const store = createReduxStore(rootReducer, applyMiddleware(sagas))
  const running = sagas.run(rootSaga)
  return { ...store, close: () => running.cancel() }
}

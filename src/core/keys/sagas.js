import { call, fork, put, takeEvery, takeLatest } from 'redux-saga/effects'

import { callService, suggestModel, tryAccount } from '@core/ai'
import { lifecycleActions } from '@core/lifecycle'
import { navigationActions } from '@core/navigation'
import { failure } from '@core/utils'

import { SERVICES, describeAccount, readForm } from './account'
import { keyActions } from './actions'
import { keyService } from './service'

// The store's own errors are not shown: they may quote what was being stored.
const inVault = (task, message, extra) => task.catch(() => { throw failure('key-storage', message, extra) })

/** The account saved for a service, or null. */
export const readAccount = name => inVault(keyService.read(name), `Your ${name} key could not be read. Enter it again in Keys.`, { service: name })

/** The account saved for a service. Without one, opens Keys with a notice and returns null. */
export function * requireAccount (name) {
  const account = yield call(readAccount, name)
  if (account) return account
  yield put(navigationActions.go('Keys', { service: name, isNeeded: true }))
  return null
}

function * storeAccount (name, account) {
  yield inVault(keyService.write(name, account), 'The key could not be saved on this device. Try again.')
  yield put(keyActions.stored(name, describeAccount(account)))
}

function * saveForm ({ name, openForm }) {
  // A key that cannot be read must not stand in the way of a new one.
  const { account, errors } = readForm(openForm(), yield readAccount(name).catch(() => null))
  if (account) yield call(storeAccount, name, account)
  yield put(keyActions.reported(name, account ? { status: 'good', message: 'Saved' } : { status: 'invalid', errors }))
  return account
}

function * testForm ({ name, openForm }) {
  const account = yield call(saveForm, { name, openForm })
  if (!account) return
  yield put(keyActions.reported(name, { status: 'testing' }))
  const model = account.model || (yield call(callService, suggestModel, [account, name]))
  if (model !== account.model) yield call(storeAccount, name, { ...account, model })
  yield call(callService, tryAccount, [{ ...account, model }, name])
  yield put(keyActions.reported(name, { status: 'good', message: 'Key works' }))
}

function * deleteAccount ({ name }) {
  yield inVault(keyService.remove(name), 'The key could not be deleted. Try again.')
  yield put(keyActions.stored(name, null))
  yield put(keyActions.reported(name, { status: 'good', message: 'Key deleted' }))
}

function * loadAccount ({ name }) {
  const account = yield call(readAccount, name)
  if (account) yield put(keyActions.stored(name, describeAccount(account)))
}

function * reporting (saga, payload) {
  try {
    yield call(saga, payload)
  } catch (error) {
    yield put(keyActions.reported(payload.name, { status: 'bad', message: error.message }))
  }
}

const REQUESTS = {
  [keyActions.KEY_SAVE_ASKED]: saveForm,
  [keyActions.KEY_TEST_ASKED]: testForm,
  [keyActions.KEY_DELETE_ASKED]: deleteAccount,
  [keyActions.KEY_TEST_CANCELLED]: () => {}
}

// Any later request for a service ends its test, which would otherwise store a key that has just been deleted.
function * watchService (name) {
  yield takeEvery(lifecycleActions.STARTED, () => reporting(loadAccount, { name }))
  yield takeLatest(({ type, payload }) => type in REQUESTS && payload.name === name, ({ type, payload }) => reporting(REQUESTS[type], payload))
}

export const keySagas = SERVICES.map(name => fork(watchService, name))

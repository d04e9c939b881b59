import { applyMiddleware, combineReducers, legacy_createStore as createStore } from 'redux'
import createSagaMiddleware from 'redux-saga'
import { all } from 'redux-saga/effects'

import { lifecycleActions } from '@core/lifecycle'

import { raw, startAiServer } from '../../../test/support/ai-server'
import { keychain } from '../../../test/support/phone/keychain'
import { getService, keyActions, keySagas, keysReducer } from '.'

let ai, store, actions

function launch () {
  const sagas = createSagaMiddleware()
  const logger = () => next => action => next(actions[actions.push(action) - 1])
  store = createStore(combineReducers({ keys: keysReducer }), applyMiddleware(logger, sagas))
  sagas.run(function * () { yield all(keySagas) })
}

const service = name => getService(store.getState(), name)
const form = change => ({ address: ai.address, key: ai.key, model: '', ...change })

/** Dispatches an action, and resolves with the service once `isDone` holds for it. */
const outcome = (name, action, isDone = ({ report }) => report?.status === 'bad' || report?.message === 'Key works') => new Promise(resolve => {
  store.subscribe(() => isDone(service(name)) && resolve(service(name).toObject()))
  store.dispatch(action)
})
const save = name => outcome(name, keyActions.save(name, form()), ({ report }) => report)

beforeEach(async () => {
  ai = await startAiServer()
  actions = []
  launch()
})

afterEach(() => {
  keychain.items.clear()
  keychain.isLocked = false
  return ai.close()
})

test.each([['speech', 'whisper-large-v3', 'uploads'], ['writer', 'llama-3.3-70b-versatile', 'chats']])('Test fills in the %s model and tries it', async (name, model, calls) => {
  expect(await outcome(name, keyActions.test(name, form()))).toEqual({
    saved: { address: ai.address, model, maskedKey: '••••••••e7b8' },
    report: { status: 'good', message: 'Key works' }
  })
  expect(ai[calls]).toHaveLength(1)
})

test('the key is in the keychain, for this device only, and in no state or action', async () => {
  ai.key = 'sk-rotated'
  expect((await outcome('speech', keyActions.test('speech', form({ key: 'sk-old-secret-1234' })))).report.message).toBe('Key rejected')
  expect([...keychain.items.values()]).toMatchObject([{ password: expect.stringContaining('sk-old-secret-1234'), accessible: 'AccessibleWhenUnlockedThisDeviceOnly' }])
  expect(JSON.stringify([store.getState(), actions])).not.toContain('secret')
})

test('saving makes no request, and the key is there at the next launch', async () => {
  const { saved } = await save('timing')
  launch()
  expect((await outcome('timing', lifecycleActions.started(), ({ saved }) => saved)).saved).toEqual(saved)
  expect(ai.requests).toEqual([])
})

test('a key that is deleted during its test stays deleted', async () => {
  const reached = new Promise(resolve => { ai.models = () => raw(resolve) })
  store.dispatch(keyActions.test('speech', form()))
  const dropped = reached.then(response => new Promise(resolve => response.on('close', resolve)))
  await reached
  await outcome('speech', keyActions.delete('speech'), ({ saved }) => !saved)
  await dropped
  expect(keychain.items.size).toBe(0)
})

test('a save that fails says so', async () => {
  keychain.isLocked = true
  expect(await save('speech')).toEqual({ saved: null, report: { status: 'bad', message: expect.stringContaining('could not be saved') } })
})

import { applyMiddleware, legacy_createStore as createStore } from 'redux'
import createSagaMiddleware from 'redux-saga'
import { all, takeEvery } from 'redux-saga/effects'

import { cameraActions, getWantedMode } from '@core/camera'
import { FULL_HD } from '@core/camera/quality'
import { REQUESTS } from '@core/camera/requests'
import { navigationActions } from '@core/navigation'
import { getNotices } from '@core/notices'
import { Clip, Project, Take, projectActions } from '@core/projects'
import { rootReducer } from '@core/reducers'
import { settingsActions } from '@core/settings'
import { getTakes, takeActions } from '@core/takes'
import { partsOf } from '@core/takes/edits'
import { newId } from '@core/utils'

import { getRollingSince, getScroll, getShot, getTakeScript, prompterActions, prompterSagas } from '.'

const LONG = 'Here are three things that I wish somebody had told me before I started making videos at home.'
const THREE_SHOTS = `[selfie]\n${LONG}\n[back]\nLook at this desk. ${LONG}\n[dual]\nWow!`
const READ_THROUGH_MS = 20000

/** The Camera screen with the real reducers and mode requests. Takes are played as their actions. */
function onCamera (text) {
  const sagas = createSagaMiddleware()
  const { dispatch, getState } = createStore(rootReducer, applyMiddleware(sagas))
  sagas.run(function * () { yield all([...prompterSagas, takeEvery(cameraActions.MODE_CHOSEN, REQUESTS[cameraActions.MODE_CHOSEN])]) })
  const read = selector => selector(getState())
  dispatch(projectActions.opened(Project({ id: 'reel' })))
  dispatch(prompterActions.write(text))
  dispatch(navigationActions.shown('Camera'))

  function record (ms, endedBy = 'palm', { isKept = true } = {}) {
    const take = Take({ id: newId(), mode: read(getWantedMode), durationMs: ms, ...read(getTakeScript) })
    dispatch(cameraActions.opened(take.mode, { kept: [], abilities: {} }))
    dispatch(takeActions.started(Date.now() - ms, 60000))
    dispatch(takeActions.stopping(endedBy))
    dispatch(takeActions.stopped(endedBy))
    if (isKept) dispatch(takeActions.added(take, Clip({ id: newId(), takeId: take.id }), endedBy))
    dispatch(takeActions.settled())
    return take
  }

  function deleteLast () {
    const parts = partsOf(getState().project, read(getTakes).last())
    dispatch(takeActions.deleted(parts))
    return () => dispatch(takeActions.restored(parts))
  }

  const place = () => ({ shot: read(getShot).finished ? 'finished' : read(getShot).index + 1, line: read(getScroll).top, mode: read(getWantedMode) })
  return { dispatch, read, record, deleteLast, place }
}

describe('shots', () => {
  test('each one that is done leads to the next and its mode, and each take keeps its own words', () => {
    const { record, place } = onCamera(THREE_SHOTS)
    expect(record(READ_THROUGH_MS).scriptText).toBe(LONG)
    expect(place()).toEqual({ shot: 2, line: 0, mode: 'back' })
    expect(record(1000, 'button').scriptText).toBe(`Look at this desk. ${LONG}`)
    expect(place()).toEqual({ shot: 3, line: 0, mode: 'dual' })
    expect(record(1000).scriptText).toBe('Wow!')
    expect(place()).toMatchObject({ shot: 'finished', mode: 'dual' })
  })

  test('an early stop keeps the shot, and the next take goes on from there', () => {
    const { record, place } = onCamera(THREE_SHOTS)
    record(2500)
    expect(place()).toEqual({ shot: 1, line: 1, mode: 'selfie' })
    record(2500)
    expect(place().line).toBeGreaterThan(1)
  })

  test.each(['limit', 'interruption', 'storage'])('a take ended by %s keeps the shot, even in Back and past the last line', endedBy => {
    const { dispatch, read, record, place } = onCamera(THREE_SHOTS)
    dispatch(prompterActions.chooseShot(1))
    record(READ_THROUGH_MS, endedBy)
    expect(place()).toEqual({ shot: 2, line: read(getScroll).lastTop, mode: 'back' })
  })

  test('a take that left no footage is as if it never was', () => {
    const { record, place } = onCamera(THREE_SHOTS)
    record(READ_THROUGH_MS, 'palm', { isKept: false })
    expect(place()).toEqual({ shot: 1, line: 0, mode: 'selfie' })
  })

  test('text before the first cue is shot in the current mode, and an empty shot is done at any stop', () => {
    const { dispatch, record, place } = onCamera('')
    dispatch(cameraActions.chooseMode('dual'))
    dispatch(prompterActions.write('Hi\n[selfie]\n[back]\nBye'))
    dispatch(navigationActions.shown('Camera'))
    expect([record(900), record(900)].map(take => [take.mode, take.scriptText])).toEqual([['dual', 'Hi'], ['selfie', '']])
    expect(place()).toEqual({ shot: 3, line: 0, mode: 'back' })
  })

  test('the first cue sets the mode as the Camera opens', () => {
    expect(onCamera('[Back]\nHi').place().mode).toBe('back')
  })

  test('a mode chosen by hand overrides the cue of that shot alone, until the cue is rewritten', () => {
    const { dispatch, place } = onCamera(THREE_SHOTS)
    const visit = index => {
      dispatch(prompterActions.chooseShot(index))
      return place().mode
    }
    dispatch(cameraActions.chooseMode('dual'))
    expect([visit(1), visit(0)]).toEqual(['back', 'dual'])
    dispatch(prompterActions.write(THREE_SHOTS.replace('selfie', 'back')))
    expect(visit(0)).toBe('back')
  })

  test('a cue that the device cannot honour leaves the mode, with a notice', () => {
    const { dispatch, read, place } = onCamera(THREE_SHOTS)
    dispatch(cameraActions.described({ selfie: [FULL_HD], back: [FULL_HD], dual: [] }))
    dispatch(prompterActions.chooseShot(2))
    expect(place()).toEqual({ shot: 3, line: 0, mode: 'selfie' })
    expect([...read(getNotices)][0].text).toContain('Dual camera not supported on this device')
  })
})

describe('deleting a take', () => {
  test('returns to its shot, line and mode, and Undo comes forward again', () => {
    const { dispatch, record, deleteLast, place } = onCamera(THREE_SHOTS)
    dispatch(cameraActions.chooseMode('dual'))
    record(2500)
    record(READ_THROUGH_MS)
    dispatch(prompterActions.chooseShot(2))
    record(1000)

    const undo = deleteLast()
    expect(place()).toEqual({ shot: 3, line: 0, mode: 'dual' })
    undo()
    expect(place().shot).toBe('finished')

    deleteLast()
    dispatch(prompterActions.chooseShot(1))
    deleteLast()
    expect(place()).toEqual({ shot: 1, line: 1, mode: 'dual' })
  })

  test('finds its shot after another was written before it', () => {
    const { dispatch, record, deleteLast, place } = onCamera(THREE_SHOTS)
    record(READ_THROUGH_MS)
    record(1000)
    dispatch(prompterActions.write(`[dual]\nA new opening.\n${THREE_SHOTS}`))
    deleteLast()
    expect(place()).toEqual({ shot: 3, line: 0, mode: 'back' })
  })
})

describe('editing the script keeps the current shot', () => {
  test.each([
    ['words are added before it', [THREE_SHOTS.replace('Here', 'Hello! Here')], 2],
    ['a shot is added before it', [`Hello\n${THREE_SHOTS}`], 3],
    ['the shot before it is removed', [THREE_SHOTS.slice(THREE_SHOTS.indexOf('[back]'))], 1],
    ['its cue is broken and mended', [THREE_SHOTS.replace('[back]', '[back'), THREE_SHOTS.replace('[back]', '[bac'), THREE_SHOTS.replace('[back]', '[back'), THREE_SHOTS], 2],
    ['the text on both sides is replaced', ['[dual]\nOne\n[back]\nTwo\n[selfie]\nThree'], 2]
  ])('when %s', (_, versions, shot) => {
    const { dispatch, read, place } = onCamera(THREE_SHOTS)
    dispatch(prompterActions.chooseShot(1))
    versions.forEach(text => dispatch(prompterActions.write(text)))
    expect([place().shot, read(getShot).cue]).toEqual([shot, 'back'])
  })

  test('a shot added to a finished script is the next to record', () => {
    const { dispatch, record, place } = onCamera('[selfie]\nHi')
    record(1000)
    dispatch(prompterActions.write('[selfie]\nHi there'))
    expect(place().shot).toBe('finished')
    dispatch(prompterActions.write('[selfie]\nHi there\n[back]'))
    expect(place().shot).toBe(2)
  })
})

describe('the camera is left alone', () => {
  test('by a script without cues, which only keeps its place', () => {
    const { dispatch, read, record, deleteLast, place } = onCamera(LONG)
    dispatch(cameraActions.chooseMode('back'))
    record(READ_THROUGH_MS)
    dispatch(cameraActions.chooseMode('dual'))
    expect(place()).toEqual({ shot: 1, line: read(getScroll).lastTop, mode: 'dual' })
    deleteLast()
    expect(place()).toEqual({ shot: 1, line: 0, mode: 'dual' })
  })

  test('while the teleprompter is off, when a take gets the whole script for its captions', () => {
    const { dispatch, record, place } = onCamera('[selfie]\nOne\n[back]\nTwo')
    dispatch(settingsActions.change({ prompterEnabled: false }))
    dispatch(cameraActions.chooseMode('dual'))
    expect(record(READ_THROUGH_MS).scriptText).toBe('One\nTwo')
    expect(place()).toEqual({ shot: 1, line: 0, mode: 'dual' })
    dispatch(settingsActions.change({ prompterEnabled: true }))
    expect(place().mode).toBe('selfie')
  })
})

test('the prompter rolls from the start of a take to its stop, and not in the countdown', () => {
  const { dispatch, read } = onCamera(LONG)
  const seen = [takeActions.counted(3), takeActions.started(1234, 60000), takeActions.stopping('button')].map(action => {
    dispatch(action)
    return read(getRollingSince)
  })
  expect(seen).toEqual([null, 1234, null])
})

// The phone's cameras on a fake clock, with a LensView for each lens and no other screen.
import { fireEvent, render } from '@testing-library/react-native'
import { readFileSync } from 'node:fs'
import { AppState, View } from 'react-native'

import { LensView } from '@components/lens-view'

import { rows } from './async-storage'
import { audio } from './audio'
import { disk } from './disk'
import { permissions } from './permissions'
import { cameras } from './vision-camera'

const STEP_MS = 20
const PATIENCE_MS = 60000

export const VIEW_SIZE = { width: 360, height: 640 }

export const wait = ms => jest.advanceTimersByTimeAsync(ms)

export async function until (isTrue) {
  for (let waitedMs = 0; !await isTrue(); waitedMs += STEP_MS) {
    if (waitedMs > PATIENCE_MS) throw new Error(`Still waiting for ${isTrue}`)
    await wait(STEP_MS)
  }
}

/** Runs the clock until `promise` settles, and gives its outcome. */
export async function settled (promise) {
  let isSettled = false
  const outcome = Promise.resolve(promise).finally(() => { isSettled = true })
  outcome.catch(() => {})
  await until(() => isSettled)
  return outcome
}

/** What the fake camera wrote to one of the app's files. */
export const footageOf = path => JSON.parse(readFileSync(disk.pathOf(path), 'utf8'))

export function setAppState (state) {
  for (const [event, listener] of AppState.addEventListener.mock.calls) if (event === 'change') listener(state)
}

/** Call it at the top of a test file. Each test gets a phone with no reels and its permissions given, and fails if the app would have crashed. */
export function useStudio () {
  beforeAll(() => jest.useFakeTimers())

  beforeEach(() => {
    for (const fake of [audio, cameras, permissions]) fake.reset()
    permissions.granted = new Set(['camera', 'microphone'])
    AppState.addEventListener.mockClear()
    rows.clear()
    disk.erase()

    const screen = render(<View><LensView lens='front' /><LensView lens='back' /></View>)
    for (const view of screen.root.findAll(({ type, props }) => type === 'View' && props.onLayout)) {
      fireEvent(view, 'layout', { nativeEvent: { layout: VIEW_SIZE } })
    }
    // From here React renders as it does on a phone, when the service tells it to.
    globalThis.IS_REACT_ACT_ENVIRONMENT = false
  })

  afterEach(() => expect(cameras.crashes).toEqual([]))
}

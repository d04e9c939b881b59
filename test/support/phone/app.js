// The whole app as a phone runs it, on the real clock, driven by the names that a screen reader would say.
import { fireEvent, render, screen } from '@testing-library/react-native'

import { cameraService } from '@core/camera/service'
import { navigationActions } from '@core/navigation'
import { createAppStore } from '@core/store'
import { Root } from '@views/root'

import { audio } from './audio'
import { cameras } from './vision-camera'

const PATIENCE_MS = 45000
const POLL_MS = 30
const LAYOUT = { x: 0, y: 0, width: 360, height: 640 }

export const pause = ms => new Promise(resolve => setTimeout(resolve, ms))

const laidOut = new WeakSet()

// Jest has no layout pass, and some views draw nothing until they have had one.
function layOut () {
  for (const view of screen.UNSAFE_root.findAll(({ type, props }) => typeof type === 'string' && props.onLayout)) {
    if (laidOut.has(view)) continue
    laidOut.add(view)
    view.props.onLayout({ nativeEvent: { layout: LAYOUT }, persist () {} })
  }
}

/** Gives what `find` gives, once that is something. */
export async function until (find, what = find) {
  const deadline = Date.now() + PATIENCE_MS
  while (Date.now() < deadline) {
    layOut()
    const found = find()
    if (found) return found
    await pause(POLL_MS)
  }
  const shown = screen.queryAllByText(/\w/).map(({ props }) => [props.children].flat().join(''))
  throw new Error(`Still waiting for ${what}. The screen says: ${shown.join(' | ')}`)
}

export const control = (name, role = 'button', state = { disabled: false }) =>
  until(() => screen.queryAllByRole(role, { name, ...state }).at(-1), `${role} ${name}`)

export async function press (name, role) {
  await control(name, role)
  // No finger is faster than React's effects.
  await pause(POLL_MS)
  fireEvent.press(await control(name, role))
}

export const type = async (label, text) => fireEvent.changeText(await until(() => screen.queryByLabelText(label), label), text)

export const sees = text => until(() => screen.queryAllByText(text)[0], text)

function mount (store) {
  const views = render(<Root store={store} />)
  // From here React renders when the sagas tell it to, as it does on a phone.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false
  return views
}

/** Gives the store, `quit()`, and `rebuild()`, which mounts the views afresh as Android does for a new activity. */
export function launch () {
  const store = createAppStore()
  let views = mount(store)
  return {
    store,
    rebuild () {
      views.unmount()
      views = mount(store)
    },
    async quit () {
      views.unmount()
      // A phone would end the process. Here the services must be left to close the devices.
      store.dispatch(navigationActions.shown('Projects'))
      while (cameras.on().length > 0 || audio.recorders.size > 0) await pause(POLL_MS)
      // The cameras go off before their session is taken down, which must not outlast the test.
      await cameraService.close()
      await pause(POLL_MS)
      store.close()
    }
  }
}

// A native stack keeps covered screens mounted, and these two each hold the hardware, so one replaces the other.
const RIVALS = { Camera: 'Editor', Editor: 'Camera' }

let navigator = null

export const navigationService = {
  /** Takes React Navigation's container ref, once it is ready. */
  attach (container) {
    navigator = container
  },

  go ({ screen, params }) {
    const state = navigator.getRootState()
    const place = state.routes.findIndex(({ name }) => name === screen || name === RIVALS[screen])
    const below = place < 0 ? state.routes : state.routes.slice(0, place)
    const mounted = state.routes.find(({ name }) => name === screen)
    navigator.resetRoot({ index: below.length, routes: [...below, { ...mounted, name: screen, params }] })
  },

  back () {
    if (navigator.canGoBack()) navigator.goBack()
  }
}

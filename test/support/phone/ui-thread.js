// On a phone, animation and gesture callbacks run on the UI thread, where calling a function that is not a worklet
// kills the app. Jest and the browser have one thread and allow it.
const uiThreadFaults = new Set()

// These are worklets on a phone, but Jest loads their libraries' browser versions.
const WORKLETS_ON_A_PHONE = ['scheduleOnRN', 'scheduleOnUI', 'cancelAnimation']

const isWorklet = value => typeof value === 'function' && '__workletHash' in value

function inspect ({ __closure: closure = [], __initData: { code, location } }, seen = new Set()) {
  if (seen.has(code) || location?.includes('node_modules')) return
  seen.add(code)
  for (const [index, value] of closure.entries()) {
    const name = code.match(/let\[(.*?)\]=this\.__closure/)[1].split(',')[index]
    if (isWorklet(value)) inspect(value, seen)
    else if (typeof value === 'function' && !WORKLETS_ON_A_PHONE.includes(name) && new RegExp(`[^.\\w]${name}\\(`).test(code)) {
      uiThreadFaults.add(`A worklet in ${location} calls ${name}, which is not one`)
    }
  }
}

/** The real library, with each hook looking over the worklets that it is given. */
function watchHooks (name) {
  const library = jest.requireActual(name)
  const watched = hook => (...args) => {
    const [config] = args
    const callbacks = config?.constructor === Object && !config.disableReanimated ? Object.values(config) : args
    callbacks.filter(isWorklet).forEach(worklet => inspect(worklet))
    return library[hook](...args)
  }
  const hooks = Object.keys(library).filter(key => /^use(Animated|Derived|Frame|\w+Gesture$)/.test(key))
  return { ...library, __esModule: true, ...Object.fromEntries(hooks.map(hook => [hook, watched(hook)])) }
}

module.exports = { uiThreadFaults, watchHooks }

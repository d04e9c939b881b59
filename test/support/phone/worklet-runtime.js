// A camera thread's runtime, as a fresh VM that gets only what react-native-worklets would serialise. Jest alone
// calls a worklet as a plain function, which hides a missing directive, a helper defined below its caller,
// and a value that was never captured.
const { createContext, runInContext } = require('node:vm')

const isWorklet = value => typeof value === 'function' && '__workletHash' in value

// The fakes of Nitro's hybrid objects have methods, and like the real ones are shared between runtimes.
const isHybrid = value => !Array.isArray(value) && Object.values(value).some(member => typeof member === 'function')

function createWorkletRuntimeForThread (thread) {
  if (!thread) throw new TypeError('WorkletQueueFactory.wrapThreadInQueue(...): thread is undefined')
  const context = createContext({})
  runInContext('delete globalThis.WebAssembly', context)
  return { context, remotes: new WeakMap() }
}

function send (value, runtime, scheduleOnRN) {
  const copy = member => send(member, runtime, scheduleOnRN)
  const copyEach = members => Array.isArray(members)
    ? members.map(copy)
    : Object.fromEntries(Object.entries(members ?? {}).map(([name, member]) => [name, copy(member)]))

  if (value === scheduleOnRN) return (remote, ...args) => scheduleOnRN(runtime.remotes.get(remote), ...JSON.parse(JSON.stringify(args)))
  if (isWorklet(value)) return runInContext(`(${value.__initData.code})`, runtime.context).bind({ __closure: copyEach(value.__closure) })
  if (typeof value === 'function') {
    const remote = () => { throw new Error(`Tried to synchronously call a non-worklet function \`${value.name}\` on another runtime.`) }
    runtime.remotes.set(remote, value)
    return remote
  }
  return value === null || typeof value !== 'object' || isHybrid(value) ? value : copyEach(value)
}

/** The real react-native-worklets, whose Jest build has no other runtimes, with these added. */
const withRuntimes = worklets => ({
  ...worklets,
  __esModule: true,
  scheduleOnRuntime (runtime, worklet, ...args) {
    if (!isWorklet(worklet)) throw new Error('[Worklets] The function passed to `scheduleOnRuntime` is not a worklet.')
    const [run, ...sent] = send([worklet, ...args], runtime, worklets.scheduleOnRN)
    queueMicrotask(() => run(...sent))
  }
})

module.exports = { library: { createWorkletRuntimeForThread }, withRuntimes }

// A phone's microphones, through react-native-audio-api. The contract is in docs/device-services.md.
// The camera records from the same route, so choosing an input here chooses it for the take.
import { AudioManager } from 'react-native-audio-api'

import { audioSession } from '@core/audio-session'
import { needPermission } from '@core/camera/phone/permission'
import { createQueue, failure } from '@core/utils'

import { canChoose, chooseInput } from './phone/inputs'
import { meter } from './phone/meter'
import { recordWav } from './phone/voice'

const listeners = new Set()
const inTurn = createQueue()
let routeChanges = null

const emit = event => listeners.forEach(listener => listener(event))

async function acquire (owner, inputId) {
  await needPermission('microphone')
  await audioSession.claim(owner, 'record')
  return chooseInput(inputId)
}

// iOS moves to whatever was plugged in last. Going back keeps a take on one microphone, and the picker true.
function keepTo (inputId) {
  const subscription = AudioManager.addSystemEventListener('routeChange', () => inTurn(async () => {
    if (routeChanges !== subscription) return
    const { inputs } = await chooseInput(inputId)
    emit({ type: 'inputs', inputs })
    if (inputs.some(({ id }) => id === inputId)) return
    stopKeeping()
    emit({ type: 'lost', error: failure('unplugged', 'The microphone was unplugged.') })
  }))
  routeChanges = subscription
}

function stopKeeping () {
  routeChanges?.remove()
  routeChanges = null
}

export const microphoneService = {
  open: wantedId => inTurn(async () => {
    stopKeeping()
    const route = await acquire('microphone', wantedId)
    await meter.start(emit)
    keepTo(route.inputId)
    return { ...route, canChoose }
  }),

  close: () => inTurn(async () => {
    stopKeeping()
    await meter.stop()
    await audioSession.release('microphone')
  }),

  subscribe (listener) {
    listeners.add(listener)
    return () => listeners.delete(listener)
  },

  recordVoice: ({ stem, inputId }) => inTurn(async () => {
    const release = () => audioSession.release('voice')
    try {
      await acquire('voice', inputId)
      const stop = await recordWav(stem)
      return { stop: () => stop().finally(release) }
    } catch (error) {
      await release()
      throw error
    }
  })
}

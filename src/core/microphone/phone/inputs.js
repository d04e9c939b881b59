import { Platform } from 'react-native'
import { AudioManager } from 'react-native-audio-api'

// react-native-audio-api accepts a choice on Android and does nothing with it.
export const canChoose = Platform.OS === 'ios'

const ROUTE_POLLS = 20
const ROUTE_POLL_MS = 50

// iOS port types, then the library's names for Android's device types (11, 12 and 22 are USB; 26 is Bluetooth LE).
// Anything else, such as the phone line or an FM tuner, is not a microphone.
const KINDS = [
  ['built-in', ['MicrophoneBuiltIn', 'Built-in Mic']],
  ['wired', ['MicrophoneWired', 'USBAudio', 'LineIn', 'Wired Headset', 'Other (11)', 'Other (12)', 'Other (22)']],
  ['wireless', ['BluetoothHFP', 'BluetoothLE', 'CarAudio', 'Bluetooth SCO', 'Other (26)']]
]

/** `{ inputs, inputId }`. Android names no route; its video recorder uses the built-in microphone. */
async function readRoute () {
  const { availableInputs, currentInputs } = await AudioManager.getDevicesInfo()
  const inputs = KINDS.flatMap(([kind, categories]) => {
    const found = availableInputs.filter(({ category }) => categories.includes(category)).map(({ id, name }) => ({ id, name, kind }))
    // Android lists each of the phone's own microphones, all under the model's name.
    return kind === 'built-in' ? found.slice(0, 1).map(input => ({ ...input, name: 'Phone microphone' })) : found
  })
  return { inputs, inputId: (currentInputs[0] ?? inputs[0])?.id ?? null }
}

/** Routes sound from `wantedId` where that can be done, and gives the route that the system really took. */
export async function chooseInput (wantedId) {
  let route = await readRoute()
  if (!canChoose || route.inputId === wantedId || !route.inputs.some(({ id }) => id === wantedId)) return route

  // An input that is pulled out at this moment is refused, and the route says so.
  await AudioManager.setInputDevice(wantedId).catch(() => {})
  for (let poll = 0; poll < ROUTE_POLLS && (route = await readRoute()).inputId !== wantedId; poll++) {
    await new Promise(resolve => setTimeout(resolve, ROUTE_POLL_MS))
  }
  return route
}

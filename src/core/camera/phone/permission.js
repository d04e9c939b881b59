import { Platform } from 'react-native'
import { PERMISSIONS, RESULTS, check, request } from 'react-native-permissions'

import { failure } from '@core/utils'

const NAMES = Platform.select({
  ios: { camera: PERMISSIONS.IOS.CAMERA, microphone: PERMISSIONS.IOS.MICROPHONE },
  android: { camera: PERMISSIONS.ANDROID.CAMERA, microphone: PERMISSIONS.ANDROID.RECORD_AUDIO }
})

// Each is asked once a launch. On Android even a request that shows no dialog sends the app to the background
// and back, which reopens the camera, which would ask again for ever.
const prompts = {}

/** Resolves when the app may use the 'camera' or the 'microphone', and fails with 'denied' otherwise. */
export async function needPermission (device) {
  const isGranted = async () => await check(NAMES[device]) === RESULTS.GRANTED
  if (await isGranted()) return
  prompts[device] ??= request(NAMES[device])
  await prompts[device]
  if (!await isGranted()) throw failure('denied', `Permission to use the ${device} is off.`)
}

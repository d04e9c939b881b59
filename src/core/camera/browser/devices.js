import { failure } from '@core/utils'

const CODES = {
  NotAllowedError: 'denied',
  SecurityError: 'denied',
  NotReadableError: 'in-use',
  AbortError: 'in-use',
  NotFoundError: 'unplugged'
}

let standIn = null

/** Puts something shaped like `navigator.mediaDevices` in its place, or with null takes it away. */
export function replaceDevices (replacement) {
  standIn = replacement
}

export function mediaDevices () {
  const devices = standIn ?? navigator.mediaDevices
  if (!devices) throw failure('insecure', 'The browser allows cameras only on HTTPS or localhost.')
  return devices
}

/** The devices of one kind, such as 'videoinput'. */
export const listDevices = async kind => (await mediaDevices().enumerateDevices()).filter(device => device.kind === kind)

/** The one track that `constraints` asks for. */
export async function openTrack (constraints) {
  const devices = mediaDevices()
  try {
    return (await devices.getUserMedia(constraints)).getTracks()[0]
  } catch (error) {
    const isGone = error.name === 'OverconstrainedError' && error.constraint === 'deviceId'
    throw failure(isGone ? 'unplugged' : CODES[error.name] ?? 'unsupported', error.message)
  }
}

/** Why a track ended by itself. The browser gives no reason, so it is read from what is left. */
export async function whyEnded (kind, deviceId) {
  const devices = await listDevices(kind)
  if (devices.length > 0 && devices.every(device => !device.deviceId)) return failure('denied', 'The permission was withdrawn.')
  const isListed = devices.some(device => device.deviceId === deviceId)
  return failure(isListed ? 'in-use' : 'unplugged', 'The device stopped.')
}

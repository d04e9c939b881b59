// react-native-permissions, with a user who answers each prompt as told.
const { isIos } = require('./platform')

const KINDS = {
  'ios.permission.CAMERA': 'camera',
  'ios.permission.MICROPHONE': 'microphone',
  'ios.permission.PHOTO_LIBRARY': 'photos',
  'ios.permission.PHOTO_LIBRARY_ADD_ONLY': 'photos',
  'android.permission.CAMERA': 'camera',
  'android.permission.RECORD_AUDIO': 'microphone',
  'android.permission.WRITE_EXTERNAL_STORAGE': 'photos'
}

const permissions = {
  /** The kinds ('camera', 'microphone', 'photos') that the user will refuse. */
  refused: new Set(),
  granted: new Set(),
  /** Every request so far. On Android each one pauses the app, even when no dialog shows. */
  requests: [],
  settingsOpened: 0,
  withdraw (kind) {
    permissions.granted.delete(kind)
    permissions.refused.add(kind)
  },
  reset () {
    Object.assign(permissions, { refused: new Set(), granted: new Set(), requests: [], settingsOpened: 0 })
  }
}

function kindOf (permission) {
  if (!permission?.startsWith(isIos() ? 'ios.' : 'android.')) throw new Error(`${permission} is not a permission of this phone`)
  return KINDS[permission]
}

const named = prefix => Object.fromEntries(Object.keys(KINDS)
  .filter(name => name.startsWith(prefix))
  .map(name => [name.split('.').pop(), name]))

const library = {
  PERMISSIONS: { IOS: named('ios'), ANDROID: named('android') },
  RESULTS: { UNAVAILABLE: 'unavailable', BLOCKED: 'blocked', DENIED: 'denied', GRANTED: 'granted', LIMITED: 'limited' },
  async check (permission) {
    const kind = kindOf(permission)
    if (permissions.granted.has(kind)) return 'granted'
    // Android cannot tell a refusal from a question not yet asked.
    return isIos() && permissions.requests.includes(kind) ? 'blocked' : 'denied'
  },
  async request (permission) {
    const kind = kindOf(permission)
    permissions.requests.push(kind)
    if (!permissions.refused.has(kind)) permissions.granted.add(kind)
    return permissions.granted.has(kind) ? 'granted' : 'blocked'
  },
  async openSettings () {
    permissions.settingsOpened++
  }
}

module.exports = { permissions, library }

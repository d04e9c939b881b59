// The one owner of the iOS audio session. VisionCamera is patched, and react-native-video told, to leave it alone.
// On Android the library accepts these calls and does nothing.
import { AudioManager } from 'react-native-audio-api'

import { createQueue, failure } from '@core/utils'

const OPTIONS = {
  // Without `defaultToSpeaker` the chimes would come from the earpiece.
  record: { iosCategory: 'playAndRecord', iosMode: 'videoRecording', iosOptions: ['allowBluetoothHFP', 'defaultToSpeaker'] },
  play: { iosCategory: 'playback', iosMode: 'default', iosOptions: [] }
}

const claims = new Map()
const inTurn = createQueue()

// Options only take effect on an active session, so they are set before it is let go.
const apply = () => inTurn(() => {
  AudioManager.setAudioSessionOptions(OPTIONS[[...claims.values()].includes('record') ? 'record' : 'play'])
  return AudioManager.setAudioSessionActivity(claims.size > 0)
})

export const audioSession = {
  /** Holds the session for `use`, 'record' or 'play', until `owner` releases it. Fails with 'in-use', as during a call. */
  async claim (owner, use) {
    claims.set(owner, use)
    try {
      await apply()
    } catch (cause) {
      claims.delete(owner)
      throw failure('in-use', 'Another app is using the sound.', { cause })
    }
  },

  /** Never fails: iOS refuses to deactivate while a sound rings out, which only delays other apps' music. */
  async release (owner) {
    if (claims.delete(owner)) await apply().catch(() => {})
  }
}

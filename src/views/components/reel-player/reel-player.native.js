import { useEffect, useMemo } from 'react'
import { StyleSheet } from 'react-native'
import Video from 'react-native-video'

import { audioSession } from '@core/audio-session'

export function ReelPlayer ({ uri, label }) {
  const source = useMemo(() => ({ uri }), [uri])

  useEffect(() => {
    // So that the silent switch does not mute the reel. If a call has the sound, the picture still plays.
    audioSession.claim('player', 'play').catch(() => {})
    return () => { audioSession.release('player') }
  }, [])

  // The audio session has one owner, in core; left to itself, this player would rewrite it.
  return <Video source={source} aria-label={label} controls resizeMode='contain' disableAudioSessionManagement style={StyleSheet.absoluteFill} />
}

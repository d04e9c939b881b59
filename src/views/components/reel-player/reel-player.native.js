import { useMemo } from 'react'
import { StyleSheet } from 'react-native'
import Video from 'react-native-video'

export function ReelPlayer ({ uri, label }) {
  const source = useMemo(() => ({ uri }), [uri])
  // The audio session has one owner, in core; left to itself, this player would rewrite it.
  return <Video source={source} aria-label={label} controls resizeMode='contain' disableAudioSessionManagement style={StyleSheet.absoluteFill} />
}

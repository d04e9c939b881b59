import { useEffect } from 'react'
import { AccessibilityInfo, Platform, StyleSheet } from 'react-native'
import { useSelector } from 'react-redux'

import { Label } from '@components/label'
import { getCameraAnnouncement } from '@core/camera'

/** Tells a screen reader how a switch ended. */
export function Announcer () {
  const text = useSelector(getCameraAnnouncement)
  useEffect(() => {
    // iOS has no live regions.
    if (text && Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(text)
  }, [text])
  return <Label role='status' aria-live='polite' style={styles.unseen}>{text}</Label>
}

const styles = StyleSheet.create({
  unseen: { position: 'absolute', width: 1, height: 1, overflow: 'hidden', color: 'transparent' }
})

import { useEffect } from 'react'
import { AccessibilityInfo, Platform, StyleSheet, View } from 'react-native'
import { useDispatch } from 'react-redux'

import { Button } from '@components/button'
import { Label } from '@components/label'
import { noticeActions } from '@core/notices'
import { TARGET, dark, radius, space } from '@styles'

const readingTimeMs = ({ text, offer }) => (offer ? 8000 : 3000) + text.length * 50

export function Notice ({ notice }) {
  const dispatch = useDispatch()
  const { text, offer } = notice

  useEffect(() => {
    // iOS has no live regions.
    if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(notice.text)
    const timer = setTimeout(() => dispatch(noticeActions.dismiss(notice.text)), readingTimeMs(notice))
    return () => clearTimeout(timer)
  }, [dispatch, notice])

  const accept = () => {
    dispatch(noticeActions.dismiss(text))
    dispatch(offer.action)
  }

  // Only its button takes touches, so that a notice never stands between a finger and a control.
  return (
    <View style={styles.notice}>
      <View style={styles.words}><Label role='alert' aria-live='polite' kind='small'>{text}</Label></View>
      {offer && <Button label={offer.label} kind='primary' onPress={accept} />}
    </View>
  )
}

const styles = StyleSheet.create({
  notice: {
    pointerEvents: 'box-none',
    minHeight: TARGET + space.s,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    padding: space.s,
    backgroundColor: dark.hairline,
    borderColor: dark.outline,
    borderWidth: 1,
    borderRadius: radius.m
  },
  words: { pointerEvents: 'none', flex: 1, paddingHorizontal: space.s }
})

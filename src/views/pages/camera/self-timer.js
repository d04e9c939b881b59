import { StyleSheet, Text, View } from 'react-native'
import { useSelector } from 'react-redux'

import { getCountdown } from '@core/takes'
import { dark } from '@styles'

import { PalmRing } from './palm-ring'

const DISC = 200

/** What has to be read from two metres: the ring while a palm is held, then the countdown. */
export function SelfTimer () {
  const secondsLeft = useSelector(getCountdown)
  return (
    <View style={styles.centre}>
      {secondsLeft > 0
        ? <View style={styles.disc}><Text role='timer' aria-label={`Recording in ${secondsLeft}`} allowFontScaling={false} style={styles.digits}>{secondsLeft}</Text></View>
        : <PalmRing />}
    </View>
  )
}

const styles = StyleSheet.create({
  centre: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  disc: { width: DISC, height: DISC, alignItems: 'center', justifyContent: 'center', borderRadius: DISC / 2, backgroundColor: dark.scrim },
  digits: { fontSize: 144, lineHeight: 170, fontWeight: '800', letterSpacing: -4, color: dark.text, fontVariant: ['tabular-nums'] }
})

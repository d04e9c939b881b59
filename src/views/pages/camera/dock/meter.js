import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { useSelector } from 'react-redux'

import { Control } from '@components/control'
import { Icon } from '@components/icon'
import { Label } from '@components/label'
import { SILENCE_DBFS, getInputId, getInputs, getLevel } from '@core/microphone'
import { getIsTakeRunning } from '@core/takes'
import { TARGET, dark, radius, space } from '@styles'

import { INPUT_KINDS, MicrophoneSheet } from './microphone-sheet'

const BAR = 52

const getInput = state => getInputs(state).find(({ id }) => id === getInputId(state))

function colourAt (dbfs) {
  if (dbfs > -3) return dark.accent
  return dbfs > -10 ? dark.warning : dark.good
}

function Level () {
  const level = useSelector(getLevel) // null while a phone's take has the microphone
  const dbfs = level ?? SILENCE_DBFS
  const text = level === null ? 'In use' : `${dbfs} dBFS`
  return (
    <View accessible role='meter' aria-label='Audio level' aria-valuemin={SILENCE_DBFS} aria-valuemax={0} aria-valuenow={dbfs} aria-valuetext={text} style={styles.level}>
      <View style={styles.track}><View style={[styles.bar, { width: BAR * (1 - dbfs / SILENCE_DBFS), backgroundColor: colourAt(dbfs) }]} /></View>
      <Label kind='time' numberOfLines={1} allowFontScaling={false} style={styles.reading}>{text}</Label>
    </View>
  )
}

function Picker ({ input }) {
  const [isOpen, setOpen] = useState(false)
  return (
    <>
      <Control label={input ? `Microphone: ${input.name}` : 'Microphone'} onPress={() => setOpen(true)} style={styles.plate} />
      {isOpen && <MicrophoneSheet onClose={() => setOpen(false)} />}
    </>
  )
}

/** The level of the open microphone. Between takes, a tap offers the others. */
export function Meter () {
  const input = useSelector(getInput)
  const isTakeRunning = useSelector(getIsTakeRunning)
  return (
    <View>
      {isTakeRunning ? <View style={styles.plate} /> : <Picker input={input} />}
      <View style={styles.face}>
        <Icon name={INPUT_KINDS[input?.kind]?.icon ?? 'mic'} size={18} />
        <Level />
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  plate: { position: 'absolute', inset: 0, borderRadius: radius.pill, backgroundColor: dark.scrim },
  face: { pointerEvents: 'none', height: TARGET, flexDirection: 'row', alignItems: 'center', gap: space.xs, paddingLeft: space.s, paddingRight: 10 },
  level: { gap: space.xs, paddingTop: space.xs },
  track: { width: BAR, height: 5, overflow: 'hidden', borderRadius: radius.pill, backgroundColor: dark.glass },
  bar: { flex: 1 },
  reading: { fontSize: 10 }
})

import { StyleSheet, View } from 'react-native'
import { useSelector } from 'react-redux'

import { getPalmStatus } from '@core/palm'
import { getRecordBlock, getTakePhase } from '@core/takes'
import { TARGET } from '@styles'

import { Chip } from '../chip'

const HINTS = { loading: 'Getting palm ready', 'lower-hand': 'Lower your hand', failed: 'Palm is unavailable' }

function getHint (state) {
  const isRecording = getTakePhase(state) === 'recording'
  if (!isRecording && getRecordBlock(state)) return null
  const status = getPalmStatus(state)
  return status === 'watching' ? `Raise a palm to ${isRecording ? 'stop' : 'start'}` : HINTS[status]
}

export function PalmHint () {
  const hint = useSelector(getHint)
  return <View style={styles.hint}>{hint && <Chip>{hint}</Chip>}</View>
}

const styles = StyleSheet.create({
  hint: { pointerEvents: 'none', flex: 1, minHeight: TARGET, alignItems: 'center', justifyContent: 'center' }
})

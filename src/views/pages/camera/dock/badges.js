import { StyleSheet, View } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import { Button } from '@components/button'
import { NO_DUAL, getLenses } from '@core/camera'
import { getSettings, settingsActions } from '@core/settings'
import { STORAGE_LOW, getIsStorageLow, getIsTakeRunning } from '@core/takes'
import { TARGET, space } from '@styles'

import { Chip, PLATE } from '../chip'
import { SamplesButton, SamplesBadges } from '../sample-controls'
import { getHasTakes, getLacksDual } from '../selectors'

// Of the instruments, which run along the foot and up both sides.
const CLEAR = TARGET + space.m

const getIsFocusLocked = state => Object.values(getLenses(state)).some(({ focus }) => focus?.lock)

/** What is worth saying between takes, and only while it is so. */
function BetweenTakes () {
  const dispatch = useDispatch()
  const { ghostEnabled, ghostFrame } = useSelector(getSettings)
  const hasTakes = useSelector(getHasTakes)
  const lacksDual = useSelector(getLacksDual) && !hasTakes
  const isStorageLow = useSelector(getIsStorageLow)
  const switchGhost = () => dispatch(settingsActions.change({ ghostFrame: ghostFrame === 'first' ? 'last' : 'first' }))
  return (
    <>
      {isStorageLow && <Chip loud role='alert' icon='sd-card-alert'>{STORAGE_LOW}</Chip>}
      {lacksDual && <Chip>{NO_DUAL}</Chip>}
      {lacksDual && <SamplesButton style={PLATE} />}
      {ghostEnabled && (hasTakes
        ? <Button icon='layers' label={`Ghost: ${ghostFrame} frame`} onPress={switchGhost} style={PLATE} />
        : <Chip icon='layers'>Ghost shows your previous take</Chip>)}
    </>
  )
}

export function Badges () {
  const isTakeRunning = useSelector(getIsTakeRunning)
  const isFocusLocked = useSelector(getIsFocusLocked)
  return (
    <View style={styles.badges}>
      {isFocusLocked && <Chip loud role='status' icon='lock'>AE/AF LOCK</Chip>}
      {!isTakeRunning && <BetweenTakes />}
      <SamplesBadges />
    </View>
  )
}

const styles = StyleSheet.create({
  badges: { pointerEvents: 'box-none', position: 'absolute', left: CLEAR, right: CLEAR, bottom: CLEAR, alignItems: 'center', gap: space.xs }
})

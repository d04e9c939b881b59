import { StyleSheet, View } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import { Button } from '@components/button'
import { HAS_SAMPLE_CAMERAS, NO_DUAL, cameraActions, getCameraError, getLenses, getUsesSamples } from '@core/camera'
import { getSettings, settingsActions } from '@core/settings'
import { STORAGE_LOW, getIsStorageLow, getIsTakeRunning, getTakes } from '@core/takes'
import { TARGET, dark, space } from '@styles'

import { Chip } from '../chip'
import { getLacksDual } from '../selectors'

const getIsFocusLocked = state => Object.values(getLenses(state)).some(({ focus }) => focus?.lock)

/** What is worth saying between takes, and only while it is so. */
function BetweenTakes () {
  const dispatch = useDispatch()
  const { ghostEnabled, ghostFrame } = useSelector(getSettings)
  const hasTakes = useSelector(state => !getTakes(state).isEmpty())
  const hasFailed = useSelector(getCameraError) !== null
  const lacksDual = useSelector(getLacksDual) && !hasTakes && !hasFailed
  const usesSamples = useSelector(getUsesSamples)
  const isStorageLow = useSelector(getIsStorageLow)
  const switchGhost = () => dispatch(settingsActions.change({ ghostFrame: ghostFrame === 'first' ? 'last' : 'first' }))
  return (
    <>
      {isStorageLow && <Chip loud role='alert' icon='sd-card-alert'>{STORAGE_LOW}</Chip>}
      {lacksDual && <Chip>{NO_DUAL}</Chip>}
      {HAS_SAMPLE_CAMERAS && !usesSamples && (hasFailed || lacksDual) && (
        <Button label='Use sample cameras' onPress={() => dispatch(cameraActions.chooseSamples(true))} style={styles.button} />
      )}
      {ghostEnabled && !hasFailed && (hasTakes
        ? <Button icon='layers' label={`Ghost: ${ghostFrame} frame`} onPress={switchGhost} style={styles.button} />
        : <Chip icon='layers'>Ghost shows your previous take</Chip>)}
    </>
  )
}

export function Badges () {
  const isTakeRunning = useSelector(getIsTakeRunning)
  const isFocusLocked = useSelector(getIsFocusLocked)
  const usesSamples = useSelector(getUsesSamples)
  return (
    <View style={styles.badges}>
      {isFocusLocked && <Chip loud role='status' icon='lock'>AE/AF LOCK</Chip>}
      {!isTakeRunning && <BetweenTakes />}
      {usesSamples && <Chip>Sample cameras</Chip>}
    </View>
  )
}

const styles = StyleSheet.create({
  badges: { pointerEvents: 'box-none', alignItems: 'center', gap: space.xs, paddingHorizontal: TARGET, paddingBottom: space.xs },
  button: { borderColor: dark.glass, backgroundColor: dark.scrim }
})

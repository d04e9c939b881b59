import { StyleSheet, View } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import { Button } from '@components/button'
import { IconButton } from '@components/icon-button'
import { navigationActions } from '@core/navigation'
import { getIsTakeRunning, getRestorableId, getTakePhase, takeActions } from '@core/takes'
import { dark, space } from '@styles'

import { getHasTakes } from '../selectors'
import { Counter } from './counter'
import { Shutter } from './shutter'
import { TakeStrip } from './take-strip'

function whyNoTake (state) {
  if (getTakePhase(state) !== 'idle') return 'Saving the take'
  return getHasTakes(state) ? null : 'Record a take first'
}

export function Dock () {
  const dispatch = useDispatch()
  const isTakeRunning = useSelector(getIsTakeRunning)
  const reason = useSelector(whyNoTake)
  const restorableId = useSelector(getRestorableId)
  return (
    <>
      <View style={styles.strip}>
        {isTakeRunning && <Counter />}
        {/* Hidden, not unmounted, so that its thumbnails are not read again after each take. */}
        <View style={isTakeRunning && styles.hidden}><TakeStrip /></View>
      </View>
      <View style={styles.actions}>
        <View style={[styles.side, styles.start]}>
          {!isTakeRunning && <IconButton icon='backspace' size={20} label='Delete Last Take' reason={reason} onPress={() => dispatch(takeActions.deleteLast())} style={styles.round} />}
          {!isTakeRunning && restorableId && <IconButton icon='undo' size={20} label='Undo' onPress={() => dispatch(takeActions.restore(restorableId))} style={styles.round} />}
        </View>
        <Shutter />
        <View style={styles.side}>
          {!isTakeRunning && <Button kind={reason ? 'outline' : 'primary'} label='Next' reason={reason} onPress={() => dispatch(navigationActions.go('Editor'))} style={styles.next} />}
        </View>
      </View>
    </>
  )
}

const styles = StyleSheet.create({
  strip: { pointerEvents: 'box-none', height: 58, justifyContent: 'center' },
  hidden: { display: 'none' },
  actions: { pointerEvents: 'box-none', flexDirection: 'row', alignItems: 'center', paddingTop: 2, paddingBottom: space.m },
  side: { pointerEvents: 'box-none', flex: 1, flexDirection: 'row', justifyContent: 'center' },
  start: { justifyContent: 'flex-start' },
  round: { marginLeft: space.l, backgroundColor: dark.glass },
  next: { paddingHorizontal: space.xl, borderColor: dark.selected }
})

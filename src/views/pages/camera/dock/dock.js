import { StyleSheet, View } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import { Button } from '@components/button'
import { IconButton } from '@components/icon-button'
import { getLiveMode } from '@core/camera'
import { navigationActions } from '@core/navigation'
import { getIsTakeRunning, getTakePhase, getTakes, takeActions } from '@core/takes'
import { dark, space } from '@styles'

import { Shaded } from '../shaded'
import { Badges } from './badges'
import { Counter } from './counter'
import { LensControls } from './lens-controls'
import { Meter } from './meter'
import { PalmHint } from './palm-hint'
import { Shutter } from './shutter'
import { TakeStrip } from './take-strip'

function whyNoTake (state) {
  if (getTakePhase(state) !== 'idle') return 'Saving the take'
  return getTakes(state).isEmpty() ? 'Record a take first' : null
}

export function Dock ({ lensChoice }) {
  const dispatch = useDispatch()
  const isTakeRunning = useSelector(getIsTakeRunning)
  const isLive = useSelector(getLiveMode) !== null
  const reason = useSelector(whyNoTake)
  return (
    <>
      <View style={styles.overFootage}>
        <Badges />
        {isLive && (
          <View style={styles.instruments}>
            <Meter />
            <PalmHint />
            <LensControls lensChoice={lensChoice} />
          </View>
        )}
      </View>
      <Shaded edge='bottom'>
        <View style={styles.strip}>{isTakeRunning ? <Counter /> : <TakeStrip />}</View>
        <View style={styles.actions}>
          <View style={styles.side}>
            {!isTakeRunning && <IconButton icon='backspace' size={20} label='Delete Last Take' reason={reason} onPress={() => dispatch(takeActions.deleteLast())} style={styles.delete} />}
          </View>
          <Shutter />
          <View style={styles.side}>
            {!isTakeRunning && <Button kind='primary' label='Next' reason={reason} onPress={() => dispatch(navigationActions.go('Editor'))} style={styles.next} />}
          </View>
        </View>
      </Shaded>
    </>
  )
}

const styles = StyleSheet.create({
  overFootage: { pointerEvents: 'box-none', zIndex: 1, paddingHorizontal: space.s, paddingBottom: space.s },
  instruments: { pointerEvents: 'box-none', flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  strip: { pointerEvents: 'box-none', height: 56, justifyContent: 'center' },
  actions: { pointerEvents: 'box-none', flexDirection: 'row', alignItems: 'center', paddingTop: space.xs, paddingBottom: space.m },
  side: { pointerEvents: 'box-none', flex: 1, alignItems: 'center' },
  delete: { backgroundColor: dark.glass },
  next: { paddingHorizontal: space.xl }
})

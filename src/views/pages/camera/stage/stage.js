import { StyleSheet, View } from 'react-native'
import { GestureDetector } from 'react-native-gesture-handler'
import { useSelector } from 'react-redux'

import { StoredImage } from '@components/stored-image'
import { getLiveMode } from '@core/camera'
import { getSettings } from '@core/settings'
import { getTakePhase, getTakes } from '@core/takes'
import { dark } from '@styles'

import { Panes } from './panes'
import { useStageGesture } from './use-stage-gesture'
import { Veil } from './veil'

const GHOST_OPACITY = 0.35

function getGhostPath (state) {
  const { ghostEnabled, ghostFrame } = getSettings(state)
  const take = getTakes(state).last()
  if (!ghostEnabled || !take || !getLiveMode(state) || getTakePhase(state) === 'recording') return null
  return ghostFrame === 'last' ? take.lastFramePath : take.thumbnailPath
}

function Ghost () {
  const path = useSelector(getGhostPath)
  return path && <View testID='ghost' style={styles.ghost}><StoredImage path={path} style={StyleSheet.absoluteFill} /></View>
}

/** The reel's frame, live. `frame` is its size. */
export function Stage ({ frame, lensChoice }) {
  const gesture = useStageGesture(frame, lensChoice)
  return (
    <GestureDetector gesture={gesture}>
      <View testID='stage' style={[styles.stage, frame]}>
        <Panes frame={frame} />
        <Ghost />
        <Veil />
      </View>
    </GestureDetector>
  )
}

const styles = StyleSheet.create({
  stage: { overflow: 'hidden', backgroundColor: dark.raised },
  ghost: { position: 'absolute', inset: 0, pointerEvents: 'none', opacity: GHOST_OPACITY }
})

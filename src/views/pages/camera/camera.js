import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useSelector } from 'react-redux'

import { StayAwake } from '@components/stay-awake'
import { getCameraError, getLiveMode } from '@core/camera'
import { getScreen } from '@core/navigation'
import { FRAME_ASPECT } from '@core/reel/geometry'
import { clamp } from '@core/reel/numbers'

import { Announcer } from './announcer'
import { BackLock } from './back-lock'
import { CameraFailure } from './camera-failure'
import { Badges, Dock, Instruments } from './dock'
import { SelfTimer } from './self-timer'
import { Shaded } from './shaded'
import { Stage } from './stage'
import { AddScript, Teleprompter } from './teleprompter'
import { TopBar } from './top-bar'
import { useLensChoice } from './use-lens-choice'

// In a short window the frame is narrower than this, and the controls overhang it.
const NARROWEST_CONTROLS = 360

function frameIn ({ width, height }) {
  const fitted = Math.min(width, height * FRAME_ASPECT)
  return { width: fitted, height: fitted / FRAME_ASPECT }
}

function Middle ({ lensChoice }) {
  const error = useSelector(getCameraError)
  const isLive = useSelector(getLiveMode) !== null
  if (error) return <CameraFailure error={error} />
  return (
    <>
      <AddScript />
      <Badges />
      {isLive && <Instruments lensChoice={lensChoice} />}
    </>
  )
}

/** The reel's frame at the top, near the lens, and the controls over it. A tall phone has the dock below it. */
export function CameraPage () {
  const { top, bottom } = useSafeAreaInsets()
  const [room, setRoom] = useState({ width: 0, height: 0 })
  const isShown = useSelector(getScreen) === 'Camera'
  const hasFailed = useSelector(getCameraError) !== null
  const lensChoice = useLensChoice()
  const frame = frameIn(room)
  const width = clamp(NARROWEST_CONTROLS, frame.width, room.width)

  return (
    <View onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout)} style={[styles.page, { marginTop: top, marginBottom: bottom }]}>
      <Stage frame={frame} lensChoice={lensChoice} />
      <View style={[styles.controls, { width }]}>
        <Shaded edge='top'>
          <TopBar />
          {isShown && !hasFailed && <Teleprompter width={width} />}
        </Shaded>
        <View style={styles.middle}><Middle lensChoice={lensChoice} /></View>
        <Shaded edge='bottom' style={{ minHeight: room.height - frame.height, justifyContent: 'center' }}><Dock /></Shaded>
      </View>
      <SelfTimer />
      <Announcer />
      <BackLock />
      {isShown && <StayAwake />}
    </View>
  )
}

const styles = StyleSheet.create({
  page: { flex: 1, alignItems: 'center' },
  controls: { position: 'absolute', top: 0, bottom: 0, pointerEvents: 'box-none' },
  middle: { flex: 1, zIndex: 1, pointerEvents: 'box-none' }
})

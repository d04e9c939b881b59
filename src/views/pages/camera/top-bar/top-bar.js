import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import { Icon } from '@components/icon'
import { IconButton } from '@components/icon-button'
import { getWantedMode } from '@core/camera'
import { navigationActions } from '@core/navigation'
import { getIsTakeRunning } from '@core/takes'
import { TARGET, space } from '@styles'

import { LayoutButton, LayoutTray } from './layout-picker'
import { ModeControl } from './mode-control'
import { Tools } from './tools'

/** During a take only the mode and the layout stay, so that the script can move up under the lens. */
export function TopBar () {
  const dispatch = useDispatch()
  const isTakeRunning = useSelector(getIsTakeRunning)
  const isDual = useSelector(getWantedMode) === 'dual'
  const [isPicking, setPicking] = useState(false)
  const [wasRunning, setWasRunning] = useState(isTakeRunning)
  if (wasRunning !== isTakeRunning || (isPicking && !isDual)) {
    setWasRunning(isTakeRunning)
    setPicking(false)
  }

  return (
    <>
      <View style={styles.row}>
        <View style={styles.side}>
          {isTakeRunning ? <Icon name='lock' size={16} /> : <IconButton icon='close' label='Close camera' onPress={() => dispatch(navigationActions.back())} />}
        </View>
        <ModeControl />
        <LayoutButton isOpen={isPicking} onPress={() => setPicking(!isPicking)} />
      </View>
      {isPicking ? <LayoutTray /> : !isTakeRunning && <Tools />}
    </>
  )
}

const styles = StyleSheet.create({
  row: { pointerEvents: 'box-none', flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', paddingHorizontal: space.s, paddingTop: space.xs },
  side: { width: TARGET, alignItems: 'center' }
})

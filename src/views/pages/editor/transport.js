import { StyleSheet, View } from 'react-native'
import { useDispatch, useSelector, useStore } from 'react-redux'

import { IconButton } from '@components/icon-button'
import { Label } from '@components/label'
import { RoundButton } from '@components/round-button'
import { UndoRedo } from '@components/undo-redo'
import { getIsPlaying, getPlayheadMs, previewActions } from '@core/preview'
import { getTimeline } from '@core/projects'
import { getSplitRefusal, timelineActions } from '@core/timeline'
import { formatTenths } from '@core/utils'
import { TARGET, space } from '@styles'

function Clock () {
  const position = useSelector(state => formatTenths(getPlayheadMs(state)))
  const length = useSelector(state => formatTenths(getTimeline(state).durationMs))
  return (
    <Label role='timer' kind='time' numberOfLines={1} maxFontSizeMultiplier={1.1} style={styles.clock}>
      {position}<Label kind='time' colour='muted' maxFontSizeMultiplier={1.1}> / {length}</Label>
    </Label>
  )
}

function SplitButton () {
  const store = useStore()
  const refusal = useSelector(getSplitRefusal)
  const split = () => store.dispatch(timelineActions.split(getPlayheadMs(store.getState())))
  return <IconButton icon='content-cut' size={22} label='Split' reason={refusal} onPress={split} />
}

export function Transport () {
  const dispatch = useDispatch()
  const isPlaying = useSelector(getIsPlaying)
  return (
    <View style={styles.row}>
      <View style={styles.side}><Clock /></View>
      <RoundButton
        diameter={TARGET}
        icon={isPlaying ? 'pause' : 'play-arrow'}
        label={isPlaying ? 'Pause' : 'Play'}
        onPress={() => dispatch(isPlaying ? previewActions.pause() : previewActions.play())}
      />
      <View style={[styles.side, styles.end]}>
        <SplitButton />
        <UndoRedo />
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', padding: space.s },
  side: { flex: 1, flexDirection: 'row' },
  end: { justifyContent: 'flex-end' },
  clock: { marginLeft: space.s }
})

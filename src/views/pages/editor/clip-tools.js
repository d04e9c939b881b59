import { StyleSheet } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import { Button } from '@components/button'
import { Choice } from '@components/choice'
import { Slider } from '@components/slider'
import { getTimeline } from '@core/projects'
import { MOST_VOLUME_PCT, SPEEDS, getRemoveRefusal, timelineActions } from '@core/timeline'
import { formatSeconds } from '@core/utils'

import { Panel, Row } from './panel'
import { Tool, ToolRow } from './tool-row'

const SPEED_OPTIONS = SPEEDS.map(speed => ({ value: speed, label: `${speed}×` }))

export function ClipTools ({ item: { id }, open, onClose }) {
  const dispatch = useDispatch()
  const refusal = useSelector(getRemoveRefusal)
  const remove = () => {
    onClose()
    dispatch(timelineActions.remove(id))
  }
  return (
    <ToolRow>
      <Tool icon='check' label='Done' onPress={onClose} />
      <Tool icon='speed' label='Speed' onPress={() => open('speed', id)} />
      <Tool icon='volume-up' label='Volume' onPress={() => open('volume', id)} />
      <Tool icon='swap-horiz' label='Move' onPress={() => open('move', id)} />
      <Tool icon='delete-outline' label='Delete' name='Delete clip' colour='danger' reason={refusal} onPress={remove} />
    </ToolRow>
  )
}

export function SpeedPanel ({ item: { id, speed, startMs, endMs }, onClose }) {
  const dispatch = useDispatch()
  return (
    <Panel title='Speed' note={formatSeconds(endMs - startMs)} onClose={onClose}>
      <Choice label='Clip speed' options={SPEED_OPTIONS} value={speed} onChange={chosen => dispatch(timelineActions.setSpeed(id, chosen))} />
    </Panel>
  )
}

export function VolumePanel ({ item: { id, gain }, onClose }) {
  const dispatch = useDispatch()
  return (
    <Panel title='Volume' onClose={onClose}>
      <Slider
        label='Clip volume'
        value={Math.round(gain * 100)}
        min={0}
        max={MOST_VOLUME_PCT}
        step={5}
        format={percent => `${percent}%`}
        onChange={percent => dispatch(timelineActions.setVolume(id, percent))}
      />
    </Panel>
  )
}

export function MovePanel ({ item: { id }, onClose }) {
  const dispatch = useDispatch()
  const { clips } = useSelector(getTimeline)
  const index = clips.findIndex(clip => clip.id === id)
  const toward = (neighbour, end) => ({
    reason: !neighbour && `This is already the ${end} clip.`,
    onPress: () => dispatch(timelineActions.move(id, neighbour.id)),
    style: styles.half
  })
  return (
    <Panel title='Move' note={`Clip ${index + 1} of ${clips.length}`} onClose={onClose}>
      <Row>
        <Button icon='west' label='Move earlier' {...toward(clips[index - 1], 'first')} />
        <Button icon='east' label='Move later' {...toward(clips[index + 1], 'last')} />
      </Row>
    </Panel>
  )
}

const styles = StyleSheet.create({
  half: { flex: 1 }
})

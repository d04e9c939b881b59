import { useState } from 'react'
import { StyleSheet } from 'react-native'
import { useDispatch, useStore } from 'react-redux'

import { Button } from '@components/button'
import { Choice } from '@components/choice'
import { Swatches } from '@components/swatches'
import { overlayActions } from '@core/overlays'
import { getPlayheadMs } from '@core/preview'
import { FONT_OPTIONS } from '@core/reel/fonts'
import { formatTenths } from '@core/utils'

import { Panel, Row, Shelf } from './panel'
import { TextSheet } from './text-sheet'
import { Tool, ToolRow } from './tool-row'

export function OverlayTools ({ item: { id, text }, open, onClose }) {
  const dispatch = useDispatch()
  const [isTyping, setIsTyping] = useState(false)
  const remove = () => {
    onClose()
    dispatch(overlayActions.remove(id))
  }
  return (
    <ToolRow>
      <Tool icon='check' label='Done' onPress={onClose} />
      <Tool icon='keyboard' label='Edit' name='Edit text' onPress={() => setIsTyping(true)} />
      <Tool icon='schedule' label='Timing' onPress={() => open('timing', id)} />
      <Tool icon='text-fields' label='Font' onPress={() => open('font', id)} />
      <Tool icon='palette' label='Colour' onPress={() => open('colour', id)} />
      <Tool icon='delete-outline' label='Delete' name='Delete text' colour='danger' onPress={remove} />
      {isTyping && <TextSheet title='Edit text' text={text} onSave={text => dispatch(overlayActions.change(id, { text }))} onClose={() => setIsTyping(false)} />}
    </ToolRow>
  )
}

export function TimingPanel ({ item: { id, startMs, endMs }, onClose }) {
  const store = useStore()
  const putAtPlayhead = edge => () => store.dispatch(overlayActions.time(id, edge, getPlayheadMs(store.getState())))
  return (
    <Panel title='Timing' note={`${formatTenths(startMs)} – ${formatTenths(endMs)}`} onClose={onClose}>
      <Row>
        <Button icon='first-page' label='Start here' onPress={putAtPlayhead('start')} style={styles.half} />
        <Button icon='last-page' label='End here' onPress={putAtPlayhead('end')} style={styles.half} />
      </Row>
    </Panel>
  )
}

export function FontPanel ({ item: { id, font }, onClose }) {
  const dispatch = useDispatch()
  return (
    <Panel title='Font' onClose={onClose}>
      <Shelf>
        <Choice label='Text font' options={FONT_OPTIONS} value={font} onChange={font => dispatch(overlayActions.change(id, { font }))} />
      </Shelf>
    </Panel>
  )
}

export function ColourPanel ({ item: { id, colour }, onClose }) {
  const dispatch = useDispatch()
  return (
    <Panel title='Colour' onClose={onClose}>
      <Swatches label='Text colour' value={colour} onChange={colour => dispatch(overlayActions.change(id, { colour }))} />
    </Panel>
  )
}

const styles = StyleSheet.create({
  half: { flex: 1 }
})

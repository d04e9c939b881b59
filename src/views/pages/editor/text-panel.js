import { useState } from 'react'
import { StyleSheet } from 'react-native'
import { useSelector, useStore } from 'react-redux'

import { Button } from '@components/button'
import { getOverlayRefusal, getOverlays, overlayActions } from '@core/overlays'
import { getPlayheadMs, previewActions } from '@core/preview'

import { Panel, Shelf } from './panel'
import { TextSheet } from './text-sheet'

/** Adds a text at the playhead, or picks one that is there. */
export function TextPanel ({ open, onClose }) {
  const { dispatch, getState } = useStore()
  const overlays = useSelector(getOverlays)
  const refusal = useSelector(getOverlayRefusal)
  const [isTyping, setIsTyping] = useState(false)

  function startTyping () {
    dispatch(previewActions.pause())
    setIsTyping(true)
  }

  function pick (id) {
    const { startMs } = getOverlays(getState()).find(overlay => overlay.id === id)
    dispatch(previewActions.seek(Math.ceil(startMs)))
    open('overlay', id)
  }

  const add = text => pick(dispatch(overlayActions.add(text, getPlayheadMs(getState()))).payload.id)

  return (
    <Panel title='Text' onClose={onClose}>
      <Shelf>
        <Button icon='add' label='Add text' kind='primary' reason={refusal} onPress={startTyping} />
        {overlays.map(({ id, text }) => <Button key={id} label={text} onPress={() => pick(id)} style={styles.text} />)}
      </Shelf>
      {isTyping && <TextSheet title='Add text' onSave={add} onClose={() => setIsTyping(false)} />}
    </Panel>
  )
}

const styles = StyleSheet.create({
  text: { maxWidth: 160 }
})

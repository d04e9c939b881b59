import { useRef, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler'
import { shallowEqual, useDispatch, useSelector } from 'react-redux'

import { Control } from '@components/control'
import { Label } from '@components/label'
import { getOverlays, keepInFrame, overlayActions } from '@core/overlays'
import { getPlayheadMs, previewActions } from '@core/preview'
import { FRAME_WIDTH_PT, OVERLAY_TEXT, TEXT_MARGIN_PT } from '@core/reel/fonts'
import { clamp } from '@core/reel/numbers'
import { TARGET, radius, useTone } from '@styles'

const NO_SIZE = { width: 0, height: 0 }

const getShownOverlays = state => getOverlays(state).filter(({ startMs, endMs }) => startMs <= getPlayheadMs(state) && getPlayheadMs(state) < endMs)

/** A box over the text that the engine draws. An unseen copy of the text gives it about the same size. */
function Handle ({ overlay: { id, text, x, y }, frame, isSelected, onPick }) {
  const dispatch = useDispatch()
  const tone = useTone()
  const [size, setSize] = useState(NO_SIZE)
  const [dragged, setDragged] = useState(null)
  const grabbed = useRef(null)

  const pointsPerPt = frame.width / FRAME_WIDTH_PT
  const fontSize = OVERLAY_TEXT.sizePt * pointsPerPt
  const fit = (fraction, side) => {
    const reach = Math.min(0.5, (size[side] / 2 + TEXT_MARGIN_PT * pointsPerPt - fontSize / 2) / frame[side])
    return keepInFrame(clamp(fraction, reach, 1 - reach))
  }
  const resting = { x: fit(x, 'width'), y: fit(y, 'height') }
  const placeAt = ({ absoluteX, absoluteY }) => ({
    x: fit(resting.x + (absoluteX - grabbed.current.absoluteX) / frame.width, 'width'),
    y: fit(resting.y + (absoluteY - grabbed.current.absoluteY) / frame.height, 'height')
  })

  const gesture = usePanGesture({
    disableReanimated: true,
    minDistance: 3,
    onBegin: ({ absoluteX, absoluteY }) => { grabbed.current = { absoluteX, absoluteY } },
    onActivate: () => dispatch(previewActions.pause()),
    onUpdate (event) {
      setDragged(placeAt(event))
      dispatch(previewActions.nudgeItem({ overlay: { id, ...placeAt(event) } }))
    },
    onDeactivate (event) {
      setDragged(null)
      dispatch(overlayActions.change(id, placeAt(event)))
      onPick(id)
    }
  })

  const centre = dragged ?? resting
  const place = { left: centre.x * frame.width - size.width / 2, top: centre.y * frame.height - size.height / 2 }
  const copy = { fontSize, lineHeight: fontSize * 1.36, maxWidth: OVERLAY_TEXT.wrapPt * pointsPerPt, margin: fontSize * 0.6, marginHorizontal: fontSize * 1.2 }
  return (
    <GestureDetector gesture={gesture}>
      <View onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)} style={[styles.place, place]}>
        <Control label={`Text: ${text}`} onPress={() => onPick(id)} style={[styles.box, { borderColor: isSelected || dragged ? tone.selected : 'transparent' }]}>
          <Label allowFontScaling={false} style={[styles.copy, copy]}>{text}</Label>
        </Control>
      </View>
    </GestureDetector>
  )
}

/** Lies over the preview, so that the texts on it can be tapped and dragged. */
export function OverlayHandles ({ selectedId, onPick }) {
  const overlays = useSelector(getShownOverlays, shallowEqual)
  const [frame, setFrame] = useState(NO_SIZE)
  return (
    <View onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)} style={styles.frame}>
      {frame.width > 0 && overlays.map(overlay => <Handle key={overlay.id} overlay={overlay} frame={frame} isSelected={overlay.id === selectedId} onPick={onPick} />)}
    </View>
  )
}

const styles = StyleSheet.create({
  frame: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
  place: { position: 'absolute' },
  box: { minWidth: TARGET, minHeight: TARGET, borderWidth: 1.5, borderRadius: radius.m },
  copy: { opacity: 0, fontWeight: '800' }
})

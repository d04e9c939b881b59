import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import { IconButton } from '@components/icon-button'
import { Label } from '@components/label'
import { ScriptLines } from '@components/script-lines'
import { Slider } from '@components/slider'
import { FONT_SIZE, SPEED, getRehearsal, getScript, prompterActions, wordsPerMinute } from '@core/prompter'
import { ToneContext, dark, radius, space } from '@styles'

/** The script as the Camera will show it, to try the pace and the size before a take. */
function Rehearsal ({ fontSize }) {
  const scroll = useSelector(getRehearsal)
  const [width, setWidth] = useState(0)
  const [run, setRun] = useState(null)
  const rollingSince = run?.scroll === scroll ? run.since : null

  if (scroll.lines.length === 0) return null
  return (
    <ToneContext value={dark}>
      <View onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)} style={styles.rehearsal}>
        <ScriptLines {...{ scroll, fontSize, width, rollingSince }} />
        <View style={styles.bar}>
          <Label kind='small' colour='muted'>Preview</Label>
          <IconButton
            icon={rollingSince ? 'stop' : 'play-arrow'}
            label={rollingSince ? 'End the preview' : 'Try this speed'}
            reason={scroll.lastTop === 0 && 'The whole script is in view, so it does not scroll'}
            onPress={() => setRun(rollingSince ? null : { scroll, since: Date.now() })}
          />
        </View>
      </View>
    </ToneContext>
  )
}

export function Reading () {
  const dispatch = useDispatch()
  const { speed, fontSize } = useSelector(getScript)
  const changing = name => {
    const change = value => dispatch(prompterActions.changeReading({ [name]: value }))
    return { onSlide: change, onChange: change }
  }
  return (
    <View style={styles.reading}>
      <Slider label='Speed' {...SPEED} value={speed} format={speed => `${speed} · ${wordsPerMinute(speed)} words a minute`} {...changing('speed')} />
      <Slider label='Font size' {...FONT_SIZE} step={2} value={fontSize} format={size => `${size} pt`} {...changing('fontSize')} />
      <Rehearsal fontSize={fontSize} />
    </View>
  )
}

const styles = StyleSheet.create({
  reading: { gap: space.xs },
  rehearsal: { paddingTop: space.m, overflow: 'hidden', borderRadius: radius.l, backgroundColor: dark.raised },
  bar: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', paddingLeft: space.l, paddingRight: space.xs }
})

import { StyleSheet, View } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import { navigationActions } from '@core/navigation'
import { getPlan } from '@core/projects'
import { useTone } from '@styles'

import { ClipTools, MovePanel, SpeedPanel, VolumePanel } from './clip-tools'
import { LookPanel } from './look-panel'
import { ColourPanel, FontPanel, OverlayTools, TimingPanel } from './overlay-tools'
import { PausesPanel } from './pauses-panel'
import { SoundPanel } from './sound-panel'
import { TextPanel } from './text-panel'
import { Tool, ToolRow } from './tool-row'

function MainTools ({ open }) {
  const dispatch = useDispatch()
  return (
    <ToolRow>
      <Tool icon='closed-caption-off' label='Captions' onPress={() => dispatch(navigationActions.go('Captions'))} />
      <Tool icon='compress' label='Pauses' onPress={() => open('pauses')} />
      <Tool icon='title' label='Text' onPress={() => open('text')} />
      <Tool icon='face-retouching-natural' label='Look' onPress={() => open('look')} />
      <Tool icon='graphic-eq' label='Sound' onPress={() => open('sound')} />
      <Tool icon='auto-awesome' label='AI Writer' onPress={() => dispatch(navigationActions.go('Writer'))} />
    </ToolRow>
  )
}

// `of` is the plan's list that a tool's item is in, and `back` the tool that closing it returns to.
const TOOLS = {
  main: { Content: MainTools },
  pauses: { Content: PausesPanel },
  text: { Content: TextPanel },
  look: { Content: LookPanel },
  sound: { Content: SoundPanel },
  clip: { Content: ClipTools, of: 'clips' },
  speed: { Content: SpeedPanel, of: 'clips', back: 'clip' },
  volume: { Content: VolumePanel, of: 'clips', back: 'clip' },
  move: { Content: MovePanel, of: 'clips', back: 'clip' },
  overlay: { Content: OverlayTools, of: 'overlays' },
  timing: { Content: TimingPanel, of: 'overlays', back: 'overlay' },
  font: { Content: FontPanel, of: 'overlays', back: 'overlay' },
  colour: { Content: ColourPanel, of: 'overlays', back: 'overlay' }
}

/** The foot of the Editor: a row of tools, or the panel of the one that is open. */
export function Dock ({ tool, id, open }) {
  const tone = useTone()
  const { of, back } = TOOLS[tool]
  const item = useSelector(state => of && getPlan(state)[of].find(item => item.id === id))
  // Undo can take away the item that is being worked on.
  const { Content } = of && !item ? TOOLS.main : TOOLS[tool]
  return (
    <View style={[styles.dock, { borderColor: tone.hairline }]}>
      <Content item={item} open={open} onClose={() => back ? open(back, id) : open('main')} />
    </View>
  )
}

const styles = StyleSheet.create({
  dock: { borderTopWidth: 1 }
})

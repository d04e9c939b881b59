import { useCallback, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import { Button } from '@components/button'
import { IconButton } from '@components/icon-button'
import { ReelPreview } from '@components/reel-preview'
import { Timeline } from '@components/timeline'
import { navigationActions } from '@core/navigation'
import { getProject, getTimeline } from '@core/projects'
import { getVoiceoverPhase } from '@core/voiceover'
import { PageFrame } from '@layouts/page-frame'
import { space } from '@styles'

import { Dock } from './dock'
import { NoClips } from './no-clips'
import { OverlayHandles } from './overlay-handles'
import { Transport } from './transport'

const AT_REST = { tool: 'main' }

function Workspace ({ isRecording }) {
  // `tool` is what the dock shows, and `id` the clip or overlay that it works on.
  const [{ tool, id }, setFocus] = useState(AT_REST)
  const open = (tool, id) => setFocus({ tool, id })
  const toggleClip = useCallback(picked => setFocus(focus => focus.id === picked ? AT_REST : { tool: 'clip', id: picked }), [])
  // While a voiceover records, nothing may move the playhead or change the reel under it.
  const lock = isRecording ? { inert: true, 'aria-hidden': true, style: styles.locked } : {}
  return (
    <>
      <View {...lock} style={[styles.stage, lock.style]}>
        <ReelPreview>
          <OverlayHandles selectedId={id} onPick={picked => picked !== id && open('overlay', picked)} />
        </ReelPreview>
      </View>
      <View {...lock} style={[lock.style, isRecording && styles.dimmed]}>
        <Transport />
        {tool !== 'look' && <Timeline selectedId={id} onPickClip={toggleClip} />}
      </View>
      <Dock tool={tool} id={id} open={open} />
    </>
  )
}

export function EditorPage () {
  const dispatch = useDispatch()
  const title = useSelector(state => getProject(state).title)
  const isEmpty = useSelector(state => getTimeline(state).clips.length === 0)
  const isRecording = useSelector(getVoiceoverPhase) !== 'idle'
  const go = screen => () => dispatch(navigationActions.go(screen))
  const reason = isRecording && 'Stop the voiceover first.'

  const actions = !isEmpty && (
    <>
      <IconButton icon='videocam' label='Camera' reason={reason} onPress={go('Camera')} />
      <Button label='Export' kind='primary' reason={reason} onPress={go('Export')} />
    </>
  )

  return (
    <PageFrame title={title || 'Untitled reel'} actions={actions}>
      {isEmpty ? <NoClips onRecord={go('Camera')} /> : <Workspace isRecording={isRecording} />}
    </PageFrame>
  )
}

const styles = StyleSheet.create({
  stage: { flex: 1, paddingTop: space.s, paddingHorizontal: space.l },
  locked: { pointerEvents: 'none' },
  dimmed: { opacity: 0.6 }
})
